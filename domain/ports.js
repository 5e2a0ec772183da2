import { countryName } from './countries.js';
import rows from './data/portRows.js';
import { createNameSearch } from './nameSearch.js';

const entries = rows.split('\n').map((row) => {
  const [codeList, name, ...otherNames] = row.split('|');
  const codes = codeList.split(' ');
  const value = { code: codes[0], name, countryCode: codeList.slice(0, 2) };
  return { value, name, otherNames: [...otherNames, ...codes], region: countryName(value.countryCode), codes };
});

// Some ports have several codes (Shanghai has three). All lead to one, so that buyers and chandlers meet.
const portByCode = new Map(entries.flatMap(({ value, codes }) => codes.map((code) => [code, value])));

/** Ports as `{code, name, countryCode}`, best first, found by name, other name, UN/LOCODE or country. */
export const searchPorts = createNameSearch(entries);

/** What to show for a stored port: the name of a listed one, or the text that was typed. */
export const portName = (codeOrTyped) => portByCode.get(codeOrTyped)?.name ?? codeOrTyped;

/** What to store for a port: a listed code however it is written ("sg sin"), or else the text as typed. */
export function normalisePort(text) {
  const typed = text.trim();
  return portByCode.get(typed.toUpperCase().replace(/^(..) /, '$1'))?.code ?? typed;
}
