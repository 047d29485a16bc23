import sql from 'sql-template-tag';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { facesOf } from '../members/directory.js';
import { settleUpTo } from '../notifications/service.js';
import { deliver } from './delivery.js';
import { Receipt } from './models.js';
import { conversations, findRoom } from './policy.js';
import { findMessage } from './presenting.js';
import { getConversation } from './summaries.js';

const AUTHORS_LOOKED_UP = 100;

/** A receipt concerns the authors of what was read. Telling a whole channel would cost the square of its size. */
async function concerned(viewer, room, from, to) {
  if (room.kind === 'direct' || to - from > AUTHORS_LOOKED_UP) return undefined;
  const authors = await rowsOf(sql`SELECT DISTINCT "createdById" AS id FROM messages
    WHERE "conversationId" = ${room.id} AND seq > ${from} AND seq <= ${to} AND "createdById" <> ${viewer.id}`);
  return [viewer.id, ...authors.map(({ id }) => id)];
}

/** Moves the viewer's receipt on, never back. Gives it, and whether the call `isRepeat`. */
export async function markRead(viewer, conversationId, { seq: asked }) {
  const room = await findRoom(viewer, conversationId);
  const seq = Math.min(asked, room.lastSeq);
  const mine = sql`"memberId" = ${viewer.id} AND "conversationId" = ${conversationId}`;
  const [moved] = await rowsOf(sql`UPDATE read_receipts SET seq = ${seq}, "lastReadAt" = ${new Date()}
    WHERE ${mine} AND (seq < ${seq} OR (seq = ${seq} AND "lastReadAt" IS NULL))
    RETURNING seq, "lastReadAt", (SELECT seq FROM read_receipts WHERE ${mine} AND "lastReadAt" IS NOT NULL) AS "from"`);
  const [{ from, ...place } = { seq, lastReadAt: null }] = moved
    ? [moved]
    : await rowsOf(sql`SELECT seq, "lastReadAt" FROM read_receipts WHERE ${mine}`);

  const receipt = { conversationId, memberId: viewer.id, memberName: viewer.name, ...place };
  if (moved) {
    const [memberIds] = await Promise.all([
      concerned(viewer, room, from ?? 0, seq),
      settleUpTo(viewer, room, seq),
    ]);
    deliver(room, { type: 'receipt', data: receipt, memberIds });
  }
  return { receipt, isRepeat: !moved };
}

function after(cursor) {
  const [, memberId] = readCursor(cursor, 'INTEGER');
  return sql`"memberId" > ${memberId}`;
}

export async function listReaders(viewer, messageId, { cursor, limit }) {
  const { conversationId, seq, authorId } = await findMessage(viewer, messageId);
  const read = sql`"conversationId" = ${conversationId} AND seq >= ${seq} AND "lastReadAt" IS NOT NULL`;
  const rows = await rowsOf(sql`SELECT "memberId" AS id, seq, "lastReadAt" FROM read_receipts
    WHERE ${every(read, sql`"memberId" <> ${authorId}`, cursor && after(cursor))} ORDER BY 1 LIMIT ${limit + 1}`);
  const page = pageFrom(rows, limit, 'seq');
  const faceOf = await facesOf(
    viewer,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map(({ id, ...place }) => ({
    conversationId,
    memberId: id,
    memberName: faceOf(id).name,
    ...place,
  }));
  return { ...page, items };
}

export async function mute(viewer, conversationId, { muted }) {
  const room = await findRoom(viewer, conversationId, null, sql`id, "workspaceId"`);
  await Receipt.update({ muted }, { where: { memberId: viewer.id, conversationId } });
  conversations.announce({ ...room, memberIds: [viewer.id] });
  return getConversation(viewer, conversationId);
}
