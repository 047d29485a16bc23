// An entry's hours as a form holds them, `{ date, start, end }`, and as the server does.
// The date is the working day: on a night shift, a start of 00:30 comes after that day's midnight.
import { holds, scheduleOn } from '@cadran/common/attendance/shifts.js';
import { addDays, dateIn, instantAt, isDate, iso, spanOn, timeIn } from '@cadran/common/time.js';
import { isTime } from '../../utils/typedTime.js';

export const hoursFieldOf = ({ date }) => ({ clockIn: isDate(date) ? 'start' : 'date', clockOut: 'end' });

export const valuesOf = ({ date, clockIn, clockOut }, zone) => ({
  date,
  start: timeIn(clockIn, zone),
  end: clockOut ? timeIn(clockOut, zone) : '',
});

function startOf({ date, start }, zone, { before, shifts = [] }) {
  const kept = date === before?.date && before;
  if (kept && start === timeIn(kept.clockIn, zone)) return kept.clockIn;
  const shift = kept?.scheduledStart
    ? { startsAt: kept.scheduledStart, endsAt: kept.scheduledEnd }
    : scheduleOn(shifts, date, zone);
  const candidates = [0, 1, -1].map((days) => instantAt(addDays(date, days), start, zone));
  return candidates.find((instant) => shift && holds(shift, instant)) ?? candidates[0];
}

/** The `basis` is the entry as it was `before`, or the member's `shifts`. An untouched time keeps its seconds. */
export function instantsOf({ date, start, end }, zone, basis) {
  // With no start there is no end either, but a well-formed one is not the field to blame.
  if (!isDate(date) || !isTime(start))
    return { clockIn: '', ...(isTime(end) && { clockOut: iso(Date.now()) }) };
  const clockIn = iso(startOf({ date, start }, zone, basis));
  if (!isTime(end)) return end ? { clockIn, clockOut: '' } : { clockIn };

  const { endsAt } = spanOn(dateIn(clockIn, zone), start, end, zone);
  const was = basis.before?.clockOut;
  const stands =
    was &&
    end === timeIn(was, zone) &&
    (clockIn === basis.before.clockIn || dateIn(was, zone) === dateIn(endsAt, zone));
  return { clockIn, clockOut: iso(stands ? was : endsAt) };
}
