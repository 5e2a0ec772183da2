/** Returns an object of `cells` from `startIndex`. Each of `columns` is `{name, parse?}`. */
export function parseColumns(columns, cells, startIndex) {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) {
    const { name, parse } = columns[index];
    const cell = cells[startIndex + index];
    row[name] = parse && cell !== null ? parse(cell) : cell;
  }
  return row;
}
