import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '#test/accounts.js';
import { spawnServer } from '#test/command.js';
import { createScratchStore } from '#test/scratchStore.js';
import { openSocket } from '#test/socket.js';
import { apiClient } from '../../../dev/apiClient.js';

const METRICS_TOKEN = 'only-a-test-metrics-token';

let store;
let server;
let client;

beforeAll(async () => {
  store = await createScratchStore();
  server = await spawnServer({
    ...store.environment,
    HAWSER_METRICS_TOKEN: METRICS_TOKEN,
    HAWSER_LOG_LEVEL: 'debug',
    HAWSER_TRUST_PROXY: 'on',
  });
  const fields = { name: 'Purchaser', email: newEmail(), password: PASSWORD };
  client = apiClient(server.url, (await apiClient(server.url).post('/auth/signup', fields)).token);
});

afterAll(async () => {
  await server?.stop();
  await store.remove();
});

describe('the request id', () => {
  const getRequestId = async (path, headers) =>
    (await client.call('GET', path, { headers })).headers.get('x-request-id');

  it('differs between requests', async () => {
    expect(await getRequestId('/me')).not.toBe(await getRequestId('/me'));
  });

  it('is taken from a trusted proxy', async () => {
    expect(await getRequestId('/me', { 'x-request-id': 'proxy-17' })).toBe('proxy-17');
  });

  it('is replaced when the proxy’s is malformed', async () => {
    expect(await getRequestId('/me', { 'x-request-id': 'two words' })).toMatch(/^[\da-f-]{36}$/);
  });

  it('is in the request’s log line, with the route pattern', async () => {
    const requestId = await getRequestId(`/vessels/${randomUUID()}`);
    const findLogLine = () => server.output().match(new RegExp(`.*${requestId}.*\n`))?.[0];
    await expect.poll(findLogLine).toBeDefined();
    expect(JSON.parse(findLogLine())).toMatchObject({ requestId, method: 'GET', route: '/vessels/:id', status: 403 });
  });
});

describe('metrics', () => {
  const scrapeMetrics = async () => String(await apiClient(server.url, METRICS_TOKEN).get('/metrics'));

  it('are refused without a token', async () => {
    expect((await apiClient(server.url).call('GET', '/metrics')).status).toBe(401);
  });

  it('are refused to a user’s token', async () => {
    expect((await client.call('GET', '/metrics')).status).toBe(401);
  });

  it('label requests by route pattern', async () => {
    for (const id of [randomUUID(), randomUUID()]) await client.call('GET', `/orders/${id}`);
    expect(await scrapeMetrics()).toContain(
      'hawser_http_request_duration_seconds_count{method="GET",route="/orders/:id",status="403"} 2\n',
    );
  });

  it('give all unknown paths one label', async () => {
    for (const path of ['/absent', '/orders/a/b/c']) await client.call('GET', path);
    expect(await scrapeMetrics()).toContain('_count{method="GET",route="unmatched",status="404"} 2\n');
  });

  it('count open sockets', async () => {
    await openSocket(client);
    expect(await scrapeMetrics()).toContain('\nhawser_open_sockets 1\n');
  });

  it('report the job queue by job name', async () => {
    expect(await scrapeMetrics()).toContain('hawser_jobs_retrying{name="forget-old-answers"} 0\n');
  });
});
