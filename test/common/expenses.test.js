import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextDateOf, nextDatesOf } from '@cadran/common/expenses/recurrence.js';
import { byCurrency } from '@cadran/common/expenses/totals.js';
import { fc } from '../support/properties.js';
import { always, DAY } from './arbitraries.js';

const dateAt = (time) => new Date(time).toISOString().slice(0, 10);

// Half of them fall at a month's end.
const firstDates = fc
  .tuple(
    fc.integer({ min: 2000, max: 2098 }),
    fc.nat(11),
    fc.oneof(fc.nat(31), fc.integer({ min: -2, max: 0 })),
  )
  .map((parts) => dateAt(Date.UTC(...parts)));
const recurrences = fc.constantFrom('weekly', 'monthly');

/** Turns the calendar's pages one at a time. */
function byWalking(date, recurrence, count) {
  const first = new Date(date);
  const found = [];
  for (let time = first.getTime() + DAY; found.length < count; time += DAY) {
    const day = new Date(time);
    const endsShortMonth = new Date(time + DAY).getUTCDate() === 1 && day.getUTCDate() < first.getUTCDate();
    const isDue =
      recurrence === 'weekly'
        ? day.getUTCDay() === first.getUTCDay()
        : day.getUTCDate() === first.getUTCDate() || endsShortMonth;
    if (isDue) found.push(dateAt(time));
  }
  return found;
}

test("a monthly expense falls on a short month's last day, and then returns to its own", () => {
  const monthly = (date) => nextDatesOf({ date, recurrence: 'monthly' }, 3);
  assert.deepEqual(monthly('2027-01-31'), ['2027-02-28', '2027-03-31', '2027-04-30']);
  assert.deepEqual(monthly('2027-12-30'), ['2028-01-30', '2028-02-29', '2028-03-30']);
  assert.deepEqual(monthly('2027-02-28'), ['2027-03-28', '2027-04-28', '2027-05-28']);
  assert.equal(nextDateOf({ date: '2027-01-31', recurrence: 'none' }), null);
});

test('drafts fall on the days that walking through the calendar finds', () =>
  always(firstDates, recurrences, fc.integer({ min: 1, max: 130 }), (date, recurrence, count) =>
    assert.deepEqual(nextDatesOf({ date, recurrence }, count), byWalking(date, recurrence, count)),
  ));

test('moving the first date by up to three days neither repeats a period nor skips one', () =>
  always(
    firstDates,
    recurrences,
    fc.integer({ min: 1, max: 30 }),
    fc.integer({ min: -3, max: 3 }),
    (first, recurrence, made, days) => {
      const lastDraftDate = byWalking(first, recurrence, made).at(-1);
      const date = dateAt(Date.parse(first) + days * DAY);
      assert.equal(
        nextDateOf({ date, recurrence, lastDraftDate }),
        byWalking(date, recurrence, made + 1).at(-1),
      );
    },
  ));

test('totals are those of counting in minor units, one currency at a time', () => {
  const DECIMALS = { EUR: 2, JPY: 0, KWD: 3 };
  const written = (units, currency) => (units / 10 ** DECIMALS[currency]).toFixed(DECIMALS[currency]);
  const claims = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(DECIMALS)), fc.integer({ min: 1, max: 1e7 })),
  );
  always(claims, (list) => {
    const unitsIn = (code) =>
      list.reduce((sum, [currency, units]) => sum + (currency === code ? units : 0), 0);
    assert.deepEqual(
      byCurrency(list.map(([currency, units]) => ({ currency, amount: written(units, currency) }))),
      Object.keys(DECIMALS)
        .filter(unitsIn)
        .map((currency) => ({ currency, amount: written(unitsIn(currency), currency) })),
    );
  });
});
