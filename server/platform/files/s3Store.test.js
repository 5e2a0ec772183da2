import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished, vi } from 'vitest';
import { s3Store } from './s3Store.js';

it('sends the whole file again after a 503', async () => {
  vi.stubEnv('AWS_ACCESS_KEY_ID', 'test');
  vi.stubEnv('AWS_SECRET_ACCESS_KEY', 'test');
  const bodies = [];
  const server = http.createServer(async (request, response) => {
    bodies.push(await text(request));
    response.writeHead(bodies.length === 1 ? 503 : 200).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());

  const store = s3Store({ endpoint: `http://127.0.0.1:${server.address().port}`, bucket: 'test', region: 'us-east-1' });
  await store.put('key', import.meta.filename);
  expect(bodies).toEqual(Array(2).fill(readFileSync(import.meta.filename, 'utf8')));
});
