import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '#domain/countOf.js';
import { createBackup } from '#platform/backup/createBackup.js';
import { restoreBackup } from '#platform/backup/restoreBackup.js';
import { describeDatabase } from '#platform/database/connection.js';
import { OperatorError } from '#platform/OperatorError.js';
import { explainFailure } from './explainFailure.js';

/** By table, the columns that hold keys of the file store. */
const FILE_KEY_COLUMNS = { documents: ['storageKey', 'thumbnailKey'] };
const MAX_LISTED_FILES = 20;

const formatCounts = ({ rowCount, fileCount }) => `${countOf(rowCount, 'row')} and ${countOf(fileCount, 'file')}`;

/** Runs `work(signal)`, which SIGINT and SIGTERM abort so that it can clean up. Prefixes any error's explanation. */
async function runAbortable(failurePrefix, work) {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) process.once(signalName, () => controller.abort());
  try {
    return await work(controller.signal);
  } catch (error) {
    throw new OperatorError(`${failurePrefix} ${explainFailure(error)}`);
  }
}

const assertWritable = (directory) =>
  access(path.join(directory, path.sep), constants.W_OK).catch(({ code }) => {
    throw new OperatorError(`The directory ${directory} cannot be written (${code}). Create it, or give another path.`);
  });

export async function runBackup(file) {
  let missingCount = 0;
  function onMissingFile(key) {
    missingCount += 1;
    if (missingCount <= MAX_LISTED_FILES) console.error(`Missing file: ${key}`);
  }

  const summary = await runAbortable('No backup was written.', async (signal) => {
    await assertWritable(path.dirname(path.resolve(file)));
    return createBackup(file, { fileKeyColumns: FILE_KEY_COLUMNS, onMissingFile, signal });
  });
  console.log(`Backed up ${formatCounts(summary)} from ${describeDatabase()} to ${file}.`);
  if (missingCount > 0) {
    throw new OperatorError(
      `The backup lacks ${countOf(missingCount, 'file')} that the file store does not have. Set HAWSER_DATA_DIR and HAWSER_S3_BUCKET as they are set for the server, and run it again.`,
    );
  }
}

export async function runRestore(file) {
  const manifest = await runAbortable('Nothing was restored.', (signal) => restoreBackup(file, { signal }));
  console.log(`Restored ${formatCounts(manifest)}, as of ${manifest.createdAt}, to ${describeDatabase()}.`);
  console.log('Run "hawser serve" with the same settings.');
}
