/** What a match is worth, by where it is. */
const WORTH = { name: 1, otherName: 0.85, variant: 0.85, usedVariant: 0.8, description: 0.3 };

// What a family's own name says, or a synonym of it, holds for all of its items.
const IN_ITS_NAME = 0.9;

// A word in an item's own name sets it apart from its family, even where the family's other names have it too.
const MIN_ITEM_GAIN = 0.05;

// A family that has "AAA" does not also offer "AAAA": its items must match a clause about as well as its best do.
const AS_GOOD = 0.88;

// More than all words are worth together: within a family, the right size in another finish beats the wrong size.
const FIT = 2;

/**
 * Counts which clauses of a query each family and item matches (a bit for each clause) and what that is worth. One
 * tally serves all searches of an index, so that a search allocates next to nothing. It holds until the next `count`.
 */
export class Tally {
  #familyOfItem;
  #clauseWorth;
  #itemWorth;

  constructor({ families, items, vocabulary, familyOfItem }) {
    this.#familyOfItem = familyOfItem;
    this.#clauseWorth = new Float32Array(families.length);
    this.#itemWorth = new Float32Array(families.length);
    this.termBits = new Int32Array(vocabulary.size);
    this.termQuality = new Float32Array(vocabulary.size);
    this.familyBits = new Int32Array(families.length);
    this.familyScore = new Float32Array(families.length);
    /** For each family, one more than the position of its best item, or 0 if no item matched by itself. */
    this.bestItem = new Int32Array(families.length);
    this.itemBits = new Int32Array(items.length);
    this.itemScore = new Float32Array(items.length);
    this.touchedFamilies = [];
  }

  count(clauses) {
    this.#clear();
    for (const clause of clauses) {
      this.#clauseWorth.fill(0);
      this.#itemWorth.fill(0);
      for (const { term, quality, isGuess } of clause.readings) {
        this.termBits[term.id] |= clause.bit;
        this.termQuality[term.id] = Math.max(this.termQuality[term.id], quality);
        if (term.inNames) this.#countFamilies(term.inNames, clause, quality * WORTH.name);
        if (term.inOtherNames) this.#countFamilies(term.inOtherNames, clause, quality * WORTH.otherName);
        // A guess at a word of names is no reason to list whatever mentions it.
        if (term.inDescriptions && !(isGuess && term.uses > 0))
          this.#countFamilies(term.inDescriptions, clause, quality * WORTH.description);
      }
      for (const { term, quality } of clause.readings) {
        // The second 50 of "50 x 50" is best met by an item that has a second one.
        if (clause.isRepeat && term.twiceInVariants)
          this.#countItems(term.twiceInVariants, clause, quality * WORTH.variant);
        if (term.inVariants)
          this.#countItems(term.inVariants, clause, quality * (clause.isRepeat ? WORTH.usedVariant : WORTH.variant));
      }
      for (const { term, quality } of clause.readings) {
        if (term.inItemDescriptions) this.#countItems(term.inItemDescriptions, clause, quality * WORTH.description);
      }
    }
  }

  /** The clauses that a family's best item matches by itself. */
  itemBitsOf(family) {
    return this.bestItem[family] && this.itemBits[this.bestItem[family] - 1];
  }

  /** What all matches of a family and its best item are worth, from 0 to 1. */
  worthOf(family) {
    return this.familyScore[family] + (this.bestItem[family] && this.itemScore[this.bestItem[family] - 1] % FIT);
  }

  #clear() {
    // One fill of all items is faster than a fill for each of thousands of touched families.
    this.itemBits.fill(0);
    this.itemScore.fill(0);
    for (const counts of [this.termBits, this.termQuality, this.familyBits, this.familyScore, this.bestItem]) {
      counts.fill(0);
    }
    this.touchedFamilies = [];
  }

  #countFamilies(families, { bit, weight }, worth) {
    const { familyBits, familyScore, bestItem } = this;
    const clauseWorth = this.#clauseWorth;
    for (const family of families) {
      if (worth <= clauseWorth[family]) continue;
      if (familyBits[family] === 0 && bestItem[family] === 0) this.touchedFamilies.push(family);
      familyBits[family] |= bit;
      familyScore[family] += weight * (worth - clauseWorth[family]);
      clauseWorth[family] = worth;
    }
  }

  #countItems(items, { bit, weight, mustFit }, worth) {
    const { familyBits, bestItem, itemBits, itemScore } = this;
    const [clauseWorth, itemWorth, familyOfItem] = [this.#clauseWorth, this.#itemWorth, this.#familyOfItem];
    for (let at = 0; at < items.length; at++) {
      const item = items[at];
      const family = familyOfItem[item];
      if (itemBits[item] & bit || clauseWorth[family] > IN_ITS_NAME || worth < itemWorth[family] * AS_GOOD) continue;
      if (worth > itemWorth[family]) itemWorth[family] = worth;
      itemBits[item] |= bit;
      itemScore[item] += weight * Math.max(worth - clauseWorth[family], worth * MIN_ITEM_GAIN) + (mustFit ? FIT : 0);
      const best = bestItem[family];
      if (best === 0 && familyBits[family] === 0) this.touchedFamilies.push(family);
      if (best === 0 || itemScore[item] > itemScore[best - 1]) bestItem[family] = item + 1;
    }
  }
}
