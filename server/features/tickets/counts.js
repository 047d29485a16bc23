import { endOfDay, startOfDay } from '@cadran/common/reports/periods.js';
import { iso } from '@cadran/common/time.js';
import { cast, col, fn, literal, Op } from 'sequelize';
import { allOf } from '../../core/database/lists.js';
import { chosenMembers } from '../members/departments.js';
import { tickets } from './policy.js';

const DATED_BY = { opened: 'createdAt', closed: 'closedAt' };

/** The filters that a list shares with a report. A member's tickets are those that they raised or handle. */
export async function reported(viewer, { from, to, event = 'opened', ...people }) {
  const { timeZone } = viewer.workspace;
  const ids = await chosenMembers(viewer, people);
  return allOf(
    from && { [DATED_BY[event]]: { [Op.gte]: startOfDay(from, timeZone) } },
    to && { [DATED_BY[event]]: { [Op.lt]: endOfDay(to, timeZone) } },
    ids && { [Op.or]: [{ createdById: ids }, { assigneeId: ids }] },
  );
}

/** How many tickets had the query's `event` in each of the `buckets` of its period. */
export async function countTickets(viewer, query, buckets) {
  const starts = buckets.map(({ from }) => iso(startOfDay(from, viewer.workspace.timeZone)));
  const position = fn('width_bucket', col(DATED_BY[query.event]), cast(`{${starts}}`, 'timestamptz[]'));
  const rows = await tickets.all(viewer, {
    attributes: [
      [position, 'bucket'],
      [literal('count(*)::integer'), 'count'],
    ],
    where: await reported(viewer, query),
    group: ['bucket'],
  });
  return buckets.map((_, index) => rows.find(({ bucket }) => bucket === index + 1)?.count ?? 0);
}
