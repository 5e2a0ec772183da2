// The worker's side of readerThread.js.
import { on } from 'node:events';
import { parentPort, workerData } from 'node:worker_threads';
import { closeDatabase, openDatabase } from '../database/connection.js';
import { inTransaction } from '../database/transaction.js';
import { settings } from '../settings.js';
import { encodeJson } from './sendJson.js';

async function readAnswer(route, { call, allowsBrotli }) {
  try {
    // Without the transaction, the main thread could commit between two statements of one answer.
    return encodeJson(await inTransaction(() => route.handle(call)), { allowsBrotli });
  } catch {
    return null;
  }
}

/** Answers the main thread's reads, one at a time, until it sends `close`. */
export async function serveReads(loadRoutes) {
  Object.assign(settings, workerData.settings);
  const routesBySignature = new Map((await loadRoutes()).map((route) => [route.signature, route]));
  await openDatabase({ isReadOnly: true });
  parentPort.postMessage('ready');

  for await (const [message] of on(parentPort, 'message')) {
    if (message === 'close') break;
    parentPort.postMessage(await readAnswer(routesBySignature.get(message.signature), message));
  }
  await closeDatabase();
  parentPort.close();
}
