import { rfqLife } from '#domain/rfqs.js';
import { recordEnd } from '#features/rfqs/commands/recordProgress.js';
import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { settleRequest } from './settleRequest.js';

const endRfq =
  (action, status) =>
  async (actor, id, { reason }) => {
    const rfq = await findRfq(actor, id, { lock: ROW_LOCK });
    assertAllowed(rfqLife, action, rfqSide(actor, rfq), rfq);
    await recordEnd(actor, rfq, status, reason);
    await settleRequest(rfq);
    return rfq;
  };

export const cancelRfq = endRfq('cancel', 'cancelled');

export const closeRfq = endRfq('close', 'closed');
