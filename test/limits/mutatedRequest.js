import { randomUUID } from 'node:crypto';
import { buildRequestPath } from '../access/routeCalls.js';

const TIMEOUT_MS = 10_000;
// Node refuses a request line above 16 kB before any route sees it.
const MAX_URL_VALUE_LENGTH = 600;

/** Sets `value` at the field's path, and fills missing parents with valid values. */
function setField(request, { path, parentValues }, value) {
  let parent = request;
  for (const [depth, key] of path.slice(0, -1).entries()) {
    if (typeof parent[key] !== 'object' || parent[key] === null) parent[key] = structuredClone(parentValues[depth]);
    parent = parent[key];
  }
  parent[path.at(-1)] = value;
}

/**
 * Sends a row's valid request with `mutations` applied, each `{field, json}`. Returns `{status, text}`.
 * A mutation is held by a placeholder until the request is serialised, since `json` is source text.
 */
export async function sendMutatedRequest(signature, { as, params, query, body, fields, file }, mutations) {
  const request = structuredClone({ params: params ?? {}, query: query ?? {}, body: body ?? fields ?? {} });
  mutations.forEach(({ field }, index) => setField(request, field, `mutation-${index}`));

  const toJson = (value) => JSON.stringify(value).replace(/"mutation-(\d)"/g, (_, index) => mutations[index].json);
  function toText(value) {
    const json = toJson(value);
    return json.startsWith('"') ? JSON.parse(json) : json;
  }
  const toUrlText = (value) => toText(value).slice(0, MAX_URL_VALUE_LENGTH).toWellFormed();
  const mapValues = (object, convert) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));

  function encodeBody() {
    if (!file) return toJson(request.body);
    const form = new FormData();
    for (const [name, value] of Object.entries(request.body)) form.append(name, toText(value));
    form.append('file', new Blob([file.bytes]), toText(request.fileName ?? file.name));
    return form;
  }

  const [method, path] = signature.split(' ');
  const requestPath = buildRequestPath(path, {
    params: mapValues(request.params, (value) => encodeURIComponent(toUrlText(value))),
    query: mapValues(request.query, toUrlText),
  });
  const response = await fetch(`${as.url}/api${requestPath}`, {
    method,
    headers: { authorization: `Bearer ${as.token}`, 'idempotency-key': randomUUID() },
    body: method === 'GET' ? undefined : encodeBody(),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}
