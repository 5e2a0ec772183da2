import { todayIn } from '#domain/days.js';
import { convertMoney, parseMoney } from '#domain/money.js';
import { rateFor } from '#domain/rates.js';
import { Company } from '#models/accounts.js';
import { formatTotals, joinPhrases, joinSentences, MAX_ROWS } from './format.js';
import { describeSelection, describesRecord, PARTIAL_NOTE, selectRecords } from './selectRecords.js';

export const BY_CREATION_DAY = { label: 'made', getDay: ({ createdAt }, timeZone) => todayIn(timeZone, createdAt) };

/** Largest first, at the company's own rates. Returns null when a rate or an amount is missing. */
async function sortByAmount(actor, records, getAmount) {
  const company = await Company.findByPk(actor.companyId, { attributes: ['currency', 'rates'] });
  const amounts = records.map(getAmount);
  const isOneCurrency = new Set(amounts.map(({ currency }) => currency)).size === 1;
  if (amounts.some(({ amount, currency }) => !amount || !(isOneCurrency || rateFor(company, currency)))) return null;
  const values = amounts.map(({ amount, currency }) => {
    const minorUnits = parseMoney(amount, currency);
    const conversion = { from: currency, to: company.currency, rate: rateFor(company, currency) };
    return isOneCurrency ? minorUnits : convertMoney(minorUnits, conversion);
  });
  return [...records.keys()]
    .sort((first, second) => Number(values[second] - values[first]))
    .map((index) => records[index]);
}

async function pickRecords(actor, source, { records, state }, pick) {
  const { getDay } = state.dating ?? source.dating ?? {};
  const sortByDay = () =>
    records
      .toReversed()
      .sort((first, second) => getDay(first, actor.timeZone).localeCompare(getDay(second, actor.timeZone)));
  if (records.length < 2) return { picked: records };
  if (pick === 'latest' && getDay) return { picked: sortByDay().slice(-1), remark: 'The latest is below' };
  if (pick === 'earliest' && getDay) return { picked: sortByDay().slice(0, 1), remark: 'This is the earliest' };
  if (pick === 'largest' || pick === 'smallest') {
    const sorted = source.getAmount && (await sortByAmount(actor, records, state.getAmount ?? source.getAmount));
    if (sorted) return { picked: [sorted.at(pick === 'largest' ? 0 : -1)], remark: `This is the ${pick}` };
  }
  const ordered = state.isSoonestFirst ? sortByDay() : records;
  return {
    picked: ordered.slice(0, MAX_ROWS),
    remark: joinSentences(pick && 'I cannot rank them', records.length > MAX_ROWS && `Here are the first ${MAX_ROWS}`),
  };
}

function describeTotal(source, { records, state, isPartial }, filters) {
  const hasTotal = state.hasTotal || (filters.total && !filters.pick && source.getAmount);
  const mixesSides = new Set(records.map(({ side }) => side)).size > 1;
  if (!hasTotal || isPartial || mixesSides || records.length < 2) return null;
  const amounts = records.map(state.getAmount ?? source.getAmount);
  return amounts.every(({ amount }) => amount) && `Together they come to ${formatTotals(amounts)}`;
}

/** When nothing is in the period, or a described record is in another state, also selects without that filter. */
async function selectWithFallback(actor, source, filters) {
  const selection = await selectRecords(actor, source, filters);
  if (selection.count > 0 || !filters.state || !(filters.from || describesRecord(filters))) return { selection };
  const dropped = filters.from ? { from: undefined, to: undefined } : { state: undefined };
  const wider = await selectRecords(actor, source, { ...filters, ...dropped });
  return wider.count > 0 ? { selection: wider, emptySelection: selection } : { selection };
}

/**
 * A look-up that answers with the matching records of one list. Besides the fields that `selectRecords` reads, `source`
 * has `noun`, `listLink`, `presentRow(record)`, and optionally `getAmount(record)` and `readDetails(actor, record, filters)`.
 */
export const defineListLookup = (source) => ({
  description: source.description,
  filterNames: [
    'reference',
    'vessel',
    'names',
    'keywords',
    'details',
    ...(source.dating ? ['from', 'to', 'pick'] : []),
    ...(source.filtersBySize ? ['minDwt', 'maxDwt'] : []),
  ],
  stateNames: Object.keys(source.states),
  async run(actor, filters) {
    const { selection, emptySelection } = await selectWithFallback(actor, source, filters);
    const { picked, remark } = await pickRecords(actor, source, selection, filters.pick);
    const needsDetails = source.readDetails && (filters.details || picked.length === 1);
    const rows = [];
    for (const record of picked) {
      const row = source.presentRow(record, actor);
      rows.push({
        ...row,
        text: joinPhrases(row.text, needsDetails && (await source.readDetails(actor, record, filters))),
      });
    }
    const isNamedRecord = filters.reference && rows.length === 1;
    return {
      source: 'records',
      text: isNamedRecord
        ? `This is ${picked[0].reference}.`
        : joinSentences(
            emptySelection && describeSelection(emptySelection, source.noun),
            describeSelection(selection, source.noun),
            describeTotal(source, selection, filters),
            remark,
          ),
      rows,
      note: selection.isPartial ? PARTIAL_NOTE : undefined,
      links: rows.length === 1 ? [] : [source.listLink],
      unmatchedWords: selection.unmatchedWords,
    };
  },
});
