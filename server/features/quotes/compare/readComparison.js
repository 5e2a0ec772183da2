import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { presentRfqLine, presentRfqPortCall, presentRfqSummary } from '#features/rfqs/presenter.js';
import { forbidden } from '#platform/errors.js';
import { listLiveOrders, withOrderIds } from '../liveOrders.js';
import { COMPARED_PARTS, compareQuotes } from './compareQuotes.js';
import { asTableCell, presentWeighed } from './presenter.js';

/** All that the buyer's table shows, in one answer. */
export async function readComparison(actor, rfqId) {
  const rfq = await findRfq(actor, rfqId, { include: COMPARED_PARTS });
  if (rfqSide(actor, rfq) !== 'buyer') throw forbidden('Only the buyer compares quotes.');
  const { requestedLines, weighed, verdict } = await compareQuotes(rfq);
  const orders = await listLiveOrders({ rfqId });
  return {
    id: rfq.id,
    request: { ...presentRfqSummary(rfq, 'buyer'), portCall: presentRfqPortCall(rfq, 'buyer') },
    lines: await withOrderIds(requestedLines.map(presentRfqLine), orders),
    quotes: await presentWeighed(weighed, rfq, asTableCell),
    orders,
    ...verdict,
  };
}
