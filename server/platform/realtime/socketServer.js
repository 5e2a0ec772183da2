import pLimit from 'p-limit';
import { WebSocket, WebSocketServer } from 'ws';
import { LIMITS } from '#domain/limits.js';
import { unauthenticated, unreadable } from '../errors.js';
import { toApiError } from '../http/errorHandler.js';
import { validate } from '../http/readCall.js';
import { createListeners } from './listeners.js';
import { channelsOf } from './publish.js';
import { listenToRelay } from './relay.js';

const CLOSE = { goingAway: 1001, tryAgain: 1013, signedOut: 4401 };
const SIGN_IN_TIMEOUT_MS = 10_000;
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

const connectionsBySocket = new WeakMap();

const corkedConnections = new Set();

function uncorkConnections() {
  for (const connection of corkedConnections) connection.uncork();
  corkedConnections.clear();
}

/** The frames of one commit then leave in one system call and one TCP segment. */
function corkUntilNextTick(connection) {
  if (corkedConnections.has(connection)) return;
  if (corkedConnections.size === 0) process.nextTick(uncorkConnections);
  corkedConnections.add(connection);
  connection.cork();
}

function sendText(socket, text) {
  // An app that has fallen this far behind catches up sooner by connecting again.
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) return socket.terminate();
  corkUntilNextTick(connectionsBySocket.get(socket));
  socket.send(text);
}

const send = (socket, frame) => sendText(socket, JSON.stringify(frame));

/** Terminates a socket that misses a pong. One timer per socket spreads the pings, instead of thousands in one tick. */
function startHeartbeat(socket) {
  let isPongPending = false;
  const timer = setInterval(() => {
    if (isPongPending) return socket.terminate();
    isPongPending = true;
    socket.ping();
  }, HEARTBEAT_MS);
  socket.on('pong', () => (isPongPending = false));
  socket.on('close', () => clearInterval(timer));
}

/**
 * Serves `/api/socket`. Each of `frames` is `{type, schema, handle({actor, frame})}`.
 * Returns `{handleUpgrade, countSockets, stop}`; `handleUpgrade` takes the arguments of a WebSocket's `upgrade` event.
 */
export async function startSocketServer({ frames, sessions, limit }) {
  const server = new WebSocketServer({ noServer: true, path: '/api/socket', maxPayload: LIMITS.socketFrameBytes });
  const listeners = createListeners();
  // For each session query in flight, the channels that were rechecked since it began.
  const pendingSignIns = new Set();

  async function signIn(socket, token) {
    const recheckedChannels = new Set();
    pendingSignIns.add(recheckedChannels);
    let actor;
    try {
      actor = await sessions.authenticate(token);
    } finally {
      pendingSignIns.delete(recheckedChannels);
    }
    // A sign-out or role change was committed during the query, whose result may be stale.
    if (channelsOf(actor).some((channel) => recheckedChannels.has(channel))) return signIn(socket, token);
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
    for (const recheckedChannels of pendingSignIns) recheck.forEach((channel) => recheckedChannels.add(channel));
    for (const socket of listeners.findSubscribers(recheck)) {
      await signIn(socket, listeners.tokenOf(socket)).catch(({ status }) =>
        drop(socket, status === 401 ? CLOSE.signedOut : CLOSE.tryAgain),
      );
    }
    for (const { channels, frame } of deliveries) {
      const text = JSON.stringify(frame);
      listeners.findSubscribers(channels).forEach((socket) => sendText(socket, text));
    }
  }

  function acceptSocket(socket, request) {
    connectionsBySocket.set(socket, request.socket);
    const inOrder = pLimit(1);
    const deadline = setTimeout(() => listeners.tokenOf(socket) || socket.close(CLOSE.tryAgain), SIGN_IN_TIMEOUT_MS);
    socket.on('message', (data) =>
      inOrder.pendingCount < MAX_WAITING_FRAMES ? inOrder(receive, socket, data) : drop(socket, CLOSE.tryAgain),
    );
    // ws closes the socket itself after a broken or oversized frame.
    socket.on('error', () => listeners.remove(socket));
    socket.on('close', () => {
      clearTimeout(deadline);
      listeners.remove(socket);
    });
    startHeartbeat(socket);
  }

  // Events keep their order, so that nothing published after a sign-out can overtake it.
  const eventsInOrder = pLimit(1);
  const stopListening = await listenToRelay({
    onEvent: (event) => eventsInOrder(deliver, event),
    onGap: () => server.clients.forEach((socket) => drop(socket, CLOSE.tryAgain)),
  });

  async function stop() {
    server.close();
    await stopListening();
    for (const socket of server.clients) {
      drop(socket, CLOSE.goingAway);
      setTimeout(() => socket.terminate(), 1000).unref();
    }
  }

  return {
    handleUpgrade: (request, connection, head) => server.handleUpgrade(request, connection, head, acceptSocket),
    countSockets: () => server.clients.size,
    stop,
  };
}
