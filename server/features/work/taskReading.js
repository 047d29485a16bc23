import sql, { empty } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { mayDelete, projects, tasks } from './policy.js';

/** What a list shows of each `task` in `from`. */
export const selectTasks = (viewer, from, more = empty) => sql`
  SELECT task.id, task.title, task.description, task.status, task.priority, task."dueDate", task."completedAt",
    task."assigneeId", task."projectId", task."parentId", task."createdById", task."createdAt", task.rank,
    (SELECT name FROM projects WHERE id = task."projectId" AND ${projects.shows(viewer, 'projects')}) AS "projectName",
    (SELECT title FROM tasks WHERE id = task."parentId" AND ${tasks.shows(viewer, 'tasks')}) AS "parentTitle",
    subtasks.* ${more}
  FROM ${from}, LATERAL (
    SELECT count(*)::integer AS "subtaskCount", count("completedAt")::integer AS "subtasksDone"
    FROM tasks WHERE "parentId" = task.id AND ${tasks.shows(viewer, 'tasks')}
  ) AS subtasks`;

function present(viewer, rows, nameOf) {
  const edit = may(viewer, 'tasks.edit');
  for (const task of rows) {
    task.rank = undefined;
    task.assigneeName = nameOf(task.assigneeId);
    task.can = { edit, delete: mayDelete(viewer, task) };
  }
  return rows;
}

export const presentTasks = async (viewer, rows) =>
  present(viewer, rows, await namesIn(viewer, rows, ['assigneeId']));

async function readTask(viewer, id, condition) {
  const [task] = await rowsOf(
    sql`${selectTasks(viewer, sql`tasks AS task`, sql`, task.minutes`)} WHERE ${every(sql`task.id = ${id}`, condition)}`,
  );
  if (!task) throw notFound();
  const nameOf = await namesIn(viewer, [task], ['assigneeId', 'createdById']);
  return { ...present(viewer, [task], nameOf)[0], createdByName: nameOf(task.createdById) };
}

export const getTask = (viewer, id) => readTask(viewer, id, tasks.shows(viewer, 'task'));

/** The answer to the viewer's own write, which may have handed the task out of their scope. */
export const savedTask = (viewer, { id }) => readTask(viewer, id);
