import { rateAsPercent, statusOn, totalsOf } from '@cadran/common/invoices.js';
import { inCurrency, negated } from '@cadran/common/money.js';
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
  voidDate: 'date',
};

const WORKED_OUT = ['subtotal', 'taxPercent', 'tax'];
const attributes = [
  'id',
  'lines',
  'taxRate',
  ...Object.keys(INVOICE_COLUMNS).filter((key) => !WORKED_OUT.includes(key)),
];

const byNumber = new Intl.Collator('en', { numeric: true }).compare;
const inOrder = (a, b) => byNumber(a.countsOn, b.countsOn) || byNumber(a.number, b.number);

/**
 * An invoice counts on the day of its issue, and against on the day of its voiding. So the files of successive
 * months add up, and a month's amounts stay as they were exported.
 */
function rowOf({ lines, ...invoice }, { from, to }) {
  const { status, issueDate, voidDate, currency } = invoice;
  const isIssued = issueDate >= from;
  const isVoided = status === 'void' && !(voidDate > to);
  const counted = (amount) => (!isVoided ? amount : isIssued ? inCurrency(0, currency) : negated(amount));
  const totals = totalsOf({ ...invoice, lines });
  return {
    ...invoice,
    ...Object.fromEntries(['subtotal', 'tax', 'total'].map((figure) => [figure, counted(totals[figure])])),
    taxPercent: rateAsPercent(invoice.taxRate),
    countsOn: isIssued ? issueDate : voidDate,
  };
}

async function* rowsOf(viewer, dates, t) {
  const today = todayFor(viewer);
  const within = { [Op.between]: [dates.from, dates.to] };
  const where = { status: { [Op.ne]: 'draft' }, [Op.or]: { issueDate: within, voidDate: within } };
  const rows = [];
  let cursor;
  do {
    const page = await invoices.page(
      viewer,
      { cursor, limit: ROWS_AT_ONCE },
      { attributes, where, order: ['issueDate', 'ASC'] },
    );
    for (const invoice of page.items)
      rows.push({
        ...rowOf(invoice, dates),
        status: t(`invoiceExport.statuses.${statusOn(invoice, today)}`),
      });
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
