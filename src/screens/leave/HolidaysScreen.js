import { holidayCreate } from '@cadran/common/schemas/leave.js';
import { isDate } from '@cadran/common/time.js';
import { useState } from 'react';
import { Card } from '../../components/Card.js';
import { DeleteButton } from '../../components/DeleteButton.js';
import { FormDialog } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { TextField } from '../../components/form/TextField.js';
import { ImportButton } from '../../components/ImportButton.js';
import { LinkRow } from '../../components/LinkRow.js';
import { ListPage } from '../../components/Page.js';
import { Row } from '../../components/Row.js';
import { showToast } from '../../components/Toasts.js';
import { PeriodBanner } from '../../components/WeekBanner.js';
import { STATUSES } from '../../constants/statuses.js';
import { useList } from '../../hooks/useData.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMay } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useT } from '../../hooks/useT.js';
import { leaveApi } from '../../store/leaveApi.js';

const yearOf = (date) => Number(date.slice(0, 4));

function HolidayDialog({ holiday: { id, date = '', name = '' }, onSaved, onClose }) {
  const t = useT();
  const form = useRecordForm({
    id,
    draft: `holiday ${id ?? 'new'}`,
    endpoint: leaveApi.changeHoliday,
    adding: leaveApi.addHoliday,
    schema: holidayCreate,
    defaults: { date, name },
    onSaved,
  });
  return (
    <FormDialog form={form} title={t(id ? 'holidays.single' : 'holidays.add')} onClose={onClose}>
      <TextField form={form} name="name" label={t('holidays.name')} />
      <MomentField
        form={form}
        name="date"
        mode="date"
        label={t('common.date')}
        hint={t('holidays.dateHint')}
      />
    </FormDialog>
  );
}

export function HolidaysScreen({ navigation, route: { params } }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const may = useMay();
  const keeps = may('workspace.edit');
  const year = yearOf(params?.date ?? today);
  const list = useList(leaveApi.holidays, { from: `${year}-01-01`, to: `${year}-12-31` });
  const [editing, setEditing] = useState(null);
  const add = keeps ? { label: t('holidays.add'), onPress: () => setEditing({}) } : undefined;
  const show = (date) => isDate(date) && navigation.setParams({ date });
  const move = (years) => () => show(`${year + years}-01-01`);

  function onSaved({ date }) {
    showToast(t('holidays.saved'));
    show(date);
    setEditing(null);
  }

  const renderHoliday = (holiday) => (
    <Card rows>
      <Row
        icon={STATUSES.day.holiday.icon}
        tone={holiday.date < today ? 'grey' : 'blue'}
        title={holiday.name}
        lines={[format.longDay(holiday.date)]}
        onPress={keeps ? () => setEditing(holiday) : undefined}
        button={
          keeps && (
            <DeleteButton
              stays
              id={holiday.id}
              icon="delete-outline"
              endpoint={leaveApi.removeHoliday}
              label={t('holidays.remove', { name: holiday.name })}
              message={t('holidays.removeMessage')}
              done={t('holidays.removed')}
            />
          )
        }
      />
    </Card>
  );

  return (
    <>
      <ListPage
        title={t('holidays.title')}
        list={list}
        add={add}
        aside={keeps && <ImportButton kind="holidays" to="ImportHolidays" />}
        renderItem={renderHoliday}
        header={
          <PeriodBanner
            title={year}
            previous={{ label: t('holidays.previousYear'), onPress: move(-1) }}
            next={{ label: t('holidays.nextYear'), onPress: move(1) }}
          />
        }
        empty={{
          icon: 'flag-variant-outline',
          title: t('holidays.emptyTitle', { year }),
          message: t('holidays.emptyMessage'),
          action: add,
        }}
        ListFooterComponent={
          keeps && list.data && list.items.length === 0 ? (
            <Card rows>
              <LinkRow to="ImportHolidays" icon="file-import-outline" title={t('holidays.importYear')} />
            </Card>
          ) : null
        }
      />
      {editing && <HolidayDialog holiday={editing} onSaved={onSaved} onClose={() => setEditing(null)} />}
    </>
  );
}
