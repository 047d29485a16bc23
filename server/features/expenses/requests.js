// An expense as a type of request.
import { RECURRENCES } from '@cadran/common/expenses/recurrence.js';
import { inCurrency } from '@cadran/common/money.js';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { rowsOf } from '../../core/database/statements.js';
import { amount, boolean, date, id, instant, oneOf, string } from '../../core/http/replies.js';
import { defineRequestType } from '../approvals/types.js';
import { attachment } from '../attachments/replies.js';
import { attachmentsOf } from '../attachments/service.js';
import { namesIn } from '../members/people.js';
import { chargeProject, projectNamesIn } from '../work/spending.js';
import { Expense } from './models.js';
import { expenses, holder } from './policy.js';

export const isOpenToChange = ({ status }) => status === 'draft' || status === 'rejected';

function abilitiesOver({ viewer, covers }, expense) {
  const own = expense.memberId === viewer.id && may(viewer, 'expenses.edit');
  return {
    edit: own && isOpenToChange(expense),
    stop: own && expense.recurrence !== 'none',
    revoke: expense.status === 'approved' && !expense.reimbursedAt && covers(expense.memberId),
    reimburse:
      expense.status === 'approved' &&
      may(viewer, 'expenses.settle') &&
      (!expense.reimbursedAt || covers(expense.memberId)),
  };
}

async function briefly(viewer, rows, authority) {
  const projectNameOf = await projectNamesIn(viewer, rows);
  return (row) => ({
    amount: inCurrency(row.amount, row.currency),
    projectName: projectNameOf(row.projectId),
    // It may still be a draft.
    originId: row.memberId === viewer.id ? row.originId : null,
    can: abilitiesOver(authority, row),
  });
}

// A twin is the same member's, and no draft, so whoever sees the one sees the other.
const withTwins = (ids) =>
  rowsOf(sql`SELECT id FROM expenses AS one WHERE id = ANY(${ids}) AND (
    SELECT true FROM expenses AS twin
    WHERE (twin."memberId", twin.date, twin.amount, twin.currency) = (one."memberId", one.date, one.amount, one.currency)
      AND twin.id <> one.id AND twin.status IN ('submitted', 'approved') LIMIT 1)`);

async function inFull(viewer, rows, authority) {
  const ids = rows.map((row) => row.id);
  const [brief, receiptsOf, twinned, nameOf] = await Promise.all([
    briefly(viewer, rows, authority),
    attachmentsOf(viewer, holder, ids),
    withTwins(ids),
    namesIn(viewer, rows, ['rejectedById']),
  ]);
  return (row) => ({
    ...brief(row),
    rejectedByName: nameOf(row.rejectedById),
    receipt: receiptsOf(row.id)[0] ?? null,
    possibleDuplicate: twinned.some((each) => each.id === row.id),
  });
}

export const expenseRequests = defineRequestType({
  name: 'expense',
  model: Expense,
  module: 'expenses',
  policy: expenses,
  waiting: 'submitted',
  statuses: ['draft'],
  askedAt: 'submittedAt',
  can: ['edit', 'stop', 'revoke', 'reimburse'],
  fields: {
    amount,
    currency: string(),
    category: string(),
    date,
    projectId: id.nullable(),
    projectName: string().nullable().describe('Null too when the caller may not see the project.'),
    receiptId: id.nullable(),
    receipt: attachment.nullable(),
    recurrence: oneOf(RECURRENCES),
    nextDate: date.nullable(),
    lastDraftDate: date.nullable(),
    originId: id.nullable().describe('The recurring expense that made this one. For its author alone.'),
    askedAt: instant.nullable(),
    reimbursedAt: instant.nullable().describe('When it was marked as reimbursed.'),
    paidDate: date.nullable().describe('The day on which it was paid back.'),
    rejectedAt: instant.nullable().describe('Of the last rejection after which it was sent again.'),
    rejectedByName: string().nullable(),
    rejectionNote: string().nullable(),
    possibleDuplicate: boolean().describe('Its author has sent in another for the same amount and date.'),
  },
  extend: inFull,
  params: (expense) => ({
    amount: inCurrency(expense.amount, expense.currency),
    currency: expense.currency,
    date: expense.date,
  }),
  apply: (authority, expense, transaction) => chargeProject(expense, transaction),
});

/** The same for a long list, in which receipts' links would weigh more than all the rest. */
export const listedExpenses = {
  ...expenseRequests,
  reply: expenseRequests.reply.omit({
    receipt: true,
    possibleDuplicate: true,
    rejectedAt: true,
    rejectedByName: true,
    rejectionNote: true,
  }),
  extend: briefly,
};
