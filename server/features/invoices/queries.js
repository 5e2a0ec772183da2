import { presentDeliveryNote } from '#features/orders/presenters/deliveryNote.js';
import { presentInvoice } from '#features/orders/presenters/invoice.js';
import { presentOrderSummary } from '#features/orders/presenters/order.js';
import { openOrderFile } from '#features/orders/queries.js';
import { CreditNote } from '#models/invoices.js';
import { findRows } from '#platform/database/plainRows.js';
import { findInvoiceOrderId } from './policy.js';
import { presentCreditNote } from './presenter.js';

export async function readInvoice(actor, id) {
  const file = await openOrderFile(actor, await findInvoiceOrderId(actor, id));
  const invoice = presentInvoice(
    file.invoices.find((each) => each.id === id),
    file,
  );
  const note = presentDeliveryNote(
    file.notes.find((each) => each.id === invoice.deliveryNoteId),
    file,
  );
  const creditNotes = await findRows(CreditNote, { where: { invoiceId: id }, order: ['number'] });
  return {
    ...invoice,
    lines: invoice.lines.map((line) => ({ ...file.itemOf(line), ...line })),
    order: presentOrderSummary(file.order, file.side),
    deliveryNote: { reference: note.reference, date: note.date, signedBy: note.signedBy },
    differences: note.differences,
    creditNotes: creditNotes.map((creditNote) => presentCreditNote(creditNote, invoice.currency)),
  };
}
