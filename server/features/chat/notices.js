// Direct messages, mentions and replies go to the inbox. A channel's other messages only pass by, as frames.
import { glimpseOf } from '@cadran/common/chat/messages.js';
import { PASSING_TYPE } from '@cadran/common/schemas/notifications.js';
import { encode } from '../../core/events/outlets.js';
import { runtime } from '../../core/runtime.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { conversations as policy } from './policy.js';

const direct = defineNotification({ name: 'direct_message', kind: 'messages', policy });
const mention = defineNotification({ name: 'mention', kind: 'mentions', policy });
const reply = defineNotification({ name: 'reply', kind: 'mentions', policy });

export function wordsOf(room, message) {
  const { body, seq, fileKind } = glimpseOf(message);
  return { channel: room.name, seq, excerpt: body || { key: `chat.files.${fileKind}` } };
}

/** Stores the notifications of a message, for the members that it newly `mentions`. Gives the ids of those told. */
export async function notifyOf(viewer, room, message, transaction) {
  const about = { record: room, once: message.id, params: wordsOf(room, message) };
  const send = (notice) => notify(viewer, { ...about, ...notice }, transaction);
  if (room.kind === 'direct') {
    const to = room.memberIds.filter((id) => !room.quietIds.includes(id));
    return message.editedAt ? [] : send({ type: direct, to, replaces: true });
  }
  const quoted = message.editedAt ? [] : [message.replyTo?.authorId];
  return [
    ...(await send({ type: mention, to: message.mentions })),
    ...(await send({ type: reply, to: quoted.filter((id) => !message.mentions.includes(id)) })),
  ];
}

/** Gives a function from a viewer to their notice of these new messages, if they get one: that of the last. */
export function passingNotices(room, messages, toldIds = []) {
  const silent = new Set([...room.quietIds, ...toldIds]);
  const frames = {};

  function noticeOf(message, t) {
    const { body, seq, fileKind } = glimpseOf(message);
    return encode('notification', {
      ...{ id: message.id, type: PASSING_TYPE, recordId: room.id, seq },
      title: t('chat.posted', { actor: message.authorName, channel: room.name }),
      body: body || t(`chat.files.${fileKind}`),
      createdAt: message.createdAt,
      readAt: null,
    });
  }

  return ({ id, locale }) => {
    const message =
      room.kind === 'channel' && !silent.has(id) && messages.findLast((each) => each.authorId !== id);
    return message && (frames[message.id + locale] ??= noticeOf(message, runtime.translators[locale]));
  };
}
