import { Op } from 'sequelize';
import { searchPorts } from '#domain/ports.js';
import { visibleVessels } from '#features/fleet/policy.js';
import { Company } from '#models/accounts.js';
import { Vessel } from '#models/fleet.js';
import { containsWords } from '#platform/database/textSearch.js';
import { normaliseText, splitWords } from '../language/words.js';
import { readRoute } from '../lookups/api.js';

const MAX_COMPANY_CANDIDATES = 100;

const containsPhrase = (text, phrase) => ` ${text} `.includes(` ${phrase} `);

const pickLongestPhrase = (matches) => matches.sort((first, second) => second.phrase.length - first.phrase.length)[0];

async function listVesselNames(actor) {
  if (!actor.companyId) return [];
  const fleet = await Vessel.findAll({ where: visibleVessels(actor), attributes: ['name'], raw: true });
  const sells = actor.roles.includes('supplier') && !actor.isCrew;
  const supplied = sells ? (await readRoute(actor, '/orders/filters', { side: 'supplier' })).vessels : [];
  return [...new Set([...fleet, ...supplied].map(({ name }) => name))];
}

/** A vessel that the user knows, as `{name, phrase}`: named in full, or by one of `unknownWords` that only she has. */
export async function findVesselMention(actor, text, unknownWords) {
  const vessels = (await listVesselNames(actor)).map((name) => ({ name, phrase: normaliseText(name) }));
  const byWord = unknownWords.flatMap((word) => {
    const matching = vessels.filter(({ phrase }) => containsPhrase(phrase, word));
    return matching.length === 1 ? [{ name: matching[0].name, phrase: word }] : [];
  });
  return pickLongestPhrase([...vessels.filter(({ phrase }) => phrase && containsPhrase(text, phrase)), ...byWord]);
}

/** Companies whose name starts with one of `unknownWords`, each with the `phrase` of `text` that names it. */
export async function findCompanyMentions(text, unknownWords) {
  if (unknownWords.length === 0) return [];
  const candidates = await Company.findAll({
    where: { [Op.or]: unknownWords.map((word) => containsWords(['name'], word)) },
    attributes: ['id', 'name', 'roles', 'quotesFreight'],
    limit: MAX_COMPANY_CANDIDATES,
  });
  const mentions = candidates.map(({ id, name, roles, quotesFreight }) => {
    const words = splitWords(normaliseText(name));
    const prefixes = words.map((_, index) => words.slice(0, index + 1).join(' '));
    return {
      id,
      roles,
      quotesFreight,
      firstWord: words[0],
      phrase: prefixes.findLast((prefix) => containsPhrase(text, prefix)),
    };
  });
  return unknownWords
    .map((word) => pickLongestPhrase(mentions.filter(({ firstWord }) => firstWord === word)))
    .filter(Boolean);
}

/** Those of `unknownWords` that the user capitalised inside a sentence, or that follow a preposition and name a port. */
export function findProperNouns(rawText, text, unknownWords) {
  const capitalised = (rawText.match(/(?<=[\p{L}\p{N},] )\p{Lu}\p{Ll}+/gu) ?? []).map(normaliseText);
  const isPort = (word) =>
    new RegExp(`\\b(at|in|to|from|for|near|around) ${word}\\b`).test(text) &&
    searchPorts(word).some(({ name }) => normaliseText(name) === word);
  return unknownWords.filter((word) => containsPhrase(text, word) && (capitalised.includes(word) || isPort(word)));
}
