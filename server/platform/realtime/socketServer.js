import pLimit from 'p-limit';
import { WebSocket, WebSocketServer } from 'ws';
import { LIMITS } from '#domain/limits.js';
import { unauthenticated, unreadable } from '../errors.js';
import { toApiError } from '../http/errorHandler.js';
import { validate } from '../http/readCall.js';
import { createListeners } from './listeners.js';
import { listenToRelay } from './relay.js';

const CLOSE = { goingAway: 1001, tryAgain: 1013, signedOut: 4401 };
const SIGN_IN_WAIT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const MAX_WAITING_FRAMES = 100;
const MAX_UNSENT_BYTES = 1024 * 1024;

function readFrame(data) {
  try {
    return { ...JSON.parse(data) };
  } catch {
    throw unreadable('The frame is not valid JSON.');
  }
}

// An app that has fallen this far behind catches up sooner by connecting again.
const sendText = (socket, text) => (socket.bufferedAmount > MAX_UNSENT_BYTES ? socket.terminate() : socket.send(text));
const send = (socket, frame) => sendText(socket, JSON.stringify(frame));

function keepAlive(server) {
  const silent = new WeakSet();
  server.on('connection', (socket) => socket.on('pong', () => silent.delete(socket)));
  return setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      silent.add(socket);
      socket.ping();
    }
  }, HEARTBEAT_MS);
}

/** Serves `/api/socket`. Each of `frames` is `{type, schema, handle({actor, frame})}`. Gives the way to stop. */
export async function startSocketServer(httpServer, { frames, sessions, limit }) {
  const server = new WebSocketServer({ noServer: true, path: '/api/socket', maxPayload: LIMITS.socketFrameBytes });
  const listeners = createListeners();

  async function signIn(socket, token) {
    const actor = await sessions.authenticate(token);
    if (socket.readyState === WebSocket.OPEN) listeners.add(socket, { actor, token });
    return actor;
  }

  function drop(socket, code) {
    listeners.remove(socket);
    socket.close(code);
  }

  async function answer(socket, frame) {
    if (frame.type !== 'auth' && !listeners.tokenOf(socket)) throw unauthenticated('Send an auth frame first.');
    if (frame.type === 'ping') return send(socket, { type: 'pong' });

    const actor = await signIn(socket, frame.type === 'auth' ? frame.token : listeners.tokenOf(socket));
    await limit.count(actor.userId);
    if (frame.type === 'auth') return send(socket, { type: 'ready' });

    const kind = frames.find(({ type }) => type === frame.type);
    if (!kind) throw unreadable('This type of frame is not known.');
    await kind.handle({ actor, frame: validate(kind.schema, frame) });
  }

  async function receive(socket, data) {
    try {
      await answer(socket, readFrame(data));
    } catch (cause) {
      const error = toApiError(cause, { route: '/socket' });
      send(socket, { type: 'error', error });
      if (error.status === 401) drop(socket, CLOSE.signedOut);
    }
  }

  async function deliver({ recheck = [], deliveries = [] }) {
    for (const socket of listeners.hearing(recheck)) {
      await signIn(socket, listeners.tokenOf(socket)).catch(({ status }) =>
        drop(socket, status === 401 ? CLOSE.signedOut : CLOSE.tryAgain),
      );
    }
    for (const { channels, frame } of deliveries) {
      const text = JSON.stringify(frame);
      listeners.hearing(channels).forEach((socket) => sendText(socket, text));
    }
  }

  httpServer.on('upgrade', (request, connection, head) =>
    server.handleUpgrade(request, connection, head, (socket) => server.emit('connection', socket)),
  );
  server.on('connection', (socket) => {
    const inOrder = pLimit(1);
    const deadline = setTimeout(() => listeners.tokenOf(socket) || socket.close(CLOSE.tryAgain), SIGN_IN_WAIT_MS);
    socket.on('message', (data) =>
      inOrder.pendingCount < MAX_WAITING_FRAMES ? inOrder(receive, socket, data) : drop(socket, CLOSE.tryAgain),
    );
    // ws closes the socket itself after a broken or oversized frame.
    socket.on('error', () => listeners.remove(socket));
    socket.on('close', () => {
      clearTimeout(deadline);
      listeners.remove(socket);
    });
  });

  // Events keep their order, so that nothing published after a sign-out can overtake it.
  const eventsInOrder = pLimit(1);
  const stopListening = await listenToRelay({
    onEvent: (event) => eventsInOrder(deliver, event),
    onGap: () => server.clients.forEach((socket) => drop(socket, CLOSE.tryAgain)),
  });
  const heartbeat = keepAlive(server);

  return async () => {
    clearInterval(heartbeat);
    server.close();
    await stopListening();
    for (const socket of server.clients) {
      drop(socket, CLOSE.goingAway);
      setTimeout(() => socket.terminate(), 1000).unref();
    }
  };
}
