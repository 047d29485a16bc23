import { spelt } from '@cadran/common/chat/messages.js';
import sql, { raw } from 'sql-template-tag';
import { seenThrough } from '../../core/access/seen.js';
import { rowsOf } from '../../core/database/statements.js';
import { bestMatches } from '../../core/database/textSearch.js';
import { namesIn } from '../members/people.js';
import { Message } from './models.js';
import { conversations, showsMessage } from './policy.js';
import { named, peopleIn } from './presenting.js';
import { peerOf } from './summaries.js';

/** What the viewer sees that has not been deleted. */
const liveMessages = {
  model: Message,
  shows: (viewer, alias) => sql`${showsMessage(viewer, alias)} AND ${raw(alias)}."deletedAt" IS NULL`,
};

const roomsOf = (viewer) =>
  rowsOf(sql`SELECT id, kind, name, CASE WHEN kind = 'direct' THEN to_json("memberIds") END AS "memberIds"
    FROM read_receipts JOIN conversations ON id = "conversationId"
    WHERE "memberId" = ${viewer.id} AND ${conversations.shows(viewer, 'conversations')}`);

/** A hit's title is its conversation's name. */
export async function searchMessages(asked) {
  const { viewer } = asked;
  const rooms = new Map((await roomsOf(viewer)).map((room) => [room.id, room]));
  const found = await bestMatches(asked, {
    model: Message,
    isVast: true,
    shown: sql`"conversationId" = ANY(${[...rooms.keys()]})`,
    columns: sql`"conversationId", seq, "createdById" AS "authorId", body, mentions`,
  });
  const rows = found.map((row) => ({ ...row, peerId: peerOf(viewer, rooms.get(row.conversationId)) }));
  const people = rows.flatMap((row) => [row.peerId, ...peopleIn(row)]).map((id) => ({ id }));
  const nameOf = await namesIn(viewer, people, ['id']);
  return rows
    .map((row) => named(row, nameOf))
    .map((row) => ({
      ...row,
      title: rooms.get(row.conversationId).name ?? nameOf(row.peerId),
      text: spelt(row.body, row.mentionNames),
    }));
}

export const seenConversations = seenThrough(conversations);
export const seenMessages = seenThrough(liveMessages);
