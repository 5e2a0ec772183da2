import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { tableChoiceSchema } from '#domain/schemas/tableChoice.js';
import { numberReader, readTable, writeWorkbook } from './index.js';

const columns = {
  name: { label: 'Name', names: ['name'], required: true },
  qty: { label: 'Quantity', names: ['qty', 'qty required'], required: true },
};
const read = (content, options) => readTable(Buffer.from(content), { columns, ...options });
const cellsOf = ({ rows }) => rows.map(({ cells }) => cells);
const sheet = (name, rows, more) => ({
  name,
  rows,
  columns: [
    { key: 'name', header: 'Name' },
    { key: 'qty', header: 'Qty', type: 'number' },
  ],
  ...more,
});
const rope = [{ name: 'Rope', qty: 2 }];
const SHEET_PART = 'xl/worksheets/sheet1.xml';

async function editedWorkbook(part, edit, sheets = [sheet('Deck', rope)]) {
  const parts = unzipSync(await writeWorkbook(sheets));
  return Buffer.from(zipSync({ ...parts, [part]: strToU8(edit(strFromU8(parts[part]))) }));
}
const withRows = (xml) => editedWorkbook(SHEET_PART, (text) => text.replace('</sheetData>', `${xml}</sheetData>`));

test('reads a failed formula as its error, never as an empty cell', async () => {
  const bytes = await withRows('<row r="3"><c r="B3" t="e"><f>1/0</f><v>#DIV/0!</v></c></row>');
  expect(cellsOf(await read(bytes))).toEqual([...rope, { name: null, qty: '#DIV/0!' }]);
});

describe('the writer', () => {
  test('gives texts that come back as they were, numbers as numbers, and no formula', async () => {
    const rows = ['=1+1', '-20 °C grease', '@deck', '000101', '<b> & "x"', '_x000D_'].map((name, index) => ({
      name,
      qty: index + 0.125,
    }));
    const bytes = await writeWorkbook([sheet('A/B: lines', rows, { title: 'Request', notes: ['For Polar Tern'] })]);
    expect(cellsOf(await read(bytes))).toEqual(rows);
    const xml = strFromU8(unzipSync(bytes)[SHEET_PART]);
    expect(xml).not.toMatch(/<f[ >]/);
    expect(xml).toContain('ySplit="4"');
  });

  test('writes days as dates, and keeps every digit of a number too long for Excel', async () => {
    const days = [
      { key: 'name', header: 'Name', type: 'day' },
      { key: 'qty', header: 'Qty', type: 'number' },
    ];
    const rows = [{ name: '2027-03-10', qty: '1234567.123456789012' }];
    expect(cellsOf(await read(await writeWorkbook([sheet('Days', rows, { columns: days })])))).toEqual(rows);
  });
});

describe('choices', () => {
  const workbook = () =>
    writeWorkbook([sheet('Example', rope), sheet('Deck', rope), sheet('Engine', [{ name: 'Oil', qty: 5 }])]);

  test('the reader says what it chose, and names another sheet with a table', async () => {
    const { layout, skipped } = await read(await workbook());
    expect(layout).toMatchObject({ sheet: 'Deck', headerRow: 1, problem: null });
    expect(layout.columns[1]).toEqual({ index: 1, letter: 'B', heading: 'Qty', samples: ['2'], field: 'qty' });
    expect(skipped.at(-1)).toMatchObject({ sheet: 'Engine' });
  });

  test('the user can choose another sheet', async () => {
    expect(cellsOf(await read(await workbook(), { choice: { sheet: 'Engine' } }))).toEqual([{ name: 'Oil', qty: 5 }]);
    await expect(read(await workbook(), { choice: { sheet: 'Cabin' } })).rejects.toMatchObject({ status: 422 });
  });

  test('a hidden sheet is passed over', async () => {
    const hide = (xml) => xml.replace('name="Old"', 'name="Old" state="hidden"');
    const bytes = await editedWorkbook('xl/workbook.xml', hide, [sheet('Old', rope), sheet('New', rope)]);
    expect((await read(bytes)).layout.sheet).toBe('New');
  });

  test('unknown headings are reported, and the user can name the header and the columns', async () => {
    const text = 'Order;\nHow many;What\n2;Rope';
    const unread = await read(text);
    expect(unread.layout.problem).toBe('No column was found for: Name, Quantity.');
    expect(unread.skipped).toHaveLength(3);
    const choice = tableChoiceSchema.parse({ headerRow: '2', columns: '{"name":1,"qty":0}' });
    expect(cellsOf(await read(text, { choice }))).toEqual([{ name: 'Rope', qty: '2' }]);
  });
});

