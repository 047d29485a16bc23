import { update } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { Meeting } from './models.js';
import { tell } from './news.js';
import { meetings, upcoming } from './policy.js';
import { callOff } from './service.js';

const organisedBy = ({ id, workspaceId }) => ({
  workspaceId,
  organiserId: id,
  status: 'scheduled',
  ...upcoming(),
});

const lockAllOf = (leaver, transaction) =>
  Meeting.findAll({ where: organisedBy(leaver), order: ['id'], transaction, lock: true });

defineHolding({
  name: 'meetings',
  need: 'meetings.edit',
  count: (leaver, transaction) => Meeting.count({ where: organisedBy(leaver), transaction }),

  async handOver(viewer, leaver, heir, transaction) {
    for (const before of await lockAllOf(leaver, transaction)) {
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
    for (const meeting of await lockAllOf(leaver, transaction))
      meetings.announce(await callOff(viewer, meeting, transaction), transaction);
  },
});
