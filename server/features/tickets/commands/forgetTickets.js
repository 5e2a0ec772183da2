import { deleteThreads } from '#features/threads/commands/deleteThreads.js';
import { Ticket } from '#models/tickets.js';

/** What a user wrote to support goes with their account. A dispute is a trade record, and stays. */
export async function forgetTickets(userId) {
  const where = { userId, kind: 'support' };
  await deleteThreads((await Ticket.findAll({ where, attributes: ['id'] })).map(({ id }) => id));
  await Ticket.destroy({ where });
}
