// What a request's reply says beyond its own row: who may cancel it, and what an approver weighs.
import { charged, daysLeftIn, affords } from '@cadran/common/leave/balances.js';
import { costOf, hasBegun, overlap } from '@cadran/common/leave/days.js';
import sql from 'sql-template-tag';
import { may, reaches } from '../../core/access/policy.js';
import { indexBy } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { namesIn } from '../members/people.js';
import { membersOfTeam, nameOfMember, teamsOf } from '../members/teams.js';
import { holidaysOf } from './calendar.js';
import { balancesOf } from './ledger.js';
import { STANDS } from './policy.js';

const OTHERS_NAMED = 5;

export const isOwnToCancel = (viewer, request) =>
  request.memberId === viewer.id &&
  may(viewer, 'leave.edit') &&
  (request.status === 'pending' ||
    (request.status === 'approved' && !hasBegun(request, viewer.workspace.timeZone, Date.now())));

export const mayCancel = ({ viewer, covers }, request) =>
  isOwnToCancel(viewer, request) || (request.status === 'approved' && covers(request.memberId));

// Read once for each team, however many of its members are asking.
const leaveInTeamsOf = (waiting) =>
  rowsOf(sql`SELECT "askedIds", (
      SELECT coalesce(json_agg(found), '[]') FROM (
        SELECT id, "memberId", status, type, start, "end", half, (${nameOfMember(sql`"memberId"`)}) AS "memberName"
        FROM leave_requests
        WHERE "memberId" = ANY(ARRAY(${membersOfTeam(sql`"teamId"`)}))
          AND ${STANDS} AND "end" >= "from" AND start <= "to"
      ) AS found
    ) AS leave
    FROM (
      SELECT "teamId", json_agg(asked.id) AS "askedIds", min(start) AS "from", max("end") AS "to"
      FROM leave_requests AS asked, LATERAL (${teamsOf(sql`asked."memberId"`)}) AS theirs
      WHERE asked.id = ANY(${waiting.map(({ id }) => id)}) GROUP BY "teamId"
    ) AS teams`);

const othersAwayDuring = (request, teams, viewer) =>
  teams
    .flatMap(({ askedIds, leave }) => (askedIds.includes(request.id) ? leave : []))
    .filter((other) => other.memberId !== request.memberId && overlap(other, request))
    .filter(({ memberId }) => reaches(viewer, 'leave', memberId))
    .sort((a, b) => (a.start + a.id < b.start + b.id ? -1 : 1));

async function weighing(viewer, waiting) {
  const dates = waiting.flatMap(({ start, end }) => [start, end]).sort();
  const [balances, holidays, teams] = await Promise.all([
    balancesOf(viewer, [...new Set(waiting.map(({ memberId }) => memberId))]),
    holidaysOf(viewer.workspaceId, { from: dates[0], to: dates.at(-1) }),
    leaveInTeamsOf(waiting),
  ]);
  const balancesFor = indexBy(balances, 'memberId');

  return (request) => {
    const balance = balancesFor(request.memberId).find(({ type }) => type === request.type);
    const cost = costOf(request, holidays);
    const others = othersAwayDuring(request, teams, viewer);
    return {
      daysLeft: daysLeftIn(balance),
      daysLeftAfter: daysLeftIn(charged(balance, cost)),
      affordable: affords(balance, cost),
      othersAway: others.slice(0, OTHERS_NAMED),
      othersAwayCount: others.length,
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
