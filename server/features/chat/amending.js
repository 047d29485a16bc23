// Edits, deletions and reactions. Each can be repeated, since it may have waited on a device.
import { mentionsIn, withReaction } from '@cadran/common/chat/messages.js';
import { LIMITS } from '@cadran/common/limits.js';
import sql from 'sql-template-tag';
import { transact } from '../../core/database/connection.js';
import { update } from '../../core/database/records.js';
import { ApiError, conflict, forbidden, invalid } from '../../core/errors.js';
import { detach } from '../attachments/service.js';
import { namesIn } from '../members/people.js';
import { retract, reword } from '../notifications/service.js';
import { deliver } from './delivery.js';
import { demandMentionable, mentionsOf } from './mentions.js';
import { Conversation, Message } from './models.js';
import { notifyOf, wordsOf } from './notices.js';
import { conversations, findRoom, holder } from './policy.js';
import { completed, findMessage, messagesWhere, named } from './presenting.js';

const EMPTIED = { body: '', mentions: [], replyToId: null, fileKind: null, reactions: [] };

/** Stores `changesTo(row, room, transaction)`, if it gives any, under the next version, and delivers the news. */
async function amend(viewer, id, newsOf, changesTo) {
  const { room, row } = await transact(async (transaction) => {
    const found = await findRoom(
      viewer,
      sql`(SELECT "conversationId" FROM messages WHERE id = ${id})`,
      transaction,
    );
    const before = await findMessage(viewer, id, transaction);
    const changes = await changesTo(before, found, transaction);
    if (!changes) return { row: before };
    const version = found.version + 1;
    await Conversation.update({ version }, { where: { id: found.id }, transaction, validate: false });
    await update(Message, before, { ...changes, version }, transaction);
    return { room: found, row: await findMessage(viewer, id, transaction) };
  });
  const [message] = await completed(viewer, [row]);
  const news = newsOf(message);
  if (room) deliver(room, news, [message]);
  return { message, news, isRepeat: !room };
}

const changed = () => ({ type: 'message.changed' });

function demandAuthor(viewer, { authorId }) {
  if (authorId !== viewer.id) throw forbidden('author_only');
}

export const editMessage = (viewer, id, input) =>
  amend(viewer, id, changed, async (row, room, transaction) => {
    demandAuthor(viewer, row);
    if (row.deletedAt) throw conflict('message_deleted');
    if (!input.body && !row.fileKind) throw invalid('body', 'invalid.required');
    const besides = row.mentions.filter((memberId) => !mentionsIn(row.body).includes(memberId));
    const changes = {
      body: input.body,
      mentions: mentionsOf({ mentions: besides, ...input }),
      editedAt: new Date(),
    };
    if (changes.body === row.body && `${changes.mentions}` === `${row.mentions}`) return null;

    const known = [...room.memberIds, ...row.mentions];
    const mentionNames = await demandMentionable(viewer, changes.mentions, known, transaction);
    const edited = { ...row, ...changes, mentionNames };
    await reword(conversations, { record: room, once: id, params: wordsOf(room, edited) }, transaction);
    const mentions = changes.mentions.filter((memberId) => !row.mentions.includes(memberId));
    await notifyOf(viewer, room, { ...edited, mentions }, transaction);
    return changes;
  });

/** A direct conversation has one notification, of its last message. With that deleted, one before may be unread. */
async function recallEarlier(viewer, room, deleted, transaction) {
  const [unread] = await messagesWhere(
    sql`"conversationId" = ${room.id} AND "createdById" = ${viewer.id} AND id <> ${deleted.id} AND "deletedAt" IS NULL
      AND seq > (SELECT seq FROM read_receipts WHERE "conversationId" = ${room.id} AND "memberId" <> ${viewer.id})`,
    sql`ORDER BY seq DESC LIMIT 1`,
    transaction,
  );
  if (!unread || unread.seq > deleted.seq) return;
  const people = unread.mentions.map((id) => ({ id }));
  const message = named(unread, await namesIn(viewer, people, ['id'], transaction));
  await notifyOf(viewer, room, { ...message, editedAt: null }, transaction);
}

export const deleteMessage = (viewer, id) =>
  amend(viewer, id, changed, async (row, room, transaction) => {
    demandAuthor(viewer, row);
    if (row.deletedAt) return null;
    if (row.fileKind) await detach(holder, [id], transaction);
    await retract(conversations, [room.id], transaction, id);
    if (room.kind === 'direct') await recallEarlier(viewer, room, row, transaction);
    return { ...EMPTIED, deletedAt: new Date() };
  });

export function react(viewer, { messageId, emoji, on }) {
  const reaction = { messageId, memberId: viewer.id, emoji, on };
  const newsOf = ({ conversationId }) => ({ type: 'reaction', data: { conversationId, ...reaction } });
  return amend(viewer, messageId, newsOf, (row) => {
    if (row.deletedAt && on) throw conflict('message_deleted');
    const reactions = withReaction(row.reactions, reaction);
    if (reactions.length > LIMITS.reactions)
      throw new ApiError(409, 'too_many_reactions', { params: { limit: LIMITS.reactions } });
    return JSON.stringify(reactions) === JSON.stringify(row.reactions) ? null : { reactions };
  });
}
