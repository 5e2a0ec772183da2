import { Op } from 'sequelize';
import { UNRESOLVED } from '#domain/tickets.js';
import { unreadCounts } from '#features/threads/queries.js';
import { Ticket } from '#models/tickets.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage, givenFilters } from '#platform/http/paging.js';
import { LINKED_RECORDS } from './linkedRecords.js';
import { findAnyTicket, findTicket, involving, visibleTickets } from './policy.js';
import { presentTicket, ticketParts } from './presenter.js';

const LATEST_FIRST = ['updatedAt', 'id'].map((column) => [column, 'DESC']);
const LONGEST_WAIT_FIRST = ['waitingSince', 'id'];
const SEARCHED = ['tickets.reference', 'tickets.subject', 'tickets.linkedReference'];

const filtersOf = ({ status, kind, linkedId }) =>
  givenFilters({ kind, linkedId, status: status === 'unresolved' ? UNRESOLVED : status });

const pageOfTickets = (actor, side, query, options) =>
  findRowPage(Ticket, query, { include: ticketParts(), ...options }, async (tickets) => {
    const unread = await unreadCounts(
      actor,
      tickets.map(({ id }) => id),
    );
    return tickets.map((ticket) => ({ ...presentTicket(ticket, side), unreadMessages: unread.get(ticket.id) }));
  });

export const listTickets = (actor, query) =>
  pageOfTickets(actor, 'user', query, {
    where: { ...filtersOf(query), ...visibleTickets(actor) },
    order: LATEST_FIRST,
  });

export const readTicket = async (actor, id) =>
  presentTicket(await findTicket(actor, id, { include: ticketParts() }), 'user');

export const listTicketsForStaff = (actor, { q, companyId, ...query }) =>
  pageOfTickets(actor, 'staff', query, {
    where: { [Op.and]: [filtersOf(query), containsWords(SEARCHED, q), companyId ? involving(companyId) : {}] },
    order: ['open', 'unresolved'].includes(query.status) ? LONGEST_WAIT_FIRST : LATEST_FIRST,
  });

export async function readTicketForStaff(actor, id) {
  const ticket = await findAnyTicket(id, { include: ticketParts() });
  const { email, phone, companyRole } = await ticket.getUser();
  const linked = LINKED_RECORDS[ticket.linkedType];
  const showsRecord = linked?.shownIn === ticket.kind && UNRESOLVED.includes(ticket.status);
  return {
    ...presentTicket(ticket, 'staff'),
    userEmail: email,
    userPhone: phone,
    userRole: companyRole,
    record: showsRecord ? await linked.read(actor, ticket) : null,
  };
}

const findWaiting = (where) => async (limit) => ({
  count: await Ticket.count({ where }),
  items: (await Ticket.findAll({ where, include: ticketParts(), order: LONGEST_WAIT_FIRST, limit })).map((ticket) => ({
    id: ticket.id,
    title: ticket.subject,
    companyName: ticket.company?.name ?? null,
    since: ticket.waitingSince,
  })),
});

export const findWaitingTickets = findWaiting({ kind: 'support', status: 'open' });

// An answer does not take a dispute off the queue: its order stays frozen until the ruling.
export const findWaitingDisputes = findWaiting({ kind: 'dispute', status: UNRESOLVED });
