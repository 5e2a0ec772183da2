import { literal, Op } from 'sequelize';
import { lowestBids } from '#domain/bids.js';
import { daysFromNow, todayIn } from '#domain/days.js';
import { FREIGHT_SERVICES, STALE_REQUEST_DAYS } from '#domain/freight.js';
import { convertMoney, formatMoney } from '#domain/money.js';
import { party } from '#features/accounts/presenter.js';
import { NOT_SUSPENDED } from '#features/accounts/queries.js';
import { FreightRequest, Shipment } from '#models/freight.js';
import { containsWords } from '#platform/database/textSearch.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { quoteQueries, shipmentParties } from './market.js';
import { assertQuotesFreight, findFreightRequest } from './policy.js';
import { presentFreightQuote, presentFreightRequest } from './presenter.js';

const SEARCHED = ['destinationName', 'originName', 'cargo', 'reference'];

// The condition of a partial index. With a bound value, SQLite would prepare the statement again on each call.
const IS_DECIDED = { [Op.ne]: literal("'open'") };

async function presentRequests(actor, requests) {
  const standingOf = await quoteQueries.standings(actor, requests);
  return requests.map((request) => presentFreightRequest(request, actor, standingOf(request)));
}

function listRequests(actor, { q, mode, ...page }, conditions) {
  const where = { [Op.and]: [conditions, containsWords(SEARCHED, q)], ...(mode && { mode }) };
  const options = { where, include: [party('shipper')], order: NEWEST_FIRST };
  return findRowPage(FreightRequest, page, options, (requests) => presentRequests(actor, requests));
}

export const listOwnRequests = (actor, { status, ...query }) =>
  listRequests(actor, query, { shipperId: actor.companyId, ...(status && { status }) });

function excludeStaleRequests(timeZone) {
  const cutoff = daysFromNow(-STALE_REQUEST_DAYS);
  return { [Op.or]: [{ createdAt: { [Op.gte]: cutoff } }, { readyDate: { [Op.gte]: todayIn(timeZone, cutoff) } }] };
}

/** A condition on requests: one view of a forwarder's inbox, or with none all that are open to it. */
export function inInbox({ companyId, timeZone }, view) {
  const hasQuoted = view === 'quoted' || view === 'decided';
  const conditions = [
    { status: view === 'decided' ? IS_DECIDED : 'open' },
    !hasQuoted && { shipperId: { [Op.ne]: companyId, ...NOT_SUSPENDED } },
    view === 'new' && excludeStaleRequests(timeZone),
    view && quoteQueries.bidOnBy(companyId, 'freight_requests.id', hasQuoted),
  ];
  return { [Op.and]: conditions.filter(Boolean) };
}

export async function listInbox(actor, { view, ...query }) {
  await assertQuotesFreight(actor);
  return listRequests(actor, query, inInbox(actor, view));
}

export async function readFreightRequest(actor, id) {
  const request = await findFreightRequest(actor, id, { include: [party('shipper')] });
  const [presented] = await presentRequests(actor, [request]);
  const where = { requestId: id, status: { [Op.ne]: 'cancelled' }, ...shipmentParties.involving(actor.companyId) };
  const shipment = await Shipment.findOne({ where, attributes: ['id'] });
  return { ...presented, shipmentId: shipment?.id ?? null };
}

export async function compareQuotes(actor, requestId, query) {
  const request = await findFreightRequest(actor, requestId);
  return quoteQueries.compare(actor, await quoteQueries.visibleBids(actor, request), query, {
    convert: ({ price, currency }, exchange) => convertMoney(price, { from: currency, ...exchange }),
    present(rows, currency) {
      const live = rows.filter(({ isLive }) => isLive);
      const cheapest = lowestBids(live, ({ worth }) => worth);
      const fastest = lowestBids(live, ({ bid }) => bid.transitDays);
      const offered = FREIGHT_SERVICES.filter((service) => live.some(({ bid }) => bid.includes.includes(service)));
      return rows.map((row) => ({
        ...presentFreightQuote(row.bid, request, actor),
        convertedPrice: row.worth === null ? null : formatMoney(row.worth, currency),
        isCheapest: cheapest.includes(row),
        isFastest: fastest.includes(row),
        // What another live quote includes and this one does not.
        lacks: offered.filter((service) => !row.bid.includes.includes(service)),
      }));
    },
  });
}
