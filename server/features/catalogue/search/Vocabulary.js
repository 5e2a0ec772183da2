import { withPrefix } from './sortedLists.js';
import { letterBits, termsWithinTypos } from './typos.js';
import { wordRoot } from './words.js';

const MOST_COMPLETIONS = 40;
const MOST_CORRECTIONS = 4;

const namingUses = ({ inNames, inOtherNames }) => (inNames?.length ?? 0) + (inOtherNames?.length ?? 0);
const mostUsed = (terms, count) => terms.sort((a, b) => b.uses - a.uses).slice(0, count);

function addTo(map, key, value) {
  if (map.has(key)) map.get(key).push(value);
  else map.set(key, [value]);
}

/**
 * Every word and size of a catalogue. A term lists where it occurs: the positions of families in `inNames`,
 * `inOtherNames` and `inDescriptions`, and those of items in `inVariants` and `inItemDescriptions`.
 */
export class Vocabulary {
  #terms = new Map();
  #pairs = new Map();
  #byRoot = new Map();
  #byLength = new Map();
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
        letters: 0,
        uses: 0,
        namesAThing: false,
        inNames: null,
        inOtherNames: null,
        inDescriptions: null,
        inVariants: null,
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
  finish() {
    const words = [...this.#terms.values()].filter((term) => term.spelling);
    for (const term of words) {
      term.letters = letterBits(term.key);
      term.uses = namingUses(term) + Math.ceil(Math.log2(1 + (term.inVariants?.length ?? 0)));
      addTo(this.#byRoot, wordRoot(term.key), term);
      addTo(this.#byLength, term.key.length, term);
    }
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
      [...new Set([prefix, inBritish])].flatMap((start) => withPrefix(this.#sortedWords, 'spelling', start)),
      MOST_COMPLETIONS,
    );
  }

  correctionsOf(word, typos) {
    const found = [];
    for (let length = word.length - typos; length <= word.length + typos; length++) {
      found.push(...termsWithinTypos(word, this.#byLength.get(length) ?? [], typos));
    }
    return mostUsed(found, MOST_CORRECTIONS);
  }
}
