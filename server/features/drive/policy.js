import { definePolicy, may } from '../../core/access/policy.js';
import { defineHolder } from '../attachments/holders.js';
import { FileItem } from './models.js';

export const files = definePolicy({ model: FileItem, module: 'files', owners: ['ownerId', 'readerIds'] });

export const holder = defineHolder({ name: 'file', policy: files });

export const NOT_IN_BIN = { deletedAt: null };

/** Being given a folder to edit is being given what it holds. Its name and its place stay its owner's. */
export function abilitiesOn(viewer, item) {
  const edits = may(viewer, 'files.edit');
  const owns = edits && item.ownerId === viewer.id;
  const changes = owns || (edits && item.editorIds.includes(viewer.id));
  const isLive = !item.deletedAt;
  const isFolder = isLive && item.kind === 'folder';
  const isBinned = item.deletedWithId === item.id;
  return {
    add: isFolder && (changes || (edits && item.sharedToEdit.includes(viewer.id))),
    change: isLive && changes,
    share: isFolder && owns,
    publish: isFolder && owns && may(viewer, 'workspace.edit'),
    unpublish:
      isFolder &&
      (owns || (edits && may(viewer, 'workspace.edit') && item.sharedWith.includes(item.workspaceId))),
    restore: isBinned && changes,
    erase: isBinned && owns,
  };
}
