// Each figure comes from the filters of its module's own list, so the two cannot disagree.
import { totalHours } from '@cadran/common/attendance/entries.js';
import { bucketsOf } from '@cadran/common/reports/periods.js';
import { monthOf } from '@cadran/common/time.js';
import { TASK_STATUSES } from '@cadran/common/work/tasks.js';
import { demand, narrowed } from '../../core/access/policy.js';
import { totalsByDate } from '../attendance/totals.js';
import { countTickets } from '../tickets/counts.js';
import { getProject } from '../work/projects.js';
import { countByStatus } from '../work/taskLists.js';
import { todayFor } from '../workspace/service.js';
import { people } from './people.js';

/** The viewer as they count a module: with the narrower of its scope and that of reports. */
export async function counting(viewer, module, { memberId }) {
  demand(viewer, `${module}.read`);
  if (memberId) await people.find(viewer, memberId);
  return narrowed(viewer, module, viewer.permissions.reports.scope);
}

function periodOf(viewer, { from, to }) {
  const today = todayFor(viewer);
  const last = to ?? monthOf(from > today ? from : today).to;
  return { from: from ?? monthOf(last).from, to: last };
}

const reportOn = (module, figuresFor) => async (viewer, query) => {
  const counter = await counting(viewer, module, query);
  const period = periodOf(viewer, query);
  const { scope } = counter.permissions[module];
  return { ...period, scope, ...(await figuresFor(counter, { ...query, ...period })) };
};

const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

export const taskReport = reportOn('tasks', async (viewer, { memberId, ...query }) => {
  if (query.projectId) await getProject(viewer, query.projectId);
  const counts = await countByStatus(viewer, { ...query, assigneeId: memberId });
  const items = TASK_STATUSES.map(
    (status) => counts.find((row) => row.status === status) ?? { status, count: 0 },
  );
  return { items, total: sumOf(items, 'count') };
});

export const ticketReport = reportOn('tickets', async (viewer, query) => {
  const { unit, buckets } = bucketsOf(query, viewer.workspace.firstWeekday);
  const [opened, closed] = await Promise.all(
    ['opened', 'closed'].map((event) => countTickets(viewer, { ...query, event }, buckets)),
  );
  const items = buckets.map((bucket, index) => ({ ...bucket, opened: opened[index], closed: closed[index] }));
  return { unit, items, opened: sumOf(items, 'opened'), closed: sumOf(items, 'closed') };
});

export const attendanceReport = reportOn('attendance', async (viewer, query) => {
  const { unit, buckets } = bucketsOf(query, viewer.workspace.firstWeekday);
  const byDate = await Promise.all(
    ['closed', 'missed'].map((status) => totalsByDate(viewer, { ...query, status })),
  );
  const items = buckets.map(({ from, to }) => {
    const [closed, missed] = byDate.map((days) => days.filter(({ date }) => from <= date && date <= to));
    return {
      from,
      to,
      hours: totalHours(closed),
      closed: sumOf(closed, 'count'),
      missed: sumOf(missed, 'count'),
    };
  });
  return {
    unit,
    items,
    totalHours: totalHours(items),
    closed: sumOf(items, 'closed'),
    missed: sumOf(items, 'missed'),
  };
});
