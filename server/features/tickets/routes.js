import { rulingSchema, staffTicketQuery, ticketListQuery, ticketSchema } from '#domain/schemas/tickets.js';
import { signedIn, staff } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { openTicket } from './commands/openTicket.js';
import { resolveAsStaff, resolveOwnTicket } from './commands/resolveTicket.js';
import { listTickets, listTicketsForStaff, readTicket, readTicketForStaff } from './queries.js';

export default [
  route('GET /tickets', {
    summary: 'List your support tickets and your company’s disputes, the latest activity first',
    answer: 'A list of tickets, each with `unreadMessages`.',
    policy: signedIn,
    query: ticketListQuery,
    handle: ({ actor, query }) => listTickets(actor, query),
  }),
  route('POST /tickets', {
    summary: 'Write to support, or dispute an order or a shipment, which freezes it',
    answer: 'The ticket. One that is linked to an order or a shipment is a dispute, unless `kind` is `support`.',
    policy: signedIn,
    body: ticketSchema,
    status: 201,
    handle: async ({ actor, body }) => readTicket(actor, (await openTicket(actor, body)).id),
  }),
  route('GET /tickets/:id', {
    summary: 'Read a ticket',
    answer: '`{id, threadId, reference, kind, status, subject, linkedType, linkedId, ruling, outcome, actions}`',
    policy: signedIn,
    handle: ({ actor, params }) => readTicket(actor, params.id),
  }),
  route('POST /tickets/:id/resolve', {
    summary: 'Mark your own support ticket as resolved',
    answer: 'The ticket.',
    policy: signedIn,
    async handle({ actor, params }) {
      await resolveOwnTicket(actor, params.id);
      return readTicket(actor, params.id);
    },
  }),
  route('GET /staff/tickets', {
    summary: 'List all tickets and disputes',
    answer: 'A list of tickets: those that wait by their age, and others by their latest activity.',
    policy: staff,
    query: staffTicketQuery,
    handle: ({ actor, query }) => listTicketsForStaff(actor, query),
  }),
  route('GET /staff/tickets/:id', {
    summary: 'Read any ticket',
    answer: 'The ticket. Until it is resolved, `record` is its disputed order or shipment, or its fixture.',
    policy: staff,
    handle: ({ actor, params }) => readTicketForStaff(actor, params.id),
  }),
  route('POST /staff/tickets/:id/resolve', {
    summary: 'Resolve a ticket, or rule on a dispute',
    answer: 'The ticket. A dispute’s `outcome` is `resume` unless given. `invoiceId` and `amount` issue a credit note.',
    policy: staff,
    body: rulingSchema,
    async handle({ actor, params, body }) {
      await resolveAsStaff(actor, params.id, body);
      return readTicketForStaff(actor, params.id);
    },
  }),
];
