import { parentPort, workerData } from 'node:worker_threads';
import { buildWorkbook } from './buildWorkbook.js';

parentPort.postMessage(await buildWorkbook(JSON.parse(workerData)));
