import { covers, isWeekday } from '@cadran/common/leave/days.js';
import { isDate } from '@cadran/common/time.js';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MomentField } from '../../components/form/MomentField.js';
import { Icon } from '../../components/Icon.js';
import { STATUSES } from '../../constants/statuses.js';
import { useToday } from '../../hooks/useNow.js';
import { useT } from '../../hooks/useT.js';
import { Month } from './Month.js';

/** Sets `start` and `end`, by their fields or by two taps on a month that shows the holidays and other `leave`. */
export function DatesField({ form, single, leave, holidays }) {
  const t = useT();
  const today = useToday();
  const { control, getValues, setValue, trigger, hasErrors } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const [paged, setPaged] = useState(null);
  const [firstTap, setFirstTap] = useState(null);
  const last = single ? start : end;

  useEffect(() => {
    if (isDate(start) && !(getValues('end') >= start)) setValue('end', start, { shouldValidate: true });
  }, [start, getValues, setValue]);

  function pick(date) {
    const ends = !single && firstTap === start && date > start;
    if (!ends) setValue('start', date);
    setValue('end', date);
    setFirstTap(ends ? null : date);
    if (hasErrors) trigger();
  }

  function describe(date) {
    const holiday = holidays.find((each) => each.date === date);
    const held = isWeekday(date) && leave.find((each) => covers(each, date));
    const look = holiday ? STATUSES.day.holiday : held && STATUSES.request[held.status];
    return {
      chosen: date === start || date === last,
      tinted: isDate(start) && isDate(last) && start < date && date < last,
      muted: Boolean(holiday) || !isWeekday(date),
      mark: look && <Icon name={look.icon} tone={look.tone} size={14} />,
      says: holiday?.name ?? (look && t(look.label)),
    };
  }

  const field = (name, label) => <MomentField form={form} name={name} mode="date" label={label} />;
  // The fields come last because they grow as they fill, which would move the month between two taps.
  return (
    <>
      <Month
        shown={paged?.start === start ? paged.date : isDate(start) ? start : today}
        onShow={(date) => setPaged({ start, date })}
        describe={describe}
        onPress={pick}
      />
      {single ? (
        field('start', t('common.date'))
      ) : (
        <>
          {field('start', t('leave.form.firstDay'))}
          {field('end', t('leave.form.lastDay'))}
        </>
      )}
    </>
  );
}
