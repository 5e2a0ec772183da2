import { rfqLife } from '#domain/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { findRfq, rfqSide } from '../policy.js';

/** Locks a request for `action`. With a `version`, it must still be as the caller last saw it. */
export async function lockRfq(actor, id, action, version) {
  const rfq = await findRfq(actor, id, { lock: ROW_LOCK });
  assertAllowed(rfqLife, action, rfqSide(actor, rfq), rfq);
  if (version !== undefined && version !== rfq.version) {
    throw conflict('A colleague has changed this draft since you opened it.', { code: 'version_conflict' });
  }
  return rfq;
}
