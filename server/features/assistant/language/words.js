import { stemmer } from 'stemmer';
import { foldText } from '#domain/foldText.js';
import { CONTRACTIONS, GENERAL_WORDS, STOP_WORDS, SYNONYMS } from './wordLists.js';

/** A RegExp that matches any of `alternatives` (RegExp sources) as whole words. */
export const compileWords = (...alternatives) => new RegExp(`\\b(?:${alternatives.join('|')})\\b`);

export const splitWords = (text) => text.split(' ').filter(Boolean);

export function compileReplacer(sourcesByReplacement) {
  const rules = Object.entries(sourcesByReplacement).map(([replacement, source]) => ({
    pattern: new RegExp(compileWords(source), 'g'),
    replacement,
  }));
  return (text) => rules.reduce((result, { pattern, replacement }) => result.replace(pattern, replacement), text);
}

const expandContractions = compileReplacer(CONTRACTIONS);

/** Lower-case words separated by single spaces, without accents, punctuation or contractions. */
export function normaliseText(text) {
  const words = foldText(text)
    .replace(/n['’]t\b/g, 'nt')
    .replace(/\b(what|where|who|how|when|it|there|that)['’]s\b/g, '$1 is')
    .replace(/['’](s|m|re|ve|ll|d)\b/g, '')
    .replace(/\b([a-z])[/&]([a-z])\b/g, '$1$2')
    .replace(/\be-mail/g, 'email')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
  return expandContractions(words.trim());
}

/** Replaces each synonym in normalised text with its canonical word. */
export const replaceSynonyms = compileReplacer(SYNONYMS);

export const listContentWords = (text) => splitWords(text).filter((word) => !STOP_WORDS.has(word));

export const stemWords = (words) => words.map((word) => stemmer(word));

export const GENERAL_TERMS = new Set(stemWords([...GENERAL_WORDS]));

export const isGeneralWord = (word) => GENERAL_TERMS.has(stemmer(word));

export const stemText = (text) => stemWords(splitWords(normaliseText(text)));

/** The distinct index terms of any text: stems of its canonical content words. */
export const extractTerms = (text) => [...new Set(stemWords(listContentWords(replaceSynonyms(normaliseText(text)))))];
