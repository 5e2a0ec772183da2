import pLimit from 'p-limit';
import { invalidField, tooLarge } from '../errors.js';
import { inSlices } from '../inSlices.js';
import { cellText, columnLetter, filledCells, truncateText } from './cells.js';
import { findHeader, headerAt, laterHeaderAt } from './findHeader.js';
import { headingMatcher, mostlyHolds } from './headings.js';
import { DEFAULT_LIMITS, megabytes, tooManyRows } from './limits.js';

// Parsing takes many times a file's size in memory, which concurrent uploads must not multiply.
const runExclusively = pLimit(1);

const startsWith = (bytes, hex) => bytes.subarray(0, hex.length / 2).toString('hex') === hex;
const rowText = ({ cells }) => truncateText(filledCells(cells).join(' · '), DEFAULT_LIMITS.cellLength);
const widthOf = (rows) => rows.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);

async function readSheets(bytes, limits, matcher) {
  if (bytes.length > limits.bytes) throw tooLarge(`A spreadsheet can be at most ${megabytes(limits.bytes)}.`);
  if (bytes.length === 0) return [];
  if (startsWith(bytes, 'd0cf11e0')) {
    throw invalidField('file', 'This is an old .xls file, or one with a password. Save as .xlsx and try again.');
  }
  if (startsWith(bytes, '504b0304')) return (await import('./readWorkbook.js')).readWorkbook(bytes, limits);
  const { readDelimited } = await import('./readDelimited.js');
  return readDelimited(bytes, limits, (rows) => findHeader(rows, matcher)?.score ?? 0);
}

const hasTable = ({ header, rows }) => Boolean(header?.isComplete) && rows.length > header.end;
const isAuxiliary = ({ hidden, name }) => hidden || /example|sample|instruction/i.test(name);

function chooseSheet(sheets, name) {
  if (name) {
    const chosen = sheets.find((sheet) => sheet.name === name);
    if (!chosen) throw invalidField('sheet', 'This file has no filled sheet of that name.');
    return chosen;
  }
  const scoreSheet = (sheet) => 4 * hasTable(sheet) + 2 * !isAuxiliary(sheet) + Boolean(sheet.header);
  return sheets.toSorted((a, b) => scoreSheet(b) - scoreSheet(a) || (a.header ? 0 : b.rows.length - a.rows.length))[0];
}

function chooseHeader(sheet, headerRow, matcher) {
  if (headerRow === 0) return null;
  if (!headerRow) return sheet.header;
  const start = sheet.rows.findIndex(({ row }) => row === headerRow);
  if (start < 0) throw invalidField('headerRow', `Row ${headerRow} is empty.`);
  return headerAt(sheet.rows, start, matcher);
}

/** With no header, each field takes the first free column that mostly holds its kind of value. */
function guessFields(rows, guesses) {
  const fields = {};
  const indexes = [...Array(widthOf(rows)).keys()];
  for (const [field, holds] of Object.entries(guesses)) {
    const found = indexes.find(
      (index) =>
        !Object.values(fields).includes(index) &&
        mostlyHolds(rows, index, (cell) => holds(cell, { index, rows, fields })),
    );
    if (found !== undefined) fields[field] = found;
  }
  return fields;
}

/** The user's choices win, and a column that they gave to one field is taken from any other. */
function withChoices(fields, chosen, columns) {
  const choices = Object.entries(chosen ?? {}).filter(([field]) => Object.hasOwn(columns, field));
  const kept = Object.entries(fields).filter(([field, index]) =>
    choices.every(([other, taken]) => other !== field && taken !== index),
  );
  return Object.fromEntries([...kept, ...choices.filter(([, index]) => index !== null)]);
}

function describeColumns(rows, header, fields) {
  const fieldAt = new Map(Object.entries(fields).map(([field, index]) => [index, field]));
  return Array.from({ length: Math.max(widthOf(rows), header?.headings.length ?? 0) }, (_, index) => ({
    index,
    letter: columnLetter(index),
    heading: cellText(header?.headings[index]) || null,
    samples: filledCells(rows.slice(0, 20).map(({ cells }) => cells[index]))
      .slice(0, 3)
      .map(cellText),
    field: fieldAt.get(index) ?? null,
  }));
}

function* splitRows(sheet, firstHeader, firstFields, { columns, matcher, canRemap }) {
  const rows = [];
  const skipped = [];
  const names = Object.keys(columns);
  const headerText = firstHeader && rowText(sheet.rows[firstHeader.start]);
  let [header, fields] = [firstHeader, firstFields];

  for (const [index, source] of sheet.rows.entries()) {
    yield;
    const { row, cells } = source;
    const text = rowText(source);
    const next = header && index >= header.end && laterHeaderAt(sheet.rows, index, matcher);
    if (next) [header, fields] = [next, canRemap && text !== headerText ? next.fields : firstFields];
    if (index < header?.end || text === headerText || Object.keys(fields).length === 0) {
      skipped.push({ row, text });
      continue;
    }
    rows.push({
      row,
      text,
      cells: Object.fromEntries(names.map((field) => [field, cells[fields[field]] ?? null])),
      overflows: cells.length > header?.width,
    });
  }
  return { rows, skipped };
}

/**
 * Reads the table in an .xlsx file, a .csv file or pasted rows. Every filled row of the sheet comes back once, in
 * `rows` or in `skipped`. docs/files.md describes the options and the answer.
 */
export async function readTable(bytes, { columns, guesses = {}, choice = {}, limits: ownLimits }) {
  const limits = { ...DEFAULT_LIMITS, ...ownLimits };
  const matcher = headingMatcher(columns);
  const sheets = (await runExclusively(readSheets, bytes, limits, matcher))
    .filter(({ rows }) => rows.length)
    .map((sheet) => ({ ...sheet, header: findHeader(sheet.rows, matcher) }));
  if (sheets.length === 0) throw invalidField('file', 'This file is empty.');

  const sheet = chooseSheet(sheets, choice.sheet);
  const header = chooseHeader(sheet, choice.headerRow, matcher);
  const body = sheet.rows.slice(header?.end ?? 0);
  if (body.length > limits.rows) throw tooManyRows(limits);

  const fields = withChoices(header?.fields ?? guessFields(body, guesses), choice.columns, columns);
  const { rows, skipped } = await inSlices(
    splitRows(sheet, header, fields, { columns, matcher, canRemap: !choice.columns }),
  );
  const unreadSheets = sheets.filter((other) => other !== sheet && hasTable(other) && !isAuxiliary(other));
  const missing = matcher.missing(fields);

  return {
    rows,
    skipped: skipped.concat(
      unreadSheets.map(({ name, header: { row, end }, rows: { length } }) => ({
        row,
        sheet: name,
        text: `The sheet "${name}" has another table, of ${length - end} rows.`,
      })),
    ),
    layout: {
      sheets: sheets
        .filter(({ name }) => name)
        .map((other) => ({ name: other.name, rows: other.rows.length, hasTable: hasTable(other) })),
      sheet: sheet.name,
      headerRow: header?.row ?? null,
      columns: describeColumns(body, header, fields),
      fields: Object.entries(columns).map(([field, { label }]) => ({ field, label, column: fields[field] ?? null })),
      problem: missing.length ? `No column was found for: ${missing.join(', ')}.` : null,
    },
  };
}
