import { parentPort, workerData } from 'node:worker_threads';
import { DatabaseSync } from '@photostructure/sqlite';

// The writer restarts the WAL only after a pass that no commit overlaps. Each pass is shorter than the one before.
const PASS_COUNT = 3;

const database = new DatabaseSync(workerData.file, { timeout: 5000 });

parentPort.on('message', (command) => {
  if (command === 'close') {
    database.close();
    parentPort.close();
    return;
  }
  for (let pass = 0; pass < PASS_COUNT; pass += 1) database.exec('PRAGMA wal_checkpoint(PASSIVE)');
});
