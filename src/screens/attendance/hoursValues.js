// An entry's hours as a form holds them, `{ date, start, end }`, and as the server does.
import { addDays, dateIn, instantAt, isDate, iso, spanOn, timeIn } from '@cadran/common/time.js';
import { isTime } from '../../utils/typedTime.js';

export const HOURS_FIELDS = { clockIn: 'start', clockOut: 'end' };

export const valuesOf = ({ clockIn, clockOut }, zone) => ({
  date: dateIn(clockIn, zone),
  start: timeIn(clockIn, zone),
  end: clockOut ? timeIn(clockOut, zone) : '',
});

/**
 * A time that was left as it stood in the entry `before` keeps its exact instant, seconds and all.
 * On the date of an overnight `shift`, a start in its small hours is after midnight.
 */
export function instantsOf({ date: picked, start, end }, zone, { before, shift } = {}) {
  if (!isDate(picked) || !isTime(start)) return { clockIn: '' };
  const inSmallHours = picked === shift?.date && shift.end <= shift.start && start < shift.end;
  const date = inSmallHours ? addDays(picked, 1) : picked;
  const was = before && valuesOf(before, zone);
  const sameDate = date === was?.date;
  const clockIn = iso(sameDate && start === was.start ? before.clockIn : instantAt(date, start, zone));
  if (!isTime(end)) return end ? { clockIn, clockOut: '' } : { clockIn };

  const endStands = sameDate && end === was.end && end < start === was.end < was.start;
  return { clockIn, clockOut: iso(endStands ? before.clockOut : spanOn(date, start, end, zone).endsAt) };
}
