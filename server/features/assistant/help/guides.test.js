import fs from 'node:fs';
import { expect, it } from 'vitest';
import { ARTICLES, GLOSSARY, GUIDES_DIRECTORY } from './articles.js';

const APP_DIRECTORY = new URL('../../../../app/src/', import.meta.url);

const readFiles = (directory, extension) =>
  fs
    .readdirSync(directory)
    .filter((name) => name.endsWith(extension))
    .map((name) => fs.readFileSync(new URL(name, directory), 'utf8'));

const listStrings = (value) => (typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings));

const removeCounts = (label) => label.replace(/ (\{\{count.*?\}\}|\d+|…)/g, '');

it('has in bold only labels that the app has', () => {
  const locales = readFiles(new URL('locales/en/', APP_DIRECTORY), '.json').map((text) => JSON.parse(text));
  const appLabels = new Set(locales.flatMap(listStrings).map(removeCounts));
  const guideLabels = [...ARTICLES, ...GLOSSARY].flatMap(({ body }) =>
    [...body.matchAll(/\*\*(.+?)\*\*/g)].map(([, label]) => label),
  );
  expect(guideLabels.filter((label) => !appLabels.has(removeCounts(label)))).toEqual([]);
});

it('links only to files that exist', () => {
  const targets = readFiles(GUIDES_DIRECTORY, '.md').flatMap((text) =>
    [...text.matchAll(/\]\(([^)#]+)/g)].map(([, target]) => target),
  );
  expect(targets.filter((target) => !fs.existsSync(new URL(target, GUIDES_DIRECTORY)))).toEqual([]);
});

const { screen: screenLabels } = JSON.parse(
  fs.readFileSync(new URL('locales/en/assistant.json', APP_DIRECTORY), 'utf8'),
);

it('names only screens that the Assistant screen has a label for', () => {
  expect(ARTICLES.map(({ screen }) => screen).filter((screen) => screen && !screenLabels[screen])).toEqual([]);
});

it('has labels only for screens that exist', () => {
  const areas = readFiles(new URL('navigation/areas/', APP_DIRECTORY), '.js').join('\n');
  expect(Object.keys(screenLabels).filter((screen) => !areas.includes(` ${screen}: `))).toEqual([]);
});
