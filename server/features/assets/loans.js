// What follows from assets changing hands, in the same few statements for one as for thousands.
import { indexBy, insertAll, pick } from '../../core/database/records.js';
import { recordAudit } from '../audit/service.js';
import { peopleIn } from '../members/people.js';
import { notifyEach, retract } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { Loan } from './models.js';
import { assets } from './policy.js';

const ofOne = defineNotification({ name: 'asset_assigned', kind: 'assets', policy: assets });
const ofSeveral = defineNotification({
  name: 'assets_assigned',
  kind: 'assets',
  policy: peopleIn('assets').policy,
});

export const audit = (viewer, action, rows, transaction, details) =>
  recordAudit(
    viewer,
    rows.map(({ id, name, assignedTo }) => ({
      action,
      recordId: id,
      memberId: assignedTo,
      details: { name, ...details },
    })),
    transaction,
  );

function noticeOf([asset, ...others]) {
  const { workspaceId, assignedTo: to, name } = asset;
  return others.length === 0
    ? { type: ofOne, record: asset, to, params: { name } }
    : { type: ofSeveral, record: { id: to, workspaceId }, to, params: { count: others.length + 1 } };
}

/** Takes assets as they are with their new holders. Each of those is told once. */
export async function openLoans(viewer, rows, transaction) {
  const held = rows.filter(({ assignedTo }) => assignedTo);
  if (held.length === 0) return;
  const loanOf = (asset) => ({
    ...pick(asset, ['workspaceId', 'assignedAt']),
    assetId: asset.id,
    memberId: asset.assignedTo,
  });
  await insertAll(Loan, held.map(loanOf), { transaction });
  await audit(viewer, 'asset.assigned', held, transaction);
  const holders = [...new Set(held.map(({ assignedTo }) => assignedTo))];
  await notifyEach(viewer, holders.map(indexBy(held, 'assignedTo')).map(noticeOf), transaction);
}

/** Takes assets as they were before they left their holders. */
export async function closeLoans(viewer, rows, transaction) {
  const held = rows.filter(({ assignedTo }) => assignedTo);
  if (held.length === 0) return;
  const ids = held.map(({ id }) => id);
  await Loan.update({ returnedAt: new Date() }, { where: { assetId: ids, returnedAt: null }, transaction });
  await audit(viewer, 'asset.returned', held, transaction);
  await retract(assets, ids, transaction);
}
