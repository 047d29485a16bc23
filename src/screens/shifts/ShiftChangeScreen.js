import { sameHours, scheduleOn, usualShift, WORKING_WEEK } from '@cadran/common/attendance/shifts.js';
import { on } from '@cadran/common/schemas/fields.js';
import { SHIFT_CHANGE_KINDS, shiftChangeCreate } from '@cadran/common/schemas/shifts.js';
import { addDays, datesBetween, isDate } from '@cadran/common/time.js';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { ChipsField } from '../../components/form/ChipsField.js';
import { Form } from '../../components/form/Form.js';
import { MomentField } from '../../components/form/MomentField.js';
import { TextField } from '../../components/form/TextField.js';
import { Page } from '../../components/Page.js';
import { useForm } from '../../hooks/useForm.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { useAsk } from '../approvals/useAsk.js';
import { useOwnSheet } from '../attendance/useSheet.js';
import { ShiftTimes, WeekdaysField } from './ShiftFields.js';

function ShiftChangeForm({ shifts }) {
  const t = useT();
  const format = useFormat();
  const { timeZone } = useMe().workspace;
  const scheduled = (date) => isDate(date) && scheduleOn(shifts, date, timeZone);
  const tomorrow = addDays(useToday(), 1);
  const next = datesBetween(tomorrow, addDays(tomorrow, 6)).map(scheduled).find(Boolean);

  function changesSomething({ date, weekdays, newStart: start, newEnd: end }) {
    if (!isDate(date)) return true;
    const present = weekdays?.map((weekday) => usualShift(shifts, date, [weekday])) ?? [scheduled(date)];
    return present.length === 0 || !present.every((shift) => sameHours({ start, end }, shift));
  }

  const form = useForm({
    draft: 'shift change',
    schema: shiftChangeCreate.refine(changesSomething, on('newStart', 'invalid.unchanged')),
    toInput: (values) => (values.kind === 'one_day' ? { ...values, weekdays: undefined } : values),
    defaults: {
      kind: 'one_day',
      date: next?.date ?? tomorrow,
      weekdays: usualShift(shifts, tomorrow)?.weekdays ?? WORKING_WEEK,
      newStart: next?.start ?? '',
      newEnd: next?.end ?? '',
      reason: '',
    },
    submit: useAsk('shift_change'),
  });

  const [kind, date] = useWatch({ control: form.control, name: ['kind', 'date'] });
  const current = scheduled(date);
  const kinds = SHIFT_CHANGE_KINDS.map((value) => ({ value, label: t(`shiftChange.kinds.${value}`) }));

  return (
    <Form form={form} label={t('requests.send')}>
      <Card title={t('shiftChange.when')}>
        <ChipsField form={form} name="kind" label={t('shiftChange.kind')} options={kinds} />
        <MomentField
          form={form}
          name="date"
          mode="date"
          label={t(kind === 'one_day' ? 'common.date' : 'shifts.firstDay')}
          hint={
            current ? t('shiftChange.current', { shift: format.shift(current) }) : t('shiftChange.noCurrent')
          }
        />
      </Card>
      <Card title={t('shiftChange.newShift')}>
        <ShiftTimes form={form} names={['newStart', 'newEnd']} />
        {kind === 'permanent' && (
          <WeekdaysField form={form} label={t('shiftChange.days')} hint={t('shiftChange.daysHint')} />
        )}
        <TextField form={form} name="reason" kind="long" label={t('common.reason')} />
      </Card>
    </Form>
  );
}

export function ShiftChangeScreen() {
  const t = useT();
  const { home, sheet } = useOwnSheet();
  return (
    <Page title={t('shiftChange.title')} query={home}>
      {() => <ShiftChangeForm shifts={sheet?.shifts ?? []} />}
    </Page>
  );
}
