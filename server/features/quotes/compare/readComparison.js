import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { presentRfqLine, presentRfqSummary } from '#features/rfqs/presenter.js';
import { OrderLine } from '#models/orders.js';
import { forbidden } from '#platform/errors.js';
import { listLiveOrders } from '../liveOrders.js';
import { COMPARED_PARTS, compareQuotes } from './compareQuotes.js';
import { asTableCell, presentWeighed } from './presenter.js';

async function findOrderIdsByLine(orders) {
  const lines = await OrderLine.findAll({
    where: { orderId: orders.map(({ id }) => id) },
    attributes: ['rfqLineId', 'orderId'],
    raw: true,
  });
  return new Map(lines.map(({ rfqLineId, orderId }) => [rfqLineId, orderId]));
}

/** All that the buyer's table shows, in one answer. */
export async function readComparison(actor, rfqId) {
  const rfq = await findRfq(actor, rfqId, { include: COMPARED_PARTS });
  if (rfqSide(actor, rfq) !== 'buyer') throw forbidden('Only the buyer compares quotes.');
  const { requestedLines, weighed, verdict } = await compareQuotes(rfq);
  const orders = await listLiveOrders({ rfqId });
  const orderIds = await findOrderIdsByLine(orders);
  return {
    id: rfq.id,
    request: presentRfqSummary(rfq, 'buyer'),
    lines: requestedLines.map((line) => ({ ...presentRfqLine(line), orderId: orderIds.get(line.id) })),
    quotes: await presentWeighed(weighed, rfq, asTableCell),
    orders,
    ...verdict,
  };
}
