import { categoryName } from '@cadran/common/expenses/categories.js';
import { stageOf } from '@cadran/common/expenses/totals.js';
import { dateIn } from '@cadran/common/time.js';
import { sendCsv } from '../../core/csv.js';
import { runtime } from '../../core/runtime.js';
import { presentRequests } from '../approvals/reading.js';
import { peopleIn } from '../members/people.js';
import { todayFor } from '../workspace/service.js';
import { listExpenses } from './reading.js';
import { selected } from './reimbursements.js';
import { listedExpenses } from './requests.js';

const ROWS_AT_ONCE = 1000;

export const EXPORTED = {
  date: 'date',
  memberName: 'text',
  memberEmail: 'text',
  category: 'text',
  reason: 'text',
  projectName: 'text',
  amount: 'number',
  currency: 'text',
  stage: 'text',
  receipt: 'text',
  decidedByName: 'text',
  decidedOn: 'date',
  reimbursedOn: 'date',
  id: 'text',
};

const directory = peopleIn('directory').policy;

async function withEmails(viewer, expenses) {
  const where = { id: [...new Set(expenses.map(({ memberId }) => memberId))] };
  const members = await directory.all(viewer, { attributes: ['id', 'email'], where });
  const emails = new Map(members.map(({ id, email }) => [id, email]));
  return expenses.map((expense) => ({ ...expense, memberEmail: emails.get(expense.memberId) ?? null }));
}

function sendExpenses(res, viewer, expenses, locale = viewer.locale) {
  const t = runtime.translators[locale];
  const dayOf = (instant) => instant && dateIn(instant, viewer.workspace.timeZone);

  async function* rows() {
    for await (const expense of expenses) {
      yield {
        ...expense,
        category: categoryName(expense.category, locale),
        stage: t(`expenseExport.stages.${stageOf(expense)}`),
        receipt: t(expense.receiptId ? 'expenseExport.yes' : 'expenseExport.no'),
        decidedOn: dayOf(expense.decidedAt),
        reimbursedOn: expense.paidDate,
      };
    }
  }

  const columns = Object.entries(EXPORTED).map(([key, kind]) => ({
    key,
    kind,
    heading: t(`expenseExport.columns.${key}`),
  }));
  const name = t('expenseExport.file', { date: todayFor(viewer) });
  return sendCsv(res, { name, locale, columns, rows: rows() });
}

async function* everyExpense(viewer, filters) {
  let cursor;
  do {
    const page = await listExpenses(viewer, { ...filters, cursor, limit: ROWS_AT_ONCE });
    yield* await withEmails(viewer, page.items);
    cursor = page.nextCursor;
  } while (cursor);
}

export const exportFiltered = (res, viewer, { locale, status = ['approved'], ...filters }) =>
  sendExpenses(res, viewer, everyExpense(viewer, { ...filters, status }), locale);

export async function exportSelected(res, viewer, { locale, expenseIds }) {
  const expenses = await presentRequests(viewer, listedExpenses, await selected(viewer, expenseIds));
  await sendExpenses(res, viewer, await withEmails(viewer, expenses), locale);
}
