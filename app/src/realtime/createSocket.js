import { backoff } from '../offline/backoff';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 15_000;
const SESSION_ENDED = 4401;

/** A socket that signs in, notices a dead link and comes back by itself. It is free of any platform. */
export function createSocket({ open, token, onFrame, onReadyChange, onSessionEnded }) {
  let connection = null;
  let isReady = false;
  let isStarted = false;
  let failures = 0;
  let timer;

  function setTimer(milliseconds, action) {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  }

  function setReady(value) {
    if (isReady === value) return;
    isReady = value;
    onReadyChange(value);
  }

  const transmit = (frame) => connection.send(JSON.stringify(frame));

  function disconnect() {
    clearTimeout(timer);
    if (connection) {
      // On a dead link the close event may never come, so nothing waits for it.
      Object.assign(connection, { onopen: null, onmessage: null, onclose: null });
      connection.close();
      connection = null;
    }
    setReady(false);
  }

  function reconnectLater() {
    disconnect();
    failures += 1;
    setTimer(backoff(failures), connect);
  }

  function ping() {
    transmit({ type: 'ping' });
    setTimer(RESPONSE_TIMEOUT_MS, reconnectLater);
  }

  function receive({ data }) {
    const frame = JSON.parse(data);
    setTimer(PING_INTERVAL_MS, ping);
    if (frame.type === 'ready') {
      failures = 0;
      setReady(true);
    } else if (frame.type !== 'pong') {
      onFrame(frame);
    }
  }

  function connect() {
    connection = open();
    connection.onopen = () => transmit({ type: 'auth', token: token() });
    connection.onmessage = receive;
    connection.onclose = ({ code }) => {
      reconnectLater();
      if (code === SESSION_ENDED) onSessionEnded();
    };
    setTimer(RESPONSE_TIMEOUT_MS, reconnectLater);
  }

  return {
    start() {
      isStarted = true;
      failures = 0;
      if (!connection) connect();
    },

    stop() {
      isStarted = false;
      disconnect();
    },

    /** The link may be back, or may have died unnoticed: find out now. */
    wake() {
      if (isReady) ping();
      else if (isStarted && !connection) connect();
    },

    /** Returns whether the frame went out. */
    send(frame) {
      if (isReady) transmit(frame);
      return isReady;
    },
  };
}
