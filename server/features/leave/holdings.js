// Leave after the day of leaving is never taken, and the days left are what the last pay is settled on.
import { costOf, daysIn } from '@cadran/common/leave/days.js';
import { addDays, dateIn } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { update } from '../../core/database/records.js';
import { recordAudit } from '../audit/service.js';
import { defineHolding } from '../members/holdings.js';
import { onReactivation } from '../members/service.js';
import { loadWorkspace, todayFor } from '../workspace/service.js';
import { holidaysOf } from './calendar.js';
import { BalanceChange, LeaveRequest } from './models.js';
import { requests, shareLeaveTurn } from './policy.js';
import { cancelled, cancelledBy, refund, tell } from './requests.js';

const lastDayOf = ({ deactivatedAt }, { timeZone }) => dateIn(deactivatedAt ?? Date.now(), timeZone);
const endingAfter = (lastDay, { id }) => ({ memberId: id, status: 'approved', end: { [Op.gt]: lastDay } });

async function cutShort(viewer, request, lastDay, transaction) {
  const taken = { ...request, end: lastDay };
  const holidays = await holidaysOf(
    request.workspaceId,
    { from: request.start, to: request.end },
    transaction,
  );
  const days = request.start <= lastDay ? daysIn(costOf(taken, holidays)) : 0;
  const rest = days > 0 ? { ...request, start: addDays(lastDay, 1), days: request.days - days } : request;
  await recordAudit(viewer, await refund(viewer, rest, null, transaction), transaction);
  await update(LeaveRequest, request, days > 0 ? { end: lastDay, days } : cancelledBy(viewer), transaction);
  requests.announce(request, transaction);
}

defineHolding({
  name: 'leave',

  async count(leaver, transaction) {
    const lastDay = lastDayOf(leaver, await loadWorkspace(leaver.workspaceId, transaction));
    return LeaveRequest.count({ where: endingAfter(lastDay, leaver), transaction });
  },

  async end(viewer, leaver, transaction) {
    const lastDay = lastDayOf(leaver, viewer.workspace);
    await shareLeaveTurn(leaver.workspaceId, transaction);
    const where = endingAfter(lastDay, leaver);
    for (const request of await LeaveRequest.findAll({ where, order: ['start'], transaction, lock: true }))
      await cutShort(viewer, request, lastDay, transaction);
  },
});

// They could not be told while they were away, and would stay at home on days that are theirs no more.
onReactivation(async (viewer, { id: memberId, deactivatedAt }, transaction) => {
  const where = {
    memberId,
    kind: 'returned',
    at: { [Op.gte]: deactivatedAt },
    end: { [Op.gte]: todayFor(viewer) },
  };
  for (const change of await BalanceChange.findAll({ where, transaction }))
    await tell(viewer, cancelled, [memberId], { ...change, id: change.requestId }, transaction);
});
