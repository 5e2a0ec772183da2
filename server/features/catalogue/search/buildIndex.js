import { inSlices } from '#platform/inSlices.js';
import { sortCodes } from './codes.js';
import { readName, readTerms } from './labels.js';
import { Tally } from './Tally.js';
import { Vocabulary } from './Vocabulary.js';

function post(terms, field, position) {
  for (const term of terms) {
    const positions = (term[field] ??= []);
    if (positions[positions.length - 1] !== position) positions.push(position);
    else if (field === 'inVariants') (term.twiceInVariants ??= []).push(position);
  }
}

/** Reads a piece of text into its terms. Each piece is read once, as "galvanised" and "16 mm" recur thousands of times. */
function createReader(vocabulary) {
  const known = new Map();
  return (text) => {
    let piece = known.get(text);
    if (!piece) {
      const { terms, tokens, tokenTerms } = readTerms(text, vocabulary);
      piece = { terms, sizeTerms: tokenTerms.filter((_, index) => tokens[index].size).flat() };
      known.set(text, piece);
    }
    return piece;
  };
}

function addFamily({ families, items, vocabulary }, read, { name, aka = [], description, items: members }) {
  const labels = [];
  for (const text of [name, ...aka]) {
    const isOtherName = labels.length > 0;
    const named = readName(text, isOtherName, vocabulary);
    post(named.terms, isOtherName ? 'inOtherNames' : 'inNames', families.length);
    labels.push(...named.labels);
  }
  if (description) post(read(description).terms, 'inDescriptions', families.length);

  const family = {
    labels,
    category: members[0].category,
    start: items.length,
    end: items.length + members.length,
    sizeTerms: new Set(),
  };
  for (const item of members) {
    for (const text of item.name.slice(name.length).split(', ')) {
      const { terms, sizeTerms } = read(text);
      post(terms, 'inVariants', items.length);
      for (const term of sizeTerms) family.sizeTerms.add(term);
    }
    if (!description && item.description) post(read(item.description).terms, 'inItemDescriptions', items.length);
    items.push(item);
  }
  families.push(family);
}

function* indexFamilies(families) {
  const index = { families: [], items: [], vocabulary: new Vocabulary() };
  const read = createReader(index.vocabulary);
  for (const family of families) {
    addFamily(index, read, family);
    yield;
  }

  const familyOfItem = new Int32Array(index.items.length);
  index.families.forEach(({ start, end }, position) => familyOfItem.fill(position, start, end));
  index.vocabulary.finish(familyOfItem);
  yield;
  return { ...index, familyOfItem, sortedCodes: sortCodes(index.items), tally: new Tally({ ...index, familyOfItem }) };
}

/**
 * Indexes families, each `{name, aka?, description?, items}`, whose items' names start with the family's. It yields to
 * the event loop, so that a server keeps answering while it indexes a large list.
 */
export const buildIndex = (families) => inSlices(indexFamilies(families));
