// Only one process can serve a SQLite file, so a busy server answers its frequent reads on a second thread.
import os from 'node:os';
import { Worker } from 'node:worker_threads';
import { isSqliteFile } from '../database/connection.js';
import { log, withLogFields } from '../log.js';
import { settings } from '../settings.js';

// The thread has its own heap, so it runs only from a window with this many reads until none has for IDLE_TIMEOUT_MS.
export const READS_TO_START = 500;
const WINDOW_MS = 10_000;
export const IDLE_TIMEOUT_MS = 5 * 60_000;

// Below V8's defaults, so that the thread's heap grows in smaller steps.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1024 };

/** Returns a function that counts an event, and returns true for the event that reaches `threshold` in its window. */
function createWindowCounter(threshold) {
  let windowEnd = 0;
  let eventCount = 0;
  return () => {
    if (performance.now() > windowEnd) {
      windowEnd = performance.now() + WINDOW_MS;
      eventCount = 0;
    }
    eventCount += 1;
    return eventCount === threshold;
  };
}

/** `workerUrl` is a module that calls `serveReads` with the same routes as this thread has. */
export function createReaderThread(workerUrl) {
  const isSupported = isSqliteFile() && os.availableParallelism() > 1;
  const countRead = createWindowCounter(READS_TO_START);
  // The worker answers in the order of the requests.
  const resolvers = [];
  let worker = null;
  let isReady = false;
  let idleTimer;

  function handleExit() {
    worker = null;
    isReady = false;
    for (const resolve of resolvers.splice(0)) resolve(null);
  }

  function handleMessage(message) {
    if (message !== 'ready') return resolvers.shift()(message);
    isReady = true;
    log.info('The reader thread has started');
  }

  function startWorker() {
    worker = new Worker(workerUrl, { workerData: { settings }, resourceLimits: RESOURCE_LIMITS })
      .on('message', handleMessage)
      .on('error', (err) => log.warn({ err }, 'The reader thread failed'))
      .on('exit', handleExit);
  }

  async function stopWorker() {
    clearTimeout(idleTimer);
    if (!worker) return;
    isReady = false;
    worker.postMessage('close');
    await new Promise((resolve) => worker.once('exit', resolve));
  }

  function handleBusyWindow() {
    // Otherwise the thread's log lines would carry the id of the request that started it.
    if (!worker) withLogFields({}, startWorker);
    clearTimeout(idleTimer);
    idleTimer = setTimeout(stopWorker, IDLE_TIMEOUT_MS);
  }

  return {
    /**
     * Resolves to the `encodeJson` of the route's answer. Resolves to null if the thread is not running or the handler
     * threw; the caller then runs the handler itself, so errors are reported in one place.
     */
    async read(route, call, { allowsBrotli }) {
      if (isSupported && countRead()) handleBusyWindow();
      if (!isReady) return null;
      worker.postMessage({ signature: route.signature, call, allowsBrotli });
      return new Promise((resolve) => resolvers.push(resolve));
    },

    stop: stopWorker,
  };
}
