// Each step of a ticket is a row of its timeline, and news for its reporter and its assignee.
import { TICKET_STATUSES } from '@cadran/common/schemas/tickets.js';
import { insert, pick } from '../../core/database/records.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { TicketStep } from './models.js';
import { tickets } from './policy.js';

for (const event of ['raised', 'assigned', 'handed_on', ...TICKET_STATUSES])
  defineNotification({ name: `ticket_${event}`, kind: 'tickets', policy: tickets });

/** A `step` has the ticket's new `status` or its new `assigneeId`, and both when it is raised. */
export async function recordStep(viewer, ticket, { status = null, assigneeId = null }, transaction) {
  const step = { ticketId: ticket.id, actorId: viewer.id, at: new Date(), status, assigneeId };
  await insert(TicketStep, step, { transaction });

  const params = pick(ticket, ['number', 'title']);
  const tell = (event, to) =>
    notify(viewer, { type: `ticket_${event}`, record: ticket, to, params }, transaction);
  if (!assigneeId) return tell(status, tickets.ownersOf(ticket));
  if (status) return tell('raised', [assigneeId]);
  await tell('assigned', [assigneeId]);
  return assigneeId !== ticket.createdById && tell('handed_on', [ticket.createdById]);
}
