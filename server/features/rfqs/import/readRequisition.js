import { itemCodeFromCell, splitImpaCode } from '#domain/itemCodes.js';
import { quantity } from '#domain/schemas/fields.js';
import { knownUnit, normaliseUnit } from '#domain/units.js';
import {
  cellText,
  isPlaceholder,
  numberReader,
  readCellText,
  readTable,
  sortRows,
} from '#platform/spreadsheets/index.js';
import { createBoilerplateTest } from './boilerplateRows.js';
import { splitQuantity, splitSentence } from './quantityText.js';
import { REQUISITION_COLUMNS, REQUISITION_GUESSES } from './requisitionColumns.js';

const DITTO = /^(["”〃]|''|,,|-? ?do ?-|do\.|ditto|-"-)$/i;
const APPROVED_AS_ASKED = /^(ok|yes|y|true|approved|[✓✔√])$/i;

function resolveDittos(rows) {
  rows.forEach(({ cells }, index) => {
    for (const field of ['itemCode', 'description', 'unit', 'remark']) {
      if (DITTO.test(cellText(cells[field]))) cells[field] = rows[index - 1]?.cells[field] ?? null;
    }
  });
}

/** The approved quantity wins where the office has filled it in, also with "nil". */
function quantityCell({ qty, approvedQty }) {
  if (/^(nil|none)$/i.test(cellText(approvedQty))) return 0;
  return isPlaceholder(approvedQty) || APPROVED_AS_ASKED.test(approvedQty) ? qty : approvedQty;
}

function draftOf({ row, cells }, inSentences) {
  const written = inSentences
    ? splitSentence(readCellText(cells.description))
    : { description: readCellText(cells.description), ...splitQuantity(quantityCell(cells)) };
  const name = written.description.toLowerCase().includes(readCellText(cells.name).toLowerCase())
    ? ''
    : readCellText(cells.name);
  const description = [name, written.description, readCellText(cells.details)].filter(Boolean).join(', ');
  const inColumn = itemCodeFromCell(cellText(cells.itemCode));
  const marked = splitImpaCode(description);
  return {
    row,
    cells,
    itemCode: inColumn ?? marked.code ?? splitImpaCode(readCellText(cells.partNumber)).code,
    description: inColumn && inColumn !== marked.code ? description : marked.rest,
    number: written.number,
    unit: readCellText(cells.unit) || written.unit || '',
    unitWithNumber: written.unit,
  };
}

function readQuantity({ number }, readNumber) {
  if (isPlaceholder(number)) return { problem: { message: 'There is no quantity.' } };
  const { value, choices } = readNumber(number);
  if (choices) return { problem: { message: `"${number}" can mean ${choices.join(' or ')}. Which is it?`, choices } };
  if (!value) return { problem: { message: `"${number}" is not a quantity.` } };
  const { data, error } = quantity.safeParse(value);
  return error ? { problem: { message: `The quantity is ${value}. ${error.issues[0].message}` } } : { qty: data };
}

function unitProblem({ unit, unitWithNumber }) {
  if (/^[\d.,]+$/.test(unit)) return { message: `"${unit}" is not a unit.` };
  const choices = [...new Set([unitWithNumber || unit, unit].map(normaliseUnit))];
  return choices.length > 1 && { message: `The row names two units, ${choices.join(' and ')}. Which is it?`, choices };
}

/** A code of another kind, such as ISSA's or the company's own, still helps the chandler. */
function remarkOf({ cells }) {
  const code = readCellText(cells.itemCode);
  const partNumber = splitImpaCode(readCellText(cells.partNumber)).rest;
  const parts = [
    readCellText(cells.remark),
    /[1-9]/.test(code) && !itemCodeFromCell(code) && `Code ${code}`,
    partNumber && `Part no. ${partNumber}`,
  ];
  return parts.filter(Boolean).join('; ') || null;
}

function lineOf(draft, { readNumber, unitInHeading, isGuessed }) {
  let { qty = null, problem } = readQuantity(draft, readNumber);
  const rival = isGuessed && qty && readNumber(draft.cells.onBoard).value;
  if (rival && rival !== qty) {
    problem = { message: 'The row has two numbers. Which is the quantity?', choices: [qty, rival] };
    qty = null;
  }
  const problems = {
    description: !draft.description && !draft.itemCode && { message: 'There is no description or code.' },
    qty: problem,
    unit: unitProblem(draft),
  };
  return {
    itemCode: draft.itemCode,
    description: draft.description || null,
    qty,
    unit: normaliseUnit(draft.unit) || unitInHeading || null,
    remark: remarkOf(draft),
    problems: Object.entries(problems).flatMap(([field, found]) => (found ? { field, ...found } : [])),
  };
}

/**
 * Reads a ship's requisition as `{rows: [{row, itemCode, description, qty, unit, remark, problems}], skipped, layout}`.
 * What a row does not give is null. A problem with two readings has them as `choices`.
 */
export async function readRequisition(bytes, choice = {}) {
  const table = await readTable(bytes, { columns: REQUISITION_COLUMNS, guesses: REQUISITION_GUESSES, choice });
  const quantityColumn = table.layout.columns.find(({ field }) => field === 'qty' || field === 'approvedQty');
  resolveDittos(table.rows);
  const drafts = table.rows.map((row) => draftOf(row, !quantityColumn));
  if (!quantityColumn && drafts.some(({ number }) => number)) table.layout.problem = null;

  const isBoilerplate = createBoilerplateTest(drafts);
  const items = new Set(drafts.filter((draft) => !isBoilerplate(draft)));
  const context = {
    readNumber: numberReader(
      [...items].map(({ number }) => number),
      { decimalMark: choice.decimalMark },
    ),
    unitInHeading: knownUnit(/(?:\(| in )(\p{L}+)\.?\)?$/u.exec(quantityColumn?.heading)?.[1] ?? ''),
    isGuessed: !table.layout.headerRow && choice.columns?.qty === undefined,
  };
  return sortRows(table, 'qty', (_, index) => (items.has(drafts[index]) ? lineOf(drafts[index], context) : null));
}
