import { addEndpoints } from './api.js';
import { queue } from './outbox.js';

export const ticketUrl = (id) => `/tickets/${id}`;

export const ticketsApi = addEndpoints(['tickets'], ({ read, list, write }) => ({
  tickets: list('/tickets'),
  ticket: read(ticketUrl),
  changeTicket: write('patch', ticketUrl),
  removeTicketAttachment: write('delete', (id) => `/tickets/attachments/${id}`),
}));

/** Each has its own lane, so that one with a video holds up no other. */
export const raiseTicket = (id, input) =>
  queue({
    ...{ id, kind: 'ticket', lane: `ticket ${id}`, module: 'tickets', about: { id, title: input.title } },
    ...{ method: 'post', url: '/tickets', data: { ...input, id }, dropsResult: true },
  });
