// A task list's query as SQL conditions.
import { endOfDay, startOfDay } from '@cadran/common/reports/periods.js';
import { DUE_FILTERS, rankOf, rankPrefix, statusesWhenDue, UNDATED } from '@cadran/common/work/tasks.js';
import sql from 'sql-template-tag';
import { every } from '../../core/database/statements.js';
import { membersOfDepartment } from '../members/departments.js';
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

// Done tasks rank after open ones, latest first.
const notDoneBefore = (completedAt) => sql`rank <= ${rankOf({ status: 'done', completedAt })}`;

/** A status and these due dates as a range of ranks, so that an index goes straight to them. */
function stretchOf(status, dates) {
  const whole = ranked(rankPrefix(status));
  if (!dates) return { where: whole };
  if (status !== 'done') return { where: ranked(...dates.map((date) => rankPrefix(status, date))) };
  // Done tasks don't rank by due date. Those of a few days are best found by it, and then sorted.
  return { where: sql`${whole} AND status = 'done' AND ${dueBetween(dates)}`, sparse: dates[1] !== UNDATED };
}

/**
 * - `matches`: what a task passes, its status and due date aside.
 * - `dates` and `isDue`: the first and last due date asked for, if any, and the test of that.
 * - `statuses`: those in which a task can pass.
 * - `stretches`: for each of them, where its tasks that pass `isDue` are.
 */
export function filtersFor(viewer, query) {
  const { assigneeId, projectId, parentId, priority, q, department, from, to } = query;
  const { timeZone } = viewer.workspace;
  const dates = datesOf(viewer, query);
  const statuses = statusesWhenDue(query.due).filter(
    (status) => !query.status || query.status.includes(status),
  );
  return {
    matches: every(
      assigneeId && sql`"assigneeId" = ${assigneeId}`,
      projectId && sql`"projectId" = ${projectId}`,
      parentId && sql`"parentId" = ${parentId}`,
      priority && sql`priority = ANY(${priority})`,
      q && sql`words @@ starts_of(${q})`,
      department && sql`"assigneeId" = ANY(ARRAY(${membersOfDepartment(viewer, department)}))`,
      from && notDoneBefore(startOfDay(from, timeZone)),
      to && sql`"createdAt" < ${endOfDay(to, timeZone)}`,
    ),
    dates,
    isDue: dates && dueBetween(dates),
    statuses,
    stretches: statuses.map((status) => stretchOf(status, dates)),
  };
}
