import sql from 'sql-template-tag';
import { batched } from '../../core/database/batches.js';
import { indexBy } from '../../core/database/records.js';
import { rowsOf } from '../../core/database/statements.js';
import { conflict, invalid } from '../../core/errors.js';
import { Member } from './models.js';
import { ACTIVE, demandColleagues } from './people.js';

/** Whether `id` is the member, or someone who reports to them at any remove. */
export async function isAtOrBelow(id, member, transaction) {
  const chain = sql`WITH RECURSIVE above (id) AS (
      SELECT ${id}::uuid UNION SELECT (SELECT "managerId" FROM members WHERE members.id = above.id) FROM above
    ) SELECT FROM above WHERE id = ${member.id}`;
  return (await rowsOf(chain, transaction)).length > 0;
}

/** The id of the nearest active member above this one, or null. */
export async function activeManagerOf({ managerId }, transaction) {
  if (!managerId) return null;
  const manager = await Member.findByPk(managerId, {
    attributes: ['managerId', 'deactivatedAt'],
    transaction,
  });
  return manager.deactivatedAt ? activeManagerOf(manager, transaction) : managerId;
}

/** A manager is an active colleague who doesn't, at any remove, report to the member. */
export async function demandSoundManager(viewer, member, transaction) {
  await demandColleagues(viewer, [member.managerId], 'managerId', transaction);
  if (await isAtOrBelow(member.managerId, member, transaction))
    throw invalid('managerId', 'invalid.managerCycle');
}

export async function demandAnAdminLeft({ workspaceId }, transaction) {
  const admins = await Member.count({ where: { workspaceId, role: 'admin', ...ACTIVE }, transaction });
  if (admins === 0) throw conflict('last_admin');
}

/** Deactivated reports count too: their history stays with their manager. */
export const reportIdsOf = batched(async (members) => {
  const where = { managerId: members.map(({ id }) => id) };
  const reports = await Member.findAll({ attributes: ['id', 'managerId'], where, order: ['id'] });
  const reportsOf = indexBy(reports, 'managerId');
  return members.map((member) => reportsOf(member.id).map(({ id }) => id));
});