test('a quote that is never closed swallows no row', async () => {
  const names = cellsOf(await read('Name\tQty\n"U" bolt\t1\n"Open\t2\nPipe 1/2\t3')).map(({ name }) => name);
  expect(names).toEqual(['"U" bolt', '"Open', 'Pipe 1/2']);
});

describe('refusals', () => {
  const refusal = (content, options) => read(content, options).catch(({ status, message }) => `${status} ${message}`);

  test.each([
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /^422 .*Save as \.xlsx/],
    ['a web page saved as .xls', '<html><table></table></html>', /^422 .*Save as \.xlsx/],
    ['a broken archive', Buffer.from('504b03041400', 'hex'), /^422 .*damaged/],
    ['a PDF', '%PDF-1.7\n', /^422 .*not a spreadsheet/],
    ['an empty file', ' \n', /^422 .*empty/],
    ['a file over the size limit', Buffer.alloc(5 * 2 ** 20 + 1, 'a'), /^413 .*5 MB/],
    ['one row too many', `Name,Qty\n${'Rope,1\n'.repeat(5001)}`, /^413 .*5,000 rows/],
  ])('%s', async (_, content, expected) => expect(await refusal(content)).toMatch(expected));

  test('exactly the most rows are read', async () => {
    expect((await read(`Title\nName,Qty\n${'Rope,1\n'.repeat(5000)}`)).rows).toHaveLength(5000);
  });

  test('a workbook that unpacks past the limit, whether or not it admits its size', async () => {
    const bytes = await withRows(' '.repeat(3 * 2 ** 20));
    const limits = { unpackedBytes: 2 * 2 ** 20 };
    expect(await refusal(bytes, { limits })).toMatch(/^413 .*2 MB when unpacked/);
    const STATED_SIZE_BEFORE_NAME = 22;
    bytes.writeUInt32LE(1000, bytes.lastIndexOf(SHEET_PART) - STATED_SIZE_BEFORE_NAME);
    expect(await refusal(bytes, { limits })).toMatch(/^422 .*damaged/);
  });

  test.each([
    '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
    '<row r="1048576"><c r="Z1048576"><v>1</v></c></row>',
    '<row r="99999999999"></row>',
  ])('a small workbook that claims a huge grid: %s', async (xml) => {
    expect(await refusal(await withRows(xml))).toMatch(/^413 /);
  });

  test('formatting far below and beside the table is no reason to refuse', async () => {
    expect(cellsOf(await read(await withRows('<row r="65536"><c r="XFD65536" s="0"/></row>')))).toEqual(rope);
  });

  test('any bytes, and any damage to a workbook, give a table or a refusal', async () => {
    const workbook = await writeWorkbook([sheet('Deck', rope)]);
    const damaged = fc
      .tuple(fc.nat(workbook.length - 1), fc.nat(255))
      .map(([at, byte]) => Buffer.from(workbook).fill(byte, at, at + 1));
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(fc.uint8Array(), fc.string({ unit: fc.constantFrom(...'",;\t\n a1') }), damaged),
        async (content) => {
          expect([200, 413, 422]).toContain(
            await read(content).then(
              () => 200,
              ({ status }) => status,
            ),
          );
        },
      ),
      { seed: 1, numRuns: 200 },
    );
  });
});

test.each([
  ['1,250', [], { choices: ['1.25', '1250'] }],
  ['1.250', ['4'], { choices: ['1.25', '1250'] }],
  ['1,250', ['12,5'], { value: '1.25' }],
  ['1,250', ['12.5'], { value: '1250' }],
  ['1.250', ['0,750'], { value: '1250' }],
  ['1,250', ['1,000,000'], { value: '1250' }],
  ['1,250', ['12.5', '3,5'], { choices: ['1.25', '1250'] }],
  ['1 250,5', [], { value: '1250.5' }],
  ['0.30000000000000004', [], { value: '0.3' }],
  ['1.25E+03', [], { value: '1250' }],
  [1.125, ['12,5'], { value: '1.125' }],
  [-1, [], {}],
  ['10-12', [], {}],
])('%j in a column with %j reads as %j', (cell, others, reading) => {
  expect(numberReader([cell, ...others])(cell)).toEqual(reading);
});
