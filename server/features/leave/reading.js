import { isWeekday } from '@cadran/common/leave/days.js';
import { LIMITS } from '@cadran/common/limits.js';
import { addDays, datesBetween, monthOf } from '@cadran/common/time.js';
import { literal, Op } from 'sequelize';
import sql from 'sql-template-tag';
import { allOf, filtersOf, matching } from '../../core/database/lists.js';
import { rowsOf } from '../../core/database/statements.js';
import { presentRequests } from '../approvals/reading.js';
import { namesIn } from '../members/people.js';
import { isActiveMember } from '../members/teams.js';
import { todayFor } from '../workspace/service.js';
import { holidaysOf } from './calendar.js';
import { people, requests, STANDING, STANDS } from './policy.js';
import { leaveRequests } from './requests.js';

export async function listLeave(viewer, query) {
  const where = allOf(filtersOf(query, ['memberId', 'status', 'type']), matching(query.q, ['reason']));
  const page = await requests.page(viewer, query, { where, order: ['createdAt', 'DESC'] });
  return { ...page, items: await presentRequests(viewer, leaveRequests, page.items) };
}

// Leave that has begun by a date has ended by this one, which bounds a read of the index on its end.
const lastEndFor = (date) => addDays(date, LIMITS.leaveDays);

const STILL_HERE = isActiveMember(sql`"memberId"`);

export async function listAbsences(viewer, { from = todayFor(viewer), to, ...query }) {
  const page = await requests.page(viewer, query, {
    attributes: ['id', 'memberId', 'status', 'type', 'start', 'end', 'half'],
    where: allOf(
      { status: STANDING, end: { [Op.gte]: from } },
      to && { start: { [Op.lte]: to }, end: { [Op.lte]: lastEndFor(to) } },
      literal(STILL_HERE.sql),
      await people.searched(viewer, query.q),
    ),
    order: ['end', 'ASC'],
  });
  const nameOf = await namesIn(viewer, page.items, ['memberId']);
  return { ...page, items: page.items.map((leave) => ({ ...leave, memberName: nameOf(leave.memberId) })) };
}

/** For each working day of a month, how many members are away and how many have asked to be. */
export async function getCalendar(viewer, { date: chosen = todayFor(viewer) }) {
  const { from, to } = monthOf(chosen);
  // A member's month is one bit a day, so that their two halves of a date count once.
  const [holidays, months] = await Promise.all([
    holidaysOf(viewer.workspaceId, { from, to }),
    rowsOf(sql`SELECT status, json_agg(days) AS members FROM (
        SELECT status, bit_or(
          (2::bigint << (least("end", ${to}::date) - ${from}::date)) - (1 << greatest(start - ${from}::date, 0))
        ) AS days
        FROM leave_requests AS leave
        WHERE ${requests.shows(viewer, 'leave')} AND ${STANDS}
          AND "end" BETWEEN ${from} AND ${lastEndFor(to)} AND start <= ${to}
        GROUP BY "memberId", status HAVING ${STILL_HERE}
      ) AS months GROUP BY status`),
  ]);
  const counted = (wanted, index) =>
    (months.find(({ status }) => status === wanted)?.members ?? []).filter((days) => (days >> index) & 1)
      .length;
  const days = datesBetween(from, to)
    .map((date, index) => ({ date, away: counted('approved', index), pending: counted('pending', index) }))
    .filter(({ date }) => isWeekday(date) && !holidays.some((holiday) => holiday.date === date));
  return { days, holidays };
}
