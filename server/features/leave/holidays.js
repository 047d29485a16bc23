import { affords, charged } from '@cadran/common/leave/balances.js';
import { costOf, daysIn, refundOf } from '@cadran/common/leave/days.js';
import { Op } from 'sequelize';
import { transact } from '../../core/database/connection.js';
import { allOf, findPage, matching } from '../../core/database/lists.js';
import { createOnce, insert, insertAll, pick, update } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { ApiError, notFound } from '../../core/errors.js';
import { publish } from '../../core/events/publish.js';
import { difference, recordAudit } from '../audit/service.js';
import { nameOfMember } from '../members/teams.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { holidaysOf } from './calendar.js';
import { withLedger } from './ledger.js';
import { Holiday, LeaveRequest } from './models.js';
import { requests, STANDING, takeLeaveTurn } from './policy.js';

const SHOWN = ['id', 'date', 'name'];

const about = { kind: 'decisions', policy: requests };
const recounted = {
  holiday_added: defineNotification({ name: 'leave_holiday_added', ...about }),
  holiday_removed: defineNotification({ name: 'leave_holiday_removed', ...about }),
};

export function listHolidays({ workspaceId }, { from, to, q, ...paging }) {
  const where = allOf(
    { workspaceId },
    from && { date: { [Op.gte]: from } },
    to && { date: { [Op.lte]: to } },
    matching(q, ['name']),
  );
  return findPage(Holiday, paging, { where, attributes: SHOWN, order: ['date', 'ASC'] });
}

/** Each request and holiday that falls in it, with what that date costs the request when it is worked. */
async function leaveOn({ workspaceId }, holidays, kind, transaction) {
  if (holidays.length === 0) return [];
  const byDate = new Map(holidays.map((holiday) => [holiday.date, holiday]));
  const dates = [...byDate.keys()].sort();
  const where = {
    workspaceId,
    status: STANDING,
    start: { [Op.lte]: dates.at(-1) },
    end: { [Op.gte]: dates[0] },
  };
  return (await LeaveRequest.findAll({ where, transaction })).flatMap((request) =>
    costOf(request, [])
      .filter(({ date }) => byDate.has(date))
      .map((day) => ({ request, holiday: byDate.get(day.date), kind, cost: [day] })),
  );
}

/** Leave always costs what the holidays now say, so a cancellation gives back exactly what is held. */
async function recount(viewer, { added = [], removed = [] }, transaction) {
  const refunds = await leaveOn(viewer, added, 'holiday_added', transaction);
  // Refunds come first, so that a holiday can move within the leave of someone who has no day left.
  const steps = [
    ...refunds.map((step) => ({ ...step, cost: refundOf(step.cost) })),
    ...(await leaveOn(viewer, removed, 'holiday_removed', transaction)),
  ];
  if (steps.length === 0) return;

  const memberIds = steps.map(({ request }) => request.memberId);
  await withLedger(viewer.workspace, memberIds, transaction, async (ledger) => {
    for (const { request, holiday, kind, cost } of steps) {
      await LeaveRequest.increment({ days: daysIn(cost) }, { where: { id: request.id }, transaction });
      requests.announce(request, transaction);
      if (request.status !== 'approved') continue;
      if (!affords(ledger.of(request), cost)) {
        const [{ name }] = await rowsOf(nameOfMember(request.memberId), transaction);
        throw new ApiError(409, 'holiday_in_use', { params: { name } });
      }
      ledger.enter(charged(ledger.of(request), cost), {
        kind,
        author: viewer,
        request,
        reason: holiday.name,
      });
      const params = pick(holiday, ['date', 'name']);
      await notify(
        viewer,
        { type: recounted[kind], record: request, to: [request.memberId], params },
        transaction,
      );
    }
  });
}

function announce({ id, workspaceId }, transaction) {
  for (const module of ['leave', 'attendance'])
    publish({ workspaceId, module, id, ownerIds: [workspaceId] }, transaction);
}

async function afterChange(viewer, action, { before, after }, transaction) {
  const holiday = before ?? after;
  if (before?.date !== after?.date)
    await recount(viewer, { added: after && [after], removed: before && [before] }, transaction);
  const details = difference(before ?? {}, after ?? {}, ['date', 'name']);
  await recordAudit(viewer, { action, recordId: holiday.id, details }, transaction);
  announce(holiday, transaction);
}

export async function addHoliday(viewer, { id, ...given }) {
  const holiday = await createOnce(Holiday, viewer, id, async (record, transaction) => {
    await takeLeaveTurn(viewer.workspaceId, transaction);
    const after = await insert(Holiday, { ...record, ...given }, { transaction });
    await afterChange(viewer, 'holiday.added', { after }, transaction);
    return after;
  });
  return pick(holiday, SHOWN);
}

/** The dates that are holidays. They stay the same for as long as a `transaction` lasts. */
export async function holidayDates({ workspaceId }, transaction) {
  if (transaction) await takeLeaveTurn(workspaceId, transaction);
  return new Set((await holidaysOf(workspaceId, {}, transaction)).map(({ date }) => date));
}

/** Adds many, in the transaction that read `holidayDates`. */
export async function addHolidays(viewer, added, transaction) {
  await insertAll(Holiday, added, { transaction });
  await recount(viewer, { added }, transaction);
  announce(added[0], transaction);
}

const withHoliday = ({ workspaceId }, id, work) =>
  transact(async (transaction) => {
    await takeLeaveTurn(workspaceId, transaction);
    const holiday = await Holiday.findOne({ where: { id, workspaceId }, transaction });
    if (!holiday) throw notFound();
    return work(holiday, transaction);
  });

export const changeHoliday = (viewer, id, given) =>
  withHoliday(viewer, id, async (before, transaction) => {
    const after = await update(Holiday, before, given, transaction);
    await afterChange(viewer, 'holiday.changed', { before, after }, transaction);
    return pick(after, SHOWN);
  });

export const removeHoliday = (viewer, id) =>
  withHoliday(viewer, id, async (before, transaction) => {
    await Holiday.destroy({ where: { id }, transaction });
    await afterChange(viewer, 'holiday.removed', { before }, transaction);
  });

export const hasHolidays = async ({ workspaceId }) =>
  Boolean(await Holiday.findOne({ where: { workspaceId }, attributes: ['id'] }));
