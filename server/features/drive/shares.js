import { update } from '../../core/database/records.js';
import { demandListed, demandReaders } from '../members/people.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { FileItem } from './models.js';
import { files } from './policy.js';
import { changeItem, place, withItem } from './tree.js';

const shared = defineNotification({ name: 'folder_shared', kind: 'shares', policy: files });

/** Gives `whom` the folder to `view`, to `edit` as well, or neither. */
async function grant(folder, whom, { view, edit }, transaction) {
  const set = (ids, given) => (given ? [...new Set([...ids, whom])] : ids.filter((id) => id !== whom));
  const shares = { sharedWith: set(folder.sharedWith, view), sharedToEdit: set(folder.sharedToEdit, edit) };
  return place(await update(FileItem, folder, shares, transaction), folder, transaction);
}

export const shareFolder = (viewer, id, memberId, { canEdit }) =>
  changeItem(viewer, id, 'share', async (before, transaction) => {
    if (memberId === viewer.id) return before;
    await demandListed(viewer, [memberId], 'memberId', transaction);
    await demandReaders(viewer, [memberId], 'files', 'memberId', transaction);
    const folder = await grant(before, memberId, { view: true, edit: canEdit }, transaction);
    const to = before.readerIds.includes(memberId) ? [] : [memberId];
    await notify(viewer, { type: shared, record: folder, to, params: { name: folder.name } }, transaction);
    return folder;
  });

export const withdrawShare = (viewer, id, memberId) =>
  withItem(viewer, id, 'share', async (folder, transaction) => {
    if (!folder.sharedWith.includes(memberId))
      await demandListed(viewer, [memberId], 'memberId', transaction);
    await grant(folder, memberId, {}, transaction);
  });

/** Everyone in the workspace may then view it, those who join later too. */
export const publishFolder = (viewer, id) =>
  changeItem(viewer, id, 'publish', (folder, transaction) =>
    grant(folder, viewer.workspaceId, { view: true }, transaction),
  );

export const unpublishFolder = (viewer, id) =>
  withItem(viewer, id, 'unpublish', (folder, transaction) =>
    grant(folder, viewer.workspaceId, {}, transaction),
  );
