import { countryName } from '#domain/countries.js';
import { addDays, displayDay, todayIn } from '#domain/days.js';
import { invoiceLineAmount, invoiceReference } from '#domain/invoices.js';
import { displayMoney } from '#domain/money.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { findDeliveryNotes, findInvoices, sumByLine } from '#features/orders/papers.js';
import { lockOrder } from '#features/orders/policy.js';
import { storedTotals } from '#features/quotes/totals.js';
import { Invoice, InvoiceLine } from '#models/invoices.js';
import { nextNumber } from '#platform/database/counters.js';
import { insertRows } from '#platform/database/plainRows.js';
import { conflict, invalidField } from '#platform/errors.js';

const partyOnInvoice = ({ id, name, address, countryCode, taxNumber }) => ({
  id,
  name,
  address,
  countryName: countryName(countryCode),
  taxNumber,
});

async function invoiceLines(order, note, earlierInvoices) {
  const prices = new Map((await findOrderLines(order.id)).map(({ position, unitPrice }) => [position, unitPrice]));
  const invoicedBefore = sumByLine(earlierInvoices, 'qty');
  return note.lines.map(({ position, rfqLineId, qtyDelivered }) => {
    const line = { position, rfqLineId, qty: qtyDelivered, unitPrice: prices.get(position) };
    return { ...line, amount: invoiceLineAmount({ ...line, qtyInvoicedBefore: invoicedBefore(line) }, order.currency) };
  });
}

export async function issueInvoice(actor, orderId, { id, deliveryNoteId, supplierReference }) {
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
  const [buyer, supplier] = [await order.getBuyer(), await order.getSupplier()];
  const issuedOn = todayIn(supplier.timeZone);
  const invoice = await Invoice.create({
    id,
    number: await nextNumber(`${supplier.id}:invoice`),
    orderId,
    deliveryNoteId,
    buyerId: buyer.id,
    supplierId: supplier.id,
    parties: {
      buyer: partyOnInvoice(buyer),
      supplier: { ...partyOnInvoice(supplier), bankDetails: supplier.bankDetails },
    },
    supplierReference,
    issuedOn,
    dueOn: addDays(issuedOn, supplier.paymentDays),
    ...terms,
    ...storedTotals(terms, lines),
  });
  await insertRows(
    InvoiceLine,
    lines.map((line) => ({ ...line, invoiceId: invoice.id })),
  );
  await settleOrder(order);

  const reference = invoiceReference(invoice.number);
  await recordStep(actor, order, {
    action: 'invoiced',
    details: { reference },
    kind: 'invoices',
    title: `Invoice from ${supplier.name}`,
    body: `${reference} for ${order.reference}: ${displayMoney(invoice.payable, invoice.currency)}, due ${displayDay(invoice.dueOn)}.`,
    linkedType: 'invoice',
    linkedId: invoice.id,
  });
  return invoice;
}
