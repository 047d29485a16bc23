import sql from 'sql-template-tag';
import { pageFrom, readCursor } from '../../core/database/lists.js';
import { every } from '../../core/database/statements.js';
import { namesIn } from '../members/people.js';
import { findRoom } from './policy.js';
import { findMessage, messagesWhere, presentAll } from './presenting.js';
import { getConversation } from './summaries.js';

const placeIn = (cursor) => cursor && readCursor(cursor, 'INTEGER')[0];

async function pageOfMessages(viewer, condition, { limit, key, order }) {
  const page = pageFrom(
    await messagesWhere(condition, sql`ORDER BY ${order} LIMIT ${limit + 1}`),
    limit,
    key,
  );
  return { ...page, items: await presentAll(viewer, page.items) };
}

/** The `version` is read first, so the page holds every change up to it. */
export async function listMessages(viewer, id, { cursor, limit, q, before }) {
  const { version } = await findRoom(viewer, id, undefined, sql`version`);
  const end = placeIn(cursor) ?? before;
  const condition = every(
    sql`"conversationId" = ${id}`,
    end !== undefined && sql`seq < ${end}`,
    ...(q?.split(/\s+/) ?? []).map((word) => sql`strpos(folded(body), folded(${word})) > 0`),
  );
  return {
    ...(await pageOfMessages(viewer, condition, { limit, key: 'seq', order: sql`seq DESC` })),
    version,
  };
}

/** Each message that is new, edited, deleted or reacted to since a version, as it is now. */
export async function listChanges(viewer, id, { cursor, limit, after = 0 }) {
  const conversation = await getConversation(viewer, id);
  const condition = sql`"conversationId" = ${id} AND version > ${placeIn(cursor) ?? after}`;
  const page = await pageOfMessages(viewer, condition, { limit, key: 'version', order: sql`version` });
  return { ...page, conversation, version: page.items.at(-1)?.version ?? conversation.version };
}

export const getMessage = async (viewer, id) =>
  (await presentAll(viewer, [await findMessage(viewer, id)]))[0];

export async function listReactions(viewer, messageId) {
  const { reactions } = await findMessage(viewer, messageId);
  const given = reactions.flatMap(({ emoji, memberIds }) =>
    memberIds.map((memberId) => ({ memberId, emoji })),
  );
  const nameOf = await namesIn(viewer, given, ['memberId']);
  return {
    items: given.map((reaction) => ({ messageId, ...reaction, memberName: nameOf(reaction.memberId) })),
    nextCursor: null,
  };
}
