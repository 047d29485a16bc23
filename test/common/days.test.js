import assert from 'node:assert/strict';
import { test } from 'node:test';
import { currentDay, dayOf, daysOf, PRESENCE_GROUPS } from '@cadran/common/attendance/days.js';
import { closedAt, placeEntry, STILL_OPEN, totalHours } from '@cadran/common/attendance/entries.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { fc } from '../support/properties.js';
import { always, dateAfter, MINUTE, moment, shift, timeOfDay, wallClock, weekdays } from './arbitraries.js';

const PARIS = 'Europe/Paris';
const OFFICE = [shift('09:00', '17:00', { weekdays: [1, 2, 3, 4, 5] })];

function entry(shifts, zone, clockIn, clockOut) {
  const placed = placeEntry(clockIn, shifts, zone);
  return { ...placed, ...(clockOut ? closedAt(placed, clockOut) : STILL_OPEN) };
}

const atOffice = (from, to) => entry(OFFICE, PARIS, march(1, from), to && march(1, to));
const mondayAt = (time, ...entries) =>
  dayOf({ shifts: OFFICE, entries }, '2027-03-01', PARIS, march(1, time));

test('a scheduled day with no entry is expected, then late, then an absence', () => {
  assertHas(mondayAt('09:05'), { state: 'expected', lateMinutes: 0 });
  assertHas(mondayAt('09:06'), { state: 'late', lateMinutes: 6 });
  assertHas(mondayAt('11:00'), { state: 'absent', lateMinutes: 0, hours: '0.00' });
});

test('a day with no shift and no entry is off', () => {
  assert.equal(dayOf({ shifts: OFFICE, entries: [] }, '2027-03-06', PARIS, march(8, '12:00')).state, 'off');
});

test('a day follows its entries, and is late by the first of them', () => {
  const [morning, afternoon] = [atOffice('09:20', '12:00'), atOffice('13:00')];
  assertHas(mondayAt('12:30', morning), { state: 'worked', lateMinutes: 20, hours: '2.67' });
  assertHas(mondayAt('14:00', afternoon, morning), { state: 'working', lateMinutes: 20, hours: '2.67' });
  assertHas(mondayAt('21:00', afternoon, morning), { state: 'missed', hours: '2.67' });
  assertHas(mondayAt('22:00', { ...afternoon, status: 'absent' }), { state: 'absent', lateMinutes: 0 });
});

test('in the small hours of a night shift the working day is yesterday, clocked in or not', () => {
  const shifts = [shift('22:00', '06:00')];
  const entries = [entry(shifts, PARIS, march(1, '22:00'))];
  const dayAt = (time, sheet) => currentDay(sheet, PARIS, march(2, time));
  assertHas(dayAt('02:00', { shifts, entries: [] }), { date: '2027-03-01', state: 'absent' });
  assertHas(dayAt('09:59', { shifts, entries }), { date: '2027-03-01', state: 'working' });
  assertHas(dayAt('10:00', { shifts, entries }), { date: '2027-03-02', state: 'expected' });
});

test('days hold each entry once, add up to the total, and each fall in a group of the manager’s view', () => {
  const stints = fc.array(fc.tuple(fc.nat(5000), fc.option(fc.nat(600))), { maxLength: 8 });
  always(moment, timeOfDay, timeOfDay, weekdays, stints, ({ zone, time }, start, end, worked, minutes) => {
    const shifts = [shift(start, end, { weekdays: worked })];
    const entries = minutes.map(([ago, length]) =>
      entry(shifts, zone, time - ago * MINUTE, length && time + (length - ago) * MINUTE),
    );
    const today = wallClock(time, zone).slice(0, 10);
    const days = daysOf(
      { shifts, entries },
      { from: dateAfter(today, -6), to: dateAfter(today, 2) },
      zone,
      time,
    );
    assert.equal(days.flatMap((day) => day.entries).length, entries.length);
    assert.equal(totalHours(days), totalHours(entries));
    for (const day of days) {
      assert.ok(Object.values(PRESENCE_GROUPS).some((holds) => holds(day)));
      if (day.entries.length > 0) continue;
      assert.equal(day.state === 'off', day.shift === null);
      if (day.shift?.endsAt <= time) assert.equal(day.state, 'absent');
      if (day.shift?.startsAt > time) assert.equal(day.state, 'expected');
    }
  });
});

test('a night that has just ended is still the working day for a few hours', () => {
  const shifts = [shift('22:00', '06:00')];
  const entries = [entry(shifts, PARIS, march(1, '22:00'), march(2, '06:10'))];
  assertHas(currentDay({ shifts, entries }, PARIS, march(2, '06:11')), { date: '2027-03-01', hours: '8.17' });
  assertHas(currentDay({ shifts, entries }, PARIS, march(2, '12:00')), { date: '2027-03-02', hours: '0.00' });
});

test('a short spell outside the shift keeps its hours and hides no absence, and a day’s work elsewhen is none', () => {
  const shifts = [shift('22:00', '06:00')];
  const dayAt = (instant, from, to) =>
    dayOf(
      { shifts, entries: [entry(shifts, PARIS, march(2, from), march(2, to))] },
      '2027-03-02',
      PARIS,
      instant,
    );
  assertHas(dayAt(march(2, '12:00'), '06:10', '07:30'), { state: 'expected', hours: '1.33' });
  assertHas(dayAt(march(3, '01:00'), '06:10', '07:30'), { state: 'absent', hours: '1.33' });
  assertHas(dayAt(march(3, '01:00'), '08:00', '16:00'), { state: 'worked', hours: '8.00' });
});

test('a shift that is put right afterwards excuses a late arrival, and makes none', () => {
  const early = [shift('06:00', '14:00')];
  const cameAtNine = (shifts) => [entry(shifts, PARIS, march(1, '08:58'), march(1, '17:00'))];
  assertHas(mondayAt('18:00', ...cameAtNine(early)), { lateMinutes: 0 });
  const sheet = { shifts: early, entries: cameAtNine(OFFICE) };
  assertHas(dayOf(sheet, '2027-03-01', PARIS, march(1, '18:00')), { lateMinutes: 0 });
});
