import { matchCodes } from './codes.js';
import { explain } from './explain.js';
import { countItems, itemsOf, rankFamilies } from './ranking.js';
import { readQuery } from './readQuery.js';
import { countBySection, inSection } from './sections.js';
import { spreadFamilies } from './spread.js';

function answerFrom(index, text) {
  const clauses = readQuery(text, index.vocabulary);
  const matches = rankFamilies(index, clauses);
  const matched = clauses.filter(({ bit }) => matches[0]?.bits & bit);
  // Scores of different indexes do not compare, but how much of the query each has understood does.
  const grasp = matched.reduce((sum, { readings }) => sum + (readings[0].isGuess ? 0.9 : 1), 0);
  return { index, clauses, matches, grasp };
}

function groupsOf({ index, matches }, matchesFilter) {
  return matches.map((match) => {
    const filteredItems = matchesFilter && itemsOf(index, match).filter(matchesFilter);
    return {
      score: match.score / matches[0].score,
      category: match.family.category,
      size: filteredItems ? filteredItems.length : countItems(index, match),
      items: () => filteredItems ?? itemsOf(index, match),
    };
  });
}

/**
 * Searches one or more indexes by code or words. `category` and `codes` (a Set) narrow what is found, and `sections`
 * counts the matches of all categories.
 */
export function search(indexes, text, { category, codes, offset = 0, limit = 20 } = {}) {
  const byCode = indexes.map((index) => matchCodes(index, text));
  const coded = [].concat(...byCode.map(({ items }) => items)).filter(({ code }) => !codes || codes.has(code));

  const answers = byCode.some(({ onlyCode }) => onlyCode) ? [] : indexes.map((index) => answerFrom(index, text));
  const bestGrasp = Math.max(...answers.map(({ grasp }) => grasp));
  const bestAnswers = answers.filter(({ grasp }) => grasp === bestGrasp);

  const listed = new Set(answers.length > 0 ? coded : []);
  const matchesFilter =
    codes || listed.size > 0 ? (item) => !listed.has(item) && (!codes || codes.has(item.code)) : undefined;
  const groups = bestAnswers
    .flatMap((answer) => groupsOf(answer, matchesFilter))
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.score - a.score);

  const [shownCoded, shownGroups] = [inSection(coded, category), inSection(groups, category)];
  const end = offset + limit;
  const { clauses = [], matches = [] } = bestAnswers.at(-1) ?? {};
  return {
    items: [...shownCoded.slice(0, end), ...spreadFamilies(shownGroups, end - shownCoded.length)].slice(offset),
    total: shownGroups.reduce((sum, { size }) => sum + size, shownCoded.length),
    sections: countBySection(coded.concat(groups)),
    ...explain(clauses, matches[0]),
  };
}
