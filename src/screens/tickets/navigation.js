export const load = () => import('./screens.js');

export const screens = [
  {
    name: 'Tickets',
    path: 'tickets',
    need: 'tickets.read',
    menu: { group: 'mine', icon: 'lifebuoy', label: 'tickets.title' },
  },
  { name: 'NewTicket', path: 'tickets/new', need: 'tickets.edit' },
  { name: 'Ticket', path: 'tickets/:id', need: 'tickets.read' },
  { name: 'EditTicket', path: 'tickets/:id/edit', need: 'tickets.edit' },
];
