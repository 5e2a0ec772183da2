import { displayLocalTime } from '#domain/days.js';
import { isAtRisk } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { quoteLife, quoteStanding } from '#domain/quotes.js';
import { notify } from '#features/notifications/notify.js';
import { Quote } from '#models/quotes.js';
import { announceChange } from '#platform/realtime/publish.js';

/** Each supplier with a quote that can still be accepted on one of these requests, and that request. */
async function findQuoting(requests) {
  const open = new Map(requests.filter(({ openLineCount }) => openLineCount > 0).map((rfq) => [rfq.id, rfq]));
  const quotes = await Quote.findAll({ where: { rfqId: [...open.keys()], isLatest: true }, order: ['createdAt'] });
  const isLive = (quote) => !quoteLife.refusal('accept', 'buyer', quoteStanding(quote, open.get(quote.rfqId).timeZone));
  return quotes.filter(isLive).map(({ supplierCompanyId, rfqId }) => [supplierCompanyId, open.get(rfqId)]);
}

/** One notice for each supplier, which opens what matters most to it: an order at risk, another order, or a request. */
export async function tellSuppliers({ call, orders = [], requests = [] }, { title, body }) {
  const notices = new Map();
  for (const [supplierId, { id, reference }] of await findQuoting(requests)) {
    notices.set(supplierId, {
      kind: 'requests',
      linkedType: 'rfq',
      linkedId: id,
      body: `${body} You quoted on ${reference}.`,
    });
  }
  for (const order of orders.toSorted((one, other) => isAtRisk(one, call) - isAtRisk(other, call))) {
    const effect = isAtRisk(order, call) ? `${order.reference} will miss the ship.` : `See ${order.reference}.`;
    notices.set(order.supplierId, {
      kind: 'orders',
      linkedType: 'order',
      linkedId: order.id,
      body: `${body} ${effect}`,
    });
  }
  for (const [supplierId, notice] of notices) await notify({ companyIds: [supplierId] }, { title, ...notice });
  await announceChange({ companyIds: [...notices.keys()] }, 'vessel', call.vesselId);
}

/** It leaves out berth and agent, which a supplier without an order may not see. */
export function describeMove(vessel, before, { port, eta, etd }) {
  const place = port === before.port ? portName(port) : `${portName(port)} instead of ${portName(before.port)}`;
  return {
    title: `Port call moved: ${vessel.name}`,
    body: `${place}, ETA ${displayLocalTime(eta)}, ETD ${displayLocalTime(etd)}.`,
  };
}
