import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  affords,
  charged,
  daysLapsing,
  regranted,
  renewalAfter,
  renewed,
} from '@cadran/common/leave/balances.js';
import { costOf, daysIn, overlap, refundOf } from '@cadran/common/leave/days.js';
import { monthOf } from '@cadran/common/time.js';
import { fc } from '../support/properties.js';
import { always } from './arbitraries.js';

// A wall calendar for 2027 to 2030, written out with no Date. It starts on a Friday.
const two = (number) => String(number).padStart(2, '0');
const CALENDAR = [2027, 2028, 2029, 2030].flatMap((year) =>
  [31, year === 2028 ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31].flatMap((length, month) =>
    Array.from({ length }, (_, day) => `${year}-${two(month + 1)}-${two(day + 1)}`),
  ),
);
const NAMES = ['Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu'];

/** The halves of days that leave covers, as in `2027-01-04 am`. */
const halvesOf = ({ start, end, half }) =>
  CALENDAR.slice(CALENDAR.indexOf(start), CALENDAR.indexOf(end) + 1).flatMap((date) =>
    (half ? [half] : ['am', 'pm']).map((each) => `${date} ${each}`),
  );

function countOnFingers(leave, holidays, year = '') {
  let halves = 0;
  for (const [date] of halvesOf(leave).map((half) => half.split(' '))) {
    if (['Sat', 'Sun'].includes(NAMES[CALENDAR.indexOf(date) % 7])) continue;
    if (holidays.some((holiday) => holiday.date === date)) continue;
    if (date.startsWith(year)) halves += 1;
  }
  return halves / 2;
}

// Around new years, a leap day and a clock change.
const place = fc
  .tuple(fc.constantFrom(0, 350, 410, 440, 715, 1080), fc.nat(25))
  .map(([near, on]) => near + on);
const someLeave = fc
  .tuple(place, fc.nat(20), fc.constantFrom(null, null, 'am', 'pm'))
  .map(([at, length, half]) => ({ start: CALENDAR[at], end: CALENDAR[half ? at : at + length], half }));
const someHolidays = fc.array(
  place.map((at) => ({ date: CALENDAR[at] })),
  { maxLength: 30, size: 'max' },
);

test('leave costs what counting its half days on a wall calendar gives', () => {
  always(someLeave, someHolidays, (leave, holidays) => {
    assert.equal(daysIn(costOf(leave, holidays)), countOnFingers(leave, holidays));
  });
});

test('two leaves overlap when they share half a day', () => {
  const halves = fc.constantFrom('am', 'pm');
  always(someLeave, someLeave, halves, (one, far, half) => {
    for (const other of [far, { start: one.end, end: one.end, half }]) {
      assert.equal(
        overlap(one, other),
        halvesOf(one).some((each) => halvesOf(other).includes(each)),
      );
    }
  });
});

test('a balance ends as a year-by-year count gives, whenever its leave was approved or cancelled', () => {
  const YEARS = [2027, 2028, 2029, 2030];
  const year = fc.constantFrom(...YEARS);
  const stories = fc.array(
    fc.record({ leave: someLeave, approved: year, cancelled: fc.option(year, { freq: 2 }) }),
    { maxLength: 5 },
  );
  const caps = fc.option(fc.integer({ min: 0, max: 200 }));

  always(stories, someHolidays, caps, fc.constantFrom('annual', 'sick'), (told, holidays, cap, type) => {
    const settings = { annualAllowance: '80', sickAllowance: '80', carryOverCap: cap?.toString() ?? null };
    const standing = new Set();
    let balance = { type, daysTotal: '80', daysUsed: '0', closedYears: [] };
    for (const now of YEARS) {
      const held = [...standing].flatMap(({ leave }) => costOf(leave, holidays));
      if (now > YEARS[0]) balance = renewed(balance, `${now}-01-01`, held, settings);
      for (const story of told) {
        const cost = costOf(story.leave, holidays);
        if (story.approved === now && standing.add(story)) balance = charged(balance, cost);
        if (story.cancelled === now && standing.delete(story)) balance = charged(balance, refundOf(cost));
      }
    }

    let [total, used] = [0, 0];
    for (const now of YEARS) {
      total = 80 + (type === 'annual' ? Math.min(total - used, cap ?? Infinity) : 0);
      used = [...standing].reduce((sum, { leave }) => sum + countOnFingers(leave, holidays, now), 0);
    }
    assert.deepEqual([Number(balance.daysTotal), Number(balance.daysUsed)], [total, used]);
  });
});

test('after any allowances, going back to the first restores a balance', () => {
  const days = fc.nat(8000).map((hundredths) => (hundredths / 100).toFixed(2));
  always(days, days, days, fc.array(days), (daysGranted, one, other, allowances) => {
    const [daysUsed, daysTotal] = [one, other].sort((a, b) => a - b);
    const balance = { type: 'annual', daysGranted, daysUsed, daysTotal };
    const grant = (before, annualAllowance) => regranted(before, { annualAllowance });
    assert.deepEqual([...allowances, daysGranted].reduce(grant, balance), balance);
  });
});

test('days that a closed year cannot cover come out of the running one, as far as it goes', () => {
  const spent = { type: 'sick', daysTotal: '2', daysUsed: '1', closedYears: [] };
  const balance = renewed(spent, '2028-01-01', [], { sickAllowance: '2' });
  const until = (end) => costOf({ start: '2027-12-06', end }, []);
  assert.equal(charged(balance, until('2027-12-07')).daysTotal, '1.00');
  assert.deepEqual(
    [affords(balance, until('2027-12-08')), affords(balance, until('2027-12-09'))],
    [true, false],
  );
});

test('the days that lapse are those over the cap, and booking next year saves none of them', () => {
  const settings = { annualAllowance: '25', carryOverCap: '5' };
  const balance = { type: 'annual', daysTotal: '25', daysUsed: '17', closedYears: [] };
  const lapsingWith = (cost) => daysLapsing(charged(balance, cost), '2028-01-01', cost, settings);
  assert.equal(lapsingWith([]), '3.00');
  assert.equal(lapsingWith(costOf({ start: '2027-12-31', end: '2028-01-06' }, [])), '2.00');
});

test('a month and the next renewal are where the wall calendar has them', () => {
  always(fc.nat(1000), fc.integer({ min: 1, max: 12 }), (at, leaveYearMonth) => {
    const date = CALENDAR[at];
    const month = CALENDAR.filter((day) => day.startsWith(date.slice(0, 7)));
    assert.deepEqual(monthOf(date), { from: month[0], to: month.at(-1) });
    assert.equal(
      renewalAfter(date, { leaveYearMonth }),
      CALENDAR.slice(at + 1).find((day) => day.endsWith(`-${two(leaveYearMonth)}-01`)),
    );
  });
});
