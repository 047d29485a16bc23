import { definePolicy, may } from '../../core/access/policy.js';
import { defineHolder } from '../attachments/holders.js';
import { Ticket } from './models.js';

export const tickets = definePolicy({
  model: Ticket,
  module: 'tickets',
  owners: ['createdById', 'assigneeId'],
});

export const holder = defineHolder({ name: 'ticket', policy: tickets });

export const handles = (viewer, ticket) =>
  may(viewer, 'tickets.edit') && (ticket.assigneeId === viewer.id || may(viewer, 'tickets.oversee'));

// From each status, with the likeliest move first.
const MOVES = {
  open: { handler: ['in_progress', 'resolved', 'closed'], reporter: ['closed'] },
  in_progress: { handler: ['resolved', 'closed'], reporter: ['closed'] },
  resolved: { handler: ['closed', 'open', 'in_progress'], reporter: ['closed', 'open'] },
  closed: { handler: ['open'], reporter: ['open'] },
};

/** The statuses to which the viewer may move a ticket that they see. */
export const movesFor = (viewer, ticket) =>
  may(viewer, 'tickets.edit') ? MOVES[ticket.status][handles(viewer, ticket) ? 'handler' : 'reporter'] : [];
