// All that an invoice says to its client, as text in its language.
import { lineAmount, rateAsPercent, totalsOf } from '@cadran/common/invoices.js';
import { isZero, writeMoney, writeNumber } from '@cadran/common/money.js';
import { safeName } from '@cadran/common/uploads.js';
import { runtime } from '../../core/runtime.js';

const ADDRESS_LINES = 6;

/** A draft follows the workspace's settings. Any other invoice keeps those that it was issued with. */
export const sellerOf = (invoice, workspace) =>
  invoice.seller ?? {
    name: workspace.sellerName || workspace.name,
    address: workspace.sellerAddress,
    email: workspace.sellerEmail,
    phone: workspace.sellerPhone,
    taxId: workspace.sellerTaxId,
    payment: workspace.sellerPayment,
    terms: workspace.sellerTerms,
  };

function writeDate(date, locale) {
  const written = new Date(date).toLocaleDateString(locale === 'en' ? 'en-GB' : locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return locale === 'fr' ? written.replace(/^1\b/, '1er') : written;
}

function partyOf(heading, { name, address, email, phone, taxId }, t) {
  const lines = address.split(/\s*[\n\r\u2028\u2029]\s*/);
  const details = [
    ...lines.slice(0, ADDRESS_LINES - 1),
    lines.slice(ADDRESS_LINES - 1).join(', '),
    ...[email, phone, taxId && t('printed.taxId', { taxId })],
  ];
  return {
    heading,
    name: name.replace(/\s+/g, ' '),
    details: details.filter(Boolean).map((line) => line.replace(/\s+/g, ' ')),
  };
}

/** What pdf/worker.js lays out. */
export function wordingOf(invoice, workspace, locale = invoice.locale) {
  const t = runtime.translators[locale];
  const { status, currency } = invoice;
  const [number, reference] = [invoice.number, invoice.reference].map((code) => code.replace(/\s+/g, ' '));
  const money = (amount) => writeMoney(amount, currency, locale);
  const seller = sellerOf(invoice, workspace);
  const client = { name: invoice.client, address: invoice.clientAddress, taxId: invoice.clientTaxId };
  const { rounding, subtotal, tax, total } = totalsOf(invoice);
  const percent = writeNumber(rateAsPercent(invoice.taxRate), locale);
  const title = t('printed.numbered', { number });
  const dueDate = writeDate(invoice.dueDate, locale);

  return {
    ...{ locale, title, number, status, dueDate },
    createdAt: invoice.createdAt,
    fileName: safeName(`${title}.pdf`),
    kind: t('printed.kind'),
    stamp: { draft: t('printed.draft'), paid: t('printed.paid'), void: t('printed.void') }[status],
    seller: partyOf(t('printed.from'), seller, t),
    client: partyOf(t('printed.to'), client, t),
    facts: [
      [t('printed.issueDate'), writeDate(invoice.issueDate, locale)],
      [t('printed.dueDate'), dueDate],
      invoice.paidDate && [t('printed.paidDate'), writeDate(invoice.paidDate, locale)],
      reference && [t('printed.reference'), reference],
    ].filter(Boolean),
    headings: [t('printed.desc'), t('printed.qty'), t('printed.unitPrice'), t('printed.amount')],
    rows: invoice.lines.map((line) => [
      line.desc,
      writeNumber(line.qty, locale),
      money(line.unitPrice),
      money(lineAmount(line, currency)),
    ]),
    sums: [
      !isZero(rounding) && [t('printed.rounding'), money(rounding)],
      [t('printed.subtotal'), money(subtotal)],
      [t('printed.tax', { percent }), money(tax)],
    ].filter(Boolean),
    totalLabel: t('printed.total', { currency }),
    total: money(total),
    sections: [
      [t('printed.payment'), seller.payment],
      [t('printed.notes'), invoice.notes],
      [t('printed.terms'), seller.terms],
    ].filter(([, text]) => text),
  };
}
