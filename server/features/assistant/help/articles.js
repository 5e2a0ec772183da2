import fs from 'node:fs';

export const GUIDES_DIRECTORY = new URL('../../../../docs/guides/', import.meta.url);
const GLOSSARY_FILE = 'glossary.md';
const METADATA_COMMENT = /<!--(.*?)-->/s;

/** Parses `<!-- key: value | key: value -->`. */
function parseMetadata(markdown) {
  const fields = METADATA_COMMENT.exec(markdown)?.[1].split('|') ?? [];
  return Object.fromEntries(fields.map((field) => field.split(':').map((part) => part.trim())));
}

/** Drops the comment and link targets and unwraps lines. `**bold**` stays, since the app renders it. */
const parseBody = (markdown) =>
  markdown
    .replace(METADATA_COMMENT, '')
    .replace(/ See \[[^\]]+\]\([^)]+\)\./g, '')
    .replace(/\[([^\]]+)\]\([^)]+\)/g, '$1')
    .trim()
    .replace(/\s*\n(?!\d+\. )\s*/g, ' ');

function parseGuide(fileName) {
  const [introduction, ...sections] = fs.readFileSync(new URL(fileName, GUIDES_DIRECTORY), 'utf8').split(/^## /m);
  return sections.map((section) => {
    const [title, ...lines] = section.split(/\r?\n/);
    const metadata = { for: 'everyone', screen: 'none', ...parseMetadata(introduction), ...parseMetadata(section) };
    return {
      title,
      body: parseBody(lines.join('\n')),
      phrasings: [title, ...(metadata.asked?.split('; ') ?? [])],
      relatedWords: metadata.words ?? '',
      isCommon: metadata.common === 'yes',
      audiences: metadata.for.split(' '),
      screen: metadata.screen === 'none' ? null : metadata.screen,
    };
  });
}

/** Each `##` section of the guides, as `{title, body, phrasings, relatedWords, audiences, screen}`. */
export const ARTICLES = fs
  .readdirSync(GUIDES_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.md') && fileName !== GLOSSARY_FILE)
  .sort()
  .flatMap(parseGuide);

export const GLOSSARY = parseGuide(GLOSSARY_FILE);
