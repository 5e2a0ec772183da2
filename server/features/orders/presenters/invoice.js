import { amountDue, invoiceLife, invoiceReference, isOverdue } from '#domain/invoices.js';
import { formatMoney, formatQuantity, formatUnitPrice } from '#domain/money.js';
import { presentTotals } from '#features/quotes/totals.js';

/** `invoice` is a plain row. */
export const presentInvoiceSummary = (invoice, { order, side, today }) => ({
  id: invoice.id,
  number: String(invoice.number),
  reference: invoiceReference(invoice.number),
  orderId: invoice.orderId,
  orderReference: order.reference,
  deliveryNoteId: invoice.deliveryNoteId,
  supplierReference: invoice.supplierReference,
  status: invoice.status,
  issuedOn: invoice.issuedOn,
  dueOn: invoice.dueOn,
  overdue: isOverdue(invoice, today),
  paymentSentOn: invoice.paymentSentOn,
  paymentReference: invoice.paymentReference,
  paidAt: invoice.paidAt,
  ...invoice.parties,
  ...presentTotals(invoice),
  credited: formatMoney(invoice.credited, invoice.currency),
  amountDue: formatMoney(amountDue(invoice), invoice.currency),
  side,
  actions: invoiceLife.actions(side, { orderStatus: order.status, ...invoice }),
});

export const presentInvoice = (invoice, file) =>
  Object.assign(presentInvoiceSummary(invoice, file), {
    lines: invoice.lines.map(({ rfqLineId, qty, unitPrice, amount }) => ({
      rfqLineId,
      qty: formatQuantity(qty),
      unitPrice: formatUnitPrice(unitPrice, invoice.currency),
      amount: formatMoney(amount, invoice.currency),
    })),
  });
