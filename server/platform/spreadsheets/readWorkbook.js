import { zipSync } from 'fflate';
import yauzl from 'yauzl';
import { ApiError, invalidField } from '../errors.js';
import { createUnpackedSizeError } from './limits.js';
import { runParser } from './runParser.js';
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
    if (unpackedBytes > limits.unpackedBytes) throw createUnpackedSizeError(limits);
    if (/^xl\/.+\.xml(\.rels)?$/.test(entry.fileName)) {
      const stream = await archive.openReadStreamPromise(entry);
      parts.set(entry.fileName, withErrorsAsText(Buffer.concat(await stream.toArray())));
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
    const archive = zipSync(Object.fromEntries(parts), { level: 0 });
    parts.clear();
    const sheets = await runParser('./parseXlsx.js', archive, { limits });
    return sheets.map((sheet) => ({ ...sheet, hidden: hiddenSheets.has(sheet.name) }));
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalidField('file', 'This file is damaged or is not an Excel workbook. Save as .xlsx and try again.');
  }
}
