import {
  ARRAY,
  BOOLEAN,
  DATE,
  INTEGER,
  JSONB,
  key,
  optional,
  recordColumns,
  required,
  TEXT,
  TSVECTOR,
  UUID,
} from '../../core/database/columns.js';
import { defineModel } from '../../core/database/connection.js';
import { onViolation } from '../../core/database/failures.js';
import { conflict } from '../../core/errors.js';

export const Conversation = defineModel('conversations', {
  ...recordColumns(),
  kind: required(TEXT),
  name: optional(TEXT),
  sortName: optional(TEXT),
  open: required(BOOLEAN),
  memberIds: required(ARRAY(UUID)),
  lastSeq: required(INTEGER),
  // Counts every message, edit, deletion and reaction.
  version: required(INTEGER),
  activeAt: required(DATE),
});

// Its creator is its author.
export const Message = defineModel('messages', {
  ...recordColumns(),
  conversationId: required(UUID),
  seq: required(INTEGER),
  version: required(INTEGER),
  body: required(TEXT),
  mentions: required(ARRAY(UUID)),
  replyToId: optional(UUID),
  // That of its first attachment.
  fileKind: optional(TEXT),
  reactions: required(JSONB),
  writtenAt: required(DATE),
  offline: required(BOOLEAN),
  editedAt: optional(DATE),
  deletedAt: optional(DATE),
  words: required(TSVECTOR),
});

export const Receipt = defineModel('read_receipts', {
  memberId: key(UUID),
  conversationId: key(UUID),
  workspaceId: required(UUID),
  seq: required(INTEGER),
  lastReadAt: optional(DATE),
  muted: required(BOOLEAN),
});

onViolation('conversations_open_name', () => conflict('channel_name_taken', 'name'));
