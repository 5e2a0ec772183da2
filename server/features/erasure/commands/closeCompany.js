import { emptyCompany } from '#features/accounts/commands/emptyCompany.js';
import { endOpenBanners } from '#features/banners/commands/endBanner.js';
import { endOpenCharters } from '#features/charter/commands/endOpenCharters.js';
import { endOpenFreight } from '#features/freight/commands/endOpenFreight.js';
import { endOpenQuotes } from '#features/quotes/commands/endOpenQuotes.js';
import { endRequests, lockOpenRequests } from '#features/voyages/commands/openRequests.js';

/** For a company whose last user is going. Its orders, shipments and fixtures stay for the other side. */
export async function closeCompany(actor, company) {
  // First, so that no notice of what follows carries the old name.
  await emptyCompany(company);
  const requests = await lockOpenRequests({ buyerCompanyId: company.id });
  await endRequests({ ...actor, companyName: company.name }, requests, 'The buyer has left Hawser.');
  await endOpenQuotes(company.id);
  await endOpenFreight(company.id);
  await endOpenCharters(company.id);
  await endOpenBanners(company.id);
}
