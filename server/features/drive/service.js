import { findRepeat, insert, newRecord, update } from '../../core/database/records.js';
import { forbidden, invalid } from '../../core/errors.js';
import { attach, renameAttachments } from '../attachments/service.js';
import { FileItem } from './models.js';
import { freeName } from './names.js';
import { abilitiesOn, files, holder, NOT_IN_BIN } from './policy.js';
import { presentInFull } from './reading.js';
import { changeItem, inDriveTurn, leaveBinnedBehind, place, treeOf } from './tree.js';

/** The folder into which the viewer puts something. With no id, it is their own top level. */
async function destination(viewer, id, transaction) {
  if (!id) return { id: null, ownerId: viewer.id, ancestorIds: [] };
  const [folder] = await files.all(viewer, { where: { id, kind: 'folder', ...NOT_IN_BIN }, transaction });
  if (!folder) throw invalid('parentId', 'invalid.folder');
  if (!abilitiesOn(viewer, folder).add) throw forbidden('view_only');
  return folder;
}

/** A file is viewed and saved under the name that it has in the drive. */
export const passOnName = ({ id, kind, name }, transaction) =>
  kind === 'file' && renameAttachments(holder, id, name, transaction);

/** A folder's name must be free. A file whose name is taken gets a number, so that no upload is lost or overwrites. */
export async function createItem(viewer, { id, kind, name, parentId, attachmentId }) {
  const item = await inDriveTurn(viewer, async (transaction) => {
    const repeat = await findRepeat(FileItem, viewer, id, transaction);
    if (repeat) return files.find(viewer, id, { transaction });
    const record = newRecord(viewer, id);
    const folder = await destination(viewer, parentId, transaction);
    const row = { ...record, kind, name, parentId: folder.id, ownerId: folder.ownerId };
    if (kind === 'file') {
      const [upload] = await attach(
        viewer,
        { holder, record, ids: [attachmentId], field: 'attachmentId' },
        transaction,
      );
      row.name = await freeName({ ...row, name: name ?? upload.name }, transaction);
      if (row.name !== upload.name) await passOnName(row, transaction);
    }
    const added = await insert(FileItem, row, { transaction });
    return place(added, added, transaction);
  });
  return presentInFull(viewer, item);
}

/** Moving one's own item into a colleague's folder gives it to them, and ends the shares that one had made. */
async function move(viewer, item, { parentId, name }, transaction) {
  const folder = await destination(viewer, parentId, transaction);
  const { ownerId } = folder;
  if ([folder.id, ...folder.ancestorIds].includes(item.id)) throw invalid('parentId', 'invalid.intoItself');
  if (ownerId !== item.ownerId && item.ownerId !== viewer.id) throw forbidden('leaves_its_owner');

  const moved = {
    parentId,
    ownerId,
    name: name ?? (await freeName({ ...item, parentId, ownerId }, transaction)),
  };
  if (ownerId !== item.ownerId) await leaveBinnedBehind(item, transaction);
  await update(FileItem, item, moved, transaction);
  if (ownerId !== item.ownerId)
    await FileItem.update(
      { ownerId, sharedWith: [], sharedToEdit: [] },
      { where: treeOf(item), transaction },
    );
  return place({ ...item, parentId }, item, transaction);
}

export const updateItem = (viewer, id, { name, parentId }) =>
  changeItem(viewer, id, 'change', async (before, transaction) => {
    const moves = parentId !== undefined && parentId !== before.parentId;
    const item = await (moves
      ? move(viewer, before, { parentId, name }, transaction)
      : update(FileItem, before, { name }, transaction));
    if (item.name !== before.name) await passOnName(item, transaction);
    if (!moves) files.announce(item, transaction);
    return item;
  });
