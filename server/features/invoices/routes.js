import { invoiceSchema } from '#domain/schemas/invoices.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { issueInvoice } from './commands/issueInvoice.js';
import { markPaid } from './commands/markPaid.js';
import { readInvoice } from './queries.js';

export default [
  route('POST /orders/:id/invoices', {
    summary: 'Invoice a delivery note',
    answer: 'The invoice, with `number`, `total` and `payable`.',
    policy: office('supplier'),
    body: invoiceSchema,
    status: 201,
    handle: async ({ actor, params, body }) => readInvoice(actor, (await issueInvoice(actor, params.id, body)).id),
  }),
  route('GET /invoices/:id', {
    summary: 'Read an invoice',
    answer: 'The invoice with its `lines`.',
    policy: office('owner', 'supplier'),
    handle: ({ actor, params }) => readInvoice(actor, params.id),
  }),
  route('POST /invoices/:id/paid', {
    summary: 'Confirm that an invoice has been paid',
    answer: 'The invoice.',
    policy: office('supplier'),
    handle: async ({ actor, params }) => readInvoice(actor, (await markPaid(actor, params.id)).id),
  }),
];
