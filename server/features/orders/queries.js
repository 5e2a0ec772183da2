import { readTimeline } from '#features/timeline/timeline.js';
import { Order } from '#models/orders.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findPage, givenFilters, NEWEST_FIRST } from '#platform/http/paging.js';
import { findOrderLines } from './lines.js';
import { findDeliveryNotes, findInvoices } from './papers.js';
import { findOrder, orderSide, visibleOrders } from './policy.js';
import { presentDeliveryNote } from './presenters/deliveryNote.js';
import { presentInvoice } from './presenters/invoice.js';
import { ORDER_PARTS, presentOrderLine, presentOrderSummary } from './presenters/order.js';

export function listOrders(actor, { q, side, status, vesselId, rfqId, ...page }) {
  const where = [
    visibleOrders(actor),
    givenFilters({ status, vesselId, rfqId, ...(side && { [`${side}Id`]: actor.companyId }) }),
    containsWords(['orders.reference'], q),
  ];
  return findPage(Order, page, { where, include: ORDER_PARTS, order: NEWEST_FIRST }, (orders) =>
    orders.map((order) => presentOrderSummary(order, orderSide(actor, order))),
  );
}

export async function readOrder(actor, id) {
  const order = await findOrder(actor, id, { include: ORDER_PARTS });
  const side = orderSide(actor, order);
  const summary = presentOrderSummary(order, side);
  const invoices = side === 'crew' ? [] : await findInvoices({ orderId: id });
  return {
    ...summary,
    lines: (await findOrderLines(id)).map((line) => presentOrderLine(line, summary.currency)),
    deliveryNotes: (await findDeliveryNotes({ orderId: id })).map(presentDeliveryNote),
    invoices: invoices.map((invoice) => presentInvoice(invoice, order, side)),
    timeline: await readTimeline(id),
  };
}
