/**
 * Declares a route, once. Validation, the transaction, idempotency and the OpenAPI entry all come from this.
 *
 * - `summary`, `answer`, `policy`: what it does, what it gives, and who may call it.
 * - `query`, `body`: zod schemas. `upload: {maxBytes, optional?}` takes a file in the multipart field `file`.
 * - `prepare(call)`: slow work, such as hashing or storing a file, before the transaction. Gives `call.prepared`.
 * - `handle(call)`: gives the answer. `call` is `{actor, params, query, body, file, ip}`. A write runs in one transaction.
 * - `finish(answer, call)`: adds what must never be stored, such as a token. Runs on a replay too.
 * - `isOffloadable`: a GET that a busy server may answer on its reader thread. Its `handle` only reads the database and
 *   returns JSON, and it has no `prepare` or `finish`.
 * - `status`: 200 unless given, and 204 for no answer. `savesNothing`: a POST that only reads.
 */
export function route(signature, declaration) {
  const [method, path] = signature.split(' ');
  for (const part of ['summary', 'policy', 'handle']) {
    if (!declaration[part]) throw new Error(`The route ${signature} has no ${part}.`);
  }
  if (!/^\/\w/.test(path)) throw new Error(`The path of the route ${signature} must start with a literal segment.`);
  if (declaration.isOffloadable && (method !== 'GET' || declaration.prepare || declaration.finish)) {
    throw new Error(
      `The route ${signature} has \`isOffloadable\`, so it must be a GET with no \`prepare\` or \`finish\`.`,
    );
  }
  return {
    status: 200,
    ...declaration,
    signature,
    method,
    path,
    writes: method !== 'GET' && !declaration.savesNothing,
  };
}
