import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as entries from '@cadran/common/attendance/entries.js';
import { scheduleAround } from '@cadran/common/attendance/shifts.js';
import { fc } from '../support/properties.js';
import { always, HOUR, MINUTE, moment, shift, timeOfDay, wallClock } from './arbitraries.js';

const HUNDREDTH = 36_000;
const written = (hundredths) =>
  `${Math.floor(hundredths / 100)}.${String(hundredths % 100).padStart(2, '0')}`;
const near = (step, most) =>
  fc
    .tuple(fc.integer({ min: -most, max: most }), fc.constantFrom(-1, 0, 1))
    .map(([n, nudge]) => n * step + nudge);

test('hours are the elapsed time, rounded half up to two decimals', () => {
  always(moment, near(HUNDREDTH / 2, 6000).map(Math.abs), ({ time }, elapsed) => {
    const hundredths = Math.floor((elapsed + HUNDREDTH / 2) / HUNDREDTH);
    assert.equal(entries.hoursBetween(time, time + elapsed), written(hundredths));
  });
});

test('a total is the exact sum of the rounded entries', () => {
  always(fc.array(fc.nat(2400), { maxLength: 60 }), (amounts) => {
    const total = entries.totalHours(amounts.map((amount) => ({ hours: written(amount) })));
    assert.equal(total, written(amounts.reduce((sum, amount) => sum + amount, 0)));
  });
});

test('an entry is due 4 hours after its shift ends or, with none, 16 hours after its clock-in', () => {
  always(moment, timeOfDay, timeOfDay, ({ zone, time }, start, end) => {
    const shifts = [shift(start, end)];
    const day = scheduleAround(shifts, time, zone);
    const scheduledEnd = day ? day.endsAt.getTime() : time + 12 * HOUR;
    assert.deepEqual(entries.placeEntry(time, shifts, zone), {
      clockIn: new Date(time),
      date: day ? day.date : wallClock(time, zone).slice(0, 10),
      scheduledStart: day ? day.startsAt : null,
      scheduledEnd: new Date(scheduledEnd),
      deadline: new Date(scheduledEnd + 4 * HOUR),
    });
  });
});

test('only an open entry becomes missed, and exactly at its deadline', () => {
  always(moment, near(HOUR, 2), fc.constantFrom(...entries.ENTRY_STATUSES), ({ time }, past, status) => {
    const entry = { status, deadline: new Date(time).toISOString() };
    const expected = status === 'open' && past >= 0 ? 'missed' : status;
    assert.equal(entries.statusAt(entry, time + past), expected);
    assert.equal(entries.openEntryAt([entry], time + past), expected === 'open' ? entry : null);
  });
});

test('a clock-out closes an entry before its deadline, and is a suggestion from then on', () => {
  const entry = { clockIn: '2027-03-01T08:00:00Z', deadline: '2027-03-01T20:00:00Z' };
  const [inTime, tooLate] = [new Date('2027-03-01T19:59:59.999Z'), new Date(entry.deadline)];
  assert.deepEqual(entries.afterClockOut(entry, inTime), {
    status: 'closed',
    clockOut: inTime,
    hours: '12.00',
  });
  assert.deepEqual(entries.afterClockOut(entry, tooLate), { status: 'missed', suggestedClockOut: tooLate });
});

test("a punch counts at the device's time only when it is offline and not in the future", () => {
  always(moment, near(HOUR, 30), fc.boolean(), ({ time }, ahead, offline) => {
    const punch = { offline, deviceTime: new Date(time + ahead).toISOString() };
    const expected = offline && ahead < 0 ? time + ahead : time;
    assert.deepEqual(entries.punchTime(punch, new Date(time)), new Date(expected));
  });
});

test("a device's clock is off when it is over 2 minutes ahead or behind", () => {
  always(moment, near(MINUTE, 3), ({ time }, ahead) => {
    const sentAt = new Date(time + ahead).toISOString();
    assert.equal(entries.isClockOff({ sentAt }, time), Math.abs(ahead) > 120_000);
    assert.equal(entries.isClockOff({}, time), false);
  });
});
