import { Op } from 'sequelize';
import { update } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { Meeting } from './models.js';
import { tell } from './news.js';
import { meetings, upcoming } from './policy.js';
import { callOff } from './service.js';

const standing = ({ workspaceId }) => ({ workspaceId, status: 'scheduled', ...upcoming() });
const organisedBy = (leaver) => ({ ...standing(leaver), organiserId: leaver.id });
const inviting = (leaver) => ({
  ...standing(leaver),
  organiserId: { [Op.ne]: leaver.id },
  memberIds: { [Op.contains]: [leaver.id] },
});

const lockAll = (where, transaction) => Meeting.findAll({ where, order: ['id'], transaction, lock: true });

defineHolding({
  name: 'meetings',
  need: 'meetings.edit',
  count: (leaver, transaction) => Meeting.count({ where: organisedBy(leaver), transaction }),

  async handOver(viewer, leaver, heir, transaction) {
    for (const before of await lockAll(organisedBy(leaver), transaction)) {
      const changes = {
        organiserId: heir.id,
        memberIds: [heir.id, ...before.memberIds.filter((id) => id !== leaver.id && id !== heir.id)],
        answers: { ...before.answers, [heir.id]: undefined },
      };
      const after = await update(Meeting, before, changes, transaction);
      await tell(viewer, after, 'inherited', [heir.id], transaction);
      meetings.announce(after, transaction, before);
    }
  },

  // Nobody else could cancel them later.
  async end(viewer, leaver, transaction) {
    for (const meeting of await lockAll(organisedBy(leaver), transaction))
      meetings.announce(await callOff(viewer, meeting, transaction), transaction);
  },
});

defineHolding({
  name: 'meetingInvitations',
  count: (leaver, transaction) => Meeting.count({ where: inviting(leaver), transaction }),

  async end(viewer, leaver, transaction) {
    for (const before of await lockAll(inviting(leaver), transaction)) {
      const changes = {
        memberIds: before.memberIds.filter((id) => id !== leaver.id),
        answers: { ...before.answers, [leaver.id]: undefined },
      };
      meetings.announce(await update(Meeting, before, changes, transaction), transaction, before);
    }
  },
});
