import sql from 'sql-template-tag';
import { defineFrame } from '../../core/events/frames.js';
import { findNotification } from './reading.js';

export const sendNotification = defineFrame({
  name: 'notification',
  read: (viewers, id) => Promise.all(viewers.map((viewer) => findNotification(viewer, sql`id = ${id}`))),
});

const sendChange = defineFrame({
  name: 'inbox',
  type: 'record.changed',
  read: (viewers) => viewers.map(({ id }) => ({ module: 'notifications', id })),
});

/** Has the devices of these rows' members look at their inbox again. */
export function announce(rows, transaction) {
  if (rows.length > 0) sendChange([...new Set(rows.map(({ memberId }) => memberId))], null, transaction);
}
