import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { emptyCompany } from '#features/accounts/commands/emptyCompany.js';
import { endOpenBanners } from '#features/banners/commands/endBanner.js';
import { endOpenCharters } from '#features/charter/commands/endOpenCharters.js';
import { endOpenFreight } from '#features/freight/commands/endOpenFreight.js';
import { endOpenQuotes } from '#features/quotes/commands/endOpenQuotes.js';
import { cancelRfq, closeRfq } from '#features/quotes/commands/endRfq.js';
import { Rfq } from '#models/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';

async function endOpenRequests(actor) {
  const where = { buyerCompanyId: actor.companyId, status: ['draft', ...ACTIVE_RFQ_STATUSES] };
  for (const { id, status } of await Rfq.findAll({ where, order: ['id'], lock: ROW_LOCK })) {
    await (status === 'ordered' ? closeRfq : cancelRfq)(actor, id, { reason: 'The buyer has left Hawser.' });
  }
}

/** For a company whose last user is going. Its orders, shipments and fixtures stay for the other side. */
export async function closeCompany(actor, company) {
  // First, so that no notice of what follows carries the old name.
  await emptyCompany(company);
  await endOpenRequests({ ...actor, companyName: company.name });
  await endOpenQuotes(company.id);
  await endOpenFreight(company.id);
  await endOpenCharters(company.id);
  await endOpenBanners(company.id);
}
