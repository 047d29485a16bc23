import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountsIn } from '@cadran/common/typedAmounts.js';
import Big from 'big.js';
import { readAmount, readPercent, typeAmount } from '../../src/utils/typedAmount.js';
import { fc } from '../support/properties.js';

test('an amount is read as people type it in either language', () => {
  const meanings = {
    '12,50': '12.50',
    12.5: '12.5',
    '1 234,56': '1234.56',
    '1\u202f234\u00a0567,5 €': '1234567.5',
    '$1,234.56': '1234.56',
    '1.234,56': '1234.56',
    '1,234,567': '1234567',
    '12’000': '12000',
    '0,125': '0.125',
    '1234,567': '1234.567',
    ',5': '0.5',
    ' 40. ': '40',
    0: '0',
    ' ': null,
  };
  for (const [typed, amount] of Object.entries(meanings)) assert.equal(readAmount(typed), amount, typed);
});

test('a text that could be two amounts, or is none, is never guessed at', () => {
  assert.deepEqual(amountsIn('1,234'), ['1234', '1.234']);
  assert.deepEqual(amountsIn('15.000'), ['15.000', '15000']);
  for (const typed of ['-5', '1e3', '12 34', '1,23,4', '1.2.3', '12k', '.', '€'])
    assert.deepEqual(amountsIn(typed), [], typed);
});

test('a stored amount goes into a field and comes out the same', () => {
  const amounts = fc.tuple(fc.nat(), fc.constantFrom(0, 2, 3)).map(([units, decimals]) =>
    Big(units)
      .div(10 ** decimals)
      .toFixed(decimals),
  );
  fc.assert(
    fc.property(amounts, fc.constantFrom('en', 'fr'), (amount, language) =>
      Big(readAmount(typeAmount(amount, language))).eq(amount),
    ),
    { examples: [['1.234', 'fr']] },
  );
});

test('a percentage with three decimals has one meaning, and none is over 100', () => {
  const typed = ['9.975', '9,975', '5,5 %', '', '100', '101', 'ten', '-5'];
  assert.deepEqual(typed.map(readPercent), ['9.975', '9.975', '5.5', '0', '100', null, null, null]);
});
