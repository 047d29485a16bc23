// The one way to notify. All of it runs on the caller's transaction, and takes no other connection.
import sql, { empty } from 'sql-template-tag';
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
 * left, can't see it or have turned its kind off. Gives the ids of those told.
 *
 * - `params` fill the words, along with `actor`. One named `date` or `…Date` is spelt out as a day.
 *   One named `seq` says where in the record it happened, and an `excerpt` may be a translation's `{ key }`.
 * - One that `replaces` takes the place of a member's earlier ones of its type and record.
 * - With `once`, a member gets one notification of this type, record and `once`, however often it is sent.
 */
export async function notify(actor, { type, record, to, params = {}, once = null, replaces }, transaction) {
  const { kind, policy } = notificationTypes.get(type);
  const others = to.filter((id) => id && id !== actor?.id);
  if (others.length === 0) return [];

  const { workspaceId } = record;
  const workspace = actor?.workspace ?? (await loadWorkspace(workspaceId, transaction));
  const about = { workspaceId, module: policy.module, ownerIds: policy.ownersOf(record) };
  const readers = (await accessOf(workspace, others, transaction)).filter((member) => sees(member, about));

  const earlier = sql`WITH replaced AS (DELETE FROM notifications
    WHERE "recordId" = ${record.id} AND "memberId" = ANY(${others}) AND type = ${type})`;
  const stored = await rowsOf(
    sql`${replaces ? earlier : empty} INSERT INTO notifications
        (id, "workspaceId", "memberId", "actorId", type, "recordId", params, once, "createdAt")
      SELECT gen_random_uuid(), ${workspaceId}, reader, ${actor?.id ?? null}, ${type}, ${record.id},
        ${JSON.stringify(params, excerpt)}, ${once}, ${new Date()}
      FROM unnest(${readers.map(({ id }) => id)}::uuid[]) AS reader
      WHERE ${leftOn(sql`reader`, kind)}
      ON CONFLICT DO NOTHING RETURNING id, "memberId"`,
    transaction,
  );
  for (const { id, memberId } of stored) sendNotification([memberId], id, transaction);
  return stored.map(({ memberId }) => memberId);
}

// Clients choose ids, so records of two tables can share one.
function saidOf(policy, recordIds, once) {
  const types = [...notificationTypes.values()]
    .filter((type) => type.policy === policy)
    .map(({ name }) => name);
  return every(sql`"recordId" = ANY(${recordIds}) AND type = ANY(${types})`, once && sql`once = ${once}`);
}

const change = async (statement, transaction) =>
  announce(await rowsOf(sql`${statement} RETURNING "workspaceId", "memberId"`, transaction), transaction);

/** Removes what was said of these records of a policy, or only what was sent with this `once`. */
export const retract = (policy, recordIds, transaction, once) =>
  change(sql`DELETE FROM notifications WHERE ${saidOf(policy, recordIds, once)}`, transaction);

/** Gives other `params` to what was sent with this `once`, without telling anyone again. */
export const reword = (policy, { record, once, params }, transaction) =>
  change(
    sql`UPDATE notifications SET params = ${JSON.stringify(params, excerpt)} WHERE ${saidOf(policy, [record.id], once)}`,
    transaction,
  );

/** Marks as read, for all who got one, the notifications of these types that asked for what has now been done. */
export const settle = (types, record, transaction) =>
  markRead(sql`"recordId" = ${record.id} AND type = ANY(${types})`, transaction);

/** Marks as read the viewer's notifications of what happened in a record up to `seq`. */
export const settleUpTo = (viewer, record, seq) =>
  markRead(
    sql`"recordId" = ${record.id} AND "memberId" = ${viewer.id} AND (params ->> 'seq')::int <= ${seq}`,
  );
