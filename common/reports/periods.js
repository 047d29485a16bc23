import { addDays, daysBetween, instantAt, monthOf, weekOf } from '../time.js';

/** For each unit, the `{ from, to }` that holds a date, given the workspace's first weekday. */
export const PERIOD_OF = {
  day: (date) => ({ from: date, to: date }),
  week: weekOf,
  month: monthOf,
  year: (date) => ({ from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` }),
};

const MOST_DAYS = { day: 31, week: 184, month: 731, year: Infinity };

/** Cuts a period into the `buckets` of a `unit` that suits its length. The first and the last may be partial. */
export function bucketsOf({ from, to }, firstWeekday) {
  const unit = Object.keys(MOST_DAYS).find((each) => daysBetween(from, to) < MOST_DAYS[each]);
  const buckets = [];
  for (let start = from; start <= to; start = addDays(buckets.at(-1).to, 1)) {
    const end = PERIOD_OF[unit](start, firstWeekday).to;
    buckets.push({ from: start, to: end < to ? end : to });
  }
  return { unit, buckets };
}

export const startOfDay = (date, zone) => instantAt(date, '00:00', zone);

/** The first instant that is no longer on a date. */
export const endOfDay = (date, zone) => startOfDay(addDays(date, 1), zone);
