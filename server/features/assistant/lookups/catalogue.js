import { CATALOGUE_SECTIONS, sectionTitle } from '#domain/catalogueSections.js';
import { countOf } from '#domain/countOf.js';
import { isStarterCode, itemCodeLabel } from '#domain/itemCodes.js';
import { stemText } from '../language/words.js';
import { readRoute } from './api.js';
import { joinLimited, joinSentences } from './format.js';

const ITEMS_SHOWN = 5;
const STARTER_CODE_NOTE = 'A code with a letter is Hawser’s own, not an IMPA code';
const PRICE_NOTE = 'Prices and stock come with suppliers’ quotes';

// Only buyers have the Catalogue screen.
const getCatalogueLink = (actor, params) =>
  actor.roles.includes('owner') ? { screen: 'Catalogue', params } : undefined;

async function describeSections(actor) {
  const { items } = await readRoute(actor, '/catalogue/sections');
  const itemCount = items.reduce((total, { count }) => total + count, 0);
  const titles = items.map(({ category, title }) => `${category} ${title}`);
  return {
    source: 'catalogue',
    text: `The catalogue has ${countOf(itemCount, 'item')} in ${countOf(items.length, 'section')}: ${joinLimited(titles, 40)}.`,
    note: `The sections are the trade’s usual ones. ${STARTER_CODE_NOTE}. ${PRICE_NOTE}.`,
    links: [getCatalogueLink(actor)].filter(Boolean),
  };
}

export const catalogue = {
  description:
    'Searches the catalogue of ship stores for the name, size or code in `keywords`. It has no prices or stock.',
  filterNames: ['keywords'],
  async run(actor, { keywords = [], limit = ITEMS_SHOWN }) {
    const q = keywords.join(' ');
    if (!q) return describeSections(actor);
    const section = CATALOGUE_SECTIONS.find(({ title }) => stemText(title).join() === stemText(q).join());
    const query = section ? { category: section.category } : { q };
    const linkParams = section ? { shelf: section.category } : { q };
    const {
      items,
      total,
      understood,
      corrected,
      ignored = [],
    } = await readRoute(actor, '/catalogue', { ...query, pageSize: limit });
    if (total === 0) {
      const text = `The catalogue has nothing for “${q}”. A request can still have it, as a typed line with its description.`;
      return { source: 'catalogue', text, rows: [], unmatchedWords: keywords };
    }
    return {
      source: 'catalogue',
      text: joinSentences(
        ignored.length > 0 && `Nothing matches all of “${q}”`,
        `The catalogue has ${countOf(total, 'item')} for “${understood || q}”`,
        total > items.length && `Here are the first ${items.length}`,
      ),
      rows: items.map(({ code, name, unit, category, description }) => ({
        title: name,
        text: joinSentences(
          `${itemCodeLabel(code)}, by the ${unit}, in ${sectionTitle(category)}`,
          total === 1 && description,
        ),
        link: getCatalogueLink(actor, { ...linkParams, item: code }),
      })),
      note: joinSentences(items.some(({ code }) => isStarterCode(code)) && STARTER_CODE_NOTE, PRICE_NOTE),
      links: total > items.length ? [getCatalogueLink(actor, linkParams)].filter(Boolean) : [],
      corrected,
      isSection: Boolean(section),
      unmatchedWords: ignored,
    };
  },
};
