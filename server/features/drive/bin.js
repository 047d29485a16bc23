import { LIMITS } from '@cadran/common/limits.js';
import { DAY } from '@cadran/common/time.js';
import { Op } from 'sequelize';
import { update } from '../../core/database/records.js';
import { detach } from '../attachments/service.js';
import { retract } from '../notifications/service.js';
import { FileItem } from './models.js';
import { freeName } from './names.js';
import { files, holder, NOT_IN_BIN } from './policy.js';
import { WAS_BINNED } from './reading.js';
import { passOnName } from './service.js';
import { changeItem, inDriveTurn, leaveBinnedBehind, place, treeOf, withItem } from './tree.js';

export const binItem = (viewer, id) =>
  withItem(viewer, id, 'change', async (item, transaction) => {
    const deletion = { deletedAt: new Date(), deletedById: viewer.id, deletedWithId: id };
    await FileItem.update(deletion, { where: { ...treeOf(item), ...NOT_IN_BIN }, transaction });
    await place(item, item, transaction);
  });

/** Puts an item back with its shares. If its folder is in the bin too, it goes to the nearest above that isn't. */
export const restoreItem = (viewer, id) =>
  changeItem(viewer, id, 'restore', async (item, transaction) => {
    const live = await FileItem.findAll({ where: { id: item.ancestorIds, ...NOT_IN_BIN }, transaction });
    const parentId = item.ancestorIds.findLast((above) => live.some((folder) => folder.id === above)) ?? null;
    const name = await freeName({ ...item, parentId }, transaction);
    await passOnName(await update(FileItem, item, { parentId, name }, transaction), transaction);

    const where = { ...treeOf(item), deletedWithId: id };
    await FileItem.update(
      { deletedAt: null, deletedById: null, deletedWithId: null },
      { where, transaction },
    );
    return place({ id, parentId }, item, transaction);
  });

async function erase(item, transaction) {
  await leaveBinnedBehind(item, transaction);
  const ids = (await FileItem.findAll({ where: treeOf(item), attributes: ['id'], transaction })).map(
    ({ id }) => id,
  );
  await detach(holder, ids, transaction);
  await retract(files, ids, transaction);
  await FileItem.destroy({ where: treeOf(item), transaction });
  files.announce(item, transaction);
}

export const eraseItem = (viewer, id) => withItem(viewer, id, 'erase', erase);

export async function emptyOldBins() {
  const where = { ...WAS_BINNED, deletedAt: { [Op.lte]: new Date(Date.now() - LIMITS.binDays * DAY) } };
  for (const old of await FileItem.findAll({ where, attributes: ['id', 'workspaceId'] })) {
    await inDriveTurn(old, async (transaction) => {
      const item = await FileItem.findOne({ where: { ...where, id: old.id }, transaction });
      if (item) await erase(item, transaction);
    });
  }
}
