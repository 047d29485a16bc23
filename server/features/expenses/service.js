// What its author does with an expense.
import { nextDateOf } from '@cadran/common/expenses/recurrence.js';
import { LIMITS } from '@cadran/common/limits.js';
import { fitsCurrency, inCurrency } from '@cadran/common/money.js';
import { daysBetween } from '@cadran/common/time.js';
import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { conflict, forbidden, invalid } from '../../core/errors.js';
import { enqueue } from '../../core/jobs.js';
import { demandNear } from '../approvals/dates.js';
import { presentRequest } from '../approvals/reading.js';
import { demandWaiting, tellApprovers } from '../approvals/service.js';
import { attach, detach } from '../attachments/service.js';
import { retract } from '../notifications/service.js';
import { projectNamed } from '../work/newTasks.js';
import { todayFor } from '../workspace/service.js';
import { Expense } from './models.js';
import { expenses, holder } from './policy.js';
import { makeDueDrafts } from './recurrences.js';
import { expenseRequests, isOpenToChange } from './requests.js';

// A rejection stays on a draft, to say what needs correcting.
const UNSENT = { status: 'draft', submittedAt: null };
const UNDECIDED = { decidedById: null, decidedAt: null, note: null };

const withReason = ({ note = null, ...input }) => (note === null ? input : { reason: note, ...input });

const locked = ({ status }) => conflict(status === 'approved' ? 'expense_approved' : 'expense_submitted');

/** Checks the fields that differ from `before`, and settles the receipt and the recurrence. Gives the next date. */
async function takeIn(viewer, before, after, transaction) {
  const isNew = (field) => (after[field] ?? null) !== (before[field] ?? null);
  if (isNew('date')) demandNear(viewer, after, 'date', LIMITS.expenseYears);
  if (isNew('recurrence') && after.originId) throw invalid('recurrence', 'invalid.secondRecurrence');
  if (isNew('category') && !viewer.workspace.expenseCategories.includes(after.category))
    throw invalid('category', 'invalid.category');
  if (isNew('projectId') && after.projectId) await projectNamed(viewer, after.projectId, transaction);
  if (isNew('receiptId')) {
    if (before.receiptId) await detach(holder, [after.id], transaction);
    const ids = after.receiptId ? [after.receiptId] : [];
    await attach(viewer, { holder, record: after, ids, field: 'receiptId' }, transaction);
  }

  const [nextDate, today] = [nextDateOf(after), todayFor(viewer)];
  if (nextDate && daysBetween(nextDate, today) > LIMITS.recurrenceDaysBack)
    throw invalid('recurrence', 'invalid.recurrenceTooOld');
  if (nextDate && nextDate <= today) await enqueue(makeDueDrafts.name, {}, transaction);
  return nextDate;
}

async function send(viewer, expense, transaction) {
  const { projectId, decidedById, decidedAt, note } = expense;
  // Its author may have left the project since they chose it.
  if (projectId) await projectNamed(viewer, projectId, transaction);
  const rejection = decidedAt && { rejectedById: decidedById, rejectedAt: decidedAt, rejectionNote: note };
  const changes = { ...UNDECIDED, ...rejection, status: 'submitted', submittedAt: new Date() };
  const sent = await update(Expense, expense, changes, transaction);
  await tellApprovers(viewer, expenseRequests, sent, transaction);
  return sent;
}

export async function createExpense(viewer, { id, submit, ...input }) {
  const expense = await createOnce(Expense, viewer, id, async (record, transaction) => {
    const row = { recurrence: 'none', ...record, ...withReason(input), memberId: viewer.id };
    const nextDate = await takeIn(viewer, {}, row, transaction);
    const draft = await insert(Expense, { ...row, nextDate }, { transaction });
    const saved = submit ? await send(viewer, draft, transaction) : draft;
    expenses.announce(saved, transaction);
    return saved;
  });
  return presentRequest(viewer, expenseRequests, expense);
}

async function lockOwn(viewer, id, transaction) {
  const expense = await expenses.find(viewer, id, { transaction });
  if (expense.memberId !== viewer.id) throw forbidden('others_expense');
  return expense;
}

async function changeOwn(viewer, id, change) {
  const expense = await transact(async (transaction) => {
    const before = await lockOwn(viewer, id, transaction);
    const after = await change(before, transaction);
    expenses.announce(after, transaction, before);
    return after;
  });
  return presentRequest(viewer, expenseRequests, expense);
}

function changedFields(before, input) {
  const { amount, currency } = { ...before, ...input };
  if (!fitsCurrency(amount, currency)) throw invalid('amount', 'invalid.decimals');
  const [was, is] = [before, { ...before, ...input }].map((each) => ({
    ...each,
    amount: inCurrency(each.amount, each.currency),
  }));
  return Object.keys(input).filter((field) => was[field] !== is[field]);
}

async function correct(viewer, before, input, transaction) {
  const changed = changedFields(before, input);
  if (changed.length === 0) return before;
  if (changed.join() === 'recurrence' && input.recurrence === 'none')
    return update(Expense, before, { recurrence: 'none', nextDate: null }, transaction);
  if (!isOpenToChange(before)) throw locked(before);
  const nextDate = await takeIn(viewer, before, { ...before, ...input }, transaction);
  return update(Expense, before, { ...input, ...UNSENT, nextDate }, transaction);
}

/** Safe to repeat, as the app does when a reply is lost. */
export async function updateExpense(viewer, id, { submit, ...input }) {
  const saved = await changeOwn(viewer, id, async (before, transaction) => {
    const after = await correct(viewer, before, withReason(input), transaction);
    return submit && isOpenToChange(after) ? send(viewer, after, transaction) : after;
  });
  // In a transaction of its own, since deleting an origin locks the two the other way round.
  if (saved.originId && input.recurrence === 'none')
    await updateExpense(viewer, saved.originId, { recurrence: 'none' });
  return saved;
}

export const submitExpense = (viewer, id) =>
  changeOwn(viewer, id, (expense, transaction) => {
    if (!isOpenToChange(expense)) throw locked(expense);
    return send(viewer, expense, transaction);
  });

export const withdrawExpense = (viewer, id) =>
  changeOwn(viewer, id, async (expense, transaction) => {
    if (expense.status === 'draft') return expense;
    demandWaiting(expenseRequests, expense);
    await retract(expenses, [id], transaction);
    return update(Expense, expense, UNSENT, transaction);
  });

export const deleteExpense = (viewer, id) =>
  transact(async (transaction) => {
    const expense = await lockOwn(viewer, id, transaction);
    if (!isOpenToChange(expense)) throw locked(expense);
    await Expense.destroy({ where: { id }, transaction });
    if (expense.receiptId) await detach(holder, [id], transaction);
    await retract(expenses, [id], transaction);
    expenses.announce(expense, transaction);
  });
