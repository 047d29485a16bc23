// A team is a manager and their reports, and goes by the manager's id. Those who have no manager are a team
// that goes by the workspace's.
import sql from 'sql-template-tag';

/** A query for the `name` of the member whom an expression names. */
export const nameOfMember = (memberId) => sql`SELECT name FROM members WHERE id = ${memberId}`;

/** The condition that the member whom an expression names has not been deactivated. */
export const isActiveMember = (memberId) =>
  sql`(SELECT "deactivatedAt" IS NULL FROM members WHERE id = ${memberId})`;

/** A query for the `deactivatedAt` of the member whom an expression names. */
export const leavingOf = (memberId) => sql`SELECT "deactivatedAt" FROM members WHERE id = ${memberId}`;

/** A query for each `teamId` of the member whom an expression names: the one they are in, and any that they lead. */
export const teamsOf = (memberId) =>
  sql`SELECT coalesce("managerId", "workspaceId") AS "teamId" FROM members WHERE id = ${memberId}
    UNION ALL (SELECT "managerId" FROM members WHERE "managerId" = ${memberId} GROUP BY "managerId")`;

/** A query for the ids of the active members of the team that an expression names. */
export const membersOfTeam = (teamId) => sql`SELECT id FROM (
    SELECT * FROM members WHERE id = ${teamId} OR "managerId" = ${teamId}
    UNION ALL SELECT * FROM members WHERE "managerId" IS NULL AND "workspaceId" = ${teamId}
  ) AS team WHERE "deactivatedAt" IS NULL`;
