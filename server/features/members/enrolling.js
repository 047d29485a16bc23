// Adding many members at once, in the same few statements however many they are.
import { accessChanged } from '../../core/access/viewers.js';
import { insertAll } from '../../core/database/records.js';
import { publish } from '../../core/events/publish.js';
import { mapInTurns } from '../../core/turns.js';
import { difference, recordAudit } from '../audit/service.js';
import { departmentSpellings } from './departments.js';
import { invite } from './jobs.js';
import { Member } from './models.js';

const LOGGED = ['name', 'email', 'role', 'department', 'managerId'];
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
  const spelt = await departmentSpellings(viewer, transaction);
  const records = await mapInTurns(rows, (row) => ({ ...row, department: spelt(row.department) }));
  const added = await insertAll(Member, records, { transaction });
  if (invited) await invite(viewer, added, transaction);
  const entryOf = (member) => ({
    action: 'member.added',
    recordId: member.id,
    memberId: member.id,
    details: difference({}, member, LOGGED),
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
  for (const module of ['members', 'directory'])
    publish({ workspaceId, module, id: workspaceId, ownerIds: [workspaceId] }, transaction);
}
