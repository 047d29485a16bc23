import * as schemas from '@cadran/common/schemas/chat.js';
import { listOf } from '@cadran/common/schemas/fields.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { face } from '../members/replies.js';
import * as conversations from './conversations.js';
import { messageRoutes } from './messageRoutes.js';
import { markRead, mute } from './receipts.js';
import { channel, conversation, receipt } from './replies.js';
import { getConversation, listConversations } from './summaries.js';

export const routes = [
  route('GET /conversations', {
    summary: "The caller's conversations, by latest activity",
    need: 'chat.read',
    query: schemas.conversationList,
    reply: pageOf(conversation),
    handle: ({ viewer, query }) => listConversations(viewer, query),
  }),
  route('POST /conversations', {
    summary: 'Create a channel, or start a direct conversation. Two people who have one get it again',
    need: 'chat.edit',
    body: schemas.conversationCreate,
    status: 201,
    reply: conversation,
    handle: ({ viewer, body }) => conversations.createConversation(viewer, body),
  }),
  route('GET /conversations/:id', {
    summary: 'One conversation',
    need: 'chat.read',
    reply: conversation,
    handle: ({ viewer, params }) => getConversation(viewer, params.id),
  }),
  route('PATCH /conversations/:id', {
    summary:
      'Add members to a channel. Those who run it can also remove some, rename it, and open or close it',
    need: 'chat.edit',
    body: schemas.conversationUpdate,
    reply: conversation,
    handle: ({ viewer, params, body }) => conversations.updateChannel(viewer, params.id, body),
  }),
  route('GET /conversations/:id/members', {
    summary: "A conversation's active members by name",
    need: 'chat.read',
    query: listOf(),
    reply: pageOf(face),
    handle: ({ viewer, params, query }) => conversations.listMembers(viewer, params.id, query),
  }),
  route('POST /conversations/:id/read', {
    summary: 'Say that the caller has read up to a message',
    need: 'chat.read',
    body: schemas.reading,
    reply: receipt,
    handle: async ({ viewer, params, body }) => (await markRead(viewer, params.id, body)).receipt,
  }),
  route('PUT /conversations/:id/mute', {
    summary: "Silence a conversation's messages for the caller, or no longer. Mentions still get through",
    need: 'chat.read',
    body: schemas.muting,
    reply: conversation,
    handle: ({ viewer, params, body }) => mute(viewer, params.id, body),
  }),
  route('GET /channels', {
    summary: 'The open channels by name',
    need: 'chat.read',
    query: listOf(),
    reply: pageOf(channel),
    handle: ({ viewer, query }) => conversations.listOpenChannels(viewer, query),
  }),
  route('POST /channels/:id/join', {
    summary: 'Join an open channel',
    need: 'chat.read',
    reply: conversation,
    handle: ({ viewer, params }) => conversations.joinChannel(viewer, params.id),
  }),
  route('POST /channels/:id/leave', {
    summary: 'Leave a channel',
    need: 'chat.read',
    handle: ({ viewer, params }) => conversations.leaveChannel(viewer, params.id),
  }),
  ...messageRoutes,
];
