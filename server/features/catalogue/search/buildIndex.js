import { setImmediate as letOthersRun } from 'node:timers/promises';
import { labelsOf, termsOfToken } from './labels.js';
import { findSynonyms } from './synonyms.js';
import { Tally } from './Tally.js';
import { tokenise } from './tokens.js';
import { Vocabulary } from './Vocabulary.js';

const ITEMS_PER_TURN = 4000;

function post(terms, field, position) {
  for (const term of terms) {
    const positions = (term[field] ??= []);
    if (positions[positions.length - 1] !== position) positions.push(position);
  }
}

/** Reads a piece of text into its terms. Each piece is read once, as "galvanised" and "16 mm" recur thousands of times. */
function createReader(vocabulary) {
  const known = new Map();
  return (text) => {
    let piece = known.get(text);
    if (!piece) {
      const tokens = tokenise(text);
      const phrases = findSynonyms(tokens).filter(({ length }) => length > 1);
      piece = {
        terms: [
          ...tokens.flatMap((token) => termsOfToken(token, vocabulary)),
          ...phrases.map(({ sharedTerm }) => vocabulary.add(sharedTerm)),
        ],
        hasSize: tokens.some((token) => token.size),
      };
      known.set(text, piece);
    }
    return piece;
  };
}

function addFamily({ families, items, vocabulary }, read, { name, aka = [], description, items: members }) {
  const labels = [name, ...aka].flatMap((text, position) => labelsOf(text, position > 0, vocabulary));
  for (const { parts, isOtherName } of labels)
    post(parts.flat(), isOtherName ? 'inOtherNames' : 'inNames', families.length);
  if (description) post(read(description).terms, 'inDescriptions', families.length);

  const family = {
    labels,
    category: members[0].category,
    start: items.length,
    end: items.length + members.length,
    hasSizes: false,
  };
  for (const item of members) {
    for (const text of item.name.slice(name.length).split(', ')) {
      const { terms, hasSize } = read(text);
      post(terms, 'inVariants', items.length);
      family.hasSizes ||= hasSize;
    }
    if (!description && item.description) post(read(item.description).terms, 'inItemDescriptions', items.length);
    items.push(item);
  }
  families.push(family);
}

/**
 * Indexes families, each `{name, aka?, description?, items}`, whose items' names start with the family's. It pauses
 * now and then, so that a server keeps answering while it takes in a large list.
 */
export async function buildIndex(families) {
  const index = { families: [], items: [], vocabulary: new Vocabulary() };
  const read = createReader(index.vocabulary);
  let pausedAt = 0;
  for (const family of families) {
    addFamily(index, read, family);
    if (index.items.length - pausedAt < ITEMS_PER_TURN) continue;
    pausedAt = index.items.length;
    await letOthersRun();
  }
  index.vocabulary.finish();

  const familyOfItem = new Int32Array(index.items.length);
  index.families.forEach(({ start, end }, position) => familyOfItem.fill(position, start, end));
  const positionByCode = new Map();
  index.items.forEach(({ code }, position) => positionByCode.set(code, position));
  const itemsInCodeOrder = index.items.toSorted((a, b) => (a.code < b.code ? -1 : 1));
  return { ...index, familyOfItem, positionByCode, itemsInCodeOrder, tally: new Tally({ ...index, familyOfItem }) };
}
