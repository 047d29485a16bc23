import { tappedAt } from '@cadran/common/time.js';
import { movedTo, OPEN_STATUSES, rankOf } from '@cadran/common/work/tasks.js';
import { transact } from '../../core/database/connection.js';
import { pick, update, updateAll } from '../../core/database/records.js';
import { conflict, forbidden, invalid } from '../../core/errors.js';
import { deleteCommentsOn } from '../comments/service.js';
import { retract } from '../notifications/service.js';
import { todayFor } from '../workspace/service.js';
import { demandAssignable, stillSees } from './assignees.js';
import { nextReminder } from './dueDates.js';
import { Task } from './models.js';
import { tellOfChange } from './news.js';
import { projectNamed } from './newTasks.js';
import { isDeletable, tasks } from './policy.js';
import { announceProjects } from './projects.js';
import { savedTask } from './taskReading.js';
import { holdsOthersTime } from './timeEntries.js';
import { stopTimersOn } from './timer.js';

/** Subtasks move with their parent: all to its project, and to its assignee the open ones that the last one held. */
async function bringSubtasks(viewer, before, { id: parentId, projectId, assigneeId }, transaction) {
  async function bring(where, changes) {
    for (const subtask of await updateAll(Task, where, changes, transaction))
      tasks.announce(subtask, transaction, { ...subtask, ...pick(before, Object.keys(changes)) });
  }
  const held = tasks.where(viewer, { parentId, assigneeId: before.assigneeId, status: OPEN_STATUSES });
  if (projectId !== before.projectId) await bring({ parentId }, { projectId });
  if (assigneeId !== before.assigneeId) await bring(held, { assigneeId });
}

async function demandSound(viewer, before, changes, transaction) {
  if ('parentId' in changes) throw invalid('parentId', 'invalid.fixedParent');
  if (changes.assigneeId) await demandAssignable(viewer, changes.assigneeId, transaction);
  if (!('projectId' in changes)) return;
  if (before.parentId) throw invalid('projectId', 'invalid.subtaskProject');
  for (const id of [before.projectId, changes.projectId].filter(Boolean))
    await projectNamed(viewer, id, transaction);
}

/** Writes only the fields that differ, so that two people who edit different ones both keep their change. */
export async function updateTask(viewer, id, { offline, deviceTime, sentAt, ...input }) {
  const time = tappedAt({ offline, deviceTime, sentAt });
  const reassigned = await transact(async (transaction) => {
    const before = await tasks.find(viewer, id, { transaction });
    const changes = Object.fromEntries(
      Object.entries(input).filter(([field, value]) => value !== before[field]),
    );
    if (Object.keys(changes).length === 0) return null;
    await demandSound(viewer, before, changes, transaction);
    if (offline && changes.status && before.completedAt > time) throw conflict('completed_since');
    const isReopened = changes.status && before.status === 'done';
    if (
      isReopened &&
      !changes.assigneeId &&
      !(await stillSees(viewer, before.assigneeId, before, transaction))
    )
      changes.assigneeId = viewer.id;

    if (changes.status)
      Object.assign(changes, movedTo(before, changes.status, [time, before.createdAt].sort()[1]));
    const next = { ...before, ...changes };
    if ('dueDate' in changes || next.completedAt !== before.completedAt)
      changes.remindOn = nextReminder(next, todayFor(viewer));
    const task = await update(Task, before, { ...changes, rank: rankOf(next) }, transaction);

    await bringSubtasks(viewer, before, task, transaction);
    await tellOfChange(viewer, task, before, transaction);
    tasks.announce(task, transaction, before);
    if (changes.status || 'projectId' in changes) await announceProjects([before, task], transaction);
    return changes.assigneeId && task;
  });
  if (input.status === 'done') await stopTimersOn(id, time);
  // Whoever has lost the task could neither see their time on it, nor correct it.
  else if (reassigned) await stopTimersOn(id, time, (memberId) => stillSees(viewer, memberId, reassigned));
  return savedTask(viewer, { id });
}

/** Takes its subtasks, time and comments with it. A subtask that isn't the viewer's to delete stays, on its own. */
export const deleteTask = (viewer, id) =>
  transact(async (transaction) => {
    const task = await tasks.find(viewer, id, { transaction });
    if (!isDeletable(viewer, task))
      throw forbidden(task.assigneeId === viewer.id ? 'given_task' : 'taken_over');
    // A stronger lock would deadlock with a timer that moves from one subtask to another.
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const seen = await tasks.all(viewer, { where: { parentId: id }, transaction, lock });
    const ids = [id, ...seen.filter((subtask) => isDeletable(viewer, subtask)).map((subtask) => subtask.id)];
    if (await holdsOthersTime(viewer, ids, transaction)) throw forbidden('others_time');

    const subtasks = await updateAll(Task, { parentId: id }, { parentId: null }, transaction);
    await Task.destroy({ where: { id: ids }, transaction });
    await deleteCommentsOn('task', ids, transaction);
    await retract(tasks, ids, transaction);
    for (const each of [task, ...subtasks]) tasks.announce(each, transaction);
    await announceProjects([task], transaction);
  });
