import * as z from 'zod/mini';
import { isDay } from '#domain/days.js';
import { findDefinitions, presentDefinitions } from '../help/glossary.js';
import { presentArticle, searchArticles } from '../help/searchArticles.js';
import { normaliseText } from '../language/words.js';
import { getLookupsFor, runLookup } from '../lookups/index.js';
import { formatPlainText } from '../presenter.js';

const ARTICLES_RETURNED = 3;

const describeField = (schema, description) => z.optional(schema).register(z.globalRegistry, { description });
const shortText = z.string().check(z.maxLength(80));
const shortTexts = z.array(shortText).check(z.maxLength(5));
const day = z.string().check(z.refine(isDay));

const FILTER_FIELDS = {
  reference: describeField(shortText, 'Such as PO-2027-0012'),
  vessel: describeField(shortText, 'Vessel name'),
  names: describeField(shortTexts, 'Company or port names'),
  keywords: describeField(shortTexts, 'Words of the title, cargo or items'),
  from: describeField(day, 'YYYY-MM-DD'),
  to: describeField(day, 'YYYY-MM-DD'),
  minDwt: z.optional(z.number()),
  maxDwt: z.optional(z.number()),
  pick: z.optional(z.enum(['latest', 'earliest', 'largest', 'smallest'])),
  details: z.optional(z.boolean()),
};

function buildFilterSchema({ filterNames = [], stateNames = [] }) {
  const fields = Object.fromEntries(filterNames.map((name) => [name, FILTER_FIELDS[name]]));
  return z.strictObject({ ...fields, ...(stateNames.length > 1 && { state: z.optional(z.enum(stateNames)) }) });
}

function searchHelp(query, audiences) {
  const { entries } = findDefinitions(normaliseText(query));
  const articles = searchArticles(query, audiences).slice(0, ARTICLES_RETURNED).map(presentArticle);
  const texts = [presentDefinitions(entries), ...articles].map(formatPlainText).filter(Boolean);
  return { source: 'guides', text: texts.join('\n\n') || 'No article matches.', links: articles[0]?.links };
}

/** The tools of one user, by name, each `{description, schema, run(arguments)}`. */
export function createTools(actor, audiences) {
  const tools = new Map(
    Object.entries(getLookupsFor(audiences)).map(([name, lookup]) => [
      name,
      {
        description: lookup.description,
        schema: buildFilterSchema(lookup),
        run: (filters) => runLookup(actor, name, filters),
      },
    ]),
  );
  return tools.set('help', {
    description: 'Searches the guides to using Hawser and the glossary of trade terms. The query must be in English.',
    schema: z.strictObject({ query: z.string().check(z.maxLength(300)) }),
    run: ({ query }) => searchHelp(query, audiences),
  });
}

export const listToolDefinitions = (tools) =>
  [...tools].map(([name, { description, schema }]) => {
    const { $schema, ...parameters } = z.toJSONSchema(schema);
    return { type: 'function', function: { name, description, parameters } };
  });

function parseArguments(schema, json) {
  try {
    // Models often send null for an argument that they mean to omit.
    return schema.safeParse(JSON.parse(json || '{}', (_key, value) => value ?? undefined));
  } catch {
    return { success: false };
  }
}

/** Returns the tool's `answer`, if it ran, and the `content` of the tool message. A bad call is explained to the model. */
export async function runToolCall(tools, { function: { name, arguments: json } }) {
  const tool = tools.get(name);
  if (!tool) return { content: `Error: there is no tool named ${name}.` };
  const parsed = parseArguments(tool.schema, json);
  if (!parsed.success) return { content: `Error: the arguments do not match the parameters of ${name}.` };
  const answer = await tool.run(parsed.data);
  const warning =
    answer.unmatchedWords?.length > 0
      ? `\nNothing matches these, so they were ignored: ${answer.unmatchedWords.join(', ')}`
      : '';
  return { answer, content: formatPlainText(answer) + warning };
}
