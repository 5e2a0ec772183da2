import { backoff } from '../offline/backoff';

const QUIET_BEFORE_PING_MS = 25_000;
const ANSWER_WITHIN_MS = 15_000;
const SESSION_ENDED = 4401;

/** A socket that signs in, notices a dead link and comes back by itself. It is free of any platform. */
export function createSocket({ open, token, onFrame, onReadyChange, onSessionEnded }) {
  let connection = null;
  let isReady = false;
  let isWanted = false;
  let failures = 0;
  let timer;

  function after(milliseconds, action) {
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
    after(backoff(failures), connect);
  }

  function ping() {
    transmit({ type: 'ping' });
    after(ANSWER_WITHIN_MS, reconnectLater);
  }

  function receive({ data }) {
    const frame = JSON.parse(data);
    after(QUIET_BEFORE_PING_MS, ping);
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
    after(ANSWER_WITHIN_MS, reconnectLater);
  }

  return {
    start() {
      isWanted = true;
      failures = 0;
      if (!connection) connect();
    },

    stop() {
      isWanted = false;
      disconnect();
    },

    /** The link may be back, or may have died unnoticed: find out now. */
    wake() {
      if (isReady) ping();
      else if (isWanted && !connection) connect();
    },

    /** Returns whether the frame went out. */
    send(frame) {
      if (isReady) transmit(frame);
      return isReady;
    },
  };
}
