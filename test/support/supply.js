// The steps from a request to an invoice, through the API, with defaults for what a test does not care about.
import { addDays, todayIn } from '#domain/days.js';
import { createOwner, createSupplier } from './accounts.js';
import { createVessel } from './vessels.js';

export const inDays = (count) => addDays(todayIn('UTC'), count);

/** A free-text line for each quantity. */
export const linesOf = (quantities) =>
  quantities.map((qty, index) => ({ description: `Deck stores, item ${index + 1}`, qty, unit: 'piece' }));

export async function draftRequest(owner, fields) {
  const vesselId = fields?.vesselId ?? (await createVessel(owner)).id;
  return owner.post('/rfqs', {
    vesselId,
    port: 'SGSIN',
    requiredBy: inDays(14),
    lines: linesOf(['10', '4']),
    ...fields,
  });
}

export const sendRequest = async (owner, fields) => owner.post(`/rfqs/${(await draftRequest(owner, fields)).id}/send`);

export const linkCodeOf = ({ invitationLink }) => invitationLink.split('/').pop();

/** `prices` has one for each line of the request, with null for "not available". */
export const quoteFields = (rfq, prices = rfq.lines.map(() => '12.50'), fields) => ({
  currency: 'USD',
  validUntil: inDays(7),
  leadDays: 2,
  lines: rfq.lines.map(({ id }, index) => ({
    rfqLineId: id,
    available: prices[index] !== null,
    unitPrice: prices[index],
  })),
  ...fields,
});

export const sendQuote = (supplier, rfq, prices, fields) =>
  supplier.post(`/rfqs/${rfq.id}/quotes`, quoteFields(rfq, prices, fields));

/** A placed order, with new companies unless `owner` and `supplier` are given. `request` and `quote` add fields. */
export async function placeOrder({ owner, supplier, quantities, prices, request, quote: terms } = {}) {
  owner ??= await createOwner();
  supplier ??= await createSupplier();
  const rfq = await sendRequest(owner, {
    invitedSupplierIds: [supplier.company.id],
    ...(quantities && { lines: linesOf(quantities) }),
    ...request,
  });
  const quote = await sendQuote(supplier, rfq, prices, terms);
  return { owner, supplier, rfq, quote, order: await owner.post(`/quotes/${quote.id}/accept`) };
}

/** With no `quantities`, all that was ordered. */
export const deliveryFields = (order, quantities = order.lines.map(({ qty }) => qty)) => ({
  date: inDays(0),
  lines: quantities.map((qtyDelivered, index) => ({ rfqLineId: order.lines[index].rfqLineId, qtyDelivered })),
});

export const deliver = (supplier, order, quantities) =>
  supplier.post(`/orders/${order.id}/delivery-notes`, deliveryFields(order, quantities));

export const invoiceNote = (supplier, note) =>
  supplier.post(`/orders/${note.orderId}/invoices`, { deliveryNoteId: note.id });
