import { isDue, OPEN_STATUSES } from '@cadran/common/work/tasks.js';
import { may } from '../../core/access/policy.js';
import { todayFor } from '../workspace/service.js';
import { filtersFor } from './taskFilters.js';
import { countByStatus, firstTasks } from './taskLists.js';
import { runningTimer } from './timer.js';

async function countDue(viewer, mine, listed) {
  if (listed.length <= mine.limit)
    return listed.filter((task) => isDue(task, 'by_today', todayFor(viewer))).length;
  const counts = await countByStatus(viewer, { ...mine, due: 'by_today' });
  return counts.reduce((sum, { count }) => sum + count, 0);
}

/** Home's share. It reaches a week ahead, so that the app knows what falls due while it has no network. */
export async function workAtHome(viewer) {
  if (!may(viewer, 'tasks.read')) return null;
  const mine = { assigneeId: viewer.id, status: OPEN_STATUSES, limit: 10 };
  const [overdue, coming] = ['overdue', 'week'].map((due) => filtersFor(viewer, { ...mine, due }));

  const [items, timer] = await Promise.all([
    firstTasks(viewer, mine, { ...overdue, stretches: [...overdue.stretches, ...coming.stretches] }),
    runningTimer(viewer),
  ]);
  return { items, dueCount: await countDue(viewer, mine, items), timer };
}
