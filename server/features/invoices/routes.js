import {
  creditNoteSchema,
  invoiceExportQuery,
  invoiceListQuery,
  invoiceSchema,
  paymentSentSchema,
} from '#domain/schemas/invoices.js';
import { office } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { issueCreditNote } from './commands/issueCreditNote.js';
import { issueInvoice } from './commands/issueInvoice.js';
import { markPaid } from './commands/markPaid.js';
import { reportPayment } from './commands/reportPayment.js';
import { exportInvoices } from './invoiceExport.js';
import { creditNotePdf, invoicePdf } from './invoicePdf.js';
import { listInvoices } from './list.js';
import { readInvoice } from './queries.js';

const eitherOffice = office('owner', 'supplier');

const answersInvoice = (command) => ({
  answer: 'The invoice, with `number`, `total`, `payable` and `amountDue`.',
  handle: async ({ actor, params, body }) => readInvoice(actor, (await command(actor, params.id, body)).id),
});

export default [
  route('POST /orders/:id/invoices', {
    summary: 'Invoice a delivery note',
    description: 'Without `dueOn`, it is due after the supplier’s usual days to pay.',
    policy: office('supplier'),
    body: invoiceSchema,
    status: 201,
    ...answersInvoice(issueInvoice),
  }),
  route('GET /invoices', {
    summary: 'List the invoices that you have issued or received',
    description: '`from` and `to` are days of issue. The `state` `due` is all that is unpaid, overdue or not.',
    answer: 'A list of invoices without their lines, and `balances`: what is due and overdue in each currency.',
    policy: eitherOffice,
    query: invoiceListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listInvoices(actor, query),
  }),
  route('GET /invoices/export', {
    summary: 'Download invoices and credit notes as an Excel workbook',
    answer: 'The file.',
    policy: eitherOffice,
    query: invoiceExportQuery,
    handle: ({ actor, query }) => exportInvoices(actor, query),
  }),
  route('GET /invoices/:id', {
    summary: 'Read an invoice',
    answer: 'The invoice with its `lines`, `creditNotes`, and `differences` from what the ship signed for.',
    policy: eitherOffice,
    isOffloadable: true,
    handle: ({ actor, params }) => readInvoice(actor, params.id),
  }),
  route('GET /invoices/:id/pdf', {
    summary: 'Download an invoice as a PDF',
    answer: 'The file.',
    policy: eitherOffice,
    handle: ({ actor, params }) => invoicePdf(actor, params.id),
  }),
  route('POST /invoices/:id/payment-sent', {
    summary: 'Tell the supplier that an invoice’s payment is on its way',
    policy: office('owner'),
    body: paymentSentSchema,
    ...answersInvoice(reportPayment),
  }),
  route('POST /invoices/:id/paid', {
    summary: 'Confirm that an invoice has been paid',
    policy: office('supplier'),
    ...answersInvoice(markPaid),
  }),
  route('POST /invoices/:id/credit-notes', {
    summary: 'Lower what is due on an invoice',
    description: '`amount` includes tax. An invoice that is credited in full counts as paid.',
    answer: 'The credit note.',
    policy: office('supplier'),
    body: creditNoteSchema,
    status: 201,
    handle: ({ actor, params, body }) => issueCreditNote(actor, params.id, body),
  }),
  route('GET /credit-notes/:id/pdf', {
    summary: 'Download a credit note as a PDF',
    answer: 'The file.',
    policy: eitherOffice,
    handle: ({ actor, params }) => creditNotePdf(actor, params.id),
  }),
];
