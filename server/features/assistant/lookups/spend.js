import { sectionTitle } from '#domain/catalogueSections.js';
import { countOf } from '#domain/countOf.js';
import { sum } from '#domain/decimal.js';
import { displayMoney, parseMoney } from '#domain/money.js';
import { readRoute } from './api.js';
import { MAX_VESSELS_READ, VESSEL_LIMIT_NOTE, VESSEL_SOURCE } from './fleet.js';
import { formatTotals, joinLimited, joinSentences, MAX_ROWS } from './format.js';
import { selectRecords } from './selectRecords.js';

const OTHER_SECTIONS = { charges: 'Charges and tax', uncoded: 'Items without a code' };

export const formatSection = (category) => OTHER_SECTIONS[category] ?? sectionTitle(category);

const compareAmounts = (first, second) => Number(second.amount - first.amount);

function describeSections(spends, currency) {
  const amounts = new Map();
  for (const { category, amount } of spends.flatMap(({ sections }) => sections)) {
    amounts.set(category, (amounts.get(category) ?? 0n) + parseMoney(amount, currency));
  }
  const texts = [...amounts]
    .map(([category, amount]) => ({ title: formatSection(category), amount }))
    .sort(compareAmounts)
    .map(({ title, amount }) => `${title} ${displayMoney(amount, currency)}`);
  return texts.length > 0 && `By section: ${joinLimited(texts, 5)}`;
}

export const spend = {
  description: 'What a buyer spent in the last twelve months, by vessel and by catalogue section, in its own currency.',
  filterNames: ['vessel'],
  async run(actor, { vessel, names = [], keywords = [] }) {
    const { records, count } = await selectRecords(actor, VESSEL_SOURCE, { vessel });
    if (count === 0) return { source: 'records', text: 'I found no such vessel in your fleet.', rows: [] };
    const { currency } = actor;
    const scope =
      count > MAX_VESSELS_READ ? `${MAX_VESSELS_READ} of your ${countOf(count, 'vessel')}` : (vessel ?? 'your fleet');
    const spends = [];
    for (const { id, name } of records.slice(0, MAX_VESSELS_READ)) {
      const vesselSpend = await readRoute(actor, '/vessels/:id/spend', { id });
      spends.push({ ...vesselSpend, id, name, amount: parseMoney(vesselSpend.total, currency) });
    }
    const total = displayMoney(sum(spends.map(({ amount }) => amount)), currency);
    const unconverted = spends.flatMap((vesselSpend) => vesselSpend.unconverted);
    return {
      source: 'records',
      text: joinSentences(
        `In the last twelve months you ordered ${total} for ${scope}, with charges and tax`,
        unconverted.length > 0 && `A further ${formatTotals(unconverted)} has no exchange rate`,
        describeSections(spends, currency),
      ),
      rows: spends
        .sort(compareAmounts)
        .slice(0, MAX_ROWS)
        .map(({ id, name, amount }) => ({
          title: name,
          text: displayMoney(amount, currency),
          link: { screen: 'Vessel', params: { id } },
        })),
      note: count > MAX_VESSELS_READ ? VESSEL_LIMIT_NOTE : undefined,
      unmatchedWords: [...names, ...keywords],
    };
  },
};
