// Adding members, in the same few statements however many they are.
import { accessChanged } from '../../core/access/viewers.js';
import { insertAll } from '../../core/database/records.js';
import { publish } from '../../core/events/publish.js';
import { mapInTurns } from '../../core/turns.js';
import { difference, recordAudit } from '../audit/service.js';
import { departmentSpellings } from './departments.js';
import { invite } from './jobs.js';
import { Member } from './models.js';

export const PROFILE = ['name', 'email', 'role', 'department', 'managerId'];
// A change of access is one NOTIFY, which holds under 8,000 bytes.
const MOST_NAMED = 150;

/** Each member's `{ id, department, deactivatedAt }`, by their e-mail address. */
export async function membersByEmail({ workspaceId }, transaction) {
  const found = await Member.findAll({
    attributes: ['id', 'email', 'department', 'deactivatedAt'],
    where: { workspaceId },
    transaction,
  });
  return new Map(found.map((member) => [member.email, member]));
}

/** Stores new records whose managers have been checked. Those may be among them. */
export async function enrol(viewer, rows, { invited }, transaction) {
  const { workspaceId } = viewer;
  const spelt = rows.some(({ department }) => department)
    ? await departmentSpellings(viewer, transaction)
    : () => '';
  const records = await mapInTurns(rows, (row) => ({ ...row, department: spelt(row.department) }));
  const added = await insertAll(Member, records, { transaction });
  if (invited) await invite(viewer, added, transaction);
  const entryOf = (member) => ({
    action: 'member.added',
    recordId: member.id,
    memberId: member.id,
    details: { ...difference({}, member, PROFILE), ...(member.passwordHash && { passwordSet: true }) },
  });
  await recordAudit(viewer, await mapInTurns(added, entryOf), transaction);

  const newIds = new Set(added.map(({ id }) => id));
  const managerIds = [...new Set(added.map(({ managerId }) => managerId))].filter(
    (id) => id && !newIds.has(id),
  );
  await accessChanged(
    { workspaceId, memberIds: managerIds.length > MOST_NAMED ? undefined : managerIds },
    transaction,
  );
  // The workspace's id stands for every member.
  const about = added.length === 1 ? added[0].id : workspaceId;
  for (const module of ['members', 'directory'])
    publish({ workspaceId, module, id: about, ownerIds: [about] }, transaction);
  return added;
}
