import { EditTicketScreen, NewTicketScreen } from './TicketForm.js';
import { TicketScreen } from './TicketScreen.js';
import { TicketsScreen } from './TicketsScreen.js';

export const screens = [
  {
    name: 'Tickets',
    path: 'tickets',
    getComponent: () => TicketsScreen,
    need: 'tickets.read',
    menu: { group: 'mine', icon: 'lifebuoy', label: 'tickets.title' },
  },
  { name: 'NewTicket', path: 'tickets/new', getComponent: () => NewTicketScreen, need: 'tickets.edit' },
  { name: 'Ticket', path: 'tickets/:id', getComponent: () => TicketScreen, need: 'tickets.read' },
  {
    name: 'EditTicket',
    path: 'tickets/:id/edit',
    getComponent: () => EditTicketScreen,
    need: 'tickets.edit',
  },
];
