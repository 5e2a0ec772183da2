import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError, tooLarge } from '../errors.js';

// The parsing libraries never yield to the event loop, so larger inputs go to a worker thread.
const MAX_MAIN_THREAD_BYTES = 256 * 1024;
const HEAP_BYTES_PER_UNPACKED_BYTE = 6;

async function runParserInWorker(workerData) {
  const maxHeapBytes = HEAP_BYTES_PER_UNPACKED_BYTE * workerData.options.limits.unpackedBytes;
  const resourceLimits = { maxOldGenerationSizeMb: maxHeapBytes / 2 ** 20 };
  const worker = new Worker(new URL('parserWorker.js', import.meta.url), { workerData, resourceLimits });
  try {
    const [sheets] = await once(worker, 'message');
    return sheets;
  } catch (error) {
    if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw tooLarge('This spreadsheet takes too much memory to read. Split it into smaller files.');
    }
    // An error from a worker keeps its properties but not its class.
    throw error.status ? new ApiError(error.status, error.code, error.message, error.fields) : error;
  }
}

/** Calls the default export of the sibling module `parserPath` with `(bytes, options)`. `options` includes `limits`. */
export async function runParser(parserPath, bytes, options) {
  if (bytes.length > MAX_MAIN_THREAD_BYTES) return runParserInWorker({ parserPath, bytes, options });
  const { default: parse } = await import(parserPath);
  return parse(bytes, options);
}
