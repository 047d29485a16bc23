import { movedTo, rankOf } from '@cadran/common/work/tasks.js';
import { batched } from '../../core/database/batches.js';
import { transact } from '../../core/database/connection.js';
import { findRepeat, indexBy, insert, insertAll, newRecord, update } from '../../core/database/records.js';
import { ApiError, invalid } from '../../core/errors.js';
import { todayFor } from '../workspace/service.js';
import { demandAssignable } from './assignees.js';
import { nextReminder } from './dueDates.js';
import { Task } from './models.js';
import { tellOfChange } from './news.js';
import { projects, tasks } from './policy.js';
import { announceProjects } from './projects.js';
import { getTask, presentInFull, savedTask } from './taskReading.js';

const DEFAULTS = { description: '', priority: 'medium', dueDate: null, projectId: null, parentId: null };

/** The record that a field of the body names, if the viewer sees it. */
const named = (finding, field, message) =>
  finding.catch((error) => Promise.reject(error instanceof ApiError ? invalid(field, message) : error));

export const projectNamed = (viewer, id, transaction) =>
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
