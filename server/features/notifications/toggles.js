import { DIGEST, NOTIFICATION_KINDS } from '@cadran/common/schemas/notifications.js';
import sql from 'sql-template-tag';
import { may } from '../../core/access/policy.js';
import { rowsOf } from '../../core/database/statements.js';
import { runtime } from '../../core/runtime.js';
import { Toggle } from './models.js';
import { notificationTypes } from './types.js';

/** The condition that the member whom the expression `memberId` names has left a toggle on. */
export const leftOn = (memberId, name) => sql`NOT EXISTS (SELECT FROM notification_toggles AS toggles
  WHERE toggles."memberId" = ${memberId} AND name = ${name} AND NOT enabled)`;

/** The query for the members of a workspace who have turned a toggle off. */
export const turnedOff = (workspaceId, name) => sql`SELECT "memberId" FROM notification_toggles AS toggles
  WHERE toggles."workspaceId" = ${workspaceId} AND toggles.name = ${name} AND NOT enabled`;

function offeredTo(viewer) {
  const theirs = [...notificationTypes.values()].filter(({ need }) => may(viewer, need));
  const kinds = NOTIFICATION_KINDS.filter((kind) => theirs.some((type) => type.kind === kind));
  return runtime.mailer && kinds.length > 0 ? [...kinds, DIGEST] : kinds;
}

export async function getToggles(viewer) {
  const off = await Toggle.findAll({ where: { memberId: viewer.id, enabled: false } });
  return Object.fromEntries(offeredTo(viewer).map((name) => [name, !off.some((each) => each.name === name)]));
}

export async function setToggles(viewer, toggles) {
  await rowsOf(
    sql`INSERT INTO notification_toggles ("workspaceId", "memberId", name, enabled)
      SELECT ${viewer.workspaceId}, ${viewer.id}, key, value::boolean FROM jsonb_each(${toggles})
      ON CONFLICT ("memberId", name) DO UPDATE SET enabled = excluded.enabled`,
  );
  return getToggles(viewer);
}
