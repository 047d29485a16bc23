// The one way that balances are read and written. Whoever first needs one after a leave year has ended
// renews it, so no job has to run.
import { randomUUID } from 'node:crypto';
import { daysGained, renewalAfter, renewed } from '@cadran/common/leave/balances.js';
import { costOf } from '@cadran/common/leave/days.js';
import { dateIn, instantAt, iso } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { transact } from '../../core/database/connection.js';
import { indexBy, insertAll, pick } from '../../core/database/records.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { publish } from '../../core/events/publish.js';
import { leavingOf } from '../members/teams.js';
import { loadWorkspace, todayFor } from '../workspace/service.js';
import { approvedLeaveOf, holidaysOf } from './calendar.js';
import { BalanceChange } from './models.js';
import { shareLeaveTurn } from './policy.js';

export const renewalOf = ({ renewedUpTo }, workspace) =>
  renewalAfter(dateIn(renewedUpTo, workspace.timeZone), workspace);

/** A leaver's balance stays as it stood on their last day. */
const reachedBy = ({ leftAt }, { timeZone }) => dateIn(leftAt ?? Date.now(), timeZone);

function dueAmong(balances, workspace) {
  const next = renewalAfter(todayFor({ workspace }), workspace);
  const yearStart = iso(instantAt(`${next.slice(0, 4) - 1}${next.slice(4)}`, '00:00', workspace.timeZone));
  const isDue = (balance) =>
    balance.renewedUpTo < yearStart && renewalOf(balance, workspace) <= reachedBy(balance, workspace);
  return balances.filter(isDue);
}

const balancesIn = (workspace, memberIds) => sql`
  SELECT *, (${leavingOf(sql`"memberId"`)}) AS "leftAt" FROM leave_balances
  WHERE ${every(sql`"workspaceId" = ${workspace.id}`, memberIds && sql`"memberId" = ANY(${memberIds})`)}
  ORDER BY "memberId", type`;

const keyOf = ({ memberId, type }) => `${memberId} ${type}`;

function ledgerOf(rows) {
  const balances = new Map(rows.map((balance) => [keyOf(balance), balance]));
  const entries = [];
  return {
    entries,
    all: () => [...balances.values()],
    /** The balance that something with a `memberId` and a `type` counts against. */
    of: (subject) => balances.get(keyOf(subject)),

    enter(balance, { id = randomUUID(), kind, author, reason, request, at = new Date() }) {
      const days = daysGained(balances.get(keyOf(balance)), balance);
      balances.set(keyOf(balance), balance);
      entries.push({
        ...pick(balance, ['workspaceId', 'memberId', 'type', 'daysTotal', 'daysUsed']),
        ...{ id, kind, at, days, authorId: author?.id, reason: reason || null },
        ...{ requestId: request?.id, start: request?.start, end: request?.end },
      });
    },
  };
}

async function save({ entries, of }, transaction) {
  const changed = [...new Set(entries.map(of))];
  await rowsOf(
    sql`UPDATE leave_balances AS kept
      SET ("daysTotal", "daysUsed", "daysGranted", "closedYears", "renewedUpTo") =
        (given."daysTotal", given."daysUsed", given."daysGranted", given."closedYears", given."renewedUpTo")
      FROM json_populate_recordset(NULL::leave_balances, ${JSON.stringify(changed)}) AS given
      WHERE kept."memberId" = ANY(${changed.map(({ memberId }) => memberId)})
        AND (kept."memberId", kept.type) = (given."memberId", given.type)`,
    transaction,
  );
  const [{ id, workspaceId }] = await insertAll(BalanceChange, entries, { transaction });
  const ownerIds = [...new Set(changed.map(({ memberId }) => memberId))];
  publish({ workspaceId, module: 'leave', id, ownerIds }, transaction);
}

async function renew(ledger, workspace, transaction) {
  const due = dueAmong(ledger.all(), workspace);
  if (due.length === 0) return;
  const [from] = due.map((balance) => renewalOf(balance, workspace)).sort();
  const memberIds = [...new Set(due.map(({ memberId }) => memberId))];
  const leaveOf = indexBy(await approvedLeaveOf(memberIds, { from }, transaction), 'memberId');
  const holidays = await holidaysOf(workspace.id, { from }, transaction);

  for (let balance of due) {
    const approved = leaveOf(balance.memberId)
      .filter(({ type }) => type === balance.type)
      .flatMap((leave) => costOf(leave, holidays));
    const reached = reachedBy(balance, workspace);
    for (let day = renewalOf(balance, workspace); day <= reached; day = renewalAfter(day, workspace)) {
      // Noon in UTC is on or after that day in every zone, so a change of zone can't bring the renewal round again.
      balance = { ...renewed(balance, day, approved, workspace), renewedUpTo: iso(`${day}T12:00Z`) };
      ledger.enter(balance, { kind: 'renewed', at: instantAt(day, '00:00', workspace.timeZone) });
    }
  }
}

/**
 * Locks and renews the balances of these members, or with null of everyone, and stores what `work(ledger)`
 * enters. The transaction must have its leave turn.
 */
export async function withLedger(workspace, memberIds, transaction, work) {
  const ledger = ledgerOf(await rowsOf(sql`${balancesIn(workspace, memberIds)} FOR UPDATE`, transaction));
  // A viewer's copy of the settings can be a moment old.
  if (dueAmong(ledger.all(), workspace).length > 0)
    await renew(ledger, await loadWorkspace(workspace.id, transaction), transaction);
  const result = await work(ledger);
  if (ledger.entries.length > 0) await save(ledger, transaction);
  return result;
}

/** These members' balances as they stand today. */
export async function balancesOf({ workspace }, memberIds) {
  const stored = await rowsOf(balancesIn(workspace, memberIds));
  if (dueAmong(stored, workspace).length === 0) return stored;
  return transact(async (transaction) => {
    await shareLeaveTurn(workspace.id, transaction);
    return withLedger(workspace, memberIds, transaction, (ledger) => ledger.all());
  });
}
