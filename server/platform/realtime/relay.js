// Carries events to the sockets of every server process, after the commit and only if it succeeds.
import { isPostgres } from '../database/connection.js';
import { afterCommit, inTransaction } from '../database/transaction.js';
import { listenToPostgres, notifyPostgres } from './postgresChannel.js';

let subscription;

export const relay = (event) =>
  inTransaction(() => (isPostgres() ? notifyPostgres(event) : afterCommit(() => subscription?.onEvent(event))));

/** False while this process cannot receive events. */
export const isRelayConnected = () => subscription?.isConnected() ?? false;

/** Calls `onEvent` for each event, and `onGap` when some may have been missed. Returns a function that unsubscribes. */
export async function listenToRelay({ onEvent, onGap }) {
  const channel = isPostgres() ? await listenToPostgres({ onEvent, onGap }) : null;
  subscription = { onEvent, isConnected: () => channel?.isConnected() ?? true };
  return async () => {
    subscription = undefined;
    await channel?.close();
  };
}
