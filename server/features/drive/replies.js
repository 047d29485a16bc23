import { FILE_KINDS } from '@cadran/common/schemas/files.js';
import { abilities, boolean, count, id, instant, oneOf, shape, string } from '../../core/http/replies.js';
import { attachment } from '../attachments/replies.js';

export const item = shape({
  id,
  kind: oneOf(FILE_KINDS),
  name: string(),
  parentId: id.nullable().describe('Null too when the caller may not see the folder.'),
  parentName: string().nullable(),
  ownerId: id,
  ownerName: string(),
  sharedWith: id.array().describe('Others than its owner find only themselves here.'),
  published: boolean(),
  seenByAll: boolean().describe('Whether it, or a folder above, is published.'),
  readerCount: count.nullable().describe('For its owner: how many it is shared with, here or above.'),
  attachmentId: id.nullable(),
  attachment: attachment.nullable(),
  createdAt: instant,
  deletedAt: instant.nullable(),
  can: abilities('add', 'change', 'share', 'publish', 'unpublish', 'restore', 'erase'),
});

export const listedItem = item.extend({
  hasFolders: boolean().optional().describe('With `kind=folder`: whether it holds other folders.'),
});

const folder = shape({ id, name: string() });

export const itemInFull = item.extend({
  path: folder.array().describe('The folders above it that the caller sees, from the top down.'),
  shares: shape({
    memberId: id.nullable().describe('Null is the whole company.'),
    memberName: string().nullable(),
    canEdit: boolean(),
    through: folder.nullable().describe('The folder above whose share this is.'),
  })
    .array()
    .describe('For its owner alone.'),
});
