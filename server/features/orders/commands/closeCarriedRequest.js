import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { closeRfq } from '#features/quotes/commands/endRfq.js';

/** Closes the locked `rfq` if all of its `lines` that are on no live order have been carried over. */
export async function closeCarriedRequest(actor, rfq, lines) {
  const isRestCarried = lines.some(({ carriedOver }) => carriedOver) && lines.every(({ ordered }) => ordered);
  if (isRestCarried && ACTIVE_RFQ_STATUSES.includes(rfq.status)) {
    await closeRfq(actor, rfq.id, { reason: 'Its open lines were carried over to another request.' });
  }
}
