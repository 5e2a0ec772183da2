import { knownUnit } from '#domain/units.js';
import { addReadings, isInNames, splitJoinedWord } from './readings.js';
import { mustFit } from './sizes.js';
import { tokenise } from './tokens.js';

// Each has a bit of one integer.
const MAX_CLAUSES = 24;
// A term that so few families have, such as "macaroni" or "22212", names the goods wherever it stands.
const RARE = 3;

const PLEASANTRIES = /\b((please|pls|kindly) supply|as per (attached )?(sample|photo|picture|drawing))\b/gi;

/** How much a token says about which product is meant: a rare noun or type number most, a passing word least. */
function tellingness({ token: { size, text }, readings }) {
  const term = readings.find((reading) => isInNames(reading.term))?.term;
  if (!term) return 0.3;
  if (size && mustFit(size)) return 0.7;
  if (size) return !size.unit && size.number >= 1000 && term.uses <= RARE ? 1 : 0.5;
  const rarity = 1.25 - Math.min(0.5, Math.log10(term.uses) / 4);
  const isNoun = term.namesAThing || term.uses <= RARE;
  return rarity * (isNoun ? 1 : 0.85) * (text.length === 1 ? 0.6 : 1);
}

function weightOf(clause, previous) {
  // The "drum" of "20 l drum" is only what the goods come in.
  const isPacking = previous?.token.size?.unit && knownUnit(clause.token.text) && !previous.isOpening;
  return tellingness(clause) * (clause.token.isAside || isPacking ? 0.5 : 1);
}

const isSame = (a, b) => a.word === b.word && a.size?.number === b.size?.number;

/** "Maker" introduces a brand in "seal, maker Acme", but is part of the name in "coffee maker". */
function dropMakerLabels(tokens, vocabulary) {
  const formsName = (token) => token?.word && vocabulary.seamOf(`${token.text}maker`);
  return tokens.filter(({ word }, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    return word !== 'maker' || !next?.word || next.isAside || formsName(previous) || formsName(next);
  });
}

function queryTokens(text, vocabulary) {
  const tokens = dropMakerLabels(tokenise(text.replace(PLEASANTRIES, ' ')).slice(0, MAX_CLAUSES), vocabulary);
  // By itself, "on" is no filler word but the start of "onions".
  const word = text.trim().toLowerCase();
  if (tokens.length === 0 && /^[a-z]+$/.test(word)) return [{ text: word, gap: '', isAside: false, word }];
  return tokens.flatMap((token) => splitJoinedWord(token, vocabulary)).slice(0, MAX_CLAUSES);
}

/** Turns a query into clauses, one for each word or size, with what it may mean and a weight. The weights add up to 1. */
export function readQuery(text, vocabulary) {
  const tokens = queryTokens(text, vocabulary);
  const firstWord = tokens.findIndex((token) => token.word);
  const clauses = tokens.map((token, position) => ({
    token,
    bit: 1 << position,
    isOpening: position < firstWord,
    weight: 0,
    isRare: false,
    isRepeat: tokens.findIndex((other) => isSame(other, token)) < position,
    mustFit: Boolean(token.size && mustFit(token.size)),
    readings: [],
  }));

  addReadings(clauses, vocabulary);
  clauses.forEach((clause, position) => {
    clause.weight = weightOf(clause, clauses[position - 1]);
    clause.isRare = clause.weight >= 1 && clause.readings[0].term.uses <= RARE;
  });

  const totalWeight = clauses.reduce((sum, { weight }) => sum + weight, 0);
  for (const clause of clauses) clause.weight /= totalWeight;
  return clauses;
}
