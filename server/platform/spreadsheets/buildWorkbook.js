const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#0A0A0A',
  height: 22,
  alignVertical: 'center',
};
const ROW_STYLE = { alignVertical: 'top', bottomBorderStyle: 'thin', bottomBorderColor: '#E5E7EB' };
const INPUT_STYLE = { backgroundColor: '#FFF9E5' };
const [MIN_COLUMN_WIDTH, MAX_COLUMN_WIDTH] = [8, 60];
const EXACT_DIGITS = 15;

// The text format keeps "=1+1" and "000101" as they are, also after the user has edited the cell.
// Excel would read "_x000D_" as an escape, which the library does not guard against.
const textCell = (value) => ({
  type: String,
  value: String(value).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_'),
  format: '@',
});

function numberCell(value, decimals = 0) {
  const [whole, fraction = ''] = String(value).split('.');
  const needed = fraction.replace(/0+$/, '').length;
  if (whole.length + needed > EXACT_DIGITS) return { ...textCell(value), align: 'right' };
  const places = Math.max(decimals, needed);
  // No thousands separator: saved as .csv, "1,250" could be read two ways.
  return { type: Number, value: Number(value), format: places ? `0.${'0'.repeat(places)}` : undefined };
}

function valueCell(value, { type = 'text', decimals }) {
  if (value === null || value === undefined || value === '') return {};
  if (type === 'number') return numberCell(value, decimals);
  if (type === 'day') return { type: Date, value: new Date(`${value}T00:00Z`), format: 'd mmm yyyy', align: 'left' };
  return { ...textCell(value), wrap: true };
}

function widthOf({ key, header, width }, rows) {
  const longest = rows.reduce((most, row) => Math.max(most, String(row[key] ?? '').length), header.length);
  return width ?? Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, longest + 3));
}

function layOutSheet({ name, title, notes = [], columns, rows, totals = [], frozenColumns }) {
  const preamble = [
    ...(title ? [[{ ...textCell(title), fontWeight: 'bold', fontSize: 16, height: 26 }]] : []),
    ...notes.map((note) => [{ ...textCell(note), textColor: '#4B5563' }]),
  ];
  const head = [
    ...preamble,
    ...(preamble.length ? [[]] : []),
    columns.map(({ header, type }) => ({
      ...textCell(header),
      ...HEADER_STYLE,
      align: type === 'number' ? 'right' : 'left',
    })),
  ];
  const cellsOf = (row, styleOf) =>
    columns.map((column) => ({ ...valueCell(row[column.key], column), ...styleOf(column) }));
  return {
    sheet: name.replace(/[[\]:*?/\\]/g, ' ').slice(0, 31),
    data: [
      ...head,
      ...rows.map((row) => cellsOf(row, ({ input }) => ({ ...ROW_STYLE, ...(input && INPUT_STYLE) }))),
      ...totals.map((row) => cellsOf(row, () => ({ fontWeight: 'bold' }))),
    ],
    columns: columns.map((column) => ({ width: widthOf(column, [...rows, ...totals]) })),
    stickyRowsCount: head.length,
    stickyColumnsCount: frozenColumns,
    orientation: 'landscape',
  };
}

export async function buildWorkbook(sheets) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  return writeExcelFile(sheets.map(layOutSheet), { fontFamily: 'Calibri', fontSize: 11 }).toBuffer();
}
