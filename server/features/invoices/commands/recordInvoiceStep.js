import { invoiceReference } from '#domain/invoices.js';
import { recordStep } from '#features/orders/commands/recordStep.js';

export const recordInvoiceStep = (actor, order, invoice, step) =>
  recordStep(actor, order, {
    details: { reference: invoiceReference(invoice.number) },
    kind: 'invoices',
    linkedType: 'invoice',
    linkedId: invoice.id,
    ...step,
  });
