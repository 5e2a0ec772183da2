import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createClient } from './createClient';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function setUp({ sendBufferBytes, probe } = {}) {
  const session = { token: vi.fn(() => 'first'), renew: vi.fn(), end: vi.fn() };
  const wire = {};
  const send = (call) =>
    new Promise((resolve, reject) => {
      call.signal.addEventListener('abort', reject);
      wire.call = call;
      wire.answer = (status, text, headers = {}) => resolve({ status, text, header: (name) => headers[name] });
    });
  const client = createClient({ baseUrl: '/api', transport: { send, sendBufferBytes, probe }, session });
  return { session, wire, request: (call) => client.request({ path: '/vessels', ...call }).catch((error) => error) };
}

test('sends the token and only the filters that are set, as text', () => {
  const { request, wire } = setUp();
  request({ params: { q: 'a&b=c', status: '', type: null, page: 2 } });
  expect(wire.call).toMatchObject({
    url: '/api/vessels?q=a%26b%3Dc&page=2',
    headers: { Authorization: 'Bearer first' },
  });
});

test('gives up 15 s after the last progress', async () => {
  const { request, wire } = setUp();
  const outcome = request({ method: 'POST', file: {} });
  for (const share of [0.3, 0.6, 0.9]) {
    vi.advanceTimersByTime(14_999);
    wire.call.onProgress(share);
  }
  expect(wire.call.signal.aborted).toBe(false);
  vi.advanceTimersByTime(15_000);
  expect(await outcome).toMatchObject({ code: 'timeout', isTemporary: true });
});

describe('an upload that may take 60 s to leave the send buffer', () => {
  function startUpload(probe) {
    const { request, wire } = setUp({ sendBufferBytes: 960_000, probe });
    request({ method: 'POST', file: { size: 2_000_000 } });
    wire.call.onProgress(1);
    return wire;
  }

  async function measureTimeoutMs(probe) {
    const startTime = Date.now();
    let timeoutMs;
    startUpload(probe).call.signal.addEventListener('abort', () => (timeoutMs = Date.now() - startTime));
    await vi.runAllTimersAsync();
    return timeoutMs;
  }

  test('times out after 15 s on a dead link', async () => {
    expect(await measureTimeoutMs(() => new Promise(() => {}))).toBe(15_000);
  });

  test('times out 15 s after the last answered probe', async () => {
    expect(await measureTimeoutMs(vi.fn().mockResolvedValueOnce(true).mockResolvedValue(false))).toBe(20_000);
  });

  test('times out only after the drain time while every probe is answered', async () => {
    expect(await measureTimeoutMs(async () => true)).toBe(70_000);
  });

  test('sends no probe after its answer', async () => {
    const probe = vi.fn();
    startUpload(probe).answer(201, '{}');
    await vi.runAllTimersAsync();
    expect(probe).not.toHaveBeenCalled();
  });
});

test("a proxy's error page becomes the same kind of error as the server's", async () => {
  const { request, wire } = setUp();
  const outcome = request();
  wire.answer(502, '<h1>Bad Gateway</h1>');
  expect(await outcome).toMatchObject({ name: 'ApiError', status: 502, code: 'unexpected', fields: {} });
});

test('stores a renewed token', async () => {
  const { request, wire, session } = setUp();
  const outcome = request();
  wire.answer(204, '', { 'hawser-token': 'renewed' });
  expect(await outcome).toBeNull();
  expect(session.renew).toHaveBeenCalledWith('renewed');
});

test.each([
  ['signs out', 'first', 1],
  ['to an earlier session does not sign the next user out', 'second', 0],
])('a 401 %s', async (_, tokenNow, signOuts) => {
  const { request, wire, session } = setUp();
  const outcome = request();
  session.token.mockReturnValue(tokenNow);
  wire.answer(401, '{}');
  await outcome;
  expect(session.end).toHaveBeenCalledTimes(signOuts);
});
