// A task list's query as SQL conditions.
import { DUE_FILTERS, rankPrefix, statusesWhenDue, UNDATED } from '@cadran/common/work/tasks.js';
import sql from 'sql-template-tag';
import { every } from '../../core/database/statements.js';
import { todayFor } from '../workspace/service.js';

/** The first and last due date that both `due` and `dueDate` let through, if either is given. */
function datesOf(viewer, { due, dueDate }) {
  if (!due) return dueDate && [dueDate, dueDate];
  const [from, to] = DUE_FILTERS[due](todayFor(viewer));
  return [dueDate > from ? dueDate : from, dueDate < to ? dueDate : to];
}

const dueBetween = ([from, to]) =>
  to === UNDATED ? sql`"dueDate" IS NULL` : sql`"dueDate" BETWEEN ${from} AND ${to}`;

const ranked = (first, last = first) => sql`rank >= ${first} AND rank < ${`${last}~`}`;

/**
 * - `matches`: what a task passes, its status and due date aside.
 * - `isDue`: the test of its due date.
 * - `statuses`: those in which a task can pass.
 * - `within(status)`: the status and `isDue`, as a range of ranks, so that an index goes straight to them.
 */
export function filtersFor(viewer, query) {
  const { assigneeId, projectId, parentId, priority, q } = query;
  const dates = datesOf(viewer, query);

  return {
    matches: every(
      assigneeId && sql`"assigneeId" = ${assigneeId}`,
      projectId && sql`"projectId" = ${projectId}`,
      parentId && sql`"parentId" = ${parentId}`,
      priority && sql`priority = ANY(${priority})`,
      q && sql`words @@ starts_of(${q})`,
    ),
    isDue: dates && dueBetween(dates),
    statuses: statusesWhenDue(query.due).filter((status) => !query.status || query.status.includes(status)),

    within(status) {
      if (!dates) return ranked(rankPrefix(status));
      if (status === 'done') return sql`status = 'done' AND ${dueBetween(dates)}`;
      return ranked(...dates.map((date) => rankPrefix(status, date)));
    },
  };
}
