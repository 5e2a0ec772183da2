import { buffer } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import { ApiError, invalidField, tooLarge } from '../errors.js';
import { tidyCells } from './cells.js';
import { megabytes } from './limits.js';
import { surveyWorkbook } from './surveyWorkbook.js';

// The library reads a failed formula as empty, which would turn a price of #DIV/0! into "not available".
const withErrorsAsText = (xml) =>
  xml.includes(' t="e"') ? Buffer.from(String(xml).replace(/(<(?:\w+:)?c\b[^<>]*? t=)"e"/g, '$1"str"')) : xml;

// yauzl stops at an entry that is longer than it says, so the stated sizes can be trusted.
async function unpackXml(bytes, limits) {
  const archive = await yauzl.fromBufferPromise(bytes);
  const parts = new Map();
  let unpackedBytes = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > limits.unpackedBytes) {
      throw tooLarge(`A spreadsheet can hold at most ${megabytes(limits.unpackedBytes)} when unpacked.`);
    }
    if (/^xl\/.+\.xml(\.rels)?$/.test(entry.fileName)) {
      parts.set(entry.fileName, withErrorsAsText(await buffer(await archive.openReadStreamPromise(entry))));
    }
  }
  return parts;
}

/** The sheets of an .xlsx file, each as `{name, hidden, rows: [{row, cells}]}` without its empty rows. */
export async function readWorkbook(bytes, limits) {
  try {
    const parts = await unpackXml(bytes, limits);
    const { hiddenSheets } = await surveyWorkbook(parts, limits);
    // The library has no limits of its own, so it is given only the parts that were measured.
    const measured = zipSync(Object.fromEntries(parts), { level: 0 });
    const sheets = await readExcelFile(Buffer.from(measured.buffer, measured.byteOffset, measured.length));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      hidden: hiddenSheets.has(sheet),
      rows: data
        .map((values, index) => ({ row: index + 1, cells: tidyCells(values) }))
        .filter(({ cells }) => cells.length),
    }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalidField('file', 'This file is damaged or is not an Excel workbook. Save as .xlsx and try again.');
  }
}
