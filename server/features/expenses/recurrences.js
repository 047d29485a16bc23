import { dueDatesOf, nextDateOf } from '@cadran/common/expenses/recurrence.js';
import { dateIn } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { may } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { insertAll, newRecord, pick, update } from '../../core/database/records.js';
import { accessOf } from '../members/people.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { seesProject } from '../work/spending.js';
import { allWorkspaces, loadWorkspace } from '../workspace/service.js';
import { Expense } from './models.js';
import { expenses } from './policy.js';
import { expenseRequests } from './requests.js';

const REPEATED = ['memberId', 'amount', 'currency', 'category', 'reason'];

const drafted = defineNotification({
  name: 'expense_drafted',
  kind: 'recurring_expenses',
  policy: expenses,
  need: 'expenses.edit',
});

async function draftFrom(origin, dates, transaction) {
  const [owner] = await accessOf(
    await loadWorkspace(origin.workspaceId, transaction),
    [origin.memberId],
    transaction,
  );
  // Their dates pass all the same, so that someone who comes back finds no pile of drafts.
  if (!owner || !may(owner, 'expenses.edit')) return;
  const onProject = origin.projectId && (await seesProject(owner, origin.projectId, transaction));
  const copy = {
    ...pick(origin, REPEATED),
    originId: origin.id,
    projectId: onProject ? origin.projectId : null,
  };
  const rows = dates.map((date) => ({ ...newRecord(owner), ...copy, date }));
  const record = (await insertAll(Expense, rows, { transaction })).at(-1);
  const params = { ...expenseRequests.params(record), count: dates.length };
  await notify(null, { type: drafted, record, to: [owner.id], params }, transaction);
  expenses.announce(record, transaction);
}

// The drafts and the move of `nextDate` commit together, under the origin's lock, so neither happens twice.
const catchUpOne = (workspaceId, today) =>
  transact(async (transaction) => {
    const where = { workspaceId, nextDate: { [Op.lte]: today } };
    const origin = await Expense.findOne({ where, transaction, lock: true, skipLocked: true });
    if (!origin) return false;
    const dates = [origin.nextDate, ...dueDatesOf({ ...origin, lastDraftDate: origin.nextDate }, today)];
    await draftFrom(origin, dates, transaction);
    const lastDraftDate = dates.at(-1);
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
      while (more) more = await catchUpOne(id, dateIn(Date.now(), timeZone));
    }
  },
};
