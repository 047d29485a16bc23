import { addDays, daysBetween, iso } from '../time.js';

export const RECURRENCES = ['none', 'weekly', 'monthly'];

function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = Date.UTC(year, month + months, 0);
  return iso(Math.min(Date.UTC(year, month - 1 + months, day), lastDay)).slice(0, 10);
}

const PERIODS = {
  weekly: { mostDays: 7, add: (date, weeks) => addDays(date, 7 * weeks) },
  monthly: { mostDays: 31, add: addMonths },
};

/**
 * The date of an expense's next draft, or null. It counts from the expense's own `date`, so the 31st comes back
 * after February. A date that is corrected by a few days doesn't repeat the period of the `lastDraftDate`.
 */
export function nextDateOf({ date, recurrence, lastDraftDate }) {
  if (recurrence === 'none') return null;
  const { mostDays, add } = PERIODS[recurrence];
  const covered = lastDraftDate ? addDays(lastDraftDate, Math.floor(mostDays / 2)) : date;
  let periods = Math.max(1, Math.floor(daysBetween(date, covered) / mostDays));
  while (add(date, periods) <= covered) periods += 1;
  return add(date, periods);
}

export function nextDatesOf(expense, count) {
  const next = count > 0 && nextDateOf(expense);
  return next ? [next, ...nextDatesOf({ ...expense, lastDraftDate: next }, count - 1)] : [];
}

/** The dates of the drafts that are still to be made, up to `today`. */
export function dueDatesOf(expense, today) {
  const dates = [];
  let next = nextDateOf(expense);
  while (next && next <= today) {
    dates.push(next);
    next = nextDateOf({ ...expense, lastDraftDate: next });
  }
  return dates;
}
