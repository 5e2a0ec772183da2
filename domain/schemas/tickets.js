import * as z from 'zod/mini';
import { DISPUTABLE_TYPES, LINKABLE_TYPES, OUTCOMES, TICKET_KINDS, TICKET_STATUSES } from '../tickets.js';
import { id, listQuery, money, optional, text } from './fields.js';
import { REQUIRED } from './messages.js';

const needs = (given, other) =>
  z.refine((values) => !values[given] || values[other], { path: [other], error: REQUIRED });

const bothOrNeither = (one, other) => [needs(one, other), needs(other, one)];

export const ticketSchema = z
  .object({
    id: z.optional(id),
    subject: text(200),
    body: text(4000),
    kind: optional(z.enum(TICKET_KINDS)),
    linkedType: optional(z.enum(LINKABLE_TYPES)),
    linkedId: optional(id),
  })
  .check(
    ...bothOrNeither('linkedType', 'linkedId'),
    z.refine(({ kind, linkedType }) => kind !== 'dispute' || DISPUTABLE_TYPES.includes(linkedType), {
      path: ['linkedType'],
      error: 'A dispute is about an order or a shipment.',
    }),
  );

export const rulingSchema = z
  .object({
    ruling: text(4000),
    outcome: optional(z.enum(OUTCOMES)),
    // A credit note on an invoice of the disputed order.
    invoiceId: optional(id),
    amount: optional(money),
  })
  .check(...bothOrNeither('invoiceId', 'amount'));

const status = z.enum([...TICKET_STATUSES, 'unresolved']);

export const ticketListQuery = listQuery({ status, kind: z.enum(TICKET_KINDS), linkedId: id });

export const staffTicketQuery = listQuery({ status, kind: z.enum(TICKET_KINDS), companyId: id, q: text(100) });
