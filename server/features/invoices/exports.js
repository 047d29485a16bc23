import { rateAsPercent, statusOn, totalsOf } from '@cadran/common/invoices.js';
import { inCurrency } from '@cadran/common/money.js';
import { monthOf } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { sendCsv } from '../../core/csv.js';
import { runtime } from '../../core/runtime.js';
import { todayFor } from '../workspace/service.js';
import { invoices } from './policy.js';

// Each may have 500 lines.
const ROWS_AT_ONCE = 100;

export const INVOICE_COLUMNS = {
  number: 'text',
  issueDate: 'date',
  client: 'text',
  clientTaxId: 'text',
  reference: 'text',
  subtotal: 'number',
  taxPercent: 'number',
  tax: 'number',
  total: 'number',
  currency: 'text',
  status: 'text',
  dueDate: 'date',
  paidDate: 'date',
};

const WORKED_OUT = ['subtotal', 'taxPercent', 'tax'];
const attributes = [
  'id',
  'lines',
  'taxRate',
  ...Object.keys(INVOICE_COLUMNS).filter((key) => !WORKED_OUT.includes(key)),
];

const byNumber = new Intl.Collator('en', { numeric: true }).compare;
const inOrder = (a, b) => byNumber(a.issueDate, b.issueDate) || byNumber(a.number, b.number);

async function* rowsOf(viewer, { from, to }, t) {
  const today = todayFor(viewer);
  const where = { status: { [Op.ne]: 'draft' }, issueDate: { [Op.between]: [from, to] } };
  const rows = [];
  let cursor;
  do {
    const page = await invoices.page(
      viewer,
      { cursor, limit: ROWS_AT_ONCE },
      { attributes, where, order: ['issueDate', 'ASC'] },
    );
    for (const invoice of page.items) {
      // A void one accounts for its number, and must add nothing to a column's sum.
      const zero = inCurrency(0, invoice.currency);
      rows.push({
        ...invoice,
        lines: undefined,
        ...(invoice.status === 'void' ? { subtotal: zero, tax: zero, total: zero } : totalsOf(invoice)),
        taxPercent: rateAsPercent(invoice.taxRate),
        status: t(`invoiceExport.statuses.${statusOn(invoice, today)}`),
      });
    }
    cursor = page.nextCursor;
  } while (cursor);
  yield* rows.sort(inOrder);
}

export function exportInvoices(res, viewer, { locale = viewer.locale, ...asked }) {
  const t = runtime.translators[locale];
  const dates = { ...monthOf(asked.from ?? asked.to ?? todayFor(viewer)), ...asked };
  const columns = Object.entries(INVOICE_COLUMNS).map(([key, kind]) => ({
    key,
    kind,
    heading: t(`invoiceExport.columns.${key}`),
  }));
  return sendCsv(res, {
    name: t('invoiceExport.file', dates),
    locale,
    columns,
    rows: rowsOf(viewer, dates, t),
  });
}
