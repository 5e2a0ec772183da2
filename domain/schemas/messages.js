import * as z from 'zod/mini';
import { groupThousands } from '../decimal.js';

export const REQUIRED = 'This is required.';

const KINDS = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
  record: 'an object',
};
const FORMATS = { email: 'an e-mail address', guid: 'an id', url: 'a web address', datetime: 'a day and time' };

function boundMessage(origin, word, bound) {
  const figure = groupThousands(bound);
  if (origin === 'string') return `Use ${word} ${figure} characters.`;
  return origin === 'array' ? `Give ${word} ${figure}.` : `This must be ${word} ${figure}.`;
}

function messageFor(issue) {
  if (issue.input === undefined || issue.input === null || issue.input === '') return REQUIRED;
  switch (issue.code) {
    case 'invalid_type':
      return `This must be ${KINDS[issue.expected] ?? issue.expected}.`;
    case 'too_small':
      return boundMessage(issue.origin, 'at least', issue.minimum);
    case 'too_big':
      return boundMessage(issue.origin, 'at most', issue.maximum);
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    case 'invalid_format':
      return `This does not look like ${FORMATS[issue.format] ?? 'what is asked for'}.`;
    case 'invalid_key':
      return issue.issues[0].message;
    default:
      return 'This is not valid.';
  }
}

// zod's compiled parsers need eval, which the web app's content policy forbids.
z.config({ customError: messageFor, jitless: true });

/** The first message for each path of a failed parse, such as `lines.2.qty`. */
export function messagesByField(error) {
  const messages = new Map();
  for (const { path, message } of error.issues) {
    const field = path.join('.');
    if (!messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}
