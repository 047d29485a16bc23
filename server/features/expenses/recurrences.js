import { nextDateOf } from '@cadran/common/expenses/recurrence.js';
import { dateIn } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { insert, newRecord, pick, update } from '../../core/database/records.js';
import { accessOf } from '../members/people.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { allWorkspaces, loadWorkspace } from '../workspace/service.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { expenseRequests } from './requests.js';

const REPEATED = ['memberId', 'amount', 'currency', 'category', 'reason', 'projectId'];

const drafted = defineNotification({
  name: 'expense_drafted',
  kind: 'recurring_expenses',
  policy: expenses,
  need: 'expenses.edit',
});

async function draftFrom(origin, transaction) {
  const [owner] = await accessOf(
    await loadWorkspace(origin.workspaceId, transaction),
    [origin.memberId],
    transaction,
  );
  // Their dates pass all the same, so that someone who comes back finds no pile of drafts.
  if (!owner || !may(owner, 'expenses.edit')) return;
  const row = { ...newRecord(owner), ...pick(origin, REPEATED), date: origin.nextDate, originId: origin.id };
  const record = await insert(Expense, row, { transaction });
  await notify(
    null,
    { type: drafted, record, to: [owner.id], params: expenseRequests.params(record) },
    transaction,
  );
  expenses.announce(record, transaction);
}

// The draft and the move of `nextDate` commit together, under the origin's lock, so neither happens twice.
const draftOne = (workspaceId, today) =>
  transact(async (transaction) => {
    const where = { workspaceId, nextDate: { [Op.lte]: today } };
    const origin = await Expense.findOne({ where, transaction, lock: true, skipLocked: true });
    if (!origin) return false;
    await draftFrom(origin, transaction);
    const lastDraftDate = origin.nextDate;
    await update(
      Expense,
      origin,
      { lastDraftDate, nextDate: nextDateOf({ ...origin, lastDraftDate }) },
      transaction,
    );
    expenses.announce(origin, transaction);
    return true;
  });

export const makeDueDrafts = {
  name: 'makeDueDrafts',
  // Each workspace has its own midnight.
  schedule: '*/15 * * * *',
  async run() {
    for (const { id, timeZone } of await allWorkspaces()) {
      let more = true;
      while (more) more = await draftOne(id, dateIn(Date.now(), timeZone));
    }
  },
};
