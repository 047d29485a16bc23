// The one way to notify. All of it runs on the caller's transaction, and takes no other connection.
import sql from 'sql-template-tag';
import { sees } from '../../core/access/policy.js';
import { every, rowsOf } from '../../core/database/statements.js';
import { defineFrame } from '../../core/events/frames.js';
import { accessOf } from '../members/people.js';
import { loadWorkspace } from '../workspace/service.js';
import { markRead } from './inbox.js';
import { announce } from './policy.js';
import { findNotification } from './reading.js';
import { leftOn } from './toggles.js';
import { notificationTypes } from './types.js';

// Past a title's length, which is kept whole. A cut between code points leaves text that can be stored.
const TOO_LONG = /^(.{255}).+$/su;

const excerpt = (key, value) => (typeof value === 'string' ? value.replace(TOO_LONG, '$1…') : value);

const sendNotification = defineFrame('notification', (viewers, id) =>
  Promise.all(viewers.map((viewer) => findNotification(viewer, sql`id = ${id}`))),
);

/**
 * Tells the members in `to` about a record, but for the `actor` (a viewer, or null for a job), those who have
 * left, can't see it or have turned its kind off.
 *
 * - `params` fill the words, along with `actor`. One named `date` or `…Date` is spelt out as a day.
 * - With `once`, a member gets one notification of this type, record and `once`, however often it is sent.
 */
export async function notify(actor, { type, record, to, params = {}, once = null }, transaction) {
  const { kind, policy } = notificationTypes.get(type);
  const others = to.filter((id) => id && id !== actor?.id);
  if (others.length === 0) return;

  const { workspaceId } = record;
  const workspace = actor?.workspace ?? (await loadWorkspace(workspaceId, transaction));
  const about = { workspaceId, module: policy.module, ownerIds: policy.ownersOf(record) };
  const readers = (await accessOf(workspace, others, transaction)).filter((member) => sees(member, about));

  const stored = await rowsOf(
    sql`INSERT INTO notifications
        (id, "workspaceId", "memberId", "actorId", type, "recordId", params, once, "createdAt")
      SELECT gen_random_uuid(), ${workspaceId}, reader, ${actor?.id ?? null}, ${type}, ${record.id},
        ${JSON.stringify(params, excerpt)}, ${once}, ${new Date()}
      FROM unnest(${readers.map(({ id }) => id)}::uuid[]) AS reader
      WHERE ${leftOn(sql`reader`, kind)}
      ON CONFLICT DO NOTHING RETURNING id, "memberId"`,
    transaction,
  );
  for (const { id, memberId } of stored) sendNotification([memberId], id, transaction);
}

/** Removes what was said of these records, or only what was sent with this `once`. */
export async function retract(recordIds, transaction, once) {
  const said = every(sql`"recordId" = ANY(${recordIds})`, once && sql`once = ${once}`);
  const removed = await rowsOf(
    sql`DELETE FROM notifications WHERE ${said} RETURNING "workspaceId", "memberId"`,
    transaction,
  );
  announce(removed, transaction);
}

/** Marks as read, for all who got one, the notifications that asked for what has now been done. */
export const settle = (type, record, transaction) =>
  markRead(sql`"recordId" = ${record.id} AND type = ${type}`, transaction);
