import { OPEN_STATUSES, rankPrefix } from '@cadran/common/work/tasks.js';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { todayFor } from '../workspace/service.js';
import { filtersFor } from './taskFilters.js';
import { countByStatus, firstTasks, presentTasks } from './taskReading.js';
import { runningTimer } from './timer.js';

/** Home's share. It reaches a week ahead, so that the app knows what falls due while it has no network. */
export async function workAtHome(viewer) {
  if (!may(viewer, 'tasks.read')) return null;
  const mine = sql`"assigneeId" = ${viewer.id}`;
  const conditions = ['overdue', 'week']
    .flatMap((due) => OPEN_STATUSES.map(filtersFor(viewer, { due }).within))
    .map((range) => sql`${mine} AND ${range}`);

  const [rows, counts, timer] = await Promise.all([
    firstTasks(viewer, conditions, { limit: 10 }),
    countByStatus(viewer, sql`${mine} AND rank < ${rankPrefix('done')} AND "dueDate" <= ${todayFor(viewer)}`),
    runningTimer(viewer),
  ]);
  const dueCount = counts.reduce((sum, { count }) => sum + count, 0);
  return { items: await presentTasks(viewer, rows), dueCount, timer };
}
