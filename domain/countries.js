import rows from './data/countryRows.js';
import { createNameSearch } from './nameSearch.js';
import { foldText } from './foldText.js';

const entries = rows.split('\n').map((row) => {
  const [code, longCode, name, ...otherNames] = row.split('|');
  return { value: { code, name }, name, otherNames, longCode };
});

const nameByCode = new Map(entries.map(({ value }) => [value.code, value.name]));

/** Countries as `{code, name}`, best first. An empty query gives all, in alphabetical order. */
export const searchCountries = createNameSearch(entries);

export const countryName = (code) => nameByCode.get(code);

export const isCountryCode = (code) => nameByCode.has(code);

const STATE_TITLE = /^(republic|kingdom|commonwealth|state)of|republicof$/;

const spellingKey = (text) =>
  foldText(text.trim())
    .replace(/\bthe\b| and /g, '')
    .replace(/ (is|isl|island)\.?$/, 'islands')
    .replace(/[^a-z]/g, '');

let countryBySpelling;

/**
 * The `{code, name}` that a spreadsheet cell names in full: by name, other name, or two- or three-letter code.
 * Anything less gives undefined, since a guess could put a ship under the wrong flag.
 */
export function findCountry(text) {
  countryBySpelling ??= new Map(
    entries.flatMap(({ value, name, otherNames, longCode }) =>
      [value.code, longCode, name, ...otherNames].map((spelling) => [spellingKey(spelling), value]),
    ),
  );
  const key = spellingKey(text);
  return countryBySpelling.get(key) ?? countryBySpelling.get(key.replace(STATE_TITLE, ''));
}
