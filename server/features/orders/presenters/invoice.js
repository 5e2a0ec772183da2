import { invoiceLife, invoiceReference } from '#domain/invoices.js';
import { formatMoney, formatQuantity, formatUnitPrice } from '#domain/money.js';
import { presentTotals } from '#features/quotes/totals.js';

export const presentInvoice = (invoice, order, side) => ({
  id: invoice.id,
  number: String(invoice.number),
  reference: invoiceReference(invoice.number),
  orderId: invoice.orderId,
  deliveryNoteId: invoice.deliveryNoteId,
  supplierReference: invoice.supplierReference,
  status: invoice.status,
  issuedOn: invoice.issuedOn,
  dueOn: invoice.dueOn,
  paidAt: invoice.paidAt,
  ...invoice.parties,
  ...presentTotals(invoice),
  lines: invoice.lines.map(({ rfqLineId, qty, unitPrice, amount }) => ({
    rfqLineId,
    qty: formatQuantity(qty),
    unitPrice: formatUnitPrice(unitPrice, invoice.currency),
    amount: formatMoney(amount, invoice.currency),
  })),
  actions: invoiceLife.actions(side, { status: invoice.status, orderStatus: order.status }),
});
