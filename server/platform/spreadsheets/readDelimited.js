import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { invalidField } from '../errors.js';
import { tidyCells } from './cells.js';
import { HEADER_SEARCH_ROWS, MOST_COLUMNS, tooManyColumns, tooManyRows } from './limits.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_CHARACTERS = 32 * 1024;
const ROWS_IN_EXCEL = 2 ** 20;
const NO_QUOTES = '\0';

const notASpreadsheet = () => invalidField('file', 'This is not a spreadsheet. Choose an .xlsx or a .csv file.');

function decode(bytes) {
  try {
    return iconv.decode(bytes, chardet.detect(bytes));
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

function filledRows(text, delimiter, check = () => {}) {
  const rows = [];
  let row = 0;
  parseRows(text, delimiter, (values) => {
    row += 1;
    const cells = tidyCells(values);
    if (cells.length) rows.push({ row, cells, width: values.length });
    check({ filled: rows.length, empty: row - rows.length, columns: cells.length });
  });
  return rows;
}

// Commas and semicolons also stand in plain sentences, so with no header they count only if every row has as many.
function chooseDelimiter(sample, headerScore) {
  const trials = DELIMITERS.map((delimiter) => {
    const rows = filledRows(sample, delimiter)
      .filter(({ cells }) => cells.length <= MOST_COLUMNS)
      .slice(0, HEADER_SEARCH_ROWS);
    const isEven =
      rows.length > (delimiter === ',' ? 1 : 0) && rows.every(({ width }) => width > 1 && width === rows[0].width);
    return { delimiter, score: headerScore(rows), splits: delimiter === '\t' ? sample.includes('\t') : isEven };
  });
  return trials.sort((a, b) => b.score - a.score || b.splits - a.splits)[0].delimiter;
}

/** The one sheet of a .csv file or of pasted rows. The delimiter is the one under which `headerScore` is highest. */
export function readDelimited(bytes, limits, headerScore) {
  const text = decode(bytes)
    .replace(/\r+\n?/g, '\n')
    .replace(/^\ufeff+/, '');
  const sample = text.slice(0, SAMPLE_CHARACTERS).split('\n', 2 * HEADER_SEARCH_ROWS).join('\n');
  if (sample.includes('\0') || sample.startsWith('%PDF-')) throw notASpreadsheet();
  if (/^\s*<(!doctype|html|table|\?xml)/i.test(sample)) {
    throw invalidField('file', 'This is a web page or an XML file. Open it in Excel and Save as .xlsx.');
  }
  const rows = filledRows(text, chooseDelimiter(sample, headerScore), ({ filled, empty, columns }) => {
    if (filled > limits.rows + HEADER_SEARCH_ROWS || empty > ROWS_IN_EXCEL) throw tooManyRows(limits);
    if (columns > MOST_COLUMNS) throw tooManyColumns();
  });
  return [{ name: null, hidden: false, rows }];
}
