import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CURRENCIES, decimalsOf } from '@cadran/common/currencies.js';
import { lineAmount, percentAsRate, rateAsPercent, statusOn, totalsOf } from '@cadran/common/invoices.js';
import { writeMoney } from '@cadran/common/money.js';
import { addPeriods, addsUp, yearUpTo } from '@cadran/common/payslips.js';
import { fc } from '../support/properties.js';
import { always } from './arbitraries.js';

// The second method counts in whole millionths, with integers alone.
function written(units, decimals) {
  const digits = String(units < 0n ? -units : units).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${units < 0n ? '-' : ''}${digits.slice(0, point)}${decimals ? '.' : ''}${digits.slice(point)}`;
}

function rounded(units, dropped) {
  const step = 10n ** BigInt(dropped);
  return units < 0n ? -rounded(-units, dropped) : (units + step / 2n) / step;
}

/** Millionths. Most have few decimals, as that is where halves come up. */
const millionths = (min, max) =>
  fc
    .tuple(fc.bigInt({ min, max }), fc.constantFrom(1n, 1000n, 10_000n, 500_000n))
    .map(([units, step]) => units - (units % step));

test('a total is rounded once, half up, to the minor unit of its currency', () => {
  for (const [qty, unitPrice, percent, currency, total] of [
    ['2', '50', '10', 'EUR', '110.00'],
    ['1', '9.00', '5.5', 'EUR', '9.50'],
    ['1', '8180', '9.975', 'EUR', '8995.96'],
    ['3', '335', '10', 'JPY', '1106'],
    ['1', '1.0005', '0', 'KWD', '1.001'],
    ['1', '0.104', '5', 'EUR', '0.11'],
  ])
    assert.equal(
      totalsOf({ lines: [{ qty, unitPrice }], taxRate: percentAsRate(percent), currency }).total,
      total,
    );
});

test('totals agree with a count in whole numbers', () => {
  const line = fc.tuple(millionths(0n, 10n ** 9n), millionths(-(10n ** 9n), 10n ** 14n));
  const currency = fc.constantFrom(['JPY', 0], ['EUR', 2], ['KWD', 3]);
  const agrees = (lines, rate, [code, decimals]) => {
    let [exact, shown] = [0n, 0n];
    for (const [qty, price] of lines) {
      exact += qty * price;
      shown += rounded(qty * price, 12 - decimals);
    }
    const subtotal = rounded(exact, 12 - decimals);
    const total = rounded(exact * (1_000_000n + rate), 18 - decimals);
    const typed = lines.map(([qty, price]) => ({ qty: written(qty, 6), unitPrice: written(price, 6) }));
    assert.deepEqual(totalsOf({ lines: typed, taxRate: written(rate, 6), currency: code }), {
      rounding: written(subtotal - shown, decimals),
      subtotal: written(subtotal, decimals),
      tax: written(total - subtotal, decimals),
      total: written(total, decimals),
    });
  };
  const lines = fc.array(line, { minLength: 1, maxLength: 500, size: 'medium' });
  always(lines, millionths(0n, 1_000_000n), currency, agrees);
});

test('a payslip adds up exactly when it does in whole cents', () => {
  const cents = fc.bigInt({ min: 1n, max: 10n ** 13n });
  const agrees = (deductions, tax, net, slip) => {
    const figures = Object.entries({ gross: deductions + tax + net + slip, deductions, tax, net });
    return (
      addsUp(Object.fromEntries(figures.map(([name, units]) => [name, written(units, 2)]))) === (slip === 0n)
    );
  };
  always(cents, cents, cents, fc.constantFrom(-1n, 0n, 1n), agrees);
});

test('a discount too small to show is not minus zero', () => {
  assert.equal(lineAmount({ qty: '1', unitPrice: '-0.001' }, 'EUR'), '0.00');
});

test('the smallest rate is written without an exponent, either way', () => {
  assert.deepEqual(
    [percentAsRate('0.0001'), rateAsPercent('0.000001'), rateAsPercent('0.200000')],
    ['0.000001', '0.0001', '20'],
  );
});

test('only a sent invoice is overdue, from the day after its due date', () => {
  const on = (today) =>
    ['draft', 'sent', 'paid', 'void'].map((status) => statusOn({ status, dueDate: '2027-03-01' }, today));
  assert.deepEqual(on('2027-03-01'), ['draft', 'sent', 'paid', 'void']);
  assert.deepEqual(on('2027-03-02'), ['draft', 'overdue', 'paid', 'void']);
});

test('every currency is written with all of its decimals, whatever the device would do', () => {
  for (const currency of CURRENCIES) {
    const amount = written(120n, decimalsOf(currency));
    assert.ok(writeMoney(amount, currency, 'en').endsWith(amount), currency);
  }
  assert.deepEqual(['HUF', 'IDR', 'IQD', 'ISK'].map(decimalsOf), [2, 2, 3, 0]);
});

test('periods run over the end of a year', () => {
  assert.deepEqual([addPeriods('2027-01', -1), addPeriods('2027-12', 1)], ['2026-12', '2028-01']);
});

test("a year's pay so far leaves out later months, other years and other currencies", () => {
  const paid = (period, currency = 'EUR') => ({
    period,
    currency,
    gross: '0.3',
    deductions: '0.1',
    tax: '0',
    net: '0.2',
  });
  const payslips = [
    paid('2027-04'),
    paid('2027-03'),
    paid('2027-02', 'CHF'),
    paid('2027-01'),
    paid('2026-12'),
  ];
  assert.deepEqual(yearUpTo(payslips[1], payslips), {
    gross: '0.6',
    deductions: '0.2',
    tax: '0',
    net: '0.4',
    count: 2,
  });
});
