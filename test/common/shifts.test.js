import assert from 'node:assert/strict';
import { test } from 'node:test';
import { remainsOf, scheduleAround, scheduleOn } from '@cadran/common/attendance/shifts.js';
import { datesBetween, weekdayOf } from '@cadran/common/time.js';
import { fc } from '../support/properties.js';
import {
  always,
  dateAfter,
  dateWithin,
  HOUR,
  moment,
  shift,
  timeOfDay,
  wallClock,
  weekdays,
} from './arbitraries.js';

const PARIS = 'Europe/Paris';
const DATES = datesBetween('2027-02-20', '2027-04-30');

const anyShift = fc
  .tuple(timeOfDay, timeOfDay, weekdays, dateWithin('2027-03-01', 20), fc.option(fc.nat(20)))
  .map(([start, end, days, validFrom, length]) =>
    shift(start, end, {
      weekdays: days,
      validFrom,
      validTo: length === null ? null : dateAfter(validFrom, length),
    }),
  );

const isValidOn = ({ validFrom, validTo }, date) => validFrom <= date && (!validTo || date <= validTo);
const appliesOn = (pattern, date) => isValidOn(pattern, date) && pattern.weekdays.includes(weekdayOf(date));
const datesOf = (pattern) => DATES.filter((date) => appliesOn(pattern, date));

test('a shift schedules its weekdays from its first day to its last', () => {
  always(anyShift, (pattern) => {
    assert.deepEqual(
      DATES.filter((date) => scheduleOn([pattern], date, PARIS)),
      datesOf(pattern),
    );
  });
});

test('a single-day shift overrides that date only, wherever it is listed', () => {
  const regular = shift('09:00', '17:00');
  const once = shift('12:00', '20:00', { oneDay: true, validFrom: '2027-03-03', validTo: '2027-03-03' });
  for (const shifts of [
    [regular, once],
    [once, regular],
  ]) {
    const starts = datesBetween('2027-03-02', '2027-03-04').map(
      (date) => scheduleOn(shifts, date, PARIS).start,
    );
    assert.deepEqual(starts, ['09:00', '12:00', '09:00']);
  }
});

test('what remains of a shift is each of its days that the new one does not take, once', () => {
  always(anyShift, anyShift, fc.boolean(), (old, next, keepOtherDays) => {
    const parts = remainsOf(old, next, { keepOtherDays }) ?? [old];
    const takes = keepOtherDays ? appliesOn : isValidOn;
    assert.deepEqual(
      parts.flatMap(datesOf).sort(),
      datesOf(old).filter((date) => !takes(next, date)),
    );
    for (const part of parts) {
      assert.deepEqual([part.start, part.end], [old.start, old.end]);
      assert.ok(part.weekdays.length > 0 && isValidOn(part, part.validFrom));
      const sharesWeekdays = part.weekdays.some((weekday) => next.weekdays.includes(weekday));
      assert.ok(!sharesWeekdays || !DATES.some((date) => isValidOn(part, date) && isValidOn(next, date)));
    }
  });
});

test('a clock-in belongs to the nearest-starting shift that holds it, from 4 hours early to its end', () => {
  always(moment, timeOfDay, timeOfDay, weekdays, ({ zone, time }, start, end, days) => {
    const shifts = [shift(start, end, { weekdays: days })];
    const today = wallClock(time, zone).slice(0, 10);
    const [nearest = null] = [-3, -2, -1, 0, 1, 2, 3]
      .map((away) => scheduleOn(shifts, dateAfter(today, away), zone))
      .filter((day) => day && day.startsAt - 4 * HOUR <= time && time <= day.endsAt)
      .sort((a, b) => Math.abs(a.startsAt - time) - Math.abs(b.startsAt - time));
    assert.deepEqual(scheduleAround(shifts, time, zone), nearest);
  });
});

test('the span of a shift holds to the millisecond, across midnight both ways', () => {
  const dateAt = (pattern, wall) => scheduleAround([pattern], `${wall}+01:00`, PARIS)?.date;
  assert.equal(dateAt(shift('02:00', '10:00'), '2027-03-01T21:59:59.999'), undefined);
  assert.equal(dateAt(shift('02:00', '10:00'), '2027-03-01T22:00'), '2027-03-02');
  assert.equal(dateAt(shift('19:00', '07:00'), '2027-03-02T07:00'), '2027-03-01');
  assert.equal(dateAt(shift('19:00', '07:00'), '2027-03-02T07:00:00.001'), undefined);
});
