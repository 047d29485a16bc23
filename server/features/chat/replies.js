import { FILE_KINDS } from '@cadran/common/chat/messages.js';
import { CONVERSATION_KINDS } from '@cadran/common/schemas/chat.js';
import * as z from 'zod';
import {
  abilities,
  boolean,
  count,
  id,
  instant,
  oneOf,
  pageOf,
  shape,
  string,
} from '../../core/http/replies.js';
import { attachment } from '../attachments/replies.js';

const version = count.describe("Counts a conversation's messages, edits, deletions and reactions.");

const written = {
  ...{ id, seq: count, version, authorId: id, authorName: string(), body: string() },
  fileKind: oneOf(FILE_KINDS).nullable(),
};
const glimpse = shape({ ...written, deleted: boolean() });

export const message = shape({
  ...written,
  conversationId: id,
  mentions: id.array(),
  mentionNames: z.record(id, string()),
  replyToId: id.nullable(),
  replyTo: glimpse.nullable(),
  attachments: attachment.array(),
  reactions: shape({ emoji: string(), memberIds: id.array() }).array(),
  createdAt: instant,
  writtenAt: instant.describe('Before `createdAt` when it waited on a device.'),
  offline: boolean(),
  editedAt: instant.nullable(),
  deletedAt: instant.nullable(),
  can: abilities('edit'),
});

export const conversation = shape({
  id,
  kind: oneOf(CONVERSATION_KINDS),
  name: string().describe("For a direct conversation, the other member's."),
  open: boolean(),
  peerId: id.nullable(),
  avatarUrl: string().nullable(),
  memberCount: count,
  memberIds: id.array().nullable().describe('In a list, null past 20 members.'),
  createdById: id,
  createdAt: instant,
  activeAt: instant,
  version,
  lastSeq: count,
  lastMessage: glimpse.nullable(),
  readSeq: count.describe('How far the caller has read.'),
  seenSeq: count.describe('The furthest that another member has read.'),
  unreadCount: count,
  mentioned: boolean().describe('Whether an unread message mentions the caller.'),
  muted: boolean(),
  can: abilities('post', 'add', 'manage'),
});

export const channel = shape({ id, name: string(), memberCount: count, joined: boolean() });
export const history = pageOf(message, { version });
export const changes = history.extend({ conversation });
export const reaction = shape({ messageId: id, memberId: id, memberName: string(), emoji: string() });
export const receipt = shape({
  ...{ conversationId: id, memberId: id, memberName: string() },
  ...{ seq: count, lastReadAt: instant.nullable() },
});
