import sql, { join, raw } from 'sql-template-tag';
import { indexBy } from '../../core/database/records.js';
import { publish } from '../../core/events/publish.js';
import { notificationTypes } from './types.js';

let groups;

/** Each policy, with the names of its types as SQL. They are all defined by the time of the first request. */
function groupTypes() {
  const types = [...notificationTypes.values()];
  const typesUnder = indexBy(types, 'policy');
  const namesUnder = (policy) =>
    raw(
      typesUnder(policy)
        .map(({ name }) => `'${name}'`)
        .join(),
    );
  return [...new Set(types.map(({ policy }) => policy))].map((policy) => [policy, namesUnder(policy)]);
}

/** The condition that a row of `notifications` is the viewer's, and about a record that they see now. */
export function shownTo(viewer) {
  // With the policy in a WHERE, PostgreSQL may read every record in scope instead of looking this one up.
  const cases = (groups ??= groupTypes()).map(
    ([policy, names]) => sql`WHEN type IN (${names}) THEN (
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
