export { NewTicketScreen } from './NewTicketScreen';
export { TicketScreen } from './TicketScreen';
export { TicketsScreen } from './TicketsScreen';
