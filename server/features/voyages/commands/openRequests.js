import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { cancelRfq, closeRfq } from '#features/quotes/commands/endRfq.js';
import { Rfq } from '#models/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';

/** While these locks are held, nobody can quote on the requests or order from them. */
export const lockOpenRequests = (where) =>
  Rfq.findAll({ where: { ...where, status: ['draft', ...ACTIVE_RFQ_STATUSES] }, order: ['id'], lock: ROW_LOCK });

/** A request that has been ordered from can no longer be cancelled, and is closed instead. */
export async function endRequests(actor, rfqs, reason) {
  for (const { id, status } of rfqs) await (status === 'ordered' ? closeRfq : cancelRfq)(actor, id, { reason });
}
