import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Quote } from '#models/quotes.js';
import { announceChange } from '#platform/realtime/publish.js';
import { buyingSide } from '../policy.js';
import { everyoneOn, findSupplierIds } from '../suppliers.js';

/** Keeps a locked request's status and counts in step with its quotes and orders. */
export async function recordProgress(rfq, { quoteCount, orderedLineCount }) {
  rfq.set({ quoteCount, openLineCount: rfq.lineCount - orderedLineCount });
  if (ACTIVE_RFQ_STATUSES.includes(rfq.status))
    rfq.status = (orderedLineCount > 0 && 'ordered') || (quoteCount > 0 && 'quoted') || 'sent';
  await rfq.save();
  await announceChange(buyingSide(rfq), 'rfq', rfq.id);
}

/** They may be pricing it this minute. Those with a quote hear of it with that quote's outcome. */
async function tellThoseYetToQuote(rfq) {
  const waiting = await findSupplierIds({ rfqId: rfq.id, declinedAt: null });
  const quotes = await Quote.findAll({
    attributes: ['supplierCompanyId'],
    where: { rfqId: rfq.id, withdrawnAt: null },
  });
  await notify(
    { companyIds: waiting.filter((id) => !quotes.some(({ supplierCompanyId }) => supplierCompanyId === id)) },
    {
      kind: 'requests',
      title: `Request ${rfq.status}`,
      body: `${(await rfq.getBuyer()).name} takes no more quotes for ${rfq.reference}.`,
      linkedType: 'rfq',
      linkedId: rfq.id,
    },
  );
}

/** Marks a locked request `closed` or `cancelled`. */
export async function recordEnd(actor, rfq, status, reason) {
  await rfq.update({ status });
  await addToTimeline(rfq.id, actor, status, { reason });
  await announceChange(await everyoneOn(rfq), 'rfq', rfq.id);
  if (rfq.sentAt && rfq.openLineCount > 0) await tellThoseYetToQuote(rfq);
}
