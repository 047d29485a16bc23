// What leave costs. Leave is `{ start, end, half }`, where `half` is `am`, `pm` or nothing.
import { WORKING_WEEK } from '../attendance/shifts.js';
import { datesBetween, instantAt, ms, weekdayOf } from '../time.js';

export const LEAVE_TYPES = ['annual', 'sick', 'unpaid'];
export const HALVES = ['am', 'pm'];

export const isWeekday = (date) => WORKING_WEEK.includes(weekdayOf(date));
export const covers = ({ start, end }, date) => start <= date && date <= end;

/** The dates that leave takes from a balance, each `{ date, days }`: Monday to Friday, less the holidays. */
export function costOf({ start, end, half }, holidays) {
  const free = new Set(holidays.map(({ date }) => date));
  return datesBetween(start, end)
    .filter((date) => isWeekday(date) && !free.has(date))
    .map((date) => ({ date, days: half ? 0.5 : 1 }));
}

// Halves add up exactly as floats.
export const daysIn = (cost) => cost.reduce((sum, { days }) => sum + days, 0);

export const refundOf = (cost) => cost.map(({ date, days }) => ({ date, days: -days }));

export const overlap = (one, other) =>
  one.start <= other.end && other.start <= one.end && !(one.half && other.half && one.half !== other.half);

export const hasBegun = ({ start, half }, zone, now) =>
  ms(now) >= ms(instantAt(start, half === 'pm' ? '12:00' : '00:00', zone));
