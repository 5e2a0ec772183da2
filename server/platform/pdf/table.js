import { setImmediate } from 'node:timers/promises';
import { COLOURS, PAGE, STYLES } from './look.js';

const GAP = 12;
const WIDEST_FIXED_COLUMN = 110;
const NARROWEST_WIDE_COLUMN = 120;
const ROWS_PER_TURN = 40;

const textOf = (cell) => (cell !== null && typeof cell === 'object' ? cell.text : cell);
const styleOf = ({ type }) => (type === 'number' || type === 'code' ? STYLES.figure : STYLES.text);
const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

async function forEachRowInSlices(rows, onRow) {
  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) await setImmediate();
    onRow(row);
  }
}

/** Each column is as wide as its content, and the `wide` ones share what is left. */
async function placeColumns(flow, { columns, rows }) {
  const widest = (lines) => Math.min(WIDEST_FIXED_COLUMN, Math.max(0, ...lines.map(({ width }) => width + 0.1)));
  const needs = columns.map(({ header, wide }) =>
    wide ? 0 : widest(flow.wrap(header.toUpperCase(), STYLES.tableHead, 72)),
  );
  await forEachRowInSlices(rows, (row) =>
    columns.forEach((column, index) => {
      if (!column.wide)
        needs[index] = Math.max(needs[index], widest(flow.wrap(textOf(row[column.key]), styleOf(column))));
    }),
  );
  const wideCount = columns.filter(({ wide }) => wide).length;
  const room = PAGE.width - GAP * (columns.length - 1);
  const squeeze = Math.min(1, (room - wideCount * NARROWEST_WIDE_COLUMN) / sumOf(needs));
  const spare = room - sumOf(needs) * squeeze;
  let next = PAGE.left;
  return columns.map((column, index) => {
    const width = needs[index] * squeeze + (wideCount ? (column.wide ? spare / wideCount : 0) : spare / columns.length);
    const x = next;
    next += width + GAP;
    return { ...column, x, width, align: column.type === 'number' ? 'right' : 'left' };
  });
}

export async function drawTable(flow, table) {
  const columns = await placeColumns(flow, table);
  const head = columns.map((column) => ({
    ...column,
    lines: flow.wrap(column.header.toUpperCase(), STYLES.tableHead, column.width),
  }));
  flow.makeRoom(70);
  flow.onNewPage = () => {
    flow.band(head, 5);
    flow.rule({ colour: COLOURS.ink, thickness: 1 });
  };
  flow.onNewPage();
  await forEachRowInSlices(table.rows, (row) => {
    const cells = columns.map((column) => ({
      ...column,
      lines: [
        ...flow.wrap(textOf(row[column.key]), styleOf(column), column.width),
        ...flow.wrap(row[column.key]?.detail, STYLES.small, column.width),
      ],
    }));
    flow.band(cells, 5);
    flow.rule();
  });
  flow.onNewPage = null;
  flow.y += 10;
}
