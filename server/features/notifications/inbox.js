import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';
import { notFound } from '../../core/errors.js';
import { announce, shownTo } from './policy.js';
import { findNotification, UNREAD } from './reading.js';

export async function markRead(condition, transaction) {
  const marked = await rowsOf(
    sql`UPDATE notifications SET "readAt" = ${new Date()} WHERE ${condition} AND ${UNREAD}
      RETURNING "workspaceId", "memberId"`,
    transaction,
  );
  announce(marked, transaction);
}

/** Marks as read those of the viewer's that meet a condition, and gives the newest. With none to see: 404. */
async function read(viewer, condition) {
  await markRead(sql`${shownTo(viewer)} AND ${condition}`);
  const notification = await findNotification(viewer, condition);
  if (!notification) throw notFound();
  return notification;
}

export const readOne = (viewer, id) => read(viewer, sql`id = ${id}`);

export const readAll = (viewer, { recordId }) =>
  recordId ? read(viewer, sql`"recordId" = ${recordId}`) : markRead(sql`"memberId" = ${viewer.id}`);
