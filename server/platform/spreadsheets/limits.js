import { groupThousands } from '#domain/decimal.js';
import { LIMITS } from '#domain/limits.js';
import { tooLarge } from '../errors.js';

export const DEFAULT_LIMITS = {
  bytes: LIMITS.spreadsheetBytes,
  unpackedBytes: LIMITS.spreadsheetUnpackedBytes,
  rows: LIMITS.spreadsheetRows,
  // Twice the length of the longest imported field, so a truncated value is still refused as too long.
  cellLength: 2000,
};

/** How many filled rows may stand above a table's header. */
export const HEADER_SEARCH_ROWS = 100;
export const MAX_COLUMNS = 256;
export const MAX_SHEETS = 100;

export const megabytes = (bytes) => `${groupThousands(Math.round(bytes / 2 ** 20))} MB`;

export const tooManyRows = (limits) =>
  tooLarge(`A spreadsheet can have at most ${groupThousands(limits.rows)} rows. Split it into smaller files.`);

export const createUnpackedSizeError = (limits) =>
  tooLarge(`A spreadsheet can hold at most ${megabytes(limits.unpackedBytes)} when unpacked.`);

export const tooManyColumns = () => tooLarge(`A spreadsheet can have at most ${MAX_COLUMNS} columns.`);
