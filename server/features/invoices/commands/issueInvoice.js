import { addDays, displayDay, todayIn } from '#domain/days.js';
import { invoiceLineAmount, invoiceReference } from '#domain/invoices.js';
import { displayMoney } from '#domain/money.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { findDeliveryNotes, findInvoices, sumByLine } from '#features/orders/papers.js';
import { findAnyOrder, lockOrder } from '#features/orders/policy.js';
import { presentAddressee } from '#features/orders/presenters/order.js';
import { storedTotals } from '#features/quotes/totals.js';
import { Invoice, InvoiceLine } from '#models/invoices.js';
import { nextNumber } from '#platform/database/counters.js';
import { insertRows } from '#platform/database/rowWrites.js';
import { conflict, invalidField } from '#platform/errors.js';
import { recordInvoiceStep } from './recordInvoiceStep.js';

async function invoiceLines(order, note, earlierInvoices) {
  const prices = new Map((await findOrderLines(order.id)).map(({ position, unitPrice }) => [position, unitPrice]));
  const invoicedBefore = sumByLine(earlierInvoices, 'qty');
  return note.lines.map(({ position, rfqLineId, qtyDelivered }) => {
    const line = { position, rfqLineId, qty: qtyDelivered, unitPrice: prices.get(position) };
    return { ...line, amount: invoiceLineAmount({ ...line, qtyInvoicedBefore: invoicedBefore(line) }, order.currency) };
  });
}

export async function issueInvoice(actor, orderId, { id, deliveryNoteId, supplierReference, dueOn }) {
  const order = await lockOrder(actor, orderId, 'invoice');
  const [note] = await findDeliveryNotes({ id: deliveryNoteId, orderId, voidedAt: null });
  if (!note) throw invalidField('deliveryNoteId', 'This order has no such delivery note.');
  const earlier = await findInvoices({ orderId });
  if (earlier.some((invoice) => invoice.deliveryNoteId === note.id))
    throw conflict(`${note.reference} already has its invoice.`);

  const lines = await invoiceLines(order, note, earlier);
  const terms = {
    currency: order.currency,
    taxPercent: order.taxPercent,
    charges: earlier.length === 0 ? order.charges : [],
  };
  const { buyer, supplier, vessel } = await findAnyOrder(orderId, {
    attributes: ['id'],
    include: ['buyer', 'supplier', 'vessel'],
  });
  const { name, imo } = vessel;
  const issuedOn = todayIn(supplier.timeZone);
  if (dueOn && dueOn < issuedOn) throw invalidField('dueOn', 'The due day has passed.');
  const number = await nextNumber(`${supplier.id}:invoice`);
  const invoice = await Invoice.create({
    id,
    number,
    orderId,
    deliveryNoteId,
    buyerId: buyer.id,
    supplierId: supplier.id,
    parties: {
      buyer: presentAddressee(buyer),
      supplier: { ...presentAddressee(supplier), bankDetails: supplier.bankDetails },
      vessel: { name, imo },
    },
    supplierReference,
    searchText: [invoiceReference(number), supplierReference, order.reference, buyer.name, supplier.name, name].join(
      ' ',
    ),
    issuedOn,
    dueOn: dueOn ?? addDays(issuedOn, supplier.paymentDays),
    ...terms,
    ...storedTotals(terms, lines),
  });
  await insertRows(
    InvoiceLine,
    lines.map((line) => ({ ...line, invoiceId: invoice.id })),
  );
  await settleOrder(order);

  await recordInvoiceStep(actor, order, invoice, {
    action: 'invoiced',
    title: `Invoice from ${supplier.name}`,
    body: `${invoiceReference(invoice.number)} for ${order.reference}: ${displayMoney(invoice.payable, invoice.currency)}, due ${displayDay(invoice.dueOn)}.`,
  });
  return invoice;
}
