// A conversation's messages take turns, since each needs the next `seq`. So those that arrive while one is being
// stored go together, in one statement and one write to each socket.
import { fileKindOf } from '@cadran/common/chat/messages.js';
import { tappedAt } from '@cadran/common/time.js';
import { LRUCache } from 'lru-cache';
import sql, { raw } from 'sql-template-tag';
import { quoted, takeTurn, transact } from '../../core/database/connection.js';
import { findRepeat, newRecord } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { conflict, invalid } from '../../core/errors.js';
import { attach } from '../attachments/service.js';
import { accessOf } from '../members/people.js';
import { deliver } from './delivery.js';
import { demandMentionable, mentionsOf } from './mentions.js';
import { Message } from './models.js';
import { notifyOf } from './notices.js';
import { findRoom, holder, ROOM } from './policy.js';
import { completed, findMessage, MESSAGE, messagesWhere, shared } from './presenting.js';
import { peerOf } from './summaries.js';

const MOST_TOGETHER = 100;

const lanes = new Map();
// A conversation's kind never changes.
const channels = new LRUCache({ max: 10_000 });

/** Numbers and stores the rows that are new and by a member. Gives the conversation, with those as `stored`. */
async function append(rows, transaction) {
  const { conversationId } = rows[0];
  const columns = raw(quoted(Object.keys(rows[0])));
  const found = await rowsOf(
    sql`WITH locked AS (
        SELECT "lastSeq", version AS "lastVersion", "memberIds" FROM conversations
        WHERE id = ${conversationId} FOR NO KEY UPDATE
      ), stored AS (
        INSERT INTO messages (${columns}, seq, version)
        SELECT ${columns}, "lastSeq" + row_number() OVER given, "lastVersion" + row_number() OVER given
        FROM locked, json_populate_recordset(NULL::messages, ${JSON.stringify(rows)}) WITH ORDINALITY AS new
        WHERE new."createdById" = ANY("memberIds") AND (SELECT id FROM messages WHERE id = new.id) IS NULL
        WINDOW given AS (ORDER BY ordinality)
        RETURNING ${MESSAGE}
      ), room AS (
        UPDATE conversations SET ("lastSeq", version, "activeAt") =
          (SELECT max(seq), max(stored.version), max(stored."createdAt") FROM stored)
        WHERE id = ${conversationId} AND EXISTS (SELECT FROM stored) RETURNING ${ROOM}
      )
      SELECT stored.*, (SELECT to_json(room) FROM room WHERE "lastSeq" = seq) AS room FROM stored ORDER BY seq`,
    transaction,
  );
  return { ...found.at(-1)?.room, stored: found.map(({ room, ...row }) => row) };
}

async function demandSound(viewer, room, { replyToId }, transaction) {
  const peerId = peerOf(viewer, room);
  if (peerId && (await accessOf(viewer.workspace, [peerId], transaction)).length === 0)
    throw conflict('peer_left');
  const original = sql`id = ${replyToId} AND "conversationId" = ${room.id}`;
  if (replyToId && (await messagesWhere(original, undefined, transaction)).length === 0)
    throw invalid('replyToId', 'invalid.reply');
}

/** The way that any message can take. It says why one is refused, and knows a repeat. */
async function storeAlone({ viewer, row, attachmentIds: ids }) {
  const { room, stored, toldIds } = await transact(async (transaction) => {
    await takeTurn(row.id, transaction);
    const found = await findRoom(viewer, row.conversationId, transaction);
    if (await findRepeat(Message, viewer, row.id, transaction))
      return { stored: await findMessage(viewer, row.id, transaction) };

    await demandSound(viewer, found, row, transaction);
    const mentionNames = await demandMentionable(viewer, row.mentions, found.memberIds, transaction);
    const [file] = await attach(viewer, { holder, record: row, ids, field: 'attachmentIds' }, transaction);
    const [added] = (await append([{ ...row, fileKind: file ? fileKindOf(file) : null }], transaction))
      .stored;
    return {
      room: found,
      stored: added,
      toldIds: await notifyOf(viewer, found, { ...added, mentionNames }, transaction),
    };
  });

  const [message] = await completed(viewer, [stored]);
  if (room?.kind === 'channel') channels.set(room.id, true);
  if (room) deliver(room, { type: 'message.new', toldIds }, [message]);
  return { message, isRepeat: !room };
}

/** For plain text to a channel. Answers the sends that it could store, and gives the others. */
async function storeTogether(sends) {
  const { stored, ...room } = await append(sends.map(({ row }) => row)).catch((error) => {
    // The same message is being stored twice at this moment.
    if (error.parent?.constraint !== 'messages_pkey') throw error;
    return { stored: [] };
  });
  const left = [...sends];
  const messages = stored.map((row) => {
    const place = left.findIndex((send) => send.row.id === row.id && send.viewer.id === row.authorId);
    const [{ viewer, resolve }] = left.splice(place, 1);
    const message = shared(row, () => viewer.name);
    resolve({ message, isRepeat: false });
    return message;
  });
  if (messages.length > 0) deliver(room, { type: 'message.new' }, messages);
  return left;
}

const isPlain = ({ row, attachmentIds }) =>
  channels.has(row.conversationId) && !row.replyToId && row.mentions.length === 0 && !attachmentIds?.length;

async function drain(conversationId) {
  const waiting = lanes.get(conversationId);
  while (waiting.length > 0) {
    const end = waiting.findIndex((send, index) => index === MOST_TOGETHER || !isPlain(send));
    const taken = waiting.splice(0, end < 0 ? waiting.length : end || 1);
    try {
      for (const send of end === 0 ? taken : await storeTogether(taken))
        await storeAlone(send).then(send.resolve, send.reject);
    } catch (error) {
      for (const send of taken) send.reject(error);
    }
  }
  lanes.delete(conversationId);
}

/** Stores a message and delivers it. Gives it, as `completed` does, and whether it `isRepeat`. */
export function sendMessage(viewer, conversationId, { id, attachmentIds, replyToId = null, ...input }) {
  const row = {
    ...newRecord(viewer, id),
    ...{ conversationId, replyToId, body: input.body, mentions: mentionsOf(input), fileKind: null },
    ...{ writtenAt: tappedAt(input), offline: Boolean(input.offline) },
  };
  return new Promise((resolve, reject) => {
    const send = { viewer, row, attachmentIds, resolve, reject };
    if (lanes.has(conversationId)) return void lanes.get(conversationId).push(send);
    lanes.set(conversationId, [send]);
    return void drain(conversationId);
  });
}
