import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalidField } from '../errors.js';
import { tidyCells } from './cells.js';
import { HEADER_SEARCH_ROWS, MAX_COLUMNS, tooManyColumns, tooManyRows } from './limits.js';

const ROWS_IN_EXCEL = 2 ** 20;
const NO_QUOTES = '\0';

export const notASpreadsheet = () => invalidField('file', 'This is not a spreadsheet. Choose an .xlsx or a .csv file.');

export function decodeText(bytes) {
  try {
    return iconv
      .decode(Buffer.from(bytes), chardet.detect(bytes))
      .replace(/\r+\n?/g, '\n')
      .replace(/^\ufeff+/, '');
  } catch {
    throw notASpreadsheet();
  }
}

/** Calls `onRow` for each row. A quote that is never closed, as in `"U bolt`, must not swallow the rows below it. */
function parseRows(text, delimiter, onRow) {
  const options = { delimiter, newline: '\n' };
  let start = 0;
  Papa.parse(text, {
    ...options,
    step({ data, errors, meta }) {
      const source = errors.length ? text.slice(start, meta.cursor).replace(/\n$/, '') : null;
      start = meta.cursor;
      if (source === null) return onRow(data);
      for (const line of source.split('\n')) {
        const quoted = Papa.parse(line, options);
        onRow((quoted.errors.length ? Papa.parse(line, { ...options, quoteChar: NO_QUOTES }) : quoted).data[0] ?? []);
      }
    },
  });
}

export function collectFilledRows(text, delimiter, { cellLength }, check = () => {}) {
  const rows = [];
  let row = 0;
  parseRows(text, delimiter, (values) => {
    row += 1;
    const cells = tidyCells(values, cellLength);
    if (cells.length) rows.push({ row, cells, width: values.length });
    check({ filled: rows.length, empty: row - rows.length, columns: cells.length });
  });
  return rows;
}

/** The one sheet of delimited text, as `[{name, hidden, rows}]` without its empty rows. */
export default function parseDelimited(bytes, { delimiter, limits }) {
  const rows = collectFilledRows(decodeText(bytes), delimiter, limits, ({ filled, empty, columns }) => {
    if (filled > limits.rows + HEADER_SEARCH_ROWS || empty > ROWS_IN_EXCEL) throw tooManyRows(limits);
    if (columns > MAX_COLUMNS) throw tooManyColumns();
  });
  return [{ name: null, hidden: false, rows }];
}
