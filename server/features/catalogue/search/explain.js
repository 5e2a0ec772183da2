import { between } from './sortedLists.js';

// What ties two tokens into one, as in "E27" and "M12 x 50".
const JOINER = /^(| ?x ?|[/-])$/;

const isInFamily = (term, { labels, start, end }) =>
  labels.some(({ termIds }) => termIds.includes(term.id)) || between(term.inVariants ?? [], start, end).length > 0;

/** A mistyped or shortened word as the best match has it, and any other as it was typed. */
function spellOut({ token, readings }, nextClause, family) {
  const { term, isGuess } = readings.find((reading) => isInFamily(reading.term, family)) ?? readings[0];
  if (isGuess) return term.spelling;
  // The "anti" of "anti fouling" is half of "antifouling", not short for it.
  const isFirstHalf = nextClause?.readings.some((reading) => reading.term === term);
  return !isFirstHalf && term.spelling?.startsWith(token.text) ? term.spelling : token.text;
}

/**
 * What a search made of the query: the text that it `understood`, whether it `corrected` a typo to get there, and
 * the runs of words and sizes that it `ignored` because the best match lacks them.
 */
export function explain(clauses, best) {
  const runs = [];
  let corrected = false;
  for (const [index, clause] of clauses.entries()) {
    const { text, gap } = clause.token;
    const isMatched = Boolean(best?.bits & clause.bit);
    const shown = isMatched ? spellOut(clause, clauses[index + 1], best.family) : text;
    corrected ||= !shown.startsWith(text);
    if (runs.at(-1)?.isMatched === isMatched) runs.at(-1).text += (JOINER.test(gap) ? gap : ' ') + shown;
    else runs.push({ isMatched, text: shown });
  }
  const textsOf = (isMatched) => runs.filter((run) => run.isMatched === isMatched).map(({ text }) => text);
  return { understood: textsOf(true).join(' '), corrected, ignored: textsOf(false) };
}
