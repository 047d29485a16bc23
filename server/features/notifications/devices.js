import sql from 'sql-template-tag';
import { rowsOf } from '../../core/database/statements.js';

/** A sign-in has one `pushId`, and a `pushId` goes to whoever signed in on its device last. */
export async function registerDevice({ id, workspaceId, sessionId }, { pushId, platform }) {
  const [device] = await rowsOf(
    sql`WITH replaced AS (DELETE FROM devices WHERE "sessionId" = ${sessionId} AND "pushId" <> ${pushId})
      INSERT INTO devices ("pushId", "workspaceId", "memberId", "sessionId", platform)
      VALUES (${pushId}, ${workspaceId}, ${id}, ${sessionId}, ${platform})
      ON CONFLICT ("pushId") DO UPDATE SET ("workspaceId", "memberId", "sessionId", platform) =
        (excluded."workspaceId", excluded."memberId", excluded."sessionId", excluded.platform)
      RETURNING "memberId", "pushId", platform`,
  );
  return device;
}
