import {
  ARRAY,
  DATE,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict, invalid } from '../../core/errors.js';

export const FileItem = defineModel('file_items', {
  ...recordColumns(),
  // All that is beneath a folder has its owner, whoever put it there.
  ownerId: required(UUID),
  parentId: optional(UUID),
  kind: required(TEXT),
  name: required(TEXT),
  sortName: required(TEXT),
  words: required(TSVECTOR),
  // This folder's own shares. The workspace's id among them publishes it.
  sharedWith: required(ARRAY(UUID)),
  sharedToEdit: required(ARRAY(UUID)),
  // What follows from its place in the tree, which `place` keeps. Editors are those of the folders above.
  ancestorIds: required(ARRAY(UUID)),
  readerIds: required(ARRAY(UUID)),
  editorIds: required(ARRAY(UUID)),
  deletedAt: optional(DATE),
  deletedById: optional(UUID),
  // What was put in the bin: itself, or a folder above.
  deletedWithId: optional(UUID),
});

onViolation('file_items_name', () => conflict('name_taken', 'name'));
onViolation('file_items_depth', () => invalid('parentId', 'invalid.tooDeep'));
