import { addDays, dateIn, timeIn } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { allWorkspaces } from '../workspace/service.js';
import { Task } from './models.js';
import { due, overdue, tellOfTask } from './news.js';

const MORNING = '08:00';

/** An assignee hears of a due date on that morning, and once more on the next if the task is still open. */
export function nextReminder({ status, dueDate }, today) {
  if (status === 'done' || !dueDate || dueDate < today) return null;
  return dueDate === today ? addDays(today, 1) : dueDate;
}

const remindOfOne = (workspaceId, today) =>
  transact(async (transaction) => {
    const where = { workspaceId, remindOn: { [Op.lte]: today } };
    const task = await Task.findOne({
      where,
      transaction,
      lock: transaction.LOCK.NO_KEY_UPDATE,
      skipLocked: true,
    });
    if (!task) return false;
    await update(Task, task, { remindOn: nextReminder(task, today) }, transaction);
    await tellOfTask(null, task.dueDate < today ? overdue : due, task, transaction);
    return true;
  });

export async function remindOfDueDates() {
  const now = Date.now();
  for (const { id, timeZone } of await allWorkspaces()) {
    let more = timeIn(now, timeZone) >= MORNING;
    while (more) more = await remindOfOne(id, dateIn(now, timeZone));
  }
}
