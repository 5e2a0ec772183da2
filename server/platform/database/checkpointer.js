import { Worker } from 'node:worker_threads';
import { log } from '../log.js';

const COMMITS_PER_CHECKPOINT = 32;
const MIN_COMMITS_FOR_WORKER = 500;

/**
 * Checkpoints the WAL of `file` on a worker thread. SQLite's automatic checkpoint runs inside a COMMIT and blocks the
 * event loop; it remains for a process that writes little, and for one whose worker has failed.
 */
export function createCheckpointer(file) {
  let commitCount = 0;
  let worker;
  let workerExit;

  function startWorker() {
    worker = new Worker(new URL('./checkpointWorker.js', import.meta.url), { workerData: { file } });
    worker.on('error', (err) => log.warn({ err }, 'The WAL checkpoint worker failed'));
    workerExit = new Promise((resolve) => worker.once('exit', resolve));
  }

  return {
    countCommit() {
      commitCount += 1;
      if (commitCount === MIN_COMMITS_FOR_WORKER) startWorker();
      if (commitCount % COMMITS_PER_CHECKPOINT === 0) worker?.postMessage('checkpoint');
    },

    async close() {
      worker?.postMessage('close');
      await workerExit;
    },
  };
}
