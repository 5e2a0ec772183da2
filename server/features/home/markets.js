import { buildMarketFilter } from '#features/charter/availability.js';
import { summariseCharter } from '#features/charter/summary.js';
import { quotesFreight } from '#features/freight/policy.js';
import { summariseFreight } from '#features/freight/summary.js';
import { CharterListing } from '#models/charter.js';
import { countRows } from '#platform/database/plainRows.js';
import { asOne } from './needs.js';

/** Any company may ship. */
export async function summariseShipping(actor) {
  const { counts, needs } = await summariseFreight(actor);
  return { counts: { shipments: counts.shipments }, needs };
}

export async function summariseForwarding(actor) {
  const {
    counts: { toQuote, quotesSent, ...own },
    needs,
  } = await summariseFreight(actor);
  if (!(await quotesFreight(actor))) return { counts: own, needs };
  return { counts: { ...own, toQuote, quotes: quotesSent }, needs: [...needs, ...asOne('freight_to_quote', toQuote)] };
}

export async function summariseOffers(actor) {
  const { counts, needs } = await summariseCharter(actor);
  return { counts: { offers: counts.offersSent }, needs };
}

export async function summariseChartering(actor) {
  const {
    counts: { requests, offersReceived, fixtures },
    needs,
  } = await summariseCharter(actor);
  const listings = await countRows(CharterListing, { where: buildMarketFilter({}) });
  return { counts: { requests, offers: offersReceived, fixtures, listings }, needs };
}
