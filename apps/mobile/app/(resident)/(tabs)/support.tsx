export { TicketListScreen as default } from '../../../src/tickets/ticket-list-screen';
