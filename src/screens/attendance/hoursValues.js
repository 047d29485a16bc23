// An entry's hours as a form holds them, `{ date, start, end }`, and as the server does.
import { dateIn, instantAt, isDate, iso, spanOn, timeIn } from '@cadran/common/time.js';

export const HOURS_FIELDS = { clockIn: 'start', clockOut: 'end' };

export const valuesOf = ({ clockIn, clockOut }, zone) => ({
  date: dateIn(clockIn, zone),
  start: timeIn(clockIn, zone),
  end: clockOut ? timeIn(clockOut, zone) : '',
});

/** A time that was left as it stood in `before` keeps its exact instant, seconds and all. */
export function instantsOf({ date, start, end }, zone, before) {
  if (!isDate(date) || !start) return { clockIn: '' };
  const was = before && valuesOf(before, zone);
  const sameDate = date === was?.date;
  const clockIn = sameDate && start === was.start ? before.clockIn : instantAt(date, start, zone);
  if (!end) return { clockIn: iso(clockIn) };

  const endStands = sameDate && end === was.end && end < start === was.end < was.start;
  return {
    clockIn: iso(clockIn),
    clockOut: iso(endStands ? before.clockOut : spanOn(date, start, end, zone).endsAt),
  };
}
