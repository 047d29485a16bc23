import { Op } from 'sequelize';
import { updateAll } from '../../core/database/records.js';
import { defineHolding } from '../members/holdings.js';
import { changeSettings, loadWorkspace } from '../workspace/service.js';
import { Ticket } from './models.js';
import { tickets } from './policy.js';
import { recordStep } from './timeline.js';

const handledBy = ({ id }) => ({ assigneeId: id, status: { [Op.ne]: 'closed' } });

defineHolding({
  name: 'tickets',
  need: 'tickets.edit',
  count: (leaver, transaction) => Ticket.count({ where: handledBy(leaver), transaction }),
  async handOver(viewer, leaver, { id: assigneeId }, transaction) {
    for (const ticket of await updateAll(Ticket, handledBy(leaver), { assigneeId }, transaction)) {
      await recordStep(viewer, ticket, { assigneeId }, transaction);
      tickets.announce(ticket, transaction, { ...ticket, assigneeId: leaver.id });
    }
  },
});

defineHolding({
  name: 'ticketHandler',
  need: 'tickets.edit',
  count: async ({ id, workspaceId }, transaction) =>
    Number((await loadWorkspace(workspaceId, transaction)).ticketHandlerId === id),
  handOver: (viewer, leaver, heir, transaction) =>
    changeSettings(viewer, { ticketHandlerId: heir.id }, transaction),
});
