import { negated } from '@cadran/common/money.js';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { conflict } from '../../core/errors.js';
import { authorityOf } from '../approvals/authority.js';
import { presentRequest } from '../approvals/reading.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { chargeProject } from '../work/spending.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { expenseRequests } from './requests.js';

const revoked = defineNotification({ name: 'expense_revoked', kind: 'decisions', policy: expenses });

/** Rejects an expense that was approved by mistake, so that its author can correct it. */
export async function revokeApproval(viewer, id, { note, askedAt }) {
  const authority = await authorityOf(viewer, 'expenses');
  const expense = await transact(async (transaction) => {
    const before = await expenses.find(viewer, id, { transaction });
    const { memberId } = before;
    authority.demand(memberId);
    if (before.status !== 'approved' || before.reimbursedAt) throw conflict('not_revocable');
    if (askedAt && askedAt !== before.submittedAt) throw conflict('request_changed');

    const params = expenseRequests.params(before);
    const verdict = { status: 'rejected', note: note || null, decidedById: viewer.id, decidedAt: new Date() };
    await chargeProject({ ...before, amount: negated(before.amount) }, transaction);
    const details = { ...params, note: verdict.note };
    await authority.log({ action: 'expense.revoked', recordId: id, memberId, details }, transaction);
    await notify(viewer, { type: revoked, record: before, to: [memberId], params }, transaction);
    expenses.announce(before, transaction);
    return update(Expense, before, verdict, transaction);
  });
  return presentRequest(viewer, expenseRequests, expense);
}
