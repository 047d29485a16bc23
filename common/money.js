// An amount is a decimal string, such as "1234.50". It never becomes a float.
import Big from 'big.js';

const decimals = {};

/** How many decimals a currency has: 2 for EUR, 0 for JPY. */
export const decimalsOf = (currency) =>
  (decimals[currency] ??= new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions().maximumFractionDigits);

export const inCurrency = (amount, currency) => Big(amount).toFixed(decimalsOf(currency), Big.roundHalfUp);

export const fitsCurrency = (amount, currency) => Big(amount).eq(inCurrency(amount, currency));

/** `part` as a whole percentage of `whole`. Rounding alone never makes it 0 or 100. */
export function percentage(part, whole) {
  if (Big(whole).eq(0)) return 0;
  const exact = Big(part).times(100).div(whole);
  const rounded = exact.round(0, Big.roundHalfUp).toNumber();
  return rounded === 0 || rounded === 100 ? rounded + exact.cmp(rounded) : rounded;
}
