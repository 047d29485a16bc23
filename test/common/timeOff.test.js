import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dayOf } from '@cadran/common/attendance/days.js';
import { placeEntry, STILL_OPEN } from '@cadran/common/attendance/entries.js';
import { remindersOf } from '@cadran/common/attendance/reminders.js';
import { assertHas } from '../support/assertions.js';
import { march } from '../support/attendance.js';
import { shift, wallClock } from './arbitraries.js';

const PARIS = 'Europe/Paris';
const shifts = [shift('09:00', '17:00')];

const off = (first, last, half = null) => ({
  type: 'annual',
  start: `2027-03-0${first}`,
  end: `2027-03-0${last}`,
  half,
});
const clockedIn = (time) => [{ ...placeEntry(march(1, time), shifts, PARIS), ...STILL_OPEN }];
const monday = (sheet, time) => dayOf({ shifts, entries: [], ...sheet }, '2027-03-01', PARIS, march(1, time));

const reminders = (sheet, time, count) =>
  remindersOf({ shifts, entries: [], ...sheet }, PARIS, march(1, time))
    .slice(0, count)
    .map(({ kind, at }) => `${kind} ${wallClock(at, PARIS).slice(8)}`);

test('leave and holidays silence the reminder to clock in, and a morning off moves it', () => {
  const sheet = {
    leave: [off(1, 2), off(4, 4, 'am'), off(5, 8)],
    holidays: [{ date: '2027-03-03', name: 'Fair' }],
  };
  assert.deepEqual(reminders(sheet, '07:00', 2), ['start 04 12:55', 'start 09 08:55']);
});

test('whoever does clock in is reminded to clock out, at the middle of the shift before an afternoon off', () => {
  const entries = clockedIn('09:00');
  assert.deepEqual(reminders({ entries, leave: [off(1, 1, 'pm')] }, '10:00', 1), ['end 01 13:00']);
  assert.deepEqual(reminders({ entries, leave: [off(1, 1)] }, '10:00', 1), ['stillIn 01 17:00']);
});

test('the half that is not off can still be missed, and both halves make a day of leave', () => {
  const leave = [off(1, 1, 'am')];
  assertHas(monday({ leave }, '13:00'), { state: 'expected', lateMinutes: 0 });
  assertHas(monday({ leave }, '15:00'), { state: 'absent' });
  assertHas(monday({ leave: [...leave, off(1, 1, 'pm')] }, '15:00'), { state: 'leave', shift: null });
});

test('two halves of different types each keep theirs', () => {
  const { leave } = monday({ leave: [{ ...off(1, 1, 'pm'), type: 'sick' }, off(1, 1, 'am')] }, '15:00');
  assert.deepEqual(leave, { type: 'annual', afternoonType: 'sick', half: null });
});

test('a morning off is the first half of a night shift', () => {
  const { shift: left } = monday({ shifts: [shift('22:00', '06:00')], leave: [off(1, 1, 'am')] }, '12:00');
  assertHas(left, { start: '02:00', end: '06:00', startsAt: new Date(march(2, '02:00')) });
});

test('nobody is late on a day of leave, and leave excuses an entry that was marked absent', () => {
  const [leave, entries] = [[off(1, 1)], clockedIn('11:00')];
  assertHas(monday({ leave, entries }, '12:00'), { state: 'working', lateMinutes: 0 });
  assertHas(monday({ leave, entries: [{ ...entries[0], status: 'absent' }] }, '23:00'), { state: 'leave' });
});
