import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitsCurrency, inCurrency, percentage } from '@cadran/common/money.js';
import { fc } from '../support/properties.js';

test("an amount is rounded half up to its currency's minor unit, with none of a float's error", () => {
  for (const [amount, currency, expected] of [
    ['1.005', 'EUR', '1.01'],
    ['9.495', 'EUR', '9.50'],
    ['110', 'EUR', '110.00'],
    ['1105.5', 'JPY', '1106'],
    ['999999999999.9994', 'KWD', '999999999999.999'],
  ])
    assert.equal(inCurrency(amount, currency), expected);
});

test('an amount fits a currency when rounding would lose nothing', () => {
  const fitting = (amount) => ['JPY', 'EUR', 'KWD'].filter((currency) => fitsCurrency(amount, currency));
  assert.deepEqual(['5.000000', '5.5', '5.125', '5.1255'].map(fitting), [
    ['JPY', 'EUR', 'KWD'],
    ['EUR', 'KWD'],
    ['KWD'],
    [],
  ]);
});

test('a percentage is rounded half up, and a part of nothing is 0', () => {
  for (const [part, whole, expected] of [
    [0, 0, 0],
    [1, 8, 13],
    [2, 3, 67],
    ['0.145', '1', 15],
    ['250', '100', 250],
  ])
    assert.equal(percentage(part, whole), expected);
});

test('a percentage is 0 only for none, and 100 only for exactly all', () => {
  fc.assert(
    fc.property(fc.integer({ min: 2, max: 1e9 }), (whole) => {
      assert.deepEqual([percentage(0, whole), percentage(whole, whole)], [0, 100]);
      assert.ok(percentage(1, whole) > 0);
      assert.ok(percentage(whole - 1, whole) < 100);
      assert.ok(percentage(whole + 1, whole) > 100);
    }),
  );
});
