// What a change of the workspace's settings does to the running balances.
import { LEAVE_SETTINGS, regranted, renewalAfter } from '@cadran/common/leave/balances.js';
import { dateIn, daysBetween } from '@cadran/common/time.js';
import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';
import { ApiError } from '../../core/errors.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { settingsOf } from '../workspace/notices.js';
import { beforeSettingsChange, todayFor } from '../workspace/service.js';
import { withLedger } from './ledger.js';
import { Balance } from './models.js';
import { takeLeaveTurn } from './policy.js';

const moved = defineNotification({ name: 'leave_allowance', kind: 'decisions', policy: settingsOf('leave') });

async function regrant(viewer, ledger, settings, transaction) {
  const changed = ledger
    .all()
    .filter(({ leftAt }) => !leftAt)
    .map((balance) => regranted(balance, settings))
    .filter((balance) => balance.daysTotal !== ledger.of(balance).daysTotal);
  for (const balance of changed) ledger.enter(balance, { kind: 'allowance', author: viewer });
  const record = { id: settings.id, workspaceId: settings.id };
  await notify(viewer, { type: moved, record, to: changed.map(({ memberId }) => memberId) }, transaction);
}

/** The running year lasts until the new month next comes round. Cutting it short gives days away, so that is asked. */
async function moveYear({ workspaceId, locale }, workspace, transaction) {
  const renewal = renewalAfter(todayFor({ workspace }), workspace);
  const [{ began }] = await rowsOf(
    sql`SELECT coalesce(max(at) FILTER (WHERE kind = 'renewed'), min(at)) AS began
      FROM leave_changes WHERE "workspaceId" = ${workspaceId}`,
    transaction,
  );
  if (!workspace.renewEarly && daysBetween(dateIn(began, workspace.timeZone), renewal) < 365) {
    const month = new Date(renewal).toLocaleDateString(locale, {
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
    });
    const fields = { renewEarly: ['errors.early_renewal', { month }] };
    throw new ApiError(409, 'early_renewal', { params: { month }, fields });
  }
  await Balance.update({ renewedUpTo: new Date() }, { where: { workspaceId }, transaction });
}

beforeSettingsChange(async (viewer, before, after, transaction) => {
  const now = after.allowancesFrom === 'now';
  if (!now && LEAVE_SETTINGS.every((setting) => before[setting] === after[setting])) return;
  await takeLeaveTurn(before.id, transaction);
  // A renewal that is due goes by the settings that held on its day.
  await withLedger(before, null, transaction, (ledger) => now && regrant(viewer, ledger, after, transaction));
  if (before.leaveYearMonth !== after.leaveYearMonth) await moveYear(viewer, after, transaction);
});
