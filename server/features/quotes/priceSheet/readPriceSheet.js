import { QUOTE_LINE_TEXT_LENGTHS } from '#domain/schemas/quotes.js';
import { cellText, readCellText, readTable, sortRows } from '#platform/spreadsheets/index.js';
import { lineFinder } from './matchRows.js';
import { currencyNamedIn, priceReader, quantityReader } from './priceCells.js';

const COLUMNS = {
  description: {
    label: 'Description',
    required: 'item',
    names: ['description', 'item description', 'item name', 'item'],
  },
  code: { label: 'Code', required: 'item', names: ['code', 'impa code', 'impa', 'item code'] },
  key: { label: 'Line key', required: 'item', names: ['line key'] },
  remark: { label: 'Buyer’s remark', names: ['buyers remark'] },
  requestedQty: { label: 'Quantity asked for', names: ['quantity', 'qty'] },
  unitPrice: {
    label: 'Unit price',
    required: true,
    names: ['net unit price', 'net price', 'unit price', 'price per unit', 'price', 'unit cost', 'rate'],
    like: /\bprice\b/,
    unlike: /\b(total|amount|sheet|pack|extended)\b/,
  },
  qty: { label: 'Quantity offered', names: ['quantity offered', 'qty offered', 'offered quantity', 'offered qty'] },
  substitute: { label: 'Substitute', names: ['substitute', 'alternative'] },
  note: { label: 'Note', names: ['note', 'notes', 'comment', 'comments', 'supplier remark', 'remarks', 'remark'] },
};

function lineProblem(candidates, earlierRow) {
  if (candidates.length === 0) return 'This row is no line of this request.';
  if (candidates.length > 1) return 'Several lines of the request read like this row. Price them in the editor.';
  return earlierRow && `Row ${earlierRow} is for the same line.`;
}

const findLengthProblems = (cells) =>
  Object.entries(QUOTE_LINE_TEXT_LENGTHS)
    .filter(([field, maxLength]) => cellText(cells[field]).length > maxLength)
    .map(([field, maxLength]) => ({ field, message: `The ${field} is longer than ${maxLength} characters.` }));

/**
 * Reads a filled price sheet for a request's presented `lines`. A currency in the price's heading wins over the one
 * that the caller expects, and is given back.
 */
export async function readPriceSheet(bytes, lines, { currency: expected, ...choice }) {
  const table = await readTable(bytes, { columns: COLUMNS, choice });
  const heading = table.layout.columns.find(({ field }) => field === 'unitPrice')?.heading;
  // "All in" is no price in Albanian lek.
  const currency = currencyNamedIn(heading?.replace(/\ball\b(?!\))/gi, '')) ?? expected;
  const column = (field) => table.rows.map(({ cells }) => cells[field]);
  const readPrice = priceReader(column('unitPrice'), { ...choice, currency });
  const readQuantity = quantityReader(column('qty'), choice);
  const findLines = lineFinder(lines);
  const rowOfLine = new Map();

  function readRow({ row, cells }) {
    const candidates = findLines(cells);
    const [price, qty] = [readPrice(cells.unitPrice), readQuantity(cells.qty)];
    const item = readCellText(cells.description ?? cells.code ?? cells.key) || null;
    const isPricedItem = item && !/^(sub|grand )?total\b/i.test(item) && /\d/.test(cellText(cells.unitPrice));
    if (candidates.length === 0 && !isPricedItem) return null;

    const message = lineProblem(candidates, rowOfLine.get(candidates[0]));
    const line = message ? null : candidates[0];
    if (line) rowOfLine.set(line, row);
    const available = Boolean(price.value || price.problem) && qty.value !== '0';
    return {
      rfqLineId: line?.id ?? null,
      description: line?.description ?? item,
      available,
      unitPrice: (available && price.value) || null,
      qty: (available && qty.value) || null,
      substitute: (available && readCellText(cells.substitute)) || null,
      note: readCellText(cells.note) || null,
      problems: [
        message && { field: 'rfqLineId', message },
        available && price.problem && { field: 'unitPrice', ...price.problem },
        available && qty.problem && { field: 'qty', ...qty.problem },
        ...findLengthProblems(cells),
      ].filter(Boolean),
    };
  }

  // Without its price column, every row would pass for "not available".
  return { currency, ...sortRows(table, 'unitPrice', table.layout.problem ? () => null : readRow) };
}
