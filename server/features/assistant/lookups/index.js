import { ApiError } from '#platform/errors.js';
import { catalogue } from './catalogue.js';
import { charterListings, charterMarket, charterOffers, charterRequests, fixtures } from './charter.js';
import { colleagues, profile, ratings, suppliers } from './companies.js';
import { portCalls, vessels } from './fleet.js';
import { freightInbox, freightRequests, shipments } from './freight.js';
import { invoices } from './invoices.js';
import { orders } from './orders.js';
import { freightQuoteOutcomes, quoteOutcomes } from './outcomes.js';
import { quotes } from './quotes.js';
import { inbox, requests } from './requests.js';
import { leaderboard, points, referral } from './rewards.js';
import { spend } from './spend.js';
import { banners, consultations, notifications, tickets } from './support.js';
import { overdue, today } from './today.js';
import { charterTotals, freightTotals, goodsTotals, orderTotals } from './totals.js';

/** Which look-ups are of use to whom. This only shortens a model's tool list: the routes' policies decide access. */
const LOOKUPS_BY_AUDIENCE = {
  everyone: {
    today,
    overdue,
    catalogue,
    points,
    leaderboard,
    referral,
    tickets,
    consultations,
    notifications,
    profile,
  },
  office: { shipments, freightRequests, freightTotals, colleagues, ratings },
  crew: { orders, requests, vessels, portCalls },
  owner: {
    ...{ orders, requests, quotes, invoices, vessels, portCalls, spend, orderTotals, goodsTotals, suppliers },
    ...{ charterMarket, charterListings, charterOffers, fixtures, charterTotals },
  },
  supplier: { inbox, quoteOutcomes, orders, invoices, orderTotals, goodsTotals, banners },
  forwarder: { freightInbox, freightQuoteOutcomes },
  charterer: { charterRequests, charterListings, fixtures, charterTotals },
};

const LOOKUPS = Object.assign({}, ...Object.values(LOOKUPS_BY_AUDIENCE));

/** Look-ups by name, each `{description, stateNames?, run(actor, filters)}`. */
export const getLookupsFor = (audiences) =>
  Object.assign({}, ...audiences.map((audience) => LOOKUPS_BY_AUDIENCE[audience]));

/** Returns an answer with `unmatchedWords`, the keywords that had no effect. A route's 4xx becomes a refusal. */
export async function runLookup(actor, name, filters) {
  try {
    return {
      unmatchedWords: [...(filters.names ?? []), ...(filters.keywords ?? [])],
      ...(await LOOKUPS[name].run(actor, filters)),
    };
  } catch (error) {
    if (!(error instanceof ApiError) || error.status >= 500) throw error;
    return {
      source: 'rules',
      text: `I cannot look that up for you. ${error.message}`,
      unmatchedWords: filters.keywords ?? [],
    };
  }
}
