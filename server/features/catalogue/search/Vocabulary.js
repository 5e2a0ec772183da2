import { between } from './sortedLists.js';
import { createTypoFinder } from './typos.js';
import { wordRoot } from './words.js';

const COMPLETIONS_PER_LETTER = 6;
const MAX_CORRECTIONS = 12;

/** About how many families have the term in some name. */
function countUses({ inNames, inOtherNames, inVariants }, familyOfItem) {
  let uses = (inNames?.length ?? 0) + (inOtherNames?.length ?? 0);
  for (let at = 0; at < inVariants?.length; at++) {
    if (at === 0 || familyOfItem[inVariants[at]] !== familyOfItem[inVariants[at - 1]]) uses++;
  }
  return uses;
}

const mostUsed = (terms, count) => terms.sort((a, b) => b.uses - a.uses).slice(0, count);

/**
 * Every word and size of a catalogue. A term lists where it occurs: the positions of families in `inNames`,
 * `inOtherNames` and `inDescriptions`, and those of items in `inVariants`, `twiceInVariants` and `inItemDescriptions`.
 */
export class Vocabulary {
  #terms = new Map();
  #pairs = new Map();
  #byRoot = new Map();
  #findTypos;
  #sortedWords = [];

  get size() {
    return this.#terms.size;
  }

  get(key) {
    return this.#terms.get(key);
  }

  /** The term for `key`, made if it is new. Only words have a `spelling`, which is how they are shown. */
  add(key, spelling) {
    let term = this.#terms.get(key);
    if (!term) {
      term = {
        id: this.#terms.size,
        key,
        spelling,
        uses: 0,
        namesAThing: false,
        inNames: null,
        inOtherNames: null,
        inDescriptions: null,
        inVariants: null,
        twiceInVariants: null,
        inItemDescriptions: null,
      };
      this.#terms.set(key, term);
    } else if (spelling?.length < term.spelling?.length) term.spelling = spelling;
    return term;
  }

  /** Notes two neighbouring words of a name, which someone may type as one. */
  addPair(first, second) {
    this.#pairs.set(first.text + second.word, first.text.length);
  }

  /** Call once, after the last `add`. */
  finish(familyOfItem) {
    const words = [...this.#terms.values()].filter((term) => term.spelling);
    for (const term of this.#terms.values()) term.uses = countUses(term, familyOfItem);
    for (const term of words) {
      const root = wordRoot(term.key);
      this.#byRoot.set(root, (this.#byRoot.get(root) ?? []).concat(term));
    }
    this.#findTypos = createTypoFinder(words);
    this.#sortedWords = words.sort((a, b) => (a.spelling < b.spelling ? -1 : 1));
  }

  /** Where a word such as "boilersuit" parts into two that the catalogue has side by side, if it does. */
  seamOf(word) {
    return this.#pairs.get(word);
  }

  relativesOf(word) {
    return this.#byRoot.get(wordRoot(word)) ?? [];
  }

  completionsOf(prefix) {
    const inBritish = prefix.replace(/(?<=...i)z/, 's');
    return mostUsed(
      [...new Set([prefix, inBritish])].flatMap((start) =>
        between(this.#sortedWords, start, `${start}\uffff`, ({ spelling }) => spelling),
      ),
      COMPLETIONS_PER_LETTER * prefix.length,
    );
  }

  correctionsOf(word, typos) {
    return mostUsed(this.#findTypos(word, typos), MAX_CORRECTIONS);
  }
}
