// Writes domain/data/ from the npm packages and the two supplements beside this file. See docs/data-sources.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { getCountryDataList } from 'countries-list';
import isoCountries from 'i18n-iso-countries';
import seaPorts from 'sea-ports';
import { foldText } from '#domain/foldText.js';
import { OTHER_COUNTRY_NAMES } from './countrySupplement.js';

const byName = (a, b) => a.names[0].localeCompare(b.names[0], 'en');
const lettersOf = (name) => foldText(name).replace(/[^a-z]/g, '');

function distinctNames(names) {
  const all = names.flatMap((name) => [name, name.replace(/^Saint\b/, 'St'), name.replace(/^St\b\.?/, 'Saint')]);
  return all.filter((name, position) => all.findIndex((other) => lettersOf(other) === lettersOf(name)) === position);
}

function listCountries() {
  const countries = getCountryDataList()
    .filter(({ iso2 }) => isoCountries.isValid(iso2))
    .map(({ iso2, iso3, name, alias = [] }) => ({
      codes: [iso2, iso3],
      names: distinctNames([
        name,
        ...alias,
        ...isoCountries.getName(iso2, 'en', { select: 'all' }),
        ...(OTHER_COUNTRY_NAMES[iso2] ?? []),
      ]),
    }));
  // "Congo" is given for two countries, and so names neither.
  const isUnique = (name) => countries.filter(({ names }) => names.includes(name)).length === 1;
  return countries.map(({ codes, names }) => ({ codes, names: names.filter(isUnique) })).sort(byName);
}

/** "Mumbai (ex Bombay)" and "Jakarta, Java" become a name and other names. `city` often has the accents. */
function packagedPortNames({ name, city }) {
  return (lettersOf(city) === lettersOf(name) ? city : name)
    .split(/[(),/]/)
    .map((part) => part.trim().replace(/^ex | Apt$/g, ''))
    .filter(Boolean);
}

function listPorts(countries) {
  const supplement = readFileSync(new URL('portSupplement.txt', import.meta.url), 'utf8')
    .trim()
    .split('\n')
    .map((row) => row.split('|'))
    .map(([codes, ...names]) => ({ codes: codes.split(' '), names }));

  const countryCodes = new Set(countries.map(({ codes }) => codes[0]));
  const taken = new Set(supplement.flatMap(({ codes }) => codes));
  const packaged = [];
  for (const [code, port] of Object.entries(seaPorts.JSON)) {
    if (taken.has(code) || !countryCodes.has(code.slice(0, 2))) continue;
    const codes = [...new Set([code, ...port.unlocs])];
    const [name, ...otherNames] = packagedPortNames(port);
    packaged.push({ codes, names: [code.startsWith('CN') ? name.replace(/ Port$/, '') : name, ...otherNames] });
    for (const each of codes) taken.add(each);
  }
  return [...supplement, ...packaged.sort(byName)].map(({ codes, names }) => ({ codes, names: distinctNames(names) }));
}

function writeRows(file, places, codeSeparator) {
  const rows = places.map(({ codes, names }) => [codes.join(codeSeparator), ...names].join('|'));
  const header = '// Written by scripts/places/generate.js. Sources and licences: docs/data-sources.md.';
  writeFileSync(
    new URL(`../../domain/data/${file}`, import.meta.url),
    `${header}\nexport default \`${rows.join('\n')}\`;\n`,
  );
  console.log(`${file}: ${rows.length} rows`);
}

const countries = listCountries();
writeRows('countryRows.js', countries, '|');
writeRows('portRows.js', listPorts(countries), ' ');
