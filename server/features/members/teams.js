import sql from 'sql-template-tag';
import { Member } from './models.js';

export const nameOfMember = async (id, transaction) =>
  (await Member.findByPk(id, { attributes: ['name'], transaction })).name;

/**
 * A query for the `id` and `name` of those who work beside the member whom the expression `memberId` names:
 * their manager, their reports, and whoever has the same manager or, like them, none.
 */
export const teammatesOf = (memberId) => sql`SELECT mate.id, mate.name FROM members AS one, LATERAL (
    SELECT * FROM members WHERE id = one."managerId"
    UNION ALL SELECT * FROM members WHERE "managerId" IN (one.id, one."managerId")
    UNION ALL SELECT * FROM members
      WHERE one."managerId" IS NULL AND "managerId" IS NULL AND "workspaceId" = one."workspaceId"
  ) AS mate
  WHERE one.id = ${memberId} AND mate.id <> one.id AND mate."deactivatedAt" IS NULL`;
