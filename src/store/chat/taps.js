// What a member does in a conversation. Every write goes through the outbox, and shows before it has left.
import { glimpseOf, withReaction } from '@cadran/common/chat/messages.js';
import { commandsOf } from '../commands.js';
import { queue } from '../outbox.js';

const command = commandsOf('chat');

export const catchUpOnChat = command('catchUp');
export const doubtChat = command('doubtAll');
export const fetchPage = command('fetchPage');
export const learnOf = command('learn');
export const markRead = command('markRead');
export const showTyping = command('showTyping');

const OF_CHAT = { module: 'chat', leavesWhenSent: true };

const laneOf = (conversationId) => `conversation ${conversationId}`;

/** `shown` is what the screen needs meanwhile: the `mentionNames`, and the glimpse that it is a `replyTo`. */
export const sendMessage = (id, conversationId, { body, attachmentIds, ...shown }) =>
  queue({
    ...{
      ...OF_CHAT,
      id,
      kind: 'message',
      lane: laneOf(conversationId),
      about: { conversationId },
      shown,
    },
    ...{ method: 'post', url: `/conversations/${conversationId}/messages` },
    data: { id, body, attachmentIds, replyToId: shown.replyTo?.id },
  });

// In a lane of their own, so that no video holds them up.
const amending = (id, { id: messageId, conversationId }, { about, path = '', ...item }) =>
  queue({
    ...{ ...OF_CHAT, id, lane: `message ${messageId}`, url: `/messages/${messageId}${path}`, data: {} },
    about: { conversationId, messageId, ...about },
    ...item,
  });

export const editMessage = (id, message, { body, mentionNames }) =>
  amending(id, message, { kind: 'edit', method: 'patch', data: { body }, shown: { mentionNames } });

export const deleteMessage = (id, message) => amending(id, message, { kind: 'deletion', method: 'delete' });

/** For a message that was discarded while pending, and so may have been stored all the same. */
export const recallMessage = (id, message) =>
  amending(id, message, { kind: 'deletion', method: 'delete', lane: laneOf(message.conversationId) });

export const react = (id, message, emoji, on) =>
  amending(id, message, {
    ...{ kind: 'reaction', about: { on }, data: { emoji } },
    method: on ? 'post' : 'delete',
    path: on ? '/reactions' : `/reactions?emoji=${encodeURIComponent(emoji)}`,
  });

const AMENDED = {
  edit: (message, { data, shown, deviceTime }) => ({ ...data, ...shown, editedAt: deviceTime }),
  deletion: (message, { deviceTime }) => ({
    ...{ deletedAt: deviceTime, body: '', fileKind: null, replyTo: null },
    ...{ attachments: [], reactions: [], can: {} },
  }),
  reaction: ({ reactions }, { data, about }, me) => ({
    reactions: withReaction(reactions, { ...data, on: about.on, memberId: me.id }),
  }),
};

const unsent = ({ id, state, error, about, data, shown, deviceTime }, me) => ({
  ...{ mentionNames: {}, mentions: [], attachments: [], reactions: [], can: {} },
  ...{ ...about, ...data, ...shown, id, state, error },
  ...{ authorId: me.id, authorName: me.name, createdAt: deviceTime, writtenAt: deviceTime },
});

/** A stretch of messages under their conversation's outbox `items`. Unsent ones end the latest, with their `state`. */
export function withQueued({ messages, isLatest }, items, me) {
  if (items.length === 0) return messages;
  const amended = new Map();
  for (const item of items.filter(({ kind, state }) => AMENDED[kind] && state === 'pending')) {
    const { messageId } = item.about;
    const message = amended.get(messageId) ?? messages.find(({ id }) => id === messageId);
    if (message && !message.deletedAt)
      amended.set(messageId, { ...message, ...AMENDED[item.kind](message, item, me) });
  }
  const shown = messages
    .map((message) => amended.get(message.id) ?? message)
    .map((each) =>
      amended.has(each.replyTo?.id) ? { ...each, replyTo: glimpseOf(amended.get(each.replyTo.id)) } : each,
    );
  const waiting = items.filter(
    ({ id, kind }) => isLatest && kind === 'message' && !messages.some((each) => each.id === id),
  );
  return [...shown, ...waiting.map((item) => unsent(item, me))];
}
