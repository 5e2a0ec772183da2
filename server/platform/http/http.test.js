import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { createOwner } from '#test/accounts.js';
import { useServer } from '#test/useServer.js';
import { createVessel, vesselFields } from '#test/vessels.js';
import { route } from './route.js';

const server = useServer({ HAWSER_REQUESTS_PER_MINUTE: '60', HAWSER_PUBLIC_URL: 'https://hawser.example.com/' });

let owner;
beforeAll(async () => {
  owner = await createOwner();
});

async function postRaw(body, headers) {
  const response = await fetch(`${server.url}/api/vessels`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${owner.token}`, ...headers },
  });
  return { status: response.status, ...(await response.json()).error };
}

describe('bad input', () => {
  it.each([
    ['broken JSON', '{"name": ', 400, 'not valid JSON'],
    ['a form instead of JSON', 'name=Skua', 400, 'not valid JSON'],
    ['a list instead of an object', '[]', 422, 'must be an object'],
    ['a body over the limit', JSON.stringify({ name: 'x'.repeat(2 * 1024 * 1024) }), 413, '2 MB'],
    ['a NUL in a text', JSON.stringify(vesselFields({ name: 'Sk\0ua' })), 422, 'cannot be stored'],
  ])('such as %s is refused and changes nothing', async (_, body, status, message) => {
    expect(await postRaw(body)).toMatchObject({
      status,
      code: expect.any(String),
      message: expect.stringContaining(message),
    });
    expect(await owner.get('/vessels')).toMatchObject({ items: [], page: 1, pageSize: 20, total: 0 });
  });

  it('of the wrong type is named by field', async () => {
    expect(await postRaw(JSON.stringify(vesselFields({ name: 7, dwt: {}, flag: undefined })))).toEqual({
      status: 422,
      code: 'invalid',
      message: 'Name: This must be text. (2 more to correct.)',
      fields: { name: 'This must be text.', flag: 'This is required.', dwt: 'This must be a number.' },
    });
  });

  it.each([
    [`/vessels/${randomUUID()}`, 404],
    ['/vessels/17', 404],
    ['/vessels/%E0%A4%A', 400],
    ['/no-such-route', 404],
    ['/vessels?pageSize=201', 422],
    ['/vessels?page=0', 422],
    ['/vessels?q=a&q=b', 422],
  ])('in the address %s gets %i', async (path, status) => {
    expect(await owner.call('GET', path)).toMatchObject({
      status,
      body: { error: { code: expect.any(String), message: expect.any(String) } },
    });
  });
});

it('refuses an id that is taken, and leaves its record alone', async () => {
  const [first, second] = [await createOwner(), await createOwner()];
  const { id } = await createVessel(first, { id: randomUUID() });
  await expect(createVessel(second, { id, name: 'Skua' })).rejects.toMatchObject({ status: 409 });
  expect(await first.get(`/vessels/${id}`)).toMatchObject({ name: 'Polar Tern' });
});

it('keeps text as text in a search', async () => {
  const buyer = await createOwner();
  for (const name of ["L'Étoile $1 100%", 'Skua']) await createVessel(buyer, { name });
  const count = async (q) => (await buyer.get(`/vessels?${new URLSearchParams({ q })}`)).total;
  expect(await Promise.all(['%', '_', "' OR 1=1 --", '$1', 'étoile', 'SKUA', '\\'].map(count))).toEqual([
    1, 0, 0, 1, 1, 1, 0,
  ]);
});

it('refuses a user who is too fast, and nobody else', async () => {
  const hasty = await createOwner();
  const answers = await Promise.all(Array.from({ length: 61 }, () => hasty.call('GET', '/me')));
  const refused = answers.find(({ status }) => status === 429);
  expect(refused.body.error.message).toContain('60 requests a minute');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await owner.call('GET', '/me')).status).toBe(200);
});

it('serves no metrics without HAWSER_METRICS_TOKEN', async () => {
  expect((await owner.call('GET', '/metrics')).status).toBe(404);
});

it('allows scripts from its own host only', async () => {
  const { headers } = await owner.call('GET', '/health');
  expect(headers.get('content-security-policy').split(';')).toContain("script-src 'self'");
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

it('describes each route from its declaration, under the public address', async () => {
  const { servers, paths } = await owner.get('/openapi.json');
  expect(servers).toEqual([{ url: 'https://hawser.example.com/api' }]);
  expect(paths['/vessels'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'imo',
    'type',
    'flag',
    'dwt',
  ]);
});

it('does not load a route without a policy', () => {
  expect(() => route('GET /open', { summary: 'Open to all', handle: () => ({}) })).toThrow('has no policy');
});

it('refuses to declare a write as offloadable', () => {
  const declaration = { summary: 'Write', policy: {}, isOffloadable: true, handle: () => ({}) };
  expect(() => route('POST /samples', declaration)).toThrow('must be a GET');
});
