import { scheduleOn } from '@cadran/common/attendance/shifts.js';
import { entryCreate } from '@cadran/common/schemas/attendance.js';
import { Card } from '../../components/Card.js';
import { Form } from '../../components/form/Form.js';
import { TextField } from '../../components/form/TextField.js';
import { Locked } from '../../components/Locked.js';
import { Page } from '../../components/Page.js';
import { useSend } from '../../hooks/useData.js';
import { useForm } from '../../hooks/useForm.js';
import { useGoBack } from '../../hooks/useGoBack.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { useWeek } from '../../hooks/useWeek.js';
import { attendanceApi } from '../../store/attendanceApi.js';
import { HoursFields } from './HoursFields.js';
import { hoursFieldOf, instantsOf } from './hoursValues.js';
import { useWeekSheet } from './useSheet.js';

function NewEntryForm({ member, date, shifts }) {
  const t = useT();
  const send = useSend();
  const goBack = useGoBack();
  const { timeZone } = useMe().workspace;
  const shift = scheduleOn(shifts, date, timeZone);

  const form = useForm({
    draft: `new entry ${member.id} ${date}`,
    schema: entryCreate,
    defaults: { date, start: shift?.start ?? '', end: shift?.end ?? '', reason: '' },
    toInput: (values) => ({
      ...instantsOf(values, timeZone, { shifts }),
      memberId: member.id,
      reason: values.reason,
    }),
    fieldOf: hoursFieldOf,
    async submit(input, { id }) {
      await send(attendanceApi.addEntry, { ...input, id });
      goBack(t('entry.saved'));
    },
  });

  return (
    <Form form={form}>
      <Card title={member.name}>
        <HoursFields form={form} basis={{ shifts }} />
        <TextField form={form} name="reason" kind="long" label={t('common.reason')} />
      </Card>
    </Form>
  );
}

export function NewEntryScreen({ route }) {
  const t = useT();
  const me = useMe();
  const today = useToday();
  const { memberId, date = today } = route.params;
  return (
    <Page title={t('entry.add')} query={useWeekSheet(memberId, useWeek())}>
      {({ member = me, shifts, can }) =>
        can?.addEntry === false ? <Locked /> : <NewEntryForm member={member} date={date} shifts={shifts} />
      }
    </Page>
  );
}
