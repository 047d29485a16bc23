export { EditTicketScreen, NewTicketScreen } from './TicketForm.js';
export { TicketScreen } from './TicketScreen.js';
export { TicketsScreen } from './TicketsScreen.js';
