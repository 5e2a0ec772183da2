import { selectRows } from '../database/connection.js';
import { log } from '../log.js';
import { settings } from '../settings.js';

const CHANNEL = 'hawser_events';
// A NOTIFY payload must be shorter than 8,000 bytes, and a code point takes up to four.
const CHUNK = /[^]{1,1900}/gu;
const MARKER = { more: '+', last: '.' };

const RECONNECT_DELAY_MS = 1000;
const PING_INTERVAL_MS = 15_000;
const TIMEOUT_MS = 10_000;

let sequenceNumber = 0;

/** Sends `event` with the open transaction. PostgreSQL delivers a transaction's payloads together and in order. */
export async function notifyPostgres(event) {
  const chunks = JSON.stringify(event).match(CHUNK);
  const payloads = chunks.map((chunk, index) => {
    // Without the sequence number, PostgreSQL would drop identical payloads of one transaction as duplicates.
    sequenceNumber += 1;
    return `${sequenceNumber} ${index === chunks.length - 1 ? MARKER.last : MARKER.more}${chunk}`;
  });
  await selectRows('SELECT pg_notify($channel, payload) FROM unnest(CAST($payloads AS text[])) AS payload', {
    channel: CHANNEL,
    payloads,
  });
}

function createChunkReader(onEvent) {
  let json = '';
  return ({ payload }) => {
    const markerIndex = payload.indexOf(' ') + 1;
    json += payload.slice(markerIndex + 1);
    if (payload[markerIndex] !== MARKER.last) return;
    onEvent(JSON.parse(json));
    json = '';
  };
}

/** Listens on a dedicated connection, and calls `onGap` after each reconnection. Returns `{isConnected, close}`. */
export async function listenToPostgres({ onEvent, onGap }) {
  const { default: pg } = await import('pg');
  let activeClient = null;
  let reconnectTimer;
  let isClosed = false;

  async function connect() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      application_name: CHANNEL,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', createChunkReader(onEvent));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (isClosed) await client.end();
    else activeClient = client;
  }

  function scheduleReconnect() {
    if (!isClosed) reconnectTimer = setTimeout(() => connect().then(onGap, scheduleReconnect), RECONNECT_DELAY_MS);
  }

  function handleFailure(client, err) {
    if (client !== activeClient) return;
    log.warn({ err }, 'The LISTEN connection to PostgreSQL was lost; reconnecting');
    activeClient = null;
    void client.end();
    scheduleReconnect();
  }

  // A listener sends nothing by itself, so it would not notice a connection that a failover or firewall has dropped.
  function pingServer() {
    const client = activeClient;
    client?.query('SELECT 1').catch((error) => handleFailure(client, error));
  }

  await connect();
  const pingTimer = setInterval(pingServer, PING_INTERVAL_MS);

  return {
    isConnected: () => activeClient !== null,
    async close() {
      isClosed = true;
      clearInterval(pingTimer);
      clearTimeout(reconnectTimer);
      await activeClient?.end();
    },
  };
}
