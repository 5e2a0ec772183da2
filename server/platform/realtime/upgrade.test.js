import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { newEmail, PASSWORD } from '#test/accounts.js';
import { useSingleProcessServer } from '#test/useServer.js';

const server = useSingleProcessServer();
const supportsUpgradeCallback = 'shouldUpgradeCallback' in http.createServer();

async function signUpWithH2cUpgrade() {
  const headers = { Connection: 'Upgrade', Upgrade: 'h2c', 'Content-Type': 'application/json' };
  const request = http.request(`${server.url}/api/auth/signup`, { method: 'POST', headers });
  request.end(JSON.stringify({ name: 'Purchaser', email: newEmail(), password: PASSWORD }));
  const [response] = await once(request, 'response');
  return { status: response.statusCode, body: await json(response) };
}

it.runIf(supportsUpgradeCallback)('serves a request that offers h2c as HTTP/1.1', async () => {
  expect(await signUpWithH2cUpgrade()).toMatchObject({ status: 201, body: { token: expect.any(String) } });
});

it.skipIf(supportsUpgradeCallback)('tells a client that offers h2c to use HTTP/1.1', async () => {
  expect(await signUpWithH2cUpgrade()).toMatchObject({
    status: 400,
    body: { error: { code: 'unreadable', message: expect.stringContaining('HTTP/1.1') } },
  });
});
