// Holidays and leave by date, for members whom the caller has already been allowed to see.
import sql from 'sql-template-tag';
import { reaches } from '../../core/access/policy.js';
import { indexBy } from '../../core/database/records.js';
import { every, isAmong, rowsOf, unseen } from '../../core/database/statements.js';
import { STANDS } from './policy.js';

const holidaysWithin = (workspaceId, { from, to }) => sql`SELECT date, name FROM holidays
  WHERE ${every(sql`"workspaceId" = ${workspaceId}`, from && sql`date >= ${from}`, to && sql`date <= ${to}`)}
  ORDER BY date`;

const leaveWithin = (memberIds, { from, to }, condition) => sql`
  SELECT id, "memberId", status, type, start, "end", half FROM leave_requests
  WHERE ${every(
    isAmong(sql`"memberId"`, memberIds),
    sql`"end" >= ${from}`,
    to && sql`start <= ${to}`,
    condition,
  )}
  ORDER BY start, half`;

const APPROVED = sql`status = 'approved'`;

export const holidaysOf = (workspaceId, dates, transaction) =>
  rowsOf(holidaysWithin(workspaceId, dates), transaction);

export const standingLeaveOf = (memberId, dates) => rowsOf(leaveWithin([memberId], dates, STANDS));

export const approvedLeaveOf = (memberIds, dates, transaction) =>
  rowsOf(leaveWithin(memberIds, dates, APPROVED), transaction);

export const pendingLeaveOf = (memberIds, dates) =>
  rowsOf(leaveWithin(memberIds, dates, sql`status = 'pending'`));

/** The statements for these members' approved `leave` and the `holidays` over these dates. */
export function timeOffWithin({ workspaceId }, memberIds, { from, to }) {
  // For a whole company, the workspace's index is the shorter way.
  const wanted = every(APPROVED, memberIds.length > 1 && sql`"workspaceId" = ${workspaceId}`);
  const dates = { from: to ? from : unseen(from, 'date'), to };
  return { leave: leaveWithin(memberIds, dates, wanted), holidays: holidaysWithin(workspaceId, dates) };
}

/**
 * From their rows, a function that gives one member's share.
 * That someone is off sick is only for those who may see their leave.
 */
export function timeOffIn(viewer, { leave, holidays }) {
  const leaveOf = indexBy(leave, 'memberId');
  return (memberId) => ({
    holidays,
    leave: leaveOf(memberId).map(({ type, start, end, half }) => ({
      ...{ start, end, half },
      type: reaches(viewer, 'leave', memberId) ? type : null,
    })),
  });
}
