import { randomUUID } from 'node:crypto';
import { asDays, carriedFrom, daysLeftIn } from '@cadran/common/leave/balances.js';
import { LIMITS } from '@cadran/common/limits.js';
import { addDays } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { may, reaches } from '../../core/access/policy.js';
import { transact } from '../../core/database/connection.js';
import { filtersOf, matching, allOf } from '../../core/database/lists.js';
import { indexBy, pick } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { invalid } from '../../core/errors.js';
import { authorityOf } from '../approvals/authority.js';
import { difference, recordAudit } from '../audit/service.js';
import { namesIn, presentPerson } from '../members/people.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { todayFor } from '../workspace/service.js';
import { holidaysOf, standingLeaveOf } from './calendar.js';
import { balancesOf, renewalOf, withLedger } from './ledger.js';
import { asKeeper, changes, people, shareLeaveTurn } from './policy.js';
import { change } from './replies.js';

const adjusted = defineNotification({ name: 'leave_adjusted', kind: 'decisions', policy: changes });

const memberFor = (viewer, memberId = viewer.id) =>
  memberId === viewer.id ? viewer : people.find(asKeeper(viewer), memberId);

async function presentBalances(viewer, memberIds) {
  const [balances, pending] = await Promise.all([
    balancesOf(viewer, memberIds),
    rowsOf(sql`SELECT "memberId", type, sum(days) AS days FROM leave_requests
      WHERE "memberId" = ANY(${memberIds}) AND status = 'pending' GROUP BY "memberId", type`),
  ]);
  const pendingOf = indexBy(pending, 'memberId');
  return balances.map(({ workspaceId, renewedUpTo, daysGranted, leftAt, ...balance }) => ({
    ...balance,
    daysLeft: daysLeftIn(balance),
    daysPending: asDays(pendingOf(balance.memberId).find(({ type }) => type === balance.type)?.days ?? 0),
    daysCarried: asDays(balance.closedYears.map(carriedFrom).at(-1) ?? 0),
    renewsOn: leftAt ? null : renewalOf({ renewedUpTo }, viewer.workspace),
  }));
}

export async function listBalances(viewer, { memberId }) {
  const { id } = await memberFor(viewer, memberId);
  return { items: await presentBalances(viewer, [id]), nextCursor: null };
}

export async function listMemberBalances(viewer, query) {
  const page = await people.page(asKeeper(viewer), query);
  const ids = page.items.map(({ id }) => id);
  const balancesFor = indexBy(await balancesOf(viewer, ids), 'memberId');
  const leftTo = ({ id }) =>
    Object.fromEntries(balancesFor(id).map((balance) => [balance.type, daysLeftIn(balance)]));
  return {
    ...page,
    items: page.items.map((member) => ({ ...presentPerson(member), daysLeft: leftTo(member) })),
  };
}

/** All that the app needs to price a member's leave as they pick its dates. */
export async function getOverview(viewer, { memberId }) {
  const member = await memberFor(viewer, memberId);
  const own = member.id === viewer.id;
  const read = reaches(viewer, 'leave', member.id);
  const [balances, leave, holidays] = await Promise.all([
    presentBalances(viewer, [member.id]),
    read ? standingLeaveOf(member.id, { from: addDays(todayFor(viewer), -LIMITS.leaveDays) }) : [],
    holidaysOf(viewer.workspaceId, {}),
  ]);
  const can = {
    read,
    ask: own && may(viewer, 'leave.edit'),
    record: !own && (await authorityOf(viewer, 'leave')).covers(member.id),
    adjust: may(viewer, 'workspace.edit'),
  };
  return { member: presentPerson(member), balances, leave, holidays, can };
}

export async function listChanges(viewer, query) {
  const { id: memberId } = await memberFor(viewer, query.memberId);
  // A renewal that is due is a change too.
  await balancesOf(viewer, [memberId]);
  const where = allOf({ memberId }, filtersOf(query, ['type']), matching(query.q, ['reason']));
  const page = await changes.page(asKeeper(viewer), query, { where, order: ['position', 'DESC'] });
  const nameOf = await namesIn(viewer, page.items, ['authorId']);
  const present = (row) => ({ ...pick(row, Object.keys(change.shape)), authorName: nameOf(row.authorId) });
  return { ...page, items: page.items.map(present) };
}

export async function adjustBalance(viewer, { memberId, type }, { daysTotal, reason }) {
  const { workspace, workspaceId } = viewer;
  await people.find(asKeeper(viewer), memberId);
  await transact(async (transaction) => {
    await shareLeaveTurn(workspaceId, transaction);
    await withLedger(workspace, [memberId], transaction, async (ledger) => {
      const before = ledger.of({ memberId, type });
      const after = { ...before, daysTotal: asDays(daysTotal) };
      if (after.daysTotal === before.daysTotal) return;
      if (daysLeftIn(after) < 0) throw invalid('daysTotal', 'invalid.belowUsed');

      const record = { id: randomUUID(), workspaceId, memberId };
      ledger.enter(after, { id: record.id, kind: 'adjusted', author: viewer, reason });
      const details = { type, reason, ...difference(before, after, ['daysTotal']) };
      await recordAudit(
        viewer,
        { action: 'leave.adjusted', recordId: record.id, memberId, details },
        transaction,
      );
      await notify(viewer, { type: adjusted, record, to: [memberId], params: { reason } }, transaction);
    });
  });
  return (await presentBalances(viewer, [memberId])).find((balance) => balance.type === type);
}
