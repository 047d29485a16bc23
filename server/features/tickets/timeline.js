// Each step of a ticket is a row of its timeline, and news for its reporter and its assignee.
import { TICKET_STATUSES } from '@cadran/common/schemas/tickets.js';
import { insert, pick } from '../../core/database/records.js';
import { notify } from '../notifications/service.js';
import { defineNotification } from '../notifications/types.js';
import { TicketStep } from './models.js';
import { tickets } from './policy.js';

for (const event of ['raised', 'assigned', 'handed_on', 'edited', 'attached', ...TICKET_STATUSES])
  defineNotification({ name: `ticket_${event}`, kind: 'tickets', policy: tickets });

export function tellOf(viewer, ticket, event, transaction, { to = tickets.ownersOf(ticket), once } = {}) {
  const params = pick(ticket, ['number', 'title']);
  return notify(viewer, { type: `ticket_${event}`, record: ticket, to, params, once }, transaction);
}

/** A `step` has the ticket's new `status` or its new `assigneeId`: both when it is raised, and neither for an edit. */
export async function recordStep(viewer, ticket, { status = null, assigneeId = null }, transaction) {
  const step = { ticketId: ticket.id, actorId: viewer.id, at: new Date(), status, assigneeId };
  await insert(TicketStep, step, { transaction });

  const tell = (event, to) => tellOf(viewer, ticket, event, transaction, { to });
  if (!assigneeId) return tell(status ?? 'edited');
  if (status) return tell('raised', [assigneeId]);
  await tell('assigned', [assigneeId]);
  return assigneeId !== ticket.createdById && tell('handed_on', [ticket.createdById]);
}
