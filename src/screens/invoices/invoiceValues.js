// Between an invoice and what its form holds, which is text as it was typed.
import { isSmallEnough, percentAsRate, rateAsPercent, totalsOf } from '@cadran/common/invoices.js';
import { addDays, daysBetween } from '@cadran/common/time.js';
import { readAmount, readPercent, typeAmount, typePercent } from '../../utils/typedAmount.js';

const USUAL_TERM_DAYS = 30;

export const BLANK_LINE = { desc: '', qty: '1', unitPrice: '', discount: false };

export const isBlank = ({ desc, unitPrice }) => !desc.trim() && !unitPrice.trim();

// A phone's number pad has no minus, so a discount is a kind of line.
export function readLine({ desc, qty, unitPrice, discount }) {
  const price = readAmount(unitPrice);
  return { desc, qty: readAmount(qty), unitPrice: price && (discount ? `-${price}` : price) };
}

const typeLine = ({ desc, qty, unitPrice }, language) => ({
  desc,
  qty: typeAmount(qty, language),
  unitPrice: typeAmount(unitPrice.replace('-', ''), language),
  discount: unitPrice.startsWith('-'),
});

/** Whether a line that has been read has an amount. */
export const isPriced = (line) => /\d/.test(line.qty) && /\d/.test(line.unitPrice) && isSmallEnough(line);

/** The totals so far, or null while a number that has been typed can't be read. */
export function previewOf(lines, taxRate, currency) {
  const typed = lines.map(readLine).filter(({ unitPrice }) => unitPrice);
  const percent = readPercent(taxRate);
  if (!percent || !typed.every(isPriced)) return null;
  const rate = percentAsRate(percent);
  return { currency, taxRate: rate, ...totalsOf({ lines: typed, taxRate: rate, currency }) };
}

/** A line that was left blank is dropped, unless there is no other. */
export function toInput({ number, clientEmail, lines, taxRate, ...values }) {
  const percent = readPercent(taxRate);
  return {
    ...values,
    number: number.trim() || undefined,
    clientEmail: clientEmail.trim() || null,
    lines: (lines.every(isBlank) ? lines : lines.filter((line) => !isBlank(line))).map(readLine),
    taxRate: percent && percentAsRate(percent),
  };
}

/** What one invoice passes on to the next for the same client. */
export const clientValues = (
  { client, clientAddress, clientEmail, clientTaxId, currency, locale, taxRate },
  language,
) => ({
  ...{ client, clientAddress, clientTaxId, currency, locale },
  clientEmail: clientEmail ?? '',
  taxRate: typePercent(rateAsPercent(taxRate), language).replace(/^0$/, ''),
});

export function valuesOf(invoice, language) {
  const { number, reference, issueDate, dueDate, notes, lines } = invoice;
  return {
    ...clientValues(invoice, language),
    ...{ number, reference, issueDate, dueDate, notes },
    lines: lines.map((line) => typeLine(line, language)),
  };
}

const issuedOn = (today, termDays) => ({
  number: '',
  reference: '',
  issueDate: today,
  dueDate: addDays(today, termDays),
});

export const copyOf = (invoice, language, today) => ({
  ...valuesOf(invoice, language),
  ...issuedOn(today, daysBetween(invoice.issueDate, invoice.dueDate)),
});

export const blankInvoice = (currency, locale, today) => ({
  ...{ client: '', clientAddress: '', clientEmail: '', clientTaxId: '' },
  ...{ lines: [BLANK_LINE], taxRate: '', currency, locale, notes: '' },
  ...issuedOn(today, USUAL_TERM_DAYS),
});
