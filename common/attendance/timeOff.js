// What approved leave and public holidays take out of a working day.
import { covers } from '../leave/days.js';
import { MINUTE, ms, timeIn } from '../time.js';

/**
 * The name of a date's `holiday` and its `leave`, `{ type, half }`. Either may be null.
 * Two halves make a whole day, with an `afternoonType` if their types differ.
 */
export function timeOffOn({ leave = [], holidays = [] }, date) {
  const [first, otherHalf] = leave
    .filter((each) => covers(each, date))
    .sort((a, b) => (a.half < b.half ? -1 : 1));
  const mixed = otherHalf && otherHalf.type !== first.type && { afternoonType: otherHalf.type };
  return {
    holiday: holidays.find((holiday) => holiday.date === date)?.name ?? null,
    leave: first ? { type: first.type, half: otherHalf ? null : first.half, ...mixed } : null,
  };
}

/** What is left to work of a scheduled day, or null. A morning off is the first half of any shift. */
export function stillToWork(shift, { holiday, leave }, zone) {
  if (!shift || holiday || (leave && !leave.half)) return null;
  if (!leave) return shift;
  const middle = new Date(Math.round((ms(shift.startsAt) + ms(shift.endsAt)) / 2 / MINUTE) * MINUTE);
  return leave.half === 'am'
    ? { ...shift, start: timeIn(middle, zone), startsAt: middle }
    : { ...shift, end: timeIn(middle, zone), endsAt: middle };
}
