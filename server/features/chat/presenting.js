// A message is made in two steps, so that one sent to 200 members is mostly made once.
import { glimpseOf } from '@cadran/common/chat/messages.js';
import sql, { empty } from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { indexBy } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { attachmentsWhere, heldBy, present as presentAttachment } from '../attachments/service.js';
import { namesIn } from '../members/people.js';
import { holder, showsMessage } from './policy.js';

/** As much as a glimpse needs of the message that meets a condition, in which it goes by `seen`. */
export const glimpsed = (condition) => sql`(SELECT to_json(fields) FROM (
  SELECT id, seq, version, "createdById" AS "authorId", body, mentions, "fileKind", "deletedAt"
  FROM messages AS seen WHERE ${condition}) AS fields)`;

export const MESSAGE = sql`id, "conversationId", seq, version, "createdById" AS "authorId", body, mentions,
  "replyToId", "fileKind", reactions, "createdAt", "writtenAt", offline, "editedAt", "deletedAt",
  CASE WHEN "replyToId" IS NOT NULL THEN ${glimpsed(sql`seen.id = messages."replyToId"`)} END AS "replyTo"`;

export const messagesWhere = (condition, order = empty, transaction) =>
  rowsOf(sql`SELECT ${MESSAGE} FROM messages WHERE ${condition} ${order}`, transaction);

export async function findMessage(viewer, id, transaction) {
  const [row] = await messagesWhere(
    sql`id = ${id} AND ${showsMessage(viewer, 'messages')}`,
    empty,
    transaction,
  );
  if (!row) throw notFound();
  return row;
}

export const peopleIn = (row) => (row ? [row.authorId, ...row.mentions, ...peopleIn(row.replyTo)] : []);

export const named = (row, nameOf) => ({
  ...row,
  authorName: nameOf(row.authorId),
  mentionNames: Object.fromEntries(row.mentions.map((id) => [id, nameOf(id)])),
});

export const glimpse = (row, nameOf) => row && glimpseOf(named(row, nameOf));

/** What is the same for every member. */
export const shared = (row, nameOf, attachments = []) => ({
  ...named(row, nameOf),
  replyTo: glimpse(row.replyTo, nameOf),
  attachments,
});

/** Looks up what these rows name, and gives each as `shared` does. */
export async function completed(reader, rows) {
  const people = rows.flatMap(peopleIn).map((id) => ({ id }));
  const withFiles = rows.filter(({ fileKind }) => fileKind).map(({ id }) => id);
  const [nameOf, files] = await Promise.all([
    namesIn(reader, people, ['id']),
    withFiles.length > 0 ? attachmentsWhere(heldBy(holder, withFiles)) : [],
  ]);
  const filesOf = indexBy(files, 'recordId');
  return rows.map((row) => shared(row, nameOf, filesOf(row.id)));
}

export const isSameForAll = (viewer, message) => message.authorId !== viewer.id && !message.fileKind;

export const present = (viewer, message) => ({
  ...message,
  attachments: message.attachments.map((row) => presentAttachment(viewer, row)),
  can: { edit: message.authorId === viewer.id && !message.deletedAt && may(viewer, 'chat.edit') },
});

export const presentAll = async (viewer, rows) =>
  (await completed(viewer, rows)).map((message) => present(viewer, message));
