import { inCurrency } from '@cadran/common/money.js';
import { transact } from '../../core/database/connection.js';
import { indexBy, update, updateAll } from '../../core/database/records.js';
import { conflict, invalid } from '../../core/errors.js';
import { authorityOf } from '../approvals/authority.js';
import { presentRequest } from '../approvals/reading.js';
import { recordAudit } from '../audit/service.js';
import { notify, notifyEach } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { todayFor } from '../workspace/service.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { expenseRequests } from './requests.js';

const [reimbursed, undone] = ['expense_reimbursed', 'expense_unpaid'].map((name) =>
  defineNotification({ name, kind: 'decisions', policy: expenses }),
);

/** All of these expenses, or a refusal. Within a transaction they are locked, always in the same order. */
export async function selected(viewer, ids, transaction) {
  const order = [
    ['date', 'DESC'],
    ['id', 'DESC'],
  ];
  const lock = transaction?.LOCK.NO_KEY_UPDATE;
  const rows = await expenses.all(viewer, { where: { id: ids }, order, transaction, lock });
  if (rows.length < ids.length) throw invalid('expenseIds', 'invalid.expense');
  return rows;
}

/** Those of a selection that can still be paid, as they now stand. An approval may have been taken back. */
export async function payableAmong(viewer, { expenseIds }) {
  const where = { id: expenseIds, status: 'approved', reimbursedAt: null };
  const rows = await expenses.all(viewer, { attributes: ['id', 'amount', 'currency'], where });
  return { items: rows.map((row) => ({ ...row, amount: inCurrency(row.amount, row.currency) })) };
}

const eventOf = (action, row) => ({
  action,
  recordId: row.id,
  memberId: row.memberId,
  details: { ...expenseRequests.params(row), paidDate: row.paidDate },
});

function noticesOf(rows) {
  const rowsOf = indexBy(rows, 'memberId');
  return [...new Set(rows.map(({ memberId }) => memberId))].map((to) => {
    const [record] = rowsOf(to);
    return {
      type: reimbursed,
      record,
      to,
      params: { ...expenseRequests.params(record), count: rowsOf(to).length },
    };
  });
}

/** All or none, so that whoever is about to pay hears that a colleague already has. */
export const reimburse = (viewer, { expenseIds, paidDate = todayFor(viewer) }) =>
  transact(async (transaction) => {
    if (paidDate > todayFor(viewer)) throw invalid('paidDate', 'invalid.paidLater');
    const rows = await selected(viewer, expenseIds, transaction);
    // One that is dated ahead can be paid today.
    if (paidDate < rows[0].date && paidDate < todayFor(viewer))
      throw invalid('paidDate', 'invalid.paidBeforeExpense');
    if (rows.some(({ status }) => status !== 'approved')) throw conflict('not_approved');
    if (rows.some(({ reimbursedAt }) => reimbursedAt)) throw conflict('already_reimbursed');
    await updateAll(Expense, { id: expenseIds }, { reimbursedAt: new Date(), paidDate }, transaction);
    const events = rows.map((row) => eventOf('expense.reimbursed', { ...row, paidDate }));
    await recordAudit(viewer, events, transaction);
    await notifyEach(viewer, noticesOf(rows), transaction);
    for (const row of rows) expenses.announce(row, transaction);
    return { count: rows.length };
  });

/** This has the expense paid again, so it takes as much authority as approving it. */
export async function undoReimbursement(viewer, id) {
  const authority = await authorityOf(viewer, 'expenses');
  const expense = await transact(async (transaction) => {
    const before = await expenses.find(viewer, id, { transaction });
    if (!before.reimbursedAt) return before;
    authority.demand(before.memberId);
    await authority.log(eventOf('expense.reimbursement_undone', before), transaction);
    const params = expenseRequests.params(before);
    await notify(viewer, { type: undone, record: before, to: [before.memberId], params }, transaction);
    expenses.announce(before, transaction);
    return update(Expense, before, { reimbursedAt: null, paidDate: null }, transaction);
  });
  return presentRequest(viewer, expenseRequests, expense);
}
