import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { announceChange } from '#platform/realtime/publish.js';
import { buyingSide } from '../policy.js';
import { everyoneOn } from '../suppliers.js';

/** Keeps a locked request's status and counts in step with its quotes and orders. */
export async function recordProgress(rfq, { quoteCount, orderedLineCount }) {
  rfq.set({ quoteCount, openLineCount: rfq.lineCount - orderedLineCount });
  if (ACTIVE_RFQ_STATUSES.includes(rfq.status))
    rfq.status = (orderedLineCount > 0 && 'ordered') || (quoteCount > 0 && 'quoted') || 'sent';
  await rfq.save();
  await announceChange(buyingSide(rfq), 'rfq', rfq.id);
}

/** Marks a locked request `closed` or `cancelled`. */
export async function recordEnd(actor, rfq, status, reason) {
  await rfq.update({ status });
  await addToTimeline(rfq.id, actor, status, { reason });
  await announceChange(await everyoneOn(rfq), 'rfq', rfq.id);
}
