import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closedAt, placeEntry, STILL_OPEN } from '@cadran/common/attendance/entries.js';
import { remindersOf } from '@cadran/common/attendance/reminders.js';
import { march } from '../support/attendance.js';
import { always, HOUR, moment, shift, timeOfDay, wallClock } from './arbitraries.js';

const PARIS = 'Europe/Paris';
const OFFICE = [shift('09:00', '17:00', { weekdays: [1, 2, 3, 4, 5] })];
const NIGHTS = [shift('22:00', '06:00')];

const oneDay = (date, start, end) => shift(start, end, { oneDay: true, validFrom: date, validTo: date });

/** The first two reminders at an instant of March, after punches given as `[clockIn, clockOut]`. */
function firstTwo(shifts, now, ...punches) {
  const entries = punches.map(([clockIn, clockOut, placedBy = shifts]) => {
    const placed = placeEntry(clockIn, placedBy, PARIS);
    return { ...placed, ...(clockOut ? closedAt(placed, clockOut) : STILL_OPEN) };
  });
  return remindersOf({ shifts, entries }, PARIS, now)
    .slice(0, 2)
    .map(({ kind, at }) => `${kind} ${wallClock(at, PARIS).slice(8)}`)
    .join(', ');
}

test('each scheduled day has a reminder to clock in, and a day off has none', () => {
  assert.equal(firstTwo(OFFICE, march(5, '07:00')), 'start 05 08:55, start 08 08:55');
  assert.equal(firstTwo([], march(5, '07:00')), '');
});

test('someone who never clocks in keeps that reminder until the end, and is not told to clock out', () => {
  assert.equal(firstTwo(OFFICE, march(1, '16:59')), 'start 01 08:55, start 02 08:55');
  assert.equal(firstTwo(OFFICE, march(1, '17:00')), 'start 02 08:55, start 03 08:55');
});

test('a clock-in swaps its reminder for one to clock out, which lasts until the entry is missed', () => {
  const open = [march(1, '08:40')];
  assert.equal(firstTwo(OFFICE, march(1, '08:40'), open), 'end 01 17:00, start 02 08:55');
  assert.equal(firstTwo(OFFICE, march(1, '20:59'), open), 'end 01 17:00, start 02 08:55');
  assert.equal(firstTwo(OFFICE, march(1, '21:00'), open), 'start 02 08:55, start 03 08:55');
});

test('a break is quiet, and the reminder to clock out comes back with the member', () => {
  const morning = [march(1, '09:00'), march(1, '12:00')];
  const back = march(1, '13:00');
  assert.equal(firstTwo(OFFICE, march(1, '12:30'), morning), 'start 02 08:55, start 03 08:55');
  assert.equal(firstTwo(OFFICE, back, morning, [back]), 'end 01 17:00, start 02 08:55');
});

test('hours that end before the shift leave its reminder in place', () => {
  const callOut = [march(1, '02:00'), march(1, '03:00')];
  const strayTap = [march(1, '07:30'), march(1, '07:31')];
  assert.equal(firstTwo(OFFICE, march(1, '08:00'), callOut, strayTap), 'start 01 08:55, start 02 08:55');
});

test("a night shift's reminders fall on either side of midnight", () => {
  assert.equal(firstTwo(NIGHTS, march(2, '01:00')), 'start 01 21:55, start 02 21:55');
  assert.equal(firstTwo(NIGHTS, march(2, '01:00'), [march(2, '00:30')]), 'end 02 06:00, start 02 21:55');
  const fromMidnight = [shift('00:00', '08:00')];
  const early = march(1, '23:50');
  assert.equal(firstTwo(fromMidnight, early), 'start 01 23:55, start 02 23:55');
  assert.equal(firstTwo(fromMidnight, early, [early]), 'end 02 08:00, start 02 23:55');
});

test('a single-day change moves the reminders of that day only, even after the clock-in', () => {
  const changed = [...OFFICE, oneDay('2027-03-01', '11:00', '19:00')];
  const open = [march(1, '09:00'), null, OFFICE];
  assert.equal(firstTwo(changed, march(1, '07:00')), 'start 01 10:55, start 02 08:55');
  assert.equal(firstTwo(changed, march(1, '10:00'), open), 'end 01 19:00, start 02 08:55');
  const pastDeadline = [...OFFICE, oneDay('2027-03-01', '14:00', '22:00')];
  assert.equal(firstTwo(pastDeadline, march(1, '10:00'), open), 'stillIn 01 17:00, start 02 08:55');
});

test('a clock-in with no shift is recalled 12 hours on, or at the end of the shift that it runs into', () => {
  const [saturday, dawn] = [march(6, '10:00'), march(1, '04:00')];
  assert.equal(firstTwo(OFFICE, saturday, [saturday]), 'stillIn 06 22:00, start 08 08:55');
  assert.equal(firstTwo(OFFICE, dawn, [dawn]), 'end 01 17:00, start 02 08:55');
});

test("reminders keep to the workspace's clocks when those change", () => {
  const evening = march(27, '22:00');
  assert.equal(firstTwo(OFFICE, march(26, '07:00')), 'start 26 08:55, start 29 08:55');
  assert.equal(firstTwo(NIGHTS, evening, [evening]), 'end 28 06:00, start 28 21:55');
});

test('any open entry has one reminder before its deadline, among no more than iOS keeps', () => {
  always(moment, timeOfDay, timeOfDay, ({ zone, time }, start, end) => {
    const shifts = [shift(start, end)];
    const open = { ...placeEntry(time, shifts, zone), ...STILL_OPEN };
    const reminders = remindersOf({ shifts, entries: [open] }, zone, time);
    const [out, ...others] = reminders.filter(({ kind }) => kind !== 'start');
    assert.deepEqual(others, []);
    assert.ok(time <= out.at && out.at < open.deadline);
    assert.ok(reminders.length <= 64 && reminders.at(-1).at > time + 26 * 24 * HOUR);
  });
});
