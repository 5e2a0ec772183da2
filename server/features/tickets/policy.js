import { Op } from 'sequelize';
import { Ticket } from '#models/tickets.js';
import { notFound } from '#platform/errors.js';

/** A condition on tickets: the company opened it, or is its other party. */
export const involving = (companyId) => ({ [Op.or]: [{ companyId }, { respondentId: companyId }] });

/** A condition on tickets: the user's own, and the company's disputes. Those name prices, so crew see none. */
export const visibleTickets = ({ userId, companyId, isCrew }) => ({
  [Op.or]: [
    { kind: 'support', userId },
    ...(companyId && !isCrew ? [{ kind: 'dispute', ...involving(companyId) }] : []),
  ],
});

/** The same users, as an audience. */
export const partiesOf = ({ kind, userId, companyId, respondentId }) =>
  kind === 'dispute' ? { companyIds: [companyId, respondentId] } : { userIds: [userId] };

async function findTicketWhere(where, options) {
  const ticket = await Ticket.findOne({ where, ...options });
  if (!ticket) throw notFound('ticket');
  return ticket;
}

export const findTicket = (actor, id, options) => findTicketWhere({ id, ...visibleTickets(actor) }, options);

export const findAnyTicket = (id, options) => findTicketWhere({ id }, options);
