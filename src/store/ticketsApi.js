import { addEndpoints } from './api.js';

export const ticketUrl = (id) => `/tickets/${id}`;

export const ticketsApi = addEndpoints(['tickets'], ({ read, list, write }) => ({
  tickets: list('/tickets'),
  ticket: read(ticketUrl),
  addTicket: write('post', '/tickets'),
  changeTicket: write('patch', ticketUrl),
  removeTicketAttachment: write('delete', (id) => `/tickets/attachments/${id}`),
}));
