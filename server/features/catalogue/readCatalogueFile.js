import { itemCodeFromCell } from '#domain/itemCodes.js';
import { LIMITS } from '#domain/limits.js';
import { knownUnit, normaliseUnit } from '#domain/units.js';
import { invalidField } from '#platform/errors.js';
import { cellText, readCellText, readTable, sortRows } from '#platform/spreadsheets/index.js';

const MB = 1024 * 1024;
const FILE_LIMITS = { bytes: 200 * MB, unpackedBytes: 500 * MB, rows: LIMITS.catalogueRows, cellLength: 4000 };
const MAX_LENGTHS = { name: 500, unit: 20, description: 2000 };
const DEFAULT_UNIT = 'piece';

const isCode = (cell) => itemCodeFromCell(cell) !== null;
const isWording = (cell) => /\p{L}{3}/u.test(cellText(cell)) && !isCode(cell);
const isUnit = (cell) => Boolean(knownUnit(cellText(cell)));

const COLUMNS = {
  code: {
    label: 'Code',
    required: true,
    names: [
      'impa code',
      'impa',
      'impa no',
      'impa number',
      'code',
      'item code',
      'product code',
      'article code',
      'code no',
    ],
    like: /\bimpa\b/,
    unlike: /name|desc|section|unit|page/,
    vagueNames: [
      'part no',
      'part number',
      'article no',
      'article number',
      'item no',
      'item number',
      'sku',
      'ref',
      'id',
      'number',
      'no',
      'item',
    ],
    holds: isCode,
  },
  name: {
    label: 'Name',
    required: 'wording',
    names: ['name', 'item name', 'product name', 'article name', 'short description', 'title', 'designation'],
    like: /\bname\b/,
    unlike: /section|category|group|chapter|maker|brand|supplier|unit|file/,
    vagueNames: ['item', 'product', 'article'],
    holds: isWording,
  },
  description: {
    label: 'Description',
    required: 'wording',
    names: ['description', 'item description', 'product description', 'desc', 'particulars'],
    like: /\bdescription\b/,
    unlike: /section|category|group|chapter|unit/,
  },
  details: {
    label: 'Details',
    names: ['long description', 'details', 'specification', 'specifications', 'spec', 'explanation'],
  },
  size: { label: 'Size', names: ['size', 'dimensions'] },
  unit: {
    label: 'Unit',
    names: ['unit', 'uom', 'unit of measure', 'unit of measurement', 'units', 'um'],
    like: /\b(uom|unit)\b/,
    unlike: /price|cost|weight/,
  },
};

const SECTION_HEADING = /^((section|chapter|group) )?\d\d?$/i;
const CLOSING_LINE =
  /^((sub|grand)\W?)?total|^(count|signature|signed|prepared|approved|checked|issued|printed|date|page|notes?|source|master|end of)\b|_{3}/i;

function isNoItem({ cells, text }, name) {
  if (isCode(cells.code)) return false;
  if (name && isUnit(cells.unit)) return false;
  return (
    CLOSING_LINE.test(text) ||
    !name ||
    (!readCellText(cells.unit) && (!readCellText(cells.code) || SECTION_HEADING.test(cells.code)))
  );
}

function findProblems(item, codeCell) {
  const problems = Object.entries(MAX_LENGTHS)
    .filter(([field, maxLength]) => item[field].length > maxLength)
    .map(([field, maxLength]) => ({ field, message: `The ${field} is longer than ${maxLength} characters.` }));
  if (!item.name) problems.push({ field: 'name', message: 'The name is missing.' });
  if (!item.code) {
    const message = readCellText(codeCell)
      ? `"${codeCell}" is not a code of six digits, such as 230104.`
      : 'The code is missing.';
    problems.push({ field: 'code', message });
  }
  return problems;
}

/** Of the columns with wording, the first is the name: a list that has only "Description" names its items there. */
function readRow(source, [nameField, ...descriptionFields]) {
  const { cells } = source;
  const name = readCellText(cells[nameField]);
  if (isNoItem(source, name)) return null;
  const size = readCellText(cells.size);
  const item = {
    code: itemCodeFromCell(cells.code),
    name: name && size && !` ${name} `.includes(` ${size} `) ? `${name}, ${size}` : name,
    unit: normaliseUnit(readCellText(cells.unit)) || DEFAULT_UNIT,
    description: descriptionFields
      .map((field) => readCellText(cells[field]))
      .filter(Boolean)
      .join(' · '),
  };
  return { item, problems: findProblems(item, cells.code) };
}

/** A code may be repeated with the same item, but not with another. */
function distinctItems(rows) {
  const firstByCode = new Map();
  for (const entry of rows.filter(({ problems }) => problems.length === 0)) {
    const { code } = entry.item;
    const first = firstByCode.get(code);
    if (!first) firstByCode.set(code, entry);
    else if (JSON.stringify(first.item) !== JSON.stringify(entry.item)) {
      entry.problems.push({
        field: 'code',
        message: `The code ${code} is already given to another item (${first.location}).`,
      });
    }
  }
  return [...firstByCode.values()].map(({ item }) => item);
}

async function readSheet(bytes, sheet) {
  const guesses = { code: isCode, unit: isUnit, name: isWording, description: isWording };
  const table = await readTable(bytes, { columns: COLUMNS, guesses, choice: { sheet }, limits: FILE_LIMITS });
  const { layout } = table;
  if (layout.problem) throw invalidField('file', `${layout.problem} Give the list a header such as Code, Name, Unit.`);

  const has = (name) => layout.columns.some(({ field }) => field === name);
  const wording = ['name', 'description', 'details'].filter(has);
  const { rows, skipped } = sortRows(table, 'name', (source) => readRow(source, wording));
  const addLocation = (entry) =>
    Object.assign(entry, { location: `${layout.sheets.length > 1 ? `${layout.sheet}, row` : 'Row'} ${entry.row}` });
  return {
    layout,
    otherTables: skipped.flatMap((entry) => entry.sheet ?? []),
    rows: rows.map(addLocation),
    skipped: skipped.filter((entry) => !entry.sheet && entry.row !== layout.headerRow).map(addLocation),
    fields: ['name', has('unit') && 'unit', wording.length > 1 && 'description'].filter(Boolean),
  };
}

/**
 * Reads an operator's list, from every sheet that has a table or from the one named, into `items`, `problems`
 * (`{location, message}`) and `skipped` rows (`{location, text}`). `fields` are the parts of an item that it has columns for.
 */
export async function readCatalogueFile(bytes, { sheet } = {}) {
  const sheets = [await readSheet(bytes, sheet)];
  for (const name of sheet ? [] : sheets[0].otherTables) sheets.push(await readSheet(bytes, name));

  const rows = sheets.flatMap((each) => each.rows);
  const items = distinctItems(rows);
  return {
    items,
    problems: rows.flatMap(({ location, problems }) => problems.map(({ message }) => ({ location, message }))),
    skipped: sheets.flatMap((each) => each.skipped),
    fields: [...new Set(sheets.flatMap((each) => each.fields))],
    layouts: sheets.map((each) => each.layout),
  };
}
