import { tappedAt } from '@cadran/common/time.js';
import { movedTo, OPEN_STATUSES, rankOf } from '@cadran/common/work/tasks.js';
import { batched } from '../../core/database/batches.js';
import { transact } from '../../core/database/connection.js';
import {
  findRepeat,
  indexBy,
  insert,
  insertAll,
  newRecord,
  pick,
  update,
  updateAll,
} from '../../core/database/records.js';
import { ApiError, forbidden, invalid } from '../../core/errors.js';
import { deleteCommentsOn } from '../comments/service.js';
import { retract } from '../notifications/service.js';
import { todayFor } from '../workspace/service.js';
import { demandAssignable } from './assignees.js';
import { nextReminder } from './dueDates.js';
import { Task } from './models.js';
import { tellOfChange } from './news.js';
import { isDeletable, projects, tasks } from './policy.js';
import { announceProjects } from './projects.js';
import { getTask, presentInFull, savedTask } from './taskReading.js';
import { stopTimerOn } from './timer.js';

const DEFAULTS = { description: '', priority: 'medium', dueDate: null, projectId: null, parentId: null };

/** The record that a field of the body names, if the viewer sees it. */
const named = (finding, field, message) =>
  finding.catch((error) => Promise.reject(error instanceof ApiError ? invalid(field, message) : error));

const projectNamed = (viewer, id, transaction) =>
  named(projects.find(viewer, id, { transaction, lock: false }), 'projectId', 'invalid.project');

/** What a subtask takes from its parent: the project, and the assignee if the viewer could have chosen them. */
async function underParent(viewer, { parentId, projectId }, transaction) {
  const parent = await named(tasks.find(viewer, parentId, { transaction }), 'parentId', 'invalid.task');
  if (parent.parentId) throw invalid('parentId', 'invalid.oneLevel');
  if (projectId && projectId !== parent.projectId) throw invalid('projectId', 'invalid.subtaskProject');
  if (!parent.wasParent) await update(Task, parent, { wasParent: true }, transaction);
  const assigneeId = await demandAssignable(viewer, parent.assigneeId, transaction).then(
    () => parent.assigneeId,
    (error) => (error instanceof ApiError ? viewer.id : Promise.reject(error)),
  );
  return { projectId: parent.projectId, assigneeId };
}

// Only for rows that name no project or parent: one that was deleted meanwhile would fail the others too.
const insertTogether = batched(async (rows) => {
  const storedAs = indexBy(await insertAll(Task, rows, { ignoreDuplicates: true }), 'id');
  return rows.map((row) => storedAs(row.id).find(({ createdById }) => createdById === row.createdById));
});

async function addTask(viewer, { id, status = 'todo', ...input }, transaction) {
  const inherited = input.parentId && (await underParent(viewer, input, transaction));
  const project = !inherited && input.projectId && (await projectNamed(viewer, input.projectId, transaction));
  if (input.assigneeId) await demandAssignable(viewer, input.assigneeId, transaction);

  const assigneeId = input.assigneeId ?? inherited?.assigneeId ?? viewer.id;
  const row = { ...newRecord(viewer, id), ...DEFAULTS, ...input, ...inherited, assigneeId };
  Object.assign(row, movedTo({}, status, row.createdAt));
  Object.assign(row, { rank: rankOf(row), remindOn: nextReminder(row, todayFor(viewer)) });
  const task = await (transaction || project
    ? insert(Task, row, { transaction, ignoreDuplicates: true })
    : insertTogether(row));
  if (!task) return null;

  await tellOfChange(viewer, task, null, transaction);
  tasks.announce(task, transaction);
  if (project) projects.announce(project, transaction);
  else await announceProjects([task], transaction);
  return { ...task, projectName: project ? project.name : null };
}

export async function createTask(viewer, input) {
  // A task for oneself is a single row, which needs no transaction.
  const isLone = !input.parentId && (input.assigneeId ?? viewer.id) === viewer.id;
  const adding = isLone
    ? addTask(viewer, input)
    : transact((transaction) => addTask(viewer, input, transaction));
  const task = await adding.catch(async (error) => {
    // What let the first request through may have changed before its repeat.
    if (!(error instanceof ApiError && (await findRepeat(Task, viewer, input.id)))) throw error;
  });
  if (task) return (task.parentId ? savedTask : presentInFull)(viewer, task);
  await findRepeat(Task, viewer, input.id);
  return getTask(viewer, input.id);
}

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

/** Writes only the fields that differ, so that two people who edit different ones both keep their change. */
export async function updateTask(viewer, id, { offline, deviceTime, sentAt, ...input }) {
  const time = tappedAt({ offline, deviceTime, sentAt });
  await transact(async (transaction) => {
    const before = await tasks.find(viewer, id, { transaction });
    const changes = Object.fromEntries(
      Object.entries(input).filter(([field, value]) => value !== before[field]),
    );
    if (Object.keys(changes).length === 0) return;
    if ('parentId' in changes) throw invalid('parentId', 'invalid.fixedParent');
    if ('projectId' in changes && before.parentId) throw invalid('projectId', 'invalid.subtaskProject');
    if (changes.projectId) await projectNamed(viewer, changes.projectId, transaction);
    if (changes.assigneeId) await demandAssignable(viewer, changes.assigneeId, transaction);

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
  });
  if (input.status === 'done') await stopTimerOn(viewer, id, time);
  return savedTask(viewer, { id });
}

/** Takes its subtasks, time and comments with it. A subtask that isn't the viewer's to delete stays, on its own. */
export const deleteTask = (viewer, id) =>
  transact(async (transaction) => {
    const task = await tasks.find(viewer, id, { transaction });
    if (!isDeletable(viewer, task)) throw forbidden('given_task');
    // A stronger lock would deadlock with a timer that moves from one subtask to another.
    const lock = transaction.LOCK.NO_KEY_UPDATE;
    const seen = await tasks.all(viewer, { where: { parentId: id }, transaction, lock });
    const ids = [id, ...seen.filter((subtask) => isDeletable(viewer, subtask)).map((subtask) => subtask.id)];

    const subtasks = await updateAll(Task, { parentId: id }, { parentId: null }, transaction);
    await Task.destroy({ where: { id: ids }, transaction });
    await deleteCommentsOn('task', ids, transaction);
    await retract(tasks, ids, transaction);
    for (const each of [task, ...subtasks]) tasks.announce(each, transaction);
    await announceProjects([task], transaction);
  });
