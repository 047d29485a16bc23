import { BOOLEAN, DATE, optional, recordColumns, required, TEXT, UUID } from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';

export const Comment = defineModel('comments', {
  ...recordColumns(),
  targetType: required(TEXT),
  targetId: required(UUID),
  body: required(TEXT),
  // Only shown. Comments go in the order in which they arrived, so that a late one isn't missed.
  writtenAt: required(DATE),
  offline: required(BOOLEAN),
  editedAt: optional(DATE),
});
