// The one way to notify. All of it runs on the caller's transaction, and takes no other connection.
import { randomUUID } from 'node:crypto';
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

const sendNotification = defineFrame('notification', (viewers, id) => {
  const condition = id.once ? sql`once = ${id.once}` : sql`id = ${id}`;
  return Promise.all(viewers.map((viewer) => findNotification(viewer, condition)));
});

function mayRead(member, { type, record }) {
  const { module, ownersOf } = notificationTypes.get(type).policy;
  return sees(member, { workspaceId: record.workspaceId, module, ownerIds: ownersOf(record) });
}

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

/** As `notify`, for any number of `{ type, record, to, params }` of one kind, each to a different member. */
export async function notifyEach(actor, notices, transaction) {
  const others = notices.filter(({ to }) => to !== actor.id);
  if (others.length === 0) return;
  const access = await accessOf(
    actor.workspace,
    others.map(({ to }) => to),
    transaction,
  );
  const readers = new Map(access.map((member) => [member.id, member]));
  const rows = others
    .filter((notice) => readers.has(notice.to) && mayRead(readers.get(notice.to), notice))
    .map(({ type, record, to, params }) => ({ type, recordId: record.id, memberId: to, params }));

  // They share a `once`, so that one event stands for them all.
  const once = randomUUID();
  const stored = await rowsOf(
    sql`INSERT INTO notifications
        (id, "workspaceId", "memberId", "actorId", type, "recordId", params, once, "createdAt")
      SELECT gen_random_uuid(), ${actor.workspaceId}, "memberId", ${actor.id}, type, "recordId", params,
        ${once}, ${new Date()}
      FROM json_populate_recordset(NULL::notifications, ${JSON.stringify(rows, excerpt)}) AS given
      WHERE ${leftOn(sql`given."memberId"`, notificationTypes.get(others[0].type).kind)} RETURNING "memberId"`,
    transaction,
  );
  sendNotification(
    stored.map(({ memberId }) => memberId),
    { once },
    transaction,
  );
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
