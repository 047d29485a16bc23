// An amount is a decimal string, such as "1234.50". It never becomes a float.
import Big from 'big.js';
import { decimalsOf } from './currencies.js';

export const inCurrency = (amount, currency) => Big(amount).toFixed(decimalsOf(currency), Big.roundHalfUp);

export const fitsCurrency = (amount, currency) => Big(amount).eq(inCurrency(amount, currency));

/** `part` as a whole percentage of `whole`. Rounding alone never makes it 0 or 100. */
export function percentage(part, whole) {
  if (Big(whole).eq(0)) return 0;
  const exact = Big(part).times(100).div(whole);
  const rounded = exact.round(0, Big.roundHalfUp).toNumber();
  return rounded === 0 || rounded === 100 ? rounded + exact.cmp(rounded) : rounded;
}

const formats = {};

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
