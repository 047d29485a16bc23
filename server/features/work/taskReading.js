import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { isDeletable, projects, tasks } from './policy.js';

const EXCERPT = sql`CASE WHEN length(task.description) > 1000 THEN left(task.description, 1000) || '…'
  ELSE task.description END AS description`;

/** What a list shows of each `task` in `from`. */
export const selectTasks = (viewer, from, more = EXCERPT) => sql`
  SELECT task.id, task.title, task.status, task.priority, task."dueDate", task."completedAt",
    task."assigneeId", task."projectId", task."parentId", task."createdById", task."createdAt",
    project.name AS "projectName",
    CASE WHEN task."parentId" IS NOT NULL THEN
      (SELECT title FROM tasks WHERE id = task."parentId" AND ${tasks.shows(viewer, 'tasks')})
    END AS "parentTitle",
    CASE WHEN task."wasParent" THEN
      (SELECT json_build_object('subtaskCount', count(*), 'subtasksDone', count("completedAt"))
        FROM tasks WHERE "parentId" = task.id AND ${tasks.shows(viewer, 'tasks')})
    END AS subtasks, ${more}
  FROM ${from}
  LEFT JOIN projects AS project ON project.id = task."projectId" AND ${projects.shows(viewer, 'project')}`;

// Written out, because JSON.stringify is far quicker over objects of one shape than over the driver's rows.
const present = (viewer, task, nameOf, edit) => ({
  id: task.id,
  title: task.title,
  description: task.description,
  status: task.status,
  priority: task.priority,
  dueDate: task.dueDate,
  completedAt: task.completedAt,
  assigneeId: task.assigneeId,
  assigneeName: nameOf(task.assigneeId),
  projectId: task.projectId,
  projectName: task.projectName ?? null,
  parentId: task.parentId,
  parentTitle: task.parentTitle ?? null,
  subtaskCount: task.subtasks?.subtaskCount ?? 0,
  subtasksDone: task.subtasks?.subtasksDone ?? 0,
  createdAt: task.createdAt,
  can: { edit, delete: edit && isDeletable(viewer, task) },
});

export async function presentTasks(viewer, rows) {
  const nameOf = await namesIn(viewer, rows, ['assigneeId']);
  const edit = may(viewer, 'tasks.edit');
  return rows.map((task) => present(viewer, task, nameOf, edit));
}

export async function presentInFull(viewer, task) {
  const nameOf = await namesIn(viewer, [task], ['assigneeId', 'createdById']);
  const { createdById, minutes } = task;
  const listed = present(viewer, task, nameOf, may(viewer, 'tasks.edit'));
  return { ...listed, createdById, createdByName: nameOf(createdById), minutes };
}

async function readTask(viewer, id, condition) {
  const [task] = await rowsOf(
    sql`${selectTasks(viewer, sql`tasks AS task`, sql`task.description, task.minutes`)} WHERE ${every(sql`task.id = ${id}`, condition)}`,
  );
  if (!task) throw notFound();
  return presentInFull(viewer, task);
}

export const getTask = (viewer, id) => readTask(viewer, id, tasks.shows(viewer, 'task'));

/** The answer to the viewer's own write, which may have handed the task out of their scope. */
export const savedTask = (viewer, { id }) => readTask(viewer, id);
