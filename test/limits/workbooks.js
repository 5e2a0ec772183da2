// Builds .xlsx files from raw XML, for sizes and contents that the workbook writer would never produce.
import { constants, deflateRawSync } from 'node:zlib';
import { Zip } from 'fflate';
import { columnLetter } from '#platform/spreadsheets/cells.js';

const MB = 2 ** 20;
const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const PADDING = '<padding/>'.padEnd(1000);
const FIXED_PARTS = {
  'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Stores" r:id="rId1"/></sheets></workbook>`,
  'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
};

const toEntry = ([filename, xml]) => ({ filename, size: Buffer.byteLength(xml), deflated: deflateRawSync(xml) });

function buildArchive(entries) {
  const chunks = [];
  const archive = new Zip((_, chunk) => chunks.push(chunk));
  for (const { filename, size, deflated } of [...Object.entries(FIXED_PARTS).map(toEntry), ...entries]) {
    const file = { filename, size, crc: 0, compression: 8 };
    archive.add(file);
    file.ondata(null, deflated, true);
  }
  archive.end();
  return Buffer.concat(chunks);
}

function toCellXml(value, address) {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${address}" t="s"><v>${value.sharedIndex}</v></c>`;
  return `<c r="${address}" t="str"><v>${value.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</v></c>`;
}

function toRowXml(values, index) {
  const cells = values.map((value, column) => toCellXml(value, columnLetter(column) + (index + 1)));
  return `<row r="${index + 1}">${cells.join('')}</row>`;
}

/** A cell of `rows` is a string, a number or `{sharedIndex}`. The parts are padded to `unpackedBytes` in all. */
export function buildWorkbook(rows, { sharedStrings = [], unpackedBytes = 0 } = {}) {
  const parts = {
    [SHEET_PATH]: `<worksheet><sheetData>${rows.map(toRowXml).join('')}</sheetData></worksheet>`,
    'xl/sharedStrings.xml': `<sst>${sharedStrings.map((text) => `<si><t>${text}</t></si>`).join('')}</sst>`,
  };
  const byteCount = Buffer.byteLength(Object.values({ ...FIXED_PARTS, ...parts }).join(''));
  const paddingBytes = Math.max(0, unpackedBytes - byteCount);
  const padding = PADDING.repeat(paddingBytes / PADDING.length).padEnd(paddingBytes);
  parts[SHEET_PATH] = parts[SHEET_PATH].replace('</worksheet>', `${padding}</worksheet>`);
  return buildArchive(Object.entries(parts).map(toEntry));
}

/** About 3 MB that inflate to 3 GB. The archive's headers give `declaredBytes` as the unpacked size. */
export function buildGigabyteWorkbook({ declaredBytes = 3000 * MB } = {}) {
  // A fully flushed deflate block refers to nothing before it, so it can be repeated.
  const block = deflateRawSync(Buffer.alloc(MB, ' '), { finishFlush: constants.Z_FULL_FLUSH });
  const deflated = Buffer.concat([...Array(3000).fill(block), deflateRawSync('')]);
  return buildArchive([{ filename: SHEET_PATH, size: declaredBytes, deflated }]);
}
