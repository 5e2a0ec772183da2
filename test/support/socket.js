import { once } from 'node:events';
import { WebSocket } from 'ws';

/** A signed-in socket. `next(type)` takes the first such frame not taken yet; `frames` keeps all that came. */
export async function openSocket({ url, token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/socket`);
  const frames = [];
  const taken = new Set();
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  const send = (frame) => socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame));

  async function next(type, matches = () => true) {
    for (;;) {
      const frame = frames.find((candidate) => !taken.has(candidate) && candidate.type === type && matches(candidate));
      if (frame) return taken.add(frame) && frame;
      await once(socket, 'message');
    }
  }

  await once(socket, 'open');
  if (token) {
    send({ type: 'auth', token });
    await next('ready');
  }
  return { frames, next, send, closed, close: () => socket.close() };
}
