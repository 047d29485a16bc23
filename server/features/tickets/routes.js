import * as schemas from '@cadran/common/schemas/tickets.js';
import { pageOf } from '../../core/http/replies.js';
import { route } from '../../core/http/routes.js';
import { commentRoutes } from '../comments/routes.js';
import { defineNotification } from '../notifications/types.js';
import { tickets } from './policy.js';
import { getTicket, listTickets } from './reading.js';
import { ticket, ticketInFull } from './replies.js';
import { addAttachment, createTicket, removeAttachment, updateTicket } from './service.js';

export const commentTarget = {
  name: 'ticket',
  path: '/tickets',
  policy: tickets,
  notification: defineNotification({ name: 'ticket_commented', kind: 'comments', policy: tickets }),
};

export const routes = [
  route('GET /tickets', {
    summary: 'Tickets, latest first. A `q` such as #12 finds that one',
    need: 'tickets.read',
    query: schemas.ticketList,
    reply: pageOf(ticket),
    handle: ({ viewer, query }) => listTickets(viewer, query),
  }),
  route('POST /tickets', {
    summary: "Raise a ticket, which goes to the workspace's handler",
    need: 'tickets.edit',
    body: schemas.ticketCreate,
    status: 201,
    reply: ticketInFull,
    handle: ({ viewer, body }) => createTicket(viewer, body),
  }),
  route('GET /tickets/:id', {
    summary: 'One ticket, with its attachments and its timeline',
    need: 'tickets.read',
    reply: ticketInFull,
    handle: ({ viewer, params }) => getTicket(viewer, params.id),
  }),
  route('PATCH /tickets/:id', {
    summary: 'Change, assign or move a ticket. Its reporter can only close and reopen it',
    need: 'tickets.edit',
    body: schemas.ticketUpdate,
    reply: ticketInFull,
    handle: ({ viewer, params, body }) => updateTicket(viewer, params.id, body),
  }),
  route('POST /tickets/:id/attachments', {
    summary: 'Add a finished upload to a ticket. Safe to repeat',
    need: 'tickets.edit',
    body: schemas.ticketAttachment,
    reply: ticketInFull,
    handle: ({ viewer, params, body }) => addAttachment(viewer, params.id, body),
  }),
  route('DELETE /tickets/attachments/:id', {
    summary: "Remove one's own attachment from its ticket",
    need: 'tickets.edit',
    handle: ({ viewer, params }) => removeAttachment(viewer, params.id),
  }),
  ...commentRoutes(commentTarget),
];
