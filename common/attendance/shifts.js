import { addDays, dateIn, datesBetween, HOUR, ms, spanOn, weekdayOf, WEEKDAYS } from '../time.js';

const EARLIEST_ARRIVAL = 4 * HOUR;
const LONGEST_INTERLUDE = 92;
const NO_END = '9999-12-31';

export const WORKING_WEEK = [1, 2, 3, 4, 5];

const lastDay = (shift) => shift.validTo ?? NO_END;

const appliesOn = (shift, date) =>
  shift.validFrom <= date && date <= lastDay(shift) && shift.weekdays.includes(weekdayOf(date));

/** What one member's shifts schedule on a date, or null. A single-day shift overrides the others. */
export function scheduleOn(shifts, date, zone) {
  const applying = shifts.filter((shift) => appliesOn(shift, date));
  const shift = applying.find(({ oneDay }) => oneDay) ?? applying[0];
  if (!shift) return null;
  return { date, start: shift.start, end: shift.end, ...spanOn(date, shift.start, shift.end, zone) };
}

/** Whether a clock-in at this instant can belong to a scheduled day. */
export const holds = ({ startsAt, endsAt }, instant) =>
  ms(startsAt) - EARLIEST_ARRIVAL <= ms(instant) && ms(instant) <= ms(endsAt);

/** The scheduled day that a clock-in at this instant belongs to. Of two, the one that starts nearer. */
export function scheduleAround(shifts, instant, zone) {
  const time = ms(instant);
  const today = dateIn(time, zone);
  const holding = [-1, 0, 1]
    .map((days) => scheduleOn(shifts, addDays(today, days), zone))
    .filter((day) => day && holds(day, time));
  return holding.sort((a, b) => Math.abs(a.startsAt - time) - Math.abs(b.startsAt - time))[0] ?? null;
}

/**
 * What is left of a shift once another takes over: the part before it, the part after it and, with
 * `keepOtherDays`, the weekdays that it leaves free. Gives null when the two don't meet.
 */
export function remainsOf(shift, next, { keepOtherDays }) {
  const otherDays = shift.weekdays.filter((weekday) => !next.weekdays.includes(weekday));
  if (lastDay(shift) < next.validFrom || lastDay(next) < shift.validFrom) return null;
  if (keepOtherDays && otherDays.length === shift.weekdays.length) return null;

  const startsBefore = shift.validFrom < next.validFrom;
  const endsAfter = lastDay(next) < lastDay(shift);
  const remains = [];
  if (startsBefore) remains.push({ ...shift, validTo: addDays(next.validFrom, -1) });
  if (keepOtherDays && otherDays.length > 0) {
    const { validFrom } = startsBefore ? next : shift;
    const { validTo } = endsAfter ? next : shift;
    remains.push({ ...shift, weekdays: otherDays, validFrom, validTo });
  }
  if (endsAfter) remains.push({ ...shift, validFrom: addDays(next.validTo, 1) });
  return remains;
}

export const sameHours = (shift, other) => shift.start === other?.start && shift.end === other.end;

const regularFrom = (shifts, date) =>
  shifts
    .filter((shift) => !shift.oneDay && date <= lastDay(shift))
    .sort((a, b) => ms(a.validFrom) - ms(b.validFrom));

/** How far back `usualShift` looks for the hours that an interlude has interrupted. */
export const interludesFrom = (date) => addDays(date, -LONGEST_INTERLUDE);

/**
 * Of the regular shifts worked on these weekdays in the four weeks from a date, the one that resumes for good after
 * an interlude, or else the one in force that is worked most. Hours that are only planned come last.
 */
export function usualShift(shifts, date, weekdays = WEEKDAYS) {
  const coming = regularFrom(shifts, date);
  const begun = regularFrom(shifts, interludesFrom(date)).filter(({ validFrom }) => validFrom <= date);
  const dates = datesBetween(date, addDays(date, 27)).filter((day) => weekdays.includes(weekdayOf(day)));
  const daysWorked = (shift) => dates.filter((day) => appliesOn(shift, day)).length;
  const hasBegun = (shift) => begun.some((other) => sameHours(other, shift));
  const lasts = (shift) => coming.some((other) => !other.validTo && sameHours(other, shift));
  const standing = (shift) => 2 * hasBegun(shift) + lasts(shift);
  return coming
    .filter(daysWorked)
    .sort((a, b) => standing(b) - standing(a) || daysWorked(b) - daysWorked(a))[0];
}

/**
 * The days and dates that a permanent change gives new hours to. On each weekday it replaces the usual
 * hours, wherever those are planned. Other plans, such as a month of nights, stand.
 */
export function retimed(shifts, date, weekdays) {
  const coming = regularFrom(shifts, date);
  const replacedOn = (weekday) => usualShift(shifts, date, [weekday]);
  const isReplaced = (shift, weekday) =>
    shift.weekdays.includes(weekday) && sameHours(shift, replacedOn(weekday));

  const worked = coming.map((shift) => ({
    weekdays: weekdays.filter((weekday) => isReplaced(shift, weekday)),
    validFrom: shift.validFrom > date ? shift.validFrom : date,
    validTo: shift.validTo,
  }));
  const added = {
    weekdays: weekdays.filter((weekday) => !replacedOn(weekday)),
    validFrom: date,
    validTo: null,
  };
  const aroundPlans = coming.reduce(
    (parts, shift) => parts.flatMap((part) => remainsOf(part, shift, { keepOtherDays: true }) ?? [part]),
    [added],
  );
  return [...worked, ...aroundPlans].filter((part) => part.weekdays.length > 0);
}
