import { hoursBetween } from '@cadran/common/attendance/entries.js';
import { minutesBetween } from '@cadran/common/time.js';
import { useWatch } from 'react-hook-form';
import { Pair } from '../../components/form/Labelled.js';
import { MomentField } from '../../components/form/MomentField.js';
import { Notice } from '../../components/Notice.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useMe } from '../../hooks/useMe.js';
import { useT } from '../../hooks/useT.js';
import { instantsOf } from './hoursValues.js';

/** A date, a start and an end, with the hours that they come to. `basis` is as `instantsOf` takes it. */
export function HoursFields({ form, basis, endHint, inMinutes }) {
  const t = useT();
  const format = useFormat();
  const values = useWatch({ control: form.control });
  const { clockIn, clockOut } = instantsOf(values, useMe().workspace.timeZone, basis);
  const overnight = clockOut && format.longDay(values.date) !== format.dayOf(clockOut);

  return (
    <>
      <MomentField form={form} name="date" mode="date" label={t('common.date')} />
      <Pair>
        <MomentField form={form} name="start" mode="time" label={t('common.startTime')} />
        <MomentField
          form={form}
          name="end"
          mode="time"
          label={t('common.endTime')}
          hint={endHint}
          optional={Boolean(endHint)}
        />
      </Pair>
      {clockOut && (
        <Notice
          tone={overnight ? 'orange' : 'blue'}
          message={t(overnight ? 'entry.comesToOvernight' : 'entry.comesTo', {
            hours: inMinutes
              ? format.minutes(minutesBetween(clockIn, clockOut))
              : format.hours(hoursBetween(clockIn, clockOut)),
            moment: format.moment(clockOut),
          })}
        />
      )}
    </>
  );
}
