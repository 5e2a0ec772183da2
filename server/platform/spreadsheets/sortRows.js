const OVERFLOW = 'This row has more cells than the header, so its values may have slipped. Check them.';

/**
 * Turns a table into an import's answer. `readRow` gives a row's fields and `problems`, or null for a row that is
 * no data, which is then listed as skipped. A row with too many cells gets a problem on `doubtedField`.
 */
export function sortRows(table, doubtedField, readRow) {
  const rows = [];
  const skipped = [...table.skipped];
  table.rows.forEach((source, index) => {
    const { row, text, overflows } = source;
    const record = readRow(source, index);
    if (!record) return skipped.push({ row, text });
    if (overflows && !record.problems.some(({ field }) => field === doubtedField)) {
      record.problems.push({ field: doubtedField, message: OVERFLOW });
    }
    rows.push({ row, ...record });
  });
  skipped.sort((a, b) => Boolean(a.sheet) - Boolean(b.sheet) || a.row - b.row);
  return { rows, skipped, layout: table.layout };
}
