import { readdirSync } from 'node:fs';
import path from 'node:path';

// Imported here and not by the server's `importDirectory`, whose imports Vitest would load as second module instances.
const rowFiles = readdirSync(path.join(import.meta.dirname, 'rows')).sort();
const rowModules = await Promise.all(rowFiles.map((file) => import(`./rows/${path.basename(file, '.js')}.js`)));

/** Every `[signature, row]` entry of rows/. */
export const accessRows = rowModules.flatMap((rowModule) => Object.entries(rowModule.default));

/** Fills the `:name` segments of a route's `path` from `params`, and appends `query`. */
export function buildRequestPath(path, { params = {}, query }) {
  const filledPath = path.replace(/:(\w+)/g, (_, name) => params[name]);
  return `${filledPath}?${new URLSearchParams(query)}`;
}

/** Sends the `request` that a row has arranged, as `client`. Returns `{status, headers, body}`. */
export function callRoute(client, signature, request) {
  const [method, path] = signature.split(' ');
  const { body, file, fields } = request;
  return client.call(method, buildRequestPath(path, request), { body, file, fields });
}
