import sql, { raw } from 'sql-template-tag';
import { definePolicy, may } from '../../core/access/policy.js';
import { rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { defineHolder } from '../attachments/holders.js';
import { isActiveMember } from '../members/teams.js';
import { turnedOff } from '../notifications/toggles.js';
import { Conversation, Message } from './models.js';

export const conversations = definePolicy({ model: Conversation, module: 'chat', owners: ['memberIds'] });

/** A message is visible exactly when its conversation is. */
export const showsMessage = (viewer, alias) => sql`(SELECT ${conversations.shows(viewer, 'around')}
  FROM conversations AS around WHERE around.id = ${raw(alias)}."conversationId")`;

export const holder = defineHolder({ name: 'message', policy: { model: Message, shows: showsMessage } });

/** A channel is run by its creator and by the administrators in it. Once its creator has gone, by all. */
export const manages = (viewer, { kind, createdById, hasCreator }) =>
  kind === 'channel' &&
  may(viewer, 'chat.edit') &&
  (createdById === viewer.id || viewer.role === 'admin' || !hasCreator);

export const hasCreatorIn = (table) => sql`("createdById" = ANY("memberIds")
  AND ${isActiveMember(sql`${raw(table)}."createdById"`)}) AS "hasCreator"`;

// The driver reads JSON several times as fast as an array.
/** A row of `conversations`, with the `quietIds` of those who want no notice of its messages. */
export const ROOM = sql`id, "workspaceId", "createdById", kind, name, "lastSeq", version,
  to_json("memberIds") AS "memberIds", ${hasCreatorIn('conversations')},
  to_json(ARRAY(SELECT "memberId" FROM read_receipts WHERE "conversationId" = conversations.id AND muted
    UNION ALL ${turnedOff(sql`conversations."workspaceId"`, 'messages')})) AS "quietIds"`;

/** One of the viewer's conversations, or 404. Within a transaction it stays locked, so its changes take turns. */
export async function findRoom(viewer, id, transaction, columns = ROOM) {
  const [room] = await rowsOf(
    sql`SELECT ${columns} FROM conversations WHERE id = ${id} AND ${conversations.shows(viewer, 'conversations')}
      ${raw(transaction ? 'FOR NO KEY UPDATE' : '')}`,
    transaction,
  );
  if (!room) throw notFound();
  return room;
}
