export { TicketScreen as default } from '../../../src/tickets/ticket-screen';
