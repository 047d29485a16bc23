// Conversations as their members see them in a list.
import sql, { empty } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { facesOf } from '../members/directory.js';
import { idsOfColleagues } from '../members/people.js';
import { conversations, hasCreatorIn, manages } from './policy.js';
import { glimpse, glimpsed, peopleIn } from './presenting.js';

const MEMBERS_IN_A_LIST = 20;

const UNREAD = sql`FROM messages WHERE "conversationId" = mine.id AND seq > mine."readSeq"`;

function summaries(viewer, condition, order = empty) {
  const mine = sql`SELECT conversations.*, cardinality("memberIds") AS "memberCount", seq AS "readSeq", muted
    FROM read_receipts JOIN conversations ON id = "conversationId"
    WHERE "memberId" = ${viewer.id} AND ${conversations.shows(viewer, 'conversations')} AND ${condition} ${order}`;
  const listed = order === empty ? sql`true` : sql`"memberCount" <= ${MEMBERS_IN_A_LIST}`;
  return rowsOf(sql`SELECT id, kind, name, open, "createdById", "createdAt", "activeAt", version, "lastSeq", "readSeq",
      muted, "memberCount", CASE WHEN ${listed} THEN to_json("memberIds") END AS "memberIds",
      ${hasCreatorIn('mine')},
      CASE WHEN "lastSeq" = "readSeq" THEN 0 ELSE ("lastSeq" - "readSeq"
        - (SELECT count(*) ${UNREAD} AND "createdById" = ${viewer.id})
        - (SELECT count(*) ${UNREAD} AND "deletedAt" IS NOT NULL AND "createdById" <> ${viewer.id}))::int
      END AS "unreadCount",
      "lastSeq" > "readSeq" AND EXISTS (SELECT ${UNREAD}
        AND mentions <> '{}' AND ${viewer.id} = ANY(mentions) AND "createdById" <> ${viewer.id}) AS mentioned,
      (SELECT coalesce(max(seq), 0) FROM read_receipts
        WHERE "conversationId" = mine.id AND "lastReadAt" IS NOT NULL AND "memberId" <> ${viewer.id}) AS "seenSeq",
      ${glimpsed(sql`"conversationId" = mine.id AND seq = mine."lastSeq"`)} AS "lastMessage"
    FROM (${mine}) AS mine ${order}`);
}

/** The other member of a direct conversation. In one's notes to oneself, it is oneself. */
export const peerOf = (viewer, { kind, memberIds }) =>
  kind === 'direct' ? (memberIds.find((id) => id !== viewer.id) ?? viewer.id) : null;

async function present(viewer, rows) {
  const ids = rows.flatMap((row) => [peerOf(viewer, row), ...peopleIn(row.lastMessage)]);
  const faceOf = await facesOf(viewer, [...new Set(ids)].filter(Boolean));
  const writes = may(viewer, 'chat.edit');
  return rows.map(({ hasCreator, ...row }) => {
    const peer = faceOf(peerOf(viewer, row));
    return {
      ...row,
      name: row.name ?? peer.name,
      peerId: peer?.id ?? null,
      avatarUrl: peer?.avatarUrl ?? null,
      lastMessage: glimpse(row.lastMessage, (id) => faceOf(id).name),
      can: {
        post: writes && (peer?.active ?? true),
        add: writes && !peer,
        manage: manages(viewer, { ...row, hasCreator }),
      },
    };
  });
}

export async function getConversation(viewer, id) {
  const rows = await summaries(viewer, sql`id = ${id}`);
  if (rows.length === 0) throw notFound();
  return (await present(viewer, rows))[0];
}

function before(cursor) {
  const [activeAt, id] = readCursor(cursor, 'DATE');
  return sql`("activeAt", id) < (${activeAt}, ${id})`;
}

async function goingBy(viewer, q) {
  const peerIds = (await idsOfColleagues(viewer, q)).filter((id) => id !== viewer.id);
  return sql`(strpos("sortName", folded(${q})) > 0 OR (kind = 'direct' AND "memberIds" && ${peerIds}::uuid[]))`;
}

export async function listConversations(viewer, { cursor, limit, kind, q }) {
  const condition = every(
    cursor && before(cursor),
    kind && sql`kind = ${kind}`,
    q && (await goingBy(viewer, q)),
  );
  const rows = await summaries(viewer, condition, sql`ORDER BY "activeAt" DESC, id DESC LIMIT ${limit + 1}`);
  const page = pageFrom(rows, limit, 'activeAt');
  return { ...page, items: await present(viewer, page.items) };
}
