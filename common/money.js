// An amount is a decimal string, such as "1234.50". It never becomes a float.
import Big from 'big.js';
import { decimalsOf } from './currencies.js';

export function inCurrency(amount, currency) {
  const decimals = decimalsOf(currency);
  // Left to `toFixed`, a small negative amount would become "-0.00".
  return Big(amount).round(decimals, Big.roundHalfUp).toFixed(decimals);
}

export const isZero = (amount) => Big(amount).eq(0);

export const negated = (amount) => (isZero(amount) ? amount : `-${amount}`.replace('--', ''));

export const fitsCurrency = (amount, currency) => Big(amount).eq(inCurrency(amount, currency));

/** `part` as a whole percentage of `whole`. Rounding alone never makes it 0 or 100. */
export function percentage(part, whole) {
  if (Big(whole).eq(0)) return 0;
  const exact = Big(part).times(100).div(whole);
  const rounded = exact.round(0, Big.roundHalfUp).toNumber();
  return rounded === 0 || rounded === 100 ? rounded + exact.cmp(rounded) : rounded;
}

const formats = {};

/** A quantity or a rate as a language writes it. */
export const writeNumber = (number, language) =>
  (formats[language] ??= new Intl.NumberFormat(language, { maximumFractionDigits: 6 })).format(number);

/** An amount as a language writes it. One that is finer than its currency, such as a unit price, stays so. */
export function writeMoney(amount, currency, language) {
  formats[`${language} ${currency}`] ??= new Intl.NumberFormat(language, {
    style: 'currency',
    currency,
    minimumFractionDigits: decimalsOf(currency),
    maximumFractionDigits: 6,
  });
  return formats[`${language} ${currency}`].format(amount);
}
