import { promisify } from 'node:util';
import express from 'express';
import { LIMITS } from '#domain/limits.js';
import { id, text } from '#domain/schemas/fields.js';
import { messagesByField, REQUIRED } from '#domain/schemas/messages.js';
import { invalid, notFound } from '../errors.js';
import { readUpload } from './uploads.js';

const REPORTED_FIELDS = 200;

// Whatever its declared type, a body is read: one that was ignored would turn "accept this line" into "accept all".
const readJson = promisify(express.json({ limit: LIMITS.jsonBodyBytes, type: () => true }));

const otherParam = text(200);

/** `lines.2.unitPrice` as `Lines 3, unit price`. */
function fieldName(path) {
  const words = path
    .replace(/\.(\d+)(?=\.|$)/g, (_, index) => ` ${Number(index) + 1}`)
    .replace(/Ids?\b/g, '')
    .replace(/([a-z])([A-Z])/g, (_, last, first) => `${last} ${first.toLowerCase()}`)
    .replaceAll('.', ', ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function validate(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = Object.entries(messagesByField(result.error));
  const [path, message] = problems[0];
  const name = fieldName(path) || 'The body';
  const first = message === REQUIRED ? `${name} is required.` : `${name}: ${message}`;
  const more = problems.length > 1 ? ` (${problems.length - 1} more to correct.)` : '';
  throw invalid(first + more, Object.fromEntries(problems.slice(0, REPORTED_FIELDS)));
}

function readParams(params) {
  const entries = Object.entries(params).map(([name, value]) => {
    const result = (/^id$|Id$/.test(name) ? id : otherParam).safeParse(value);
    if (!result.success) throw notFound('record');
    return [name, result.data];
  });
  return Object.fromEntries(entries);
}

/** All that a route's handler gets of the HTTP request, checked against the route's schemas. */
export async function readCall(route, request, response) {
  const params = readParams(request.params);
  const file = route.upload && (await readUpload(route.upload, request, response));
  if (route.method !== 'GET') await readJson(request, response);
  return {
    params,
    file,
    ip: request.ip,
    query: route.query && validate(route.query, request.query),
    body: route.body && validate(route.body, request.body ?? {}),
  };
}
