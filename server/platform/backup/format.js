/**
 * The entries of a backup, in order:
 *   hawser-backup.json   {format, version, createdAt, migrations, tables: [{name, columns: [{name, type}]}]}
 *   tables/TABLE/N.json  an array of rows, each an array of values in the order of the table's columns
 *   files/KEY            the bytes of a stored file
 *   summary.json         {rowCount, fileCount}
 * A column's type is `timestamp` (ISO 8601), `boolean`, `json` (its text, unparsed) or `scalar` (a string or a number).
 */
import { OperatorError } from '../OperatorError.js';
import { readArchive } from './archive.js';

export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY = 'hawser-backup.json';
export const SUMMARY_ENTRY = 'summary.json';

const ENTRY_NAME = /^(?:tables\/(?<tableName>\w+)\/\d+\.json|files\/(?<fileKey>[\w-]+))$/;

export const formatRowsEntryName = (tableName, index) => `tables/${tableName}/${index}.json`;
export const formatFileEntryName = (fileKey) => `files/${fileKey}`;

/** Returns `{tableName}`, `{fileKey}`, or `{}` for any other entry. */
export const parseEntryName = (name) => ENTRY_NAME.exec(name)?.groups ?? {};

export async function startsWithManifest(file) {
  try {
    for await (const { name } of readArchive(file)) return name === MANIFEST_ENTRY;
  } catch (error) {
    if (error.syscall) throw error;
  }
  return false;
}

export const createNewerReleaseError = (file, { version }) =>
  new OperatorError(`${file} was made by a newer release of Hawser (${version}). Install that release to restore it.`);

function parseManifest(file, { name, content }) {
  if (name !== MANIFEST_ENTRY) throw new Error(`the first entry is not ${MANIFEST_ENTRY}`);
  const manifest = JSON.parse(content);
  if (manifest.format > FORMAT_VERSION) throw createNewerReleaseError(file, manifest);
  return manifest;
}

async function scanEntries(file, options) {
  let manifest;
  let summary;
  let rowCount = 0;
  let fileCount = 0;

  for await (const entry of readArchive(file, options)) {
    const { tableName, fileKey } = parseEntryName(entry.name);
    if (!manifest) manifest = parseManifest(file, entry);
    else if (tableName) rowCount += JSON.parse(entry.content).length;
    else if (fileKey) fileCount += 1;
    else if (entry.name === SUMMARY_ENTRY) summary = JSON.parse(entry.content);
    else throw new Error(`unexpected entry ${JSON.stringify(entry.name)}`);
  }
  if (summary?.rowCount !== rowCount || summary.fileCount !== fileCount) throw new Error('entries are missing');
  return { ...manifest, ...summary };
}

/** Reads the whole of `file`, and returns its manifest with the counts of its summary. */
export async function verifyBackup(file, options) {
  try {
    return await scanEntries(file, options);
  } catch (error) {
    if (error instanceof OperatorError || error.name === 'AbortError') throw error;
    if (error.syscall) throw new OperatorError(`${file} cannot be read (${error.code}). Check its path and its owner.`);
    // The message of a SyntaxError quotes the data.
    const reason = error instanceof SyntaxError ? 'invalid JSON' : error.message;
    throw new OperatorError(
      `${file} is damaged, truncated or not a Hawser backup (${reason}). Copy it again, or use another backup.`,
    );
  }
}
