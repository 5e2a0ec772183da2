import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { buildWorkbook } from './buildWorkbook.js';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

// The library works without a pause, so a larger workbook would keep every other user waiting.
const MAX_MAIN_THREAD_CELLS = 10_000;

// Each takes much memory.
const runExclusively = pLimit(1);

async function buildInWorker(sheets) {
  const worker = new Worker(new URL('workbookWorker.js', import.meta.url), { workerData: JSON.stringify(sheets) });
  const [bytes] = await once(worker, 'message');
  return Buffer.from(bytes);
}

/** The bytes of an .xlsx file with these sheets. docs/files.md describes a sheet. */
export function writeWorkbook(sheets) {
  const cells = sheets.reduce((count, { rows, columns }) => count + rows.length * columns.length, 0);
  return cells > MAX_MAIN_THREAD_CELLS ? runExclusively(buildInWorker, sheets) : buildWorkbook(sheets);
}
