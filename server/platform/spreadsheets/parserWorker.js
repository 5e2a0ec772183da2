import { parentPort, workerData } from 'node:worker_threads';

const { default: parse } = await import(workerData.parserPath);
parentPort.postMessage(await parse(workerData.bytes, workerData.options));
