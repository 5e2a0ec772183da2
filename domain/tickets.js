import { stateTable } from './stateTable.js';

export const TICKET_KINDS = ['support', 'dispute'];

/** `open` waits for staff, and `answered` for the user. */
export const UNRESOLVED = ['open', 'answered'];

export const TICKET_STATUSES = [...UNRESOLVED, 'resolved'];

export const DISPUTABLE_TYPES = ['order', 'shipment'];

export const LINKABLE_TYPES = [...DISPUTABLE_TYPES, 'fixture'];

export const OUTCOMES = ['resume', 'close', 'cancel'];

/** A ticket about an order or a shipment is a dispute, unless it says otherwise. */
export const kindOf = ({ kind, linkedType }) => kind ?? (DISPUTABLE_TYPES.includes(linkedType) ? 'dispute' : 'support');

const awaitsRuling = ({ kind }, side) =>
  kind === 'dispute' && side !== 'staff' && 'Only a ruling by staff ends a dispute.';

export const ticketLife = stateTable('ticket', {
  resolve: { by: ['user', 'staff'], from: UNRESOLVED, done: 'resolved', unless: awaitsRuling },
});
