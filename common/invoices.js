import Big from 'big.js';
import { inCurrency } from './money.js';

export const INVOICE_STATUSES = ['draft', 'sent', 'overdue', 'paid', 'void'];
export const UNPAID = ['sent', 'overdue'];

const TOO_MUCH = 1e12;

const exactly = ({ qty, unitPrice }) => Big(qty).times(unitPrice);
const sum = (amounts) => amounts.reduce((total, amount) => total.plus(amount), Big(0));

export const isSmallEnough = (line) => exactly(line).abs().lt(TOO_MUCH);

/** What a line shows. Totals don't add these up, since each has been rounded. */
export const lineAmount = (line, currency) => inCurrency(exactly(line), currency);

/**
 * The total is rounded once, and the tax is what it adds to the subtotal.
 * `rounding` is what the lines, as they show, lack to make up the subtotal.
 */
export function totalsOf({ lines, taxRate, currency }) {
  const amounts = lines.map(exactly);
  const exact = sum(amounts);
  const subtotal = inCurrency(exact, currency);
  const total = inCurrency(exact.times(Big(taxRate).plus(1)), currency);
  const shown = sum(amounts.map((amount) => inCurrency(amount, currency)));
  return {
    rounding: inCurrency(Big(subtotal).minus(shown), currency),
    subtotal,
    tax: inCurrency(Big(total).minus(subtotal), currency),
    total,
  };
}

/** Why an invoice can't have this total, as a translation key, or null. */
export function objectionToTotal(total) {
  if (Big(total).lt(0)) return 'invalid.negativeTotal';
  return Big(total).gte(TOO_MUCH) ? 'invalid.amountTooBig' : null;
}

export const rateAsPercent = (rate) => Big(rate).times(100).toFixed();
export const percentAsRate = (percent) => Big(percent).times('0.01').toFixed();

/** Overdue is never stored. It is true from the midnight that ends the due date, where `today` is counted. */
export function statusOn({ status, dueDate }, today) {
  if (!UNPAID.includes(status)) return status;
  return dueDate < today ? 'overdue' : 'sent';
}
