import { literal, Op } from 'sequelize';
import { CATALOGUE_SECTIONS } from '#domain/catalogueSections.js';
import { countOf } from '#domain/countOf.js';
import { formatMoney } from '#domain/money.js';
import { OrderLine } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';
import { sql } from '#platform/database/sql.js';
import { office } from '#platform/http/policies.js';
import { stemText } from '../language/words.js';
import { FIXTURE_SOURCE } from './charter.js';
import { formatTotals, joinPhrases, joinSentences, MAX_ROWS } from './format.js';
import { SHIPMENT_SOURCE } from './freight.js';
import { getCounterparty, ORDER_SOURCE } from './orders.js';
import { buildStemFilter, describeSelection, PARTIAL_NOTE, selectRecords } from './selectRecords.js';
import { formatSection } from './spend.js';

const SECTION_SQL = `COALESCE(substr("itemCode", 1, 2), 'uncoded')`;

function selectLiveRecords(actor, source, filters) {
  // Crew may list orders, but get them without the amounts that are summed here.
  office().enforce(actor, { writes: false });
  const states = { live: { includes: ({ status }) => status !== 'cancelled' } };
  // Whole records are summed, so a keyword must not select an order by one of its lines.
  return selectRecords(
    actor,
    { ...source, states, defaultStates: ['live'], lines: null },
    { ...filters, state: 'live' },
  );
}

const describeExclusions = ({ noun }, { isPartial }) =>
  joinPhrases(`Cancelled ${noun}s are left out.`, isPartial && PARTIAL_NOTE);

/** Sums the records of `source` for each side in `verbsBySide`, and for each trading partner. */
const defineTotalsLookup = ({ description, source, verbsBySide, getPartner, basis }) => ({
  description,
  filterNames: ['vessel', 'names', 'from', 'to'],
  async run(actor, filters) {
    const selection = await selectLiveRecords(actor, source, filters);
    const valued = selection.records.filter((record) => source.getAmount(record).amount);
    const isIncomplete = selection.isPartial || valued.length < selection.records.length;
    const sumRecords = (records) => formatTotals(records.map(source.getAmount));
    const sideTotals = Object.entries(verbsBySide).map(([side, verb]) => {
      const records = valued.filter((record) => record.side === side);
      return (
        records.length > 0 && joinPhrases(`You ${verb}`, isIncomplete && 'at least', `${sumRecords(records)}, ${basis}`)
      );
    });
    const partners = new Map(valued.map(getPartner).map((company) => [company.id, company]));
    return {
      source: 'records',
      text: joinSentences(describeSelection(selection, source.noun), ...sideTotals),
      rows: [...partners.values()]
        .map((company) => ({ company, records: valued.filter((record) => getPartner(record).id === company.id) }))
        .sort((first, second) => second.records.length - first.records.length)
        .slice(0, MAX_ROWS)
        .map(({ company, records }) => ({
          title: company.name,
          text: `${countOf(records.length, source.noun)}, ${sumRecords(records)}.`,
          link: { screen: 'Company', params: { id: company.id } },
        })),
      note: describeExclusions(source, selection),
      unmatchedWords: selection.unmatchedWords,
    };
  },
});

export const orderTotals = defineTotalsLookup({
  description: 'The value of orders bought or sold in any period, in each currency and for each trading partner.',
  source: ORDER_SOURCE,
  verbsBySide: { buyer: 'ordered', supplier: 'sold' },
  getPartner: getCounterparty,
  basis: 'with charges and tax',
});

export const freightTotals = defineTotalsLookup({
  description: 'The value of freight bought as a shipper or sold as a forwarder, in any period and for each partner.',
  source: SHIPMENT_SOURCE,
  verbsBySide: { shipper: 'bought freight for', forwarder: 'sold freight for' },
  getPartner: ({ side, shipper, forwarder }) => (side === 'shipper' ? forwarder : shipper),
  basis: 'at the agreed prices',
});

export const charterTotals = defineTotalsLookup({
  description: 'The estimated value of fixtures, as owner or charterer, in any period and for each partner.',
  source: FIXTURE_SOURCE,
  verbsBySide: { charterer: 'chartered in for', owner: 'chartered out for' },
  getPartner: ({ side, owner, charterer }) => (side === 'owner' ? charterer : owner),
  basis: 'as estimated from the rates',
});

/** A condition on order lines: each of `stems` is in the description, or all are in the section's title. */
function buildGoodsFilter(stems) {
  const sections = CATALOGUE_SECTIONS.filter(({ title }) => stems.every((stem) => stemText(title).includes(stem)));
  const sectionFilters = sections.map(({ category }) => sql`${literal(SECTION_SQL)} = ${category}`);
  return { [Op.or]: [{ [Op.and]: stems.map(buildStemFilter) }, ...sectionFilters] };
}

/** The line amounts of `orders`, which a route has already returned to this user, as `{category, amount, currency}`. */
async function sumLinesBySection(orders, keywords) {
  const currencies = new Map(orders.map(({ id, currency }) => [id, currency]));
  const sums = await findRows(OrderLine, {
    where: {
      orderId: [...currencies.keys()],
      ...(keywords.length > 0 && buildGoodsFilter(keywords.flatMap(stemText))),
    },
    attributes: ['orderId', [literal(SECTION_SQL), 'category'], [literal('SUM(amount)'), 'amount']],
    group: ['orderId', literal(SECTION_SQL)],
  });
  return sums.map(({ orderId, category, amount }) => {
    const currency = currencies.get(orderId);
    return { category, currency, amount: formatMoney(amount, currency) };
  });
}

export const goodsTotals = {
  description: 'The value of order lines in any period by catalogue section, for all goods or for those in `keywords`.',
  filterNames: ['vessel', 'names', 'keywords', 'from', 'to'],
  async run(actor, { keywords = [], ...filters }) {
    const selection = await selectLiveRecords(actor, ORDER_SOURCE, filters);
    const sums = await sumLinesBySection(selection.records, keywords);
    const lines = joinPhrases('lines', keywords.length > 0 && `for “${keywords.join(' ')}”`);
    const categories = [...new Set(sums.map(({ category }) => category))].sort();
    return {
      source: 'records',
      text: joinSentences(
        describeSelection(selection, 'order'),
        sums.length > 0 && `Their ${lines} come to ${formatTotals(sums)}, before charges and tax`,
        sums.length === 0 && selection.count > 0 && `They have no ${lines}`,
      ),
      rows: categories.map((category) => ({
        title: formatSection(category),
        text: formatTotals(sums.filter((entry) => entry.category === category)),
      })),
      note: joinPhrases('A line without a code is in no section.', describeExclusions(ORDER_SOURCE, selection)),
      unmatchedWords: [],
    };
  },
};
