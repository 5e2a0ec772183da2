import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createOwner } from '#test/accounts.js';
import { useSingleProcessServer } from '#test/useServer.js';

const server = useSingleProcessServer();
const agent = new http.Agent({ keepAlive: true, maxSockets: 1 });
const BODY = JSON.stringify({ name: 'Innkjøper' });
const EXPECTED = { status: 200, body: { name: 'Innkjøper' } };

let owner;
beforeAll(async () => {
  owner = await createOwner();
});
afterAll(() => agent.destroy());

/** Sends `chunks` as the body of `PATCH /me`: one with a Content-Length, several with chunked encoding. */
async function sendWithH2cUpgrade(chunks, extraHeaders) {
  const request = http.request(`${server.url}/api/me`, {
    agent,
    method: 'PATCH',
    headers: {
      Authorization: `Bearer ${owner.token}`,
      Connection: 'Upgrade, HTTP2-Settings',
      Upgrade: 'h2c',
      'HTTP2-Settings': 'AAMAAABk',
      'Content-Type': 'application/json',
      ...extraHeaders,
    },
  });
  for (const chunk of chunks.slice(0, -1)) request.write(chunk);
  request.end(chunks.at(-1));
  const [response] = await once(request, 'response');
  const { localPort } = response.socket;
  return { status: response.statusCode, localPort, body: await json(response) };
}

describe('a request that offers h2c', () => {
  it('is served as HTTP/1.1', async () => {
    expect(await sendWithH2cUpgrade([BODY])).toMatchObject(EXPECTED);
  });

  it('keeps a chunked body that spans many packets', async () => {
    expect(await sendWithH2cUpgrade([' '.repeat(500_000), BODY])).toMatchObject(EXPECTED);
  });

  it('keeps a Content-Length that follows 1,200 other headers', async () => {
    const headers = Object.fromEntries(Array.from({ length: 1200 }, (_, index) => [`x${index}`, '1']));
    expect(await sendWithH2cUpgrade([BODY], headers)).toMatchObject(EXPECTED);
  });

  it('leaves its connection open for the next one', async () => {
    const { localPort } = await sendWithH2cUpgrade([BODY]);
    expect(await sendWithH2cUpgrade([BODY])).toMatchObject({ ...EXPECTED, localPort });
  });
});
