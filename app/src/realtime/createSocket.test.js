import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createSocket } from './createSocket';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function startSocket() {
  const connections = [];
  const heard = { onFrame: vi.fn(), onReadyChange: vi.fn(), onSessionEnded: vi.fn() };
  function open() {
    const sent = [];
    connections.push({ sent, openedAt: Date.now(), send: (text) => sent.push(JSON.parse(text)), close() {} });
    return connections.at(-1);
  }
  const socket = createSocket({ open, token: () => 'token', ...heard });
  const receive = (frame) => connections.at(-1).onmessage({ data: JSON.stringify(frame) });
  function accept() {
    connections.at(-1).onopen();
    receive({ type: 'ready' });
  }
  socket.start();
  return { socket, connections, receive, accept, ...heard };
}

test('signs in before anything else goes out, then passes frames both ways', () => {
  const { socket, connections, accept, receive, onFrame } = startSocket();
  expect(socket.send({ type: 'message', body: 'early' })).toBe(false);
  accept();
  socket.send({ type: 'message' });
  receive({ type: 'pong' });
  receive({ type: 'changed' });
  expect(connections[0].sent).toEqual([{ type: 'auth', token: 'token' }, { type: 'message' }]);
  expect(onFrame.mock.calls).toEqual([[{ type: 'changed' }]]);
});

test('keeps a link that answers its heartbeat, and replaces one that has gone silent', () => {
  const { connections, accept, receive, onReadyChange } = startSocket();
  accept();
  vi.advanceTimersByTime(25_000);
  expect(connections[0].sent.at(-1)).toEqual({ type: 'ping' });
  receive({ type: 'pong' });
  vi.advanceTimersByTime(39_000);
  expect(connections).toHaveLength(1);
  vi.advanceTimersByTime(2000);
  expect(connections).toHaveLength(2);
  accept();
  expect(onReadyChange.mock.calls.flat()).toEqual([true, false, true]);
});

test('waits longer after each failure, up to a minute, and never the same time', () => {
  const { connections } = startSocket();
  for (let failures = 0; failures < 12; failures += 1) {
    connections.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
  }
  const waits = connections.slice(1).map(({ openedAt }, index) => openedAt - connections[index].openedAt);
  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(waits.slice(6).every((wait) => wait >= 30_000 && wait <= 60_000)).toBe(true);
  expect(new Set(waits.slice(6)).size).toBeGreaterThan(1);
});

test('reports an ended session, and stays closed once stopped', () => {
  const { socket, connections, accept, onSessionEnded } = startSocket();
  accept();
  connections[0].onclose({ code: 4401 });
  expect(onSessionEnded).toHaveBeenCalledOnce();
  socket.stop();
  socket.wake();
  vi.runAllTimers();
  expect(connections).toHaveLength(1);
});
