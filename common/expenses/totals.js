import Big from 'big.js';
import { inCurrency } from '../money.js';

/** An expense's status, or `reimbursed` once it has been paid back. */
export const stageOf = ({ status, reimbursedAt }) => (reimbursedAt ? 'reimbursed' : status);

/** One `{ currency, amount }` for each currency among these amounts, by code. */
export function byCurrency(amounts) {
  const sums = {};
  for (const { currency, amount } of amounts) sums[currency] = Big(amount).plus(sums[currency] ?? 0);
  return Object.keys(sums)
    .sort()
    .map((currency) => ({ currency, amount: inCurrency(sums[currency], currency) }));
}
