import path from 'node:path';
import { StringDecoder } from 'node:string_decoder';
import { setImmediate } from 'node:timers/promises';
import { Parser } from 'saxen';
import { tooLarge } from '../errors.js';
import { megabytes, MAX_COLUMNS, MAX_SHEETS, tooManyColumns, tooManyRows } from './limits.js';

// Leaves room for a look-up sheet beside the table, and for borders drawn down to a sheet's last row.
const SPARE_CELLS = 3_000_000;
const CELLS_PER_ROW = 50;
const SLICE_BYTES = 256 * 1024;
// The parser rescans an unfinished element with each slice, which takes time quadratic in the element's size.
const MAX_ELEMENT_BYTES = 2 ** 20;

const localName = (name) => name.slice(name.indexOf(':') + 1);

function attribute(attributes, name) {
  const key = Object.keys(attributes).findLast((other) => other !== name && localName(other) === name);
  return attributes[key ?? name];
}

function parseAddress(address) {
  const [, letters, digits] = /^([A-Z]*)(\d+)$/.exec(address);
  return { row: Number(digits), column: [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) };
}

async function forEachTag(xml, handlers) {
  const parser = new Parser();
  const decoder = new StringDecoder();
  let bytesWithoutTag = 0;
  parser.on('openTag', (name, attributes, decode) => {
    bytesWithoutTag = 0;
    handlers.get(localName(name))?.(attributes(), decode);
  });
  for (let start = 0; start < xml.length; start += SLICE_BYTES) {
    bytesWithoutTag += SLICE_BYTES;
    parser.write(decoder.write(xml.subarray(start, start + SLICE_BYTES)));
    if (bytesWithoutTag > MAX_ELEMENT_BYTES)
      throw tooLarge(`A value in a workbook can be at most ${megabytes(MAX_ELEMENT_BYTES)}.`);
    await setImmediate();
  }
  parser.end();
}

/**
 * Measures the grid that a workbook's cell addresses claim, before anything is allocated for it: one cell at
 * XFD1048576 would take 17 billion. Refuses what is too large, and gives the names of the hidden sheets.
 */
export async function surveyWorkbook(parts, limits) {
  const hiddenSheets = new Set();
  const sheetIds = new Set();
  const sheetFiles = new Set();
  let cellsLeft = SPARE_CELLS + limits.rows * CELLS_PER_ROW;

  // A sheet that is named twice would be read twice, but measured once.
  function addOnce(seen, key) {
    if (seen.has(key)) throw new Error('The workbook names a sheet twice.');
    if (seen.add(key).size > MAX_SHEETS) throw tooLarge(`A workbook can have at most ${MAX_SHEETS} sheets.`);
  }

  for (const xml of parts.values()) {
    const grid = { rows: 0, filledRows: 0, filledColumns: 0 };
    const gridCells = () => grid.rows + grid.filledRows * grid.filledColumns;
    let cell = { row: 0, column: 0 };

    const growTo = (row) => {
      grid.rows = Math.max(grid.rows, row);
      if (gridCells() > cellsLeft) throw tooManyRows(limits);
    };
    const onValue = () => {
      if (cell.column > MAX_COLUMNS) throw tooManyColumns();
      grid.filledRows = grid.rows;
      grid.filledColumns = Math.max(grid.filledColumns, cell.column);
      growTo(cell.row);
    };
    const handlers = {
      row: (attributes) => growTo(Math.max(grid.rows + 1, parseAddress(attribute(attributes, 'r') ?? '0').row)),
      c: (attributes) => {
        cell = parseAddress(attribute(attributes, 'r'));
        growTo(cell.row);
      },
      v: onValue,
      is: onValue,
      sheet: (attributes, decode) => {
        addOnce(sheetIds, decode(attribute(attributes, 'id')));
        if (/hidden/i.test(attributes.state)) hiddenSheets.add(decode(attributes.name));
      },
      Relationship: (attributes, decode) => {
        if (!decode(attribute(attributes, 'Type')).endsWith('/worksheet')) return;
        addOnce(sheetFiles, path.posix.basename(decode(attribute(attributes, 'Target'))));
      },
    };
    await forEachTag(xml, new Map(Object.entries(handlers)));
    cellsLeft -= gridCells();
  }
  return { hiddenSheets };
}
