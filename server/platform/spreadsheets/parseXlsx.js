import readExcelFile from 'read-excel-file/node';
import { tidyCells } from './cells.js';
import { createUnpackedSizeError } from './limits.js';

function countCharacters(sheets) {
  let characterCount = 0;
  for (const values of sheets.flatMap(({ data }) => data)) {
    for (const value of values) if (typeof value === 'string') characterCount += value.length;
  }
  return characterCount;
}

/** The sheets of a workbook `archive`, each as `{name, rows: [{row, cells}]}` without its empty rows. */
export default async function parseXlsx(archive, { limits }) {
  const sheets = await readExcelFile(Buffer.from(archive.buffer, archive.byteOffset, archive.length), { trim: false });
  // A shared string is stored once for all of its cells, so the size of the archive does not bound the text.
  if (countCharacters(sheets) > limits.unpackedBytes) throw createUnpackedSizeError(limits);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = tidyCells(values, limits.cellLength);
      return cells.length > 0 ? { row: index + 1, cells } : [];
    }),
  }));
}
