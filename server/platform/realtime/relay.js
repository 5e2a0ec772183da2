// Carries events to the sockets of every server process, after the commit and only if it succeeds.
import { setTimeout as sleep } from 'node:timers/promises';
import { isPostgres, selectRows } from '../database/connection.js';
import { afterCommit, inTransaction } from '../database/transaction.js';
import { log } from '../log.js';
import { settings } from '../settings.js';

const CHANNEL = 'hawser_events';
// A PostgreSQL notification holds under 8,000 bytes, and a character takes up to four.
const PART = /[^]{1,1900}/gu;

let localListener;
let partsSent = 0;

async function notifyPostgres(event) {
  const parts = JSON.stringify(event).match(PART);
  for (const [index, part] of parts.entries()) {
    // The number keeps PostgreSQL from folding equal parts into one. A transaction's parts arrive together, in order.
    const payload = `${(partsSent += 1)} ${index === parts.length - 1 ? '.' : '+'}${part}`;
    await selectRows('SELECT pg_notify($channel, $payload)', { channel: CHANNEL, payload });
  }
}

export const relay = (event) =>
  inTransaction(() => (isPostgres() ? notifyPostgres(event) : afterCommit(() => localListener?.(event))));

async function listenToPostgres({ onEvent, onGap }) {
  const { default: pg } = await import('pg');
  let client;
  let stopped = false;

  async function connect() {
    let received = '';
    client = new pg.Client({ connectionString: settings.databaseUrl, keepAlive: true });
    client.on('error', (err) => log.warn({ err }, 'Lost the database’s events'));
    client.on('notification', ({ payload }) => {
      const mark = payload.indexOf(' ') + 1;
      received += payload.slice(mark + 1);
      if (payload[mark] !== '.') return;
      onEvent(JSON.parse(received));
      received = '';
    });
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    client.once('end', reconnect);
  }

  async function reconnect() {
    await sleep(1000, null, { ref: false });
    if (!stopped) connect().then(onGap, reconnect);
  }

  await connect();
  return () => {
    stopped = true;
    return client.end();
  };
}

/** Calls `onEvent` for each event, and `onGap` when some may have been missed. Gives the way to stop. */
export async function listenToRelay({ onEvent, onGap }) {
  if (isPostgres()) return listenToPostgres({ onEvent, onGap });
  localListener = onEvent;
  return () => (localListener = undefined);
}
