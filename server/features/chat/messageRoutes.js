import * as schemas from '@cadran/common/schemas/chat.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { deleteMessage, editMessage, react } from './amending.js';
import { getMessage, listChanges, listMessages, listReactions } from './history.js';
import { present } from './presenting.js';
import { listReaders } from './receipts.js';
import { changes, history, message, reaction, receipt } from './replies.js';
import { sendMessage } from './sending.js';

/** Declares a write whose service gives `{ message }`. */
const writing = ({ write, ...declaration }) => ({
  need: 'chat.edit',
  reply: message,
  handle: async (request) => present(request.viewer, (await write(request)).message),
  ...declaration,
});

export const messageRoutes = [
  route('GET /conversations/:id/messages', {
    summary: "A conversation's messages, newest first",
    need: 'chat.read',
    query: schemas.messageList,
    reply: history,
    handle: ({ viewer, params, query }) => listMessages(viewer, params.id, query),
  }),
  route(
    'POST /conversations/:id/messages',
    writing({
      summary: 'Send a message',
      body: schemas.messageCreate,
      status: 201,
      write: ({ viewer, params, body }) => sendMessage(viewer, params.id, body),
    }),
  ),
  route('GET /conversations/:id/changes', {
    summary:
      'All that was missed since a version: the messages that are new or have changed, and the conversation',
    need: 'chat.read',
    query: schemas.changeList,
    reply: changes,
    handle: ({ viewer, params, query }) => listChanges(viewer, params.id, query),
  }),
  route('GET /messages/:id', {
    summary: 'One message',
    need: 'chat.read',
    reply: message,
    handle: ({ viewer, params }) => getMessage(viewer, params.id),
  }),
  route(
    'PATCH /messages/:id',
    writing({
      summary: "Edit one's own message",
      body: schemas.messageUpdate,
      write: ({ viewer, params, body }) => editMessage(viewer, params.id, body),
    }),
  ),
  route(
    'DELETE /messages/:id',
    writing({
      summary: "Delete one's own message. It keeps its place, emptied",
      write: ({ viewer, params }) => deleteMessage(viewer, params.id),
    }),
  ),
  route('GET /messages/:id/reactions', {
    summary: 'Who reacted to a message, and how',
    need: 'chat.read',
    reply: pageOf(reaction),
    handle: ({ viewer, params }) => listReactions(viewer, params.id),
  }),
  route(
    'POST /messages/:id/reactions',
    writing({
      summary: 'React to a message',
      body: schemas.reaction,
      write: ({ viewer, params, body }) => react(viewer, { ...body, messageId: params.id, on: true }),
    }),
  ),
  route(
    'DELETE /messages/:id/reactions',
    writing({
      summary: "Take one's reaction back",
      query: schemas.reaction,
      write: ({ viewer, params, query }) => react(viewer, { ...query, messageId: params.id, on: false }),
    }),
  ),
  route('GET /messages/:id/receipts', {
    summary: 'Who has read a message, besides its author',
    need: 'chat.read',
    query: schemas.plainList,
    reply: pageOf(receipt),
    handle: ({ viewer, params, query }) => listReaders(viewer, params.id, query),
  }),
];
