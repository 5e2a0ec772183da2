import { inSlices } from '#platform/inSlices.js';
import { sortCodes } from './codes.js';
import { readName, readTerms } from './labels.js';
import { parseSizeTerm } from './sizes.js';
import { Tally } from './Tally.js';
import { Vocabulary } from './Vocabulary.js';

function post(terms, field, position) {
  for (const term of terms) {
    const positions = (term[field] ??= []);
    if (positions[positions.length - 1] !== position) positions.push(position);
    else if (field === 'inVariants') (term.twiceInVariants ??= []).push(position);
  }
}

function memoize(parseText) {
  const resultsByText = new Map();
  return (text) => resultsByText.get(text) ?? resultsByText.set(text, parseText(text)).get(text);
}

/** Each distinct text is parsed once, as "galvanised", "16 mm" and the names of an imported list recur many times. */
function createParsers(vocabulary) {
  const parseMeasure = memoize(parseSizeTerm);
  return {
    parseName: memoize((text) => readName(text, false, vocabulary)),
    parseText: memoize((text) => {
      const { terms, tokens, tokenTerms } = readTerms(text, vocabulary);
      const sizeTerms = tokenTerms.filter((_, index) => tokens[index].size).flat();
      return { terms, sizes: sizeTerms.map((term) => ({ term, measure: parseMeasure(term.key) })) };
    }),
  };
}

function addFamily({ families, items, vocabulary }, parsers, { name, aka = [], description, items: members }) {
  const { parseName, parseText } = parsers;
  const labels = [];
  for (const text of [name, ...aka]) {
    const isOtherName = labels.length > 0;
    const named = isOtherName ? readName(text, true, vocabulary) : parseName(text);
    post(named.terms, isOtherName ? 'inOtherNames' : 'inNames', families.length);
    labels.push(...named.labels);
  }
  if (description) post(parseText(description).terms, 'inDescriptions', families.length);

  const family = {
    labels,
    category: members[0].category,
    start: items.length,
    end: items.length + members.length,
    sizeLists: [],
  };
  for (const item of members) {
    for (const text of item.name.slice(name.length).split(', ')) {
      const { terms, sizes } = parseText(text);
      post(terms, 'inVariants', items.length);
      if (sizes.length > 0) family.sizeLists.push(sizes);
    }
    if (!description && item.description) post(parseText(item.description).terms, 'inItemDescriptions', items.length);
    items.push(item);
  }
  families.push(family);
}

function* indexFamilies(families) {
  const index = { families: [], items: [], vocabulary: new Vocabulary() };
  const parsers = createParsers(index.vocabulary);
  for (const family of families) {
    addFamily(index, parsers, family);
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
