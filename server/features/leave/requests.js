import { affords, charged } from '@cadran/common/leave/balances.js';
import { costOf, daysIn, refundOf } from '@cadran/common/leave/days.js';
import { LIMITS } from '@cadran/common/limits.js';
import { dateIn, daysBetween } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { transact } from '../../core/database/connection.js';
import { createOnce, insert, update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { ApiError, conflict, forbidden } from '../../core/errors.js';
import { authorityOf } from '../approvals/authority.js';
import { demandNear } from '../approvals/dates.js';
import { presentRequest } from '../approvals/reading.js';
import { tellApprovers } from '../approvals/service.js';
import { defineRequestType } from '../approvals/types.js';
import { recordAudit } from '../audit/service.js';
import { approversOf } from '../members/people.js';
import { leavingOf } from '../members/teams.js';
import { notify, settle } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { holidaysOf } from './calendar.js';
import { extend, isOwnToCancel, mayCancel } from './context.js';
import { withLedger } from './ledger.js';
import { LeaveRequest } from './models.js';
import { people, requests, shareLeaveTurn } from './policy.js';
import { requestFields } from './replies.js';

// `count` picks the words for one date or for several.
const params = ({ type, days, start, end }) => ({
  ...{ type, days, startDate: start, endDate: end },
  count: daysBetween(start, end) + 1,
});

const costFor = async (request, transaction) =>
  costOf(
    request,
    await holidaysOf(request.workspaceId, { from: request.start, to: request.end }, transaction),
  );

/** It locks the member, before their balances as a deactivation does, so that one comes first or finds the leave. */
async function demandEmployed({ workspace }, { memberId, end }, transaction) {
  const [{ deactivatedAt }] = await rowsOf(sql`${leavingOf(memberId)} FOR SHARE`, transaction);
  if (deactivatedAt && end > dateIn(deactivatedAt, workspace.timeZone))
    throw conflict('leave_after_leaving', 'end');
}

async function take({ viewer }, request, transaction) {
  const [cost] = await Promise.all([
    costFor(request, transaction),
    demandEmployed(viewer, request, transaction),
  ]);
  await withLedger(viewer.workspace, [request.memberId], transaction, (ledger) => {
    if (!affords(ledger.of(request), cost)) throw conflict('leave_over_balance');
    ledger.enter(charged(ledger.of(request), cost), {
      kind: 'taken',
      author: viewer,
      request,
      reason: request.reason,
    });
  });
}

export const leaveRequests = defineRequestType({
  name: 'leave',
  model: LeaveRequest,
  module: 'leave',
  policy: requests,
  statuses: ['cancelled'],
  can: ['cancel'],
  fields: requestFields,
  apply: take,
  extend,
  params,
});

const notice = (name, about) => defineNotification({ name, kind: 'decisions', policy: requests, ...about });
const recorded = notice('leave_recorded');
export const cancelled = notice('leave_cancelled');
const givenUp = notice('leave_given_up', { kind: 'requests', need: 'leave.approve' });

export const tell = (viewer, type, to, record, transaction) =>
  notify(viewer, { type, to, record, params: params(record) }, transaction);

/** Stores new leave, unless it costs nothing, overlaps other leave or costs more than is left. */
async function add(viewer, row, { type, start, end, halfDay, half, reason }, transaction) {
  const asked = { ...row, type, start, end, half: half ?? (halfDay ? 'am' : null), reason: reason ?? '' };
  for (const field of ['start', 'end']) demandNear(viewer, asked, field, LIMITS.leaveYears);
  await shareLeaveTurn(viewer.workspaceId, transaction);
  const cost = await costFor(asked, transaction);
  if (cost.length === 0)
    throw new ApiError(422, 'no_working_day', { fields: { start: ['errors.no_working_day'] } });

  return withLedger(viewer.workspace, [row.memberId], transaction, async (ledger) => {
    const request = await insert(LeaveRequest, { ...asked, days: daysIn(cost) }, { transaction });
    if (!affords(ledger.of(request), cost))
      throw new ApiError(422, 'leave_over_balance', { fields: { end: ['errors.leave_over_balance'] } });
    requests.announce(request, transaction);
    return request;
  });
}

/** Leave that an approver enters for someone. It is approved as it is stored. */
export async function recordLeave(viewer, { id, memberId, ...input }) {
  const authority = await authorityOf(viewer, 'leave');
  await people.find(viewer, memberId);
  const stored = await createOnce(LeaveRequest, viewer, id, async (record, transaction) => {
    authority.demand(memberId);
    await demandEmployed(viewer, { memberId, ...input }, transaction);
    const verdict = { status: 'approved', decidedById: viewer.id, decidedAt: record.createdAt };
    const request = await add(viewer, { ...record, ...verdict, memberId }, input, transaction);
    await take(authority, request, transaction);
    await authority.log(
      { action: 'leave.recorded', recordId: request.id, memberId, details: params(request) },
      transaction,
    );
    await tell(viewer, recorded, [memberId], request, transaction);
    return request;
  });
  return presentAs(memberId, viewer, stored);
}

export async function askForLeave(viewer, { id, memberId = viewer.id, ...input }) {
  if (memberId !== viewer.id) return recordLeave(viewer, { id, memberId, ...input });
  const stored = await createOnce(LeaveRequest, viewer, id, async (record, transaction) => {
    const request = await add(viewer, { ...record, memberId, status: 'pending' }, input, transaction);
    await tellApprovers(viewer, leaveRequests, request, transaction);
    return request;
  });
  return presentAs(memberId, viewer, stored);
}

// An id that was used for another member's leave is no repeat, and that member may since have left the scope.
function presentAs(memberId, viewer, request) {
  if (request.memberId !== memberId) throw conflict('id_taken');
  return presentRequest(viewer, leaveRequests, request);
}

/** Gives back the days of approved leave, and gives the event to log. */
export async function refund(viewer, request, note, transaction) {
  const { id: recordId, memberId } = request;
  const days = refundOf(await costFor(request, transaction));
  await withLedger(viewer.workspace, [memberId], transaction, (ledger) =>
    ledger.enter(charged(ledger.of(request), days), {
      kind: 'returned',
      author: viewer,
      request,
      reason: note,
    }),
  );
  return { action: 'leave.cancelled', recordId, memberId, details: { ...params(request), note } };
}

export const cancelledBy = (viewer, note) => ({
  status: 'cancelled',
  cancelledById: viewer.id,
  cancelledAt: new Date(),
  cancelNote: note || null,
});

async function giveBack(authority, request, note, transaction) {
  const { viewer } = authority;
  const { memberId } = request;
  const event = await refund(viewer, request, note, transaction);
  await (isOwnToCancel(viewer, request)
    ? recordAudit(viewer, event, transaction)
    : authority.log(event, transaction));
  if (memberId === viewer.id)
    await tell(viewer, givenUp, await approversOf(viewer, 'leave', transaction), request, transaction);
  else await tell(viewer, cancelled, [memberId], request, transaction);
}

export async function cancelLeave(viewer, id, { note } = {}) {
  const authority = await authorityOf(viewer, 'leave');
  const stored = await transact(async (transaction) => {
    const request = await requests.find(viewer, id, { transaction });
    if (request.status === 'cancelled') throw conflict('already_cancelled');
    if (request.status === 'rejected') throw conflict('already_decided');
    if (!mayCancel(authority, request))
      throw forbidden(request.memberId === viewer.id ? 'leave_begun' : undefined);

    if (request.status === 'approved') await giveBack(authority, request, note, transaction);
    else await settle([leaveRequests.notifications.pending], request, transaction);
    requests.announce(request, transaction);
    return update(LeaveRequest, request, cancelledBy(viewer, note), transaction);
  });
  return presentRequest(viewer, leaveRequests, stored);
}
