import { ticketLife } from '#domain/tickets.js';

/** The `include` that `presentTicket` needs. */
export const ticketParts = () =>
  ['user', 'company', 'respondent'].map((association) => ({ association, attributes: ['name'] }));

export const presentTicket = (ticket, side) => ({
  id: ticket.id,
  threadId: ticket.id,
  reference: ticket.reference,
  kind: ticket.kind,
  status: ticket.status,
  subject: ticket.subject,
  userId: ticket.userId,
  userName: ticket.user.name,
  companyId: ticket.companyId,
  companyName: ticket.company?.name ?? null,
  respondentId: ticket.respondentId,
  respondentName: ticket.respondent?.name ?? null,
  linkedType: ticket.linkedType,
  linkedId: ticket.linkedId,
  linkedReference: ticket.linkedReference,
  ruling: ticket.ruling,
  outcome: ticket.outcome,
  waitingSince: ticket.waitingSince,
  resolvedAt: ticket.resolvedAt,
  createdAt: ticket.createdAt,
  updatedAt: ticket.updatedAt,
  actions: ticketLife.actions(side, ticket),
});
