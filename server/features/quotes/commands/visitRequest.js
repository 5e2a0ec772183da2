import { quoteStanding } from '#domain/quotes.js';
import { rfqLife } from '#domain/rfqs.js';
import { noteDeclined, noteOpened } from '#features/rfqs/commands/supplierStanding.js';
import { RfqSupplier } from '#models/rfqs.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { lockRfqAsSupplier } from '../policy.js';
import { findLatestQuote } from '../queries.js';

export const openRequest = async (actor, id) => noteOpened(await lockRfqAsSupplier(actor, id), actor.companyId);

export async function declineRequest(actor, id, { reason }) {
  const rfq = await lockRfqAsSupplier(actor, id);
  assertAllowed(rfqLife, 'quote', 'supplier', rfq);
  const quote = await findLatestQuote(id, actor.companyId);
  const { expired, withdrawn } = quote ? quoteStanding(quote, rfq.timeZone) : { withdrawn: true };
  if (!expired && !withdrawn) throw conflict('You have a quote on this request. Withdraw it first.');
  const standing = await RfqSupplier.findOne({ where: { rfqId: id, supplierId: actor.companyId } });
  if (standing?.declinedAt) throw conflict('You have already declined this request.');
  await noteDeclined(actor, rfq, reason);
}
