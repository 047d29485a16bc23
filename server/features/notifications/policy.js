import sql, { join, raw } from 'sql-template-tag';
import { indexBy } from '../../core/database/records.js';
import { publish } from '../../core/events/publish.js';
import { notificationTypes } from './types.js';

/** The condition that a row of `notifications` is the viewer's, and about a record that they see now. */
export function shownTo(viewer) {
  const types = [...notificationTypes.values()];
  const typesUnder = indexBy(types, 'policy');
  // With the policy in a WHERE, PostgreSQL may read every record in scope instead of looking this one up.
  const cases = [...new Set(types.map(({ policy }) => policy))].map(
    (policy) => sql`WHEN type = ANY(${typesUnder(policy).map(({ name }) => name)}) THEN (
      SELECT ${policy.shows(viewer, 'subject')} FROM ${raw(policy.model.tableName)} AS subject
      WHERE subject.id = notifications."recordId")`,
  );
  return sql`"memberId" = ${viewer.id} AND CASE ${join(cases, ' ')} END`;
}

/** Has the devices of these rows' members look at their inbox again. */
export function announce(rows, transaction) {
  for (const id of new Set(rows.map(({ memberId }) => memberId))) {
    publish({ workspaceId: rows[0].workspaceId, module: 'notifications', id, ownerIds: [id] }, transaction);
  }
}
