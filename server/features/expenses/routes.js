import * as schemas from '@cadran/common/schemas/expenses.js';
import { listOf } from '@cadran/common/schemas/fields.js';
import { decision } from '@cadran/common/schemas/requests.js';
import { amount, count, oneOf, pageOf, shape, string } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { getRequest } from '../approvals/reading.js';
import { decisionRoutes } from '../approvals/routes.js';
import { person } from '../members/replies.js';
import { exportFiltered, exportSelected } from './exports.js';
import { listClaimants, listExpenses, totalExpenses } from './reading.js';
import { payableAmong, reimburse, undoReimbursement } from './reimbursements.js';
import { expenseRequests, listedExpenses } from './requests.js';
import { revokeApproval } from './revoking.js';
import { createExpense, deleteExpense, submitExpense, updateExpense, withdrawExpense } from './service.js';

const { reply } = expenseRequests;
const total = shape({
  stage: oneOf([...schemas.EXPENSE_STATUSES, 'reimbursed']),
  currency: string(),
  count,
  amount,
});

export const routes = [
  route('GET /expenses', {
    summary: "Expenses, latest date first. A draft is its author's alone",
    need: 'expenses.read',
    query: schemas.expenseList,
    reply: pageOf(listedExpenses.reply),
    handle: ({ viewer, query }) => listExpenses(viewer, query),
  }),
  route('GET /expenses/totals', {
    summary: 'What these expenses come to, for each stage and currency',
    need: 'expenses.read',
    query: schemas.expenseFilters,
    reply: shape({ items: total.array() }),
    handle: ({ viewer, query }) => totalExpenses(viewer, query),
  }),
  route('GET /expenses/members', {
    summary: 'The members whose expenses the caller sees, those who have left too',
    need: 'expenses.read',
    query: listOf(),
    reply: pageOf(person),
    handle: ({ viewer, query }) => listClaimants(viewer, query),
  }),
  route('GET /expenses/export', {
    summary: 'Expenses as CSV: the approved ones, unless `status` says otherwise',
    need: 'expenses.read',
    query: schemas.filteredExport,
    gives: 'text/csv',
    handle: ({ res, viewer, query }) => exportFiltered(res, viewer, query),
  }),
  route('POST /expenses/export', {
    summary: 'Exactly these expenses as CSV',
    need: 'expenses.read',
    body: schemas.selectedExport,
    gives: 'text/csv',
    handle: ({ res, viewer, body }) => exportSelected(res, viewer, body),
  }),
  route('POST /expenses', {
    summary: 'Add an expense, as a draft unless it says `submit`',
    need: 'expenses.edit',
    body: schemas.expenseCreate,
    status: 201,
    reply,
    handle: ({ viewer, body }) => createExpense(viewer, body),
  }),
  route('GET /expenses/:id', {
    summary: 'One expense, with its receipt',
    need: 'expenses.read',
    reply,
    handle: ({ viewer, params }) => getRequest(viewer, expenseRequests, params.id),
  }),
  route('PATCH /expenses/:id', {
    summary: "Correct one's draft or rejected expense. A recurrence can be stopped in any status",
    need: 'expenses.edit',
    body: schemas.expenseUpdate,
    reply,
    handle: ({ viewer, params, body }) => updateExpense(viewer, params.id, body),
  }),
  route('DELETE /expenses/:id', {
    summary: "Delete one's draft or rejected expense",
    need: 'expenses.edit',
    handle: ({ viewer, params }) => deleteExpense(viewer, params.id),
  }),
  route('POST /expenses/:id/submit', {
    summary: "Send one's draft or rejected expense for approval",
    need: 'expenses.edit',
    reply,
    handle: ({ viewer, params }) => submitExpense(viewer, params.id),
  }),
  route('POST /expenses/:id/withdraw', {
    summary: "Make a draft again of one's submitted expense",
    need: 'expenses.edit',
    reply,
    handle: ({ viewer, params }) => withdrawExpense(viewer, params.id),
  }),
  ...decisionRoutes(expenseRequests, { path: '/expenses', noun: 'submitted expense' }),
  route('POST /expenses/:id/revoke', {
    summary: 'Take back the approval of an expense that has not been reimbursed, which rejects it',
    need: 'expenses.approve',
    body: decision,
    reply,
    handle: ({ viewer, params, body }) => revokeApproval(viewer, params.id, body),
  }),
  route('POST /expenses/reimburse', {
    summary: 'Mark approved expenses as reimbursed: all of them, or none',
    need: 'expenses.settle',
    body: schemas.reimbursement,
    reply: shape({ count }),
    handle: ({ viewer, body }) => reimburse(viewer, body),
  }),
  route('POST /expenses/payable', {
    summary: 'Those of these expenses that are approved and not yet reimbursed. It changes nothing',
    need: 'expenses.read',
    body: schemas.expenseSelection,
    reply: shape({ items: reply.pick({ id: true, amount: true, currency: true }).array() }),
    handle: ({ viewer, body }) => payableAmong(viewer, body),
  }),
  route('DELETE /expenses/:id/reimbursement', {
    summary: 'Take back the mark of an expense that was not in fact reimbursed',
    need: 'expenses.settle',
    reply,
    handle: ({ viewer, params }) => undoReimbursement(viewer, params.id),
  }),
];
