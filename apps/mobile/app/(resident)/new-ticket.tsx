export { NewTicketScreen as default } from '../../src/tickets/new-ticket-screen';
