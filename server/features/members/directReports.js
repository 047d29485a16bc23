import { accessChanged } from '../../core/access/viewers.js';
import { updateAll } from '../../core/database/records.js';
import { difference, recordAudit } from '../audit/service.js';
import { directory } from './directory.js';
import { activeManagerOf, isAtOrBelow } from './hierarchy.js';
import { defineHolding } from './holdings.js';
import { Member } from './models.js';
import { ACTIVE } from './people.js';
import { members } from './policy.js';

const reportsOf = ({ id }) => ({ managerId: id, ...ACTIVE });

async function putUnder(viewer, managerId, where, transaction) {
  const moved = await Member.findAll({ where, transaction });
  await updateAll(Member, where, { managerId }, transaction);
  const events = moved.map((member) => ({
    ...{ action: 'member.changed', recordId: member.id, memberId: member.id },
    details: difference(member, { managerId }, ['managerId']),
  }));
  await recordAudit(viewer, events, transaction);
  for (const member of moved) [members, directory].forEach((policy) => policy.announce(member, transaction));
}

defineHolding({
  name: 'reports',
  count: (leaver, transaction) => Member.count({ where: reportsOf(leaver), transaction }),
  async handOver(viewer, leaver, heir, transaction) {
    // Someone from the leaver's own team first takes their place, or they would report to themselves.
    if (await isAtOrBelow(heir.id, leaver, transaction))
      await putUnder(viewer, await activeManagerOf(leaver, transaction), { id: heir.id }, transaction);
    await putUnder(viewer, heir.id, reportsOf(leaver), transaction);
    await accessChanged({ workspaceId: viewer.workspaceId }, transaction);
  },
});
