// A change reaches the socket that made it as it does all others. A repeat changes nothing, so it is answered here.
import * as schemas from '@cadran/common/schemas/chat.js';
import { SECOND } from '@cadran/common/time.js';
import { LRUCache } from 'lru-cache';
import { call } from '../../core/events/calls.js';
import { react } from './amending.js';
import { deliver } from './delivery.js';
import { findRoom } from './policy.js';
import { present } from './presenting.js';
import { markRead } from './receipts.js';
import { sendMessage } from './sending.js';

const typedLately = new LRUCache({ max: 10_000, ttl: SECOND });

async function showTyping(viewer, { conversationId }) {
  const key = viewer.id + conversationId;
  if (typedLately.has(key)) return;
  typedLately.set(key, true);
  const data = { conversationId, memberId: viewer.id, memberName: viewer.name };
  deliver(await findRoom(viewer, conversationId), { type: 'typing', data, exceptId: viewer.id });
}

export const calls = [
  call('message.send', {
    need: 'chat.edit',
    data: schemas.messageSend,
    async handle({ viewer, data }) {
      const { message, isRepeat } = await sendMessage(viewer, data.conversationId, data);
      return isRepeat && ['message.new', present(viewer, message)];
    },
  }),
  call('react', {
    need: 'chat.edit',
    data: schemas.react,
    async handle({ viewer, data }) {
      const { message, news, isRepeat } = await react(viewer, data);
      return isRepeat && [news.type, { ...news.data, message: present(viewer, message) }];
    },
  }),
  call('read', {
    need: 'chat.read',
    data: schemas.read,
    async handle({ viewer, data }) {
      const { receipt, isRepeat } = await markRead(viewer, data.conversationId, data);
      return isRepeat && ['receipt', receipt];
    },
  }),
  call('typing', {
    need: 'chat.edit',
    data: schemas.typing,
    quiet: true,
    handle: ({ viewer, data }) => showTyping(viewer, data),
  }),
];
