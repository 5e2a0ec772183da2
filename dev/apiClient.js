function encode({ body, file, fields = {} }) {
  if (!file)
    return body === undefined ? {} : { body: JSON.stringify(body), type: { 'content-type': 'application/json' } };
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([file.bytes], { type: file.mime }), file.name);
  return { body: form };
}

async function decode(response) {
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  return response.status === 204 ? undefined : Buffer.from(await response.arrayBuffer());
}

/**
 * Calls a Hawser server as one user, for the demo, the tests and the benchmarks.
 * `call` gives `{status, headers, body}` whatever the answer; the others give the body, and throw on a refusal.
 */
export function apiClient(url, token) {
  async function call(method, path, { key, headers, ...content } = {}) {
    const { body, type } = encode(content);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body,
      headers: {
        ...type,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
        ...headers,
      },
    });
    return { status: response.status, headers: response.headers, body: await decode(response) };
  }

  async function succeed(method, path, options) {
    const { status, body } = await call(method, path, options);
    if (status < 300) return body;
    throw Object.assign(new Error(`${method} ${path}: ${status} ${body.error?.message}`), {
      status,
      code: body.error?.code,
      fields: body.error?.fields,
    });
  }

  return {
    url,
    token,
    call,
    get: (path) => succeed('GET', path),
    post: (path, body, options) => succeed('POST', path, { body, ...options }),
    put: (path, body, options) => succeed('PUT', path, { body, ...options }),
    patch: (path, body, options) => succeed('PATCH', path, { body, ...options }),
    delete: (path, body, options) => succeed('DELETE', path, { body, ...options }),
    /** `file` is `{name, bytes, mime?}`. */
    upload: (path, file, fields, options) => succeed('POST', path, { file, fields, ...options }),
  };
}
