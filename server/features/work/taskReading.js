import { LIMITS } from '@cadran/common/limits.js';
import { TASK_STATUSES } from '@cadran/common/work/tasks.js';
import sql, { empty, join, raw } from 'sql-template-tag';
import { may, reach } from '../../core/access/policy.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { namesIn } from '../members/people.js';
import { mayDelete, projects, tasks } from './policy.js';
import { tallyByStatus } from './tallies.js';
import { filtersFor } from './taskFilters.js';

const selectTasks = (viewer, from, more = empty) => sql`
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

// PostgreSQL plans well only for a limit that it can read, and there is a statement for each.
const PAGE_SIZES = [10, LIMITS.page, LIMITS.pageMax];

/** For each of the conditions, the first tasks that meet it, with more than `limit` if there are. In rank order. */
export function firstTasks(viewer, conditions, { limit, q }) {
  if (conditions.length === 0) return [];
  const first = raw(`ORDER BY rank, id LIMIT ${PAGE_SIZES.find((size) => size >= limit) + 1}`);
  const pages = conditions.map((condition) => {
    const range = (owned) => sql`SELECT id, rank FROM tasks WHERE ${owned} AND ${condition} ${first}`;
    return sql`(SELECT id FROM (${tasks.byOwner(viewer, range)}) AS ranges ${first})`;
  });
  const from = sql`(${join(pages, ' UNION ALL ')}) AS pages JOIN tasks AS task USING (id)`;
  return rowsOf(sql`${selectTasks(viewer, from)} ORDER BY rank, id`, null, { planAnew: Boolean(q) });
}

export async function listTasks(viewer, query) {
  const { matches, isDue, statuses, within } = filtersFor(viewer, query);
  const after = query.cursor && sql`(rank, id) > (${join(readCursor(query.cursor, 'TEXT'))})`;
  const ranges = isDue || query.status ? statuses.map(within) : [null];
  const conditions = ranges.map((range) => every(matches, range, after));
  const page = pageFrom(await firstTasks(viewer, conditions, query), query.limit, 'rank');
  return { ...page, items: await presentTasks(viewer, page.items) };
}

/** Rows of `{ status, count }`, for the tasks that the viewer sees and that meet the condition. */
export function countByStatus(viewer, condition, { q } = {}) {
  const range = (owned) => sql`SELECT status FROM tasks WHERE ${owned} AND ${condition}`;
  const counts = sql`SELECT status, count(*)::integer FROM (${tasks.byOwner(viewer, range)}) AS ranges GROUP BY status`;
  return rowsOf(counts, null, { planAnew: Boolean(q) });
}

const isTallied = (viewer, { assigneeId, projectId, parentId, q }) =>
  !(reach(viewer, 'tasks') || assigneeId || projectId || parentId || q);

/** A column for each status: its count, and the first page of `listTasks` for that status. */
export async function getBoard(viewer, query) {
  const { matches, isDue, statuses, within } = filtersFor(viewer, query);
  const conditions = statuses.map((status) => every(matches, within(status)));
  const [rows, counts] = await Promise.all([
    firstTasks(viewer, conditions, query),
    (isTallied(viewer, query) ? tallyByStatus : countByStatus)(viewer, every(matches, isDue), query),
  ]);

  const columns = (query.status ?? TASK_STATUSES).map((status) => {
    const hasIt = (row) => row.status === status;
    const count = (statuses.includes(status) && counts.find(hasIt)?.count) || 0;
    return { status, count, ...pageFrom(rows.filter(hasIt), query.limit, 'rank') };
  });
  await presentTasks(viewer, rows);
  return { columns };
}
