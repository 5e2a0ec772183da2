import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { itemNames } from './expand.js';
import { readLedger } from './ledger.js';

const SECTIONS_DIRECTORY = new URL('sections/', import.meta.url);

export const SEALS_FILE = new URL('codes/seals.json', import.meta.url);

async function readSection(directoryName) {
  const directory = new URL(`${directoryName}/`, SECTIONS_DIRECTORY);
  const files = readdirSync(directory)
    .filter((file) => file.endsWith('.js'))
    .sort();
  const topics = await Promise.all(files.map((file) => import(new URL(file, directory).href)));
  const category = directoryName.slice(0, 2);
  const ledgerFile = new URL(`codes/${category}.txt`, import.meta.url);
  const ledger = existsSync(ledgerFile) ? readFileSync(ledgerFile, 'utf8') : '';
  return { category, families: topics.flatMap((topic) => topic.default), ledger, ledgerFile };
}

const listSectionDirectories = () =>
  readdirSync(SECTIONS_DIRECTORY)
    .filter((name) => /^\d\d-/.test(name))
    .sort();

/** Each section as it is written: `{category, families, ledger, ledgerFile}`. */
export const readSections = () => Promise.all(listSectionDirectories().map(readSection));

function expandFamilies({ category, families, ledger }) {
  const codeByName = readLedger(ledger);
  return families
    .map((family) => {
      const { unit, description } = family;
      const items = itemNames(family).map((name) => ({
        code: codeByName.get(name),
        name,
        category,
        unit,
        description,
      }));
      return { ...family, items: items.filter(({ code }) => code) };
    })
    .filter(({ items }) => items.length > 0);
}

export const listStarterCategories = () => listSectionDirectories().map((directory) => directory.slice(0, 2));

/** The families of one `category`, each with its `items`. An item is left out until the ledger has a code for it. */
export async function loadStarterSection(category) {
  const directory = listSectionDirectories().find((name) => name.startsWith(`${category}-`));
  return directory ? expandFamilies(await readSection(directory)) : [];
}

export const loadStarterFamilies = async () => (await readSections()).flatMap(expandFamilies);
