import { may, narrowed } from '../../core/access/policy.js';
import { allOf, filtersOf, withWords } from '../../core/database/lists.js';
import { pick } from '../../core/database/records.js';
import { attachmentsOf } from '../attachments/service.js';
import { namesIn } from '../members/people.js';
import { reported } from './counts.js';
import { TicketStep } from './models.js';
import { handles, holder, movesFor, tickets } from './policy.js';

const FIELDS = [
  'id',
  'number',
  'title',
  'description',
  'priority',
  'status',
  'assigneeId',
  'createdAt',
  'closedAt',
];

const present = (ticket, nameOf) => ({
  ...pick(ticket, FIELDS),
  reporterId: ticket.createdById,
  reporterName: nameOf(ticket.createdById),
  assigneeName: nameOf(ticket.assigneeId),
});

export async function listTickets(viewer, query) {
  const [, quoted] = /^(?:#|n[°o]\s*)(\d{1,9})$/i.exec(query.q) ?? [];
  const where = allOf(
    filtersOf(query, ['status', 'priority', 'assigneeId']),
    query.reporterId && { createdById: query.reporterId },
    quoted ? { number: quoted } : withWords(query.q),
    await reported(viewer, query),
  );
  const attributes = [...FIELDS, 'createdById'];
  const reader = narrowed(viewer, 'tickets', query.scope);
  const page = await tickets.page(reader, query, { where, attributes, order: ['number', 'DESC'] });
  const nameOf = await namesIn(viewer, page.items, ['createdById', 'assigneeId']);
  return { ...page, items: page.items.map((ticket) => present(ticket, nameOf)) };
}

export async function presentInFull(viewer, ticket) {
  const [steps, attachmentsFor] = await Promise.all([
    TicketStep.findAll({ where: { ticketId: ticket.id }, order: ['id'] }),
    attachmentsOf(viewer, holder, [ticket.id]),
  ]);
  const nameOf = await namesIn(viewer, [ticket, ...steps], ['createdById', 'actorId', 'assigneeId']);
  const edit = may(viewer, 'tickets.edit');
  return {
    ...present(ticket, nameOf),
    attachments: attachmentsFor(ticket.id).map((attachment) => ({
      ...attachment,
      can: { remove: edit && attachment.uploaderId === viewer.id },
    })),
    timeline: steps.map(({ at, status, actorId, assigneeId }) => ({
      ...{ at, status },
      actorName: nameOf(actorId),
      assigneeName: nameOf(assigneeId),
    })),
    can: { edit, assign: handles(viewer, ticket), moveTo: movesFor(viewer, ticket) },
  };
}

export const getTicket = async (viewer, id) => presentInFull(viewer, await tickets.find(viewer, id));
