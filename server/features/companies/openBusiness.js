import { bannerStatus } from '#domain/banners.js';
import { charterOfferLife } from '#domain/charter.js';
import { hasExpired } from '#domain/expiry.js';
import { freightQuoteLife } from '#domain/freight.js';
import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { User } from '#models/accounts.js';
import { Banner } from '#models/banners.js';
import { CharterListing, CharterOffer, CharterRequest, Fixture } from '#models/charter.js';
import { FreightQuote } from '#models/freight.js';
import { Order } from '#models/orders.js';
import { Quote } from '#models/quotes.js';
import { HAS_OPEN_LINES, Rfq } from '#models/rfqs.js';

async function listReferences(model, where) {
  const records = await model.findAll({ where, attributes: ['reference'], order: ['reference'], raw: true });
  return records.map(({ reference }) => reference);
}

async function listLiveQuotes(supplierCompanyId) {
  const quotes = await Quote.findAll({ where: { supplierCompanyId, status: 'sent' }, include: 'rfq' });
  return quotes
    .filter(({ validUntil, rfq }) => !hasExpired(validUntil, rfq.timeZone))
    .map(({ rfq }) => `your quote for ${rfq.reference}`);
}

async function listLiveBids(model, life, bidderId) {
  const bids = await model.findAll({ where: { bidderId, status: life.live }, include: 'request' });
  return bids.filter(life.isLive).map(({ request }) => `your ${life.noun} for ${request.reference}`);
}

async function listOpenListings(ownerId) {
  const listings = await CharterListing.findAll({ where: { ownerId, status: 'open' }, include: 'vessel' });
  return listings.map(({ vessel }) => `the listing of ${vessel.name}`);
}

async function listOpenBanners(supplierId) {
  const banners = await Banner.findAll({ where: { supplierId }, order: ['reference'] });
  return banners.filter((banner) => bannerStatus(banner) !== 'ended').map(({ reference }) => reference);
}

async function listCrewAccounts(companyId) {
  const crew = await User.findAll({ where: { companyId, companyRole: 'crew' }, attributes: ['name'] });
  return crew.map(({ name }) => `the crew account of ${name}`);
}

// Requests and bids are read before the deals that they become, so a deal that commits in between is not missed.
const OPEN_BUSINESS_QUERIES = {
  owner: async (companyId) => [
    await listReferences(Rfq, {
      buyerCompanyId: companyId,
      status: ACTIVE_RFQ_STATUSES,
      ...HAS_OPEN_LINES,
    }),
    await listLiveBids(CharterOffer, charterOfferLife, companyId),
    await listOpenListings(companyId),
    await listReferences(Order, { buyerId: companyId, status: OPEN_ORDER_STATUSES }),
    await listReferences(Fixture, { ownerId: companyId, status: 'fixed' }),
    await listCrewAccounts(companyId),
  ],
  supplier: async (companyId) => [
    await listLiveQuotes(companyId),
    await listReferences(Order, { supplierId: companyId, status: OPEN_ORDER_STATUSES }),
    await listOpenBanners(companyId),
  ],
  // Shipments need no particular role, so they stay reachable.
  forwarder: async (companyId) => [await listLiveBids(FreightQuote, freightQuoteLife, companyId)],
  charterer: async (companyId) => [
    await listReferences(CharterRequest, { chartererId: companyId, status: 'open' }),
    await listReferences(Fixture, { chartererId: companyId, status: 'fixed' }),
  ],
};

/** Names, in the user's words, each open record that `companyId` can act on only while it has `role`. */
export const listOpenBusiness = async (companyId, role) => (await OPEN_BUSINESS_QUERIES[role](companyId)).flat();
