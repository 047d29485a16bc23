import { transact } from '../../core/database/connection.js';
import { createOnce, insertAll, update, updateAll } from '../../core/database/records.js';
import { invalid } from '../../core/errors.js';
import { mapInTurns } from '../../core/turns.js';
import { difference } from '../audit/service.js';
import { demandColleagues } from '../members/people.js';
import { retract } from '../notifications/service.js';
import { audit, closeLoans, openLoans } from './loans.js';
import { Asset } from './models.js';
import { assets, mayPlaceWith } from './policy.js';
import { presentInFull } from './reading.js';

const DESCRIBED = ['name', 'serial', 'notes', 'retired'];

async function demandHolder(viewer, memberId, transaction) {
  if (!mayPlaceWith(viewer, memberId)) throw invalid('assignedTo', 'invalid.holder');
  if (memberId) await demandColleagues(viewer, [memberId], 'assignedTo', transaction);
}

const rowOf = ({ serial = '', notes = '', assignedTo = null, assignedAt, ...record }) => ({
  ...{ ...record, serial, notes, assignedTo },
  assignedAt: assignedTo && (assignedAt ?? record.createdAt),
});

/** Stores new records whose holders have been checked. */
export async function addAssets(viewer, records, transaction) {
  const added = await insertAll(Asset, await mapInTurns(records, rowOf), { transaction });
  await audit(viewer, 'asset.added', added, transaction);
  await openLoans(viewer, added, transaction);
  assets.announceAll(added, transaction);
  return added;
}

/** Gives locked assets to a member or, with null, takes them back. */
export async function moveAssets(viewer, before, assignedTo, transaction) {
  await closeLoans(viewer, before, transaction);
  const changes = { assignedTo, assignedAt: assignedTo && new Date() };
  const after = await updateAll(Asset, { id: before.map(({ id }) => id) }, changes, transaction);
  await openLoans(viewer, after, transaction);
  assets.announceAll([...before, ...after], transaction);
  return after;
}

export async function createAsset(viewer, { id, ...input }) {
  const asset = await createOnce(Asset, viewer, id, async (record, transaction) => {
    await demandHolder(viewer, input.assignedTo, transaction);
    return (await addAssets(viewer, [{ ...record, ...input }], transaction))[0];
  });
  return presentInFull(viewer, asset);
}

export async function updateAsset(viewer, id, { assignedTo, ...described }) {
  const changed = await transact(async (transaction) => {
    const before = await assets.find(viewer, id, { transaction });
    let asset = before;
    if (before.assignedTo && (assignedTo === null || described.retired))
      [asset] = await moveAssets(viewer, [asset], null, transaction);

    asset = await update(Asset, asset, described, transaction);
    if (DESCRIBED.some((field) => asset[field] !== before[field])) {
      await audit(viewer, 'asset.changed', [asset], transaction, difference(before, asset, DESCRIBED));
      assets.announce(asset, transaction);
    }

    if (!assignedTo || assignedTo === asset.assignedTo) return asset;
    await demandHolder(viewer, assignedTo, transaction);
    return (await moveAssets(viewer, [asset], assignedTo, transaction))[0];
  });
  return presentInFull(viewer, changed);
}

export const deleteAsset = (viewer, id) =>
  transact(async (transaction) => {
    const asset = await assets.find(viewer, id, { transaction });
    await Asset.destroy({ where: { id }, transaction });
    await audit(viewer, 'asset.deleted', [asset], transaction);
    await retract(assets, [id], transaction);
    assets.announce(asset, transaction);
  });
