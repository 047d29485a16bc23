// What a request's reply says beyond its own row: who may cancel it, and what an approver weighs.
import { charged, daysLeftIn, affords } from '@cadran/common/leave/balances.js';
import { costOf, hasBegun } from '@cadran/common/leave/days.js';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { indexBy, pick } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { namesIn } from '../members/people.js';
import { teammatesOf } from '../members/teams.js';
import { holidaysOf } from './calendar.js';
import { balancesOf } from './ledger.js';
import { requests, STANDS } from './policy.js';
import { absence } from './replies.js';

const OTHERS_NAMED = 5;

export const isOwnToCancel = (viewer, request) =>
  request.memberId === viewer.id &&
  (request.status === 'pending' ||
    (request.status === 'approved' && !hasBegun(request, viewer.workspace.timeZone, Date.now())));

export const mayCancel = ({ viewer, covers }, request) =>
  may(viewer, 'leave.edit') &&
  (isOwnToCancel(viewer, request) || (request.status === 'approved' && covers(request.memberId)));

const othersAwayDuring = (viewer, waiting) =>
  rowsOf(sql`SELECT asked.id AS "askedId", others.* FROM leave_requests AS asked, LATERAL (
      SELECT other.*, mate.name AS "memberName", count(*) OVER ()::int AS count
      FROM (${teammatesOf(sql`asked."memberId"`)}) AS mate, LATERAL (
        SELECT id, "memberId", status, type, start, "end", half FROM leave_requests AS other
        WHERE "memberId" = mate.id AND ${STANDS} AND "end" >= asked.start AND start <= asked."end"
          AND coalesce(half = asked.half, true) AND ${requests.shows(viewer, 'other')}
        ORDER BY "end"
      ) AS other
      ORDER BY start, id LIMIT ${OTHERS_NAMED}
    ) AS others
    WHERE asked.id = ANY(${waiting.map(({ id }) => id)})`);

async function weighing(viewer, waiting) {
  const dates = waiting.flatMap(({ start, end }) => [start, end]).sort();
  const [balances, holidays, others] = await Promise.all([
    balancesOf(viewer, [...new Set(waiting.map(({ memberId }) => memberId))]),
    holidaysOf(viewer.workspaceId, { from: dates[0], to: dates.at(-1) }),
    othersAwayDuring(viewer, waiting),
  ]);
  const [balancesFor, othersFor] = [indexBy(balances, 'memberId'), indexBy(others, 'askedId')];

  return (request) => {
    const balance = balancesFor(request.memberId).find(({ type }) => type === request.type);
    const cost = costOf(request, holidays);
    const away = othersFor(request.id);
    return {
      daysLeft: daysLeftIn(balance),
      daysLeftAfter: daysLeftIn(charged(balance, cost)),
      affordable: affords(balance, cost),
      othersAway: away.map((other) => pick(other, Object.keys(absence.shape))),
      othersAwayCount: away[0]?.count ?? 0,
    };
  };
}

export async function extend(viewer, rows, authority) {
  const waiting = rows.filter(({ status, memberId }) => status === 'pending' && authority.covers(memberId));
  const [nameOf, weigh] = await Promise.all([
    namesIn(viewer, rows, ['cancelledById']),
    waiting.length > 0 && weighing(viewer, waiting),
  ]);
  return (request) => ({
    halfDay: Boolean(request.half),
    recorded: request.createdById !== request.memberId,
    cancelledByName: nameOf(request.cancelledById),
    outlook: waiting.includes(request) ? weigh(request) : null,
    can: { withdraw: false, cancel: mayCancel(authority, request) },
  });
}
