import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readRequisition } from './readRequisition.js';

const workbook = (rows) => writeExcelFile(rows).toBuffer();
const read = (content, choice) => readRequisition(Buffer.from(content), choice);
const brief = ({ itemCode, description, qty, unit, remark, problems }) =>
  [itemCode, description, qty, unit, remark, ...problems.map(({ field }) => `${field}?`)].filter(Boolean).join('|');
const lines = async (content, choice) => (await read(content, choice)).rows.map(brief);

describe('the same two lines', () => {
  const EXPECTED = ['230104|Shackle 16 mm|12|piece', 'Rope Ø 24 mm|1250.5|m'];
  const european =
    'Stores requisition\r\n\r\nIMPA;DESCRIPTION;QTY;UOM\r\n23.0104;Shackle 16 mm;12;PCS\r\nN/A;Rope Ø 24 mm;1.250,50;MTRS\r\n';

  test.each([
    ['Windows-1252', iconv.encode(european, 'windows-1252')],
    ['UTF-16', iconv.encode(european, 'utf-16')],
    ['UTF-8 with a byte order mark', `\ufeff${european}`],
    [
      '"Item" as the line number',
      'Item,Code,Particulars,Unit,Unit price,Qty\n1,230104,Shackle 16 mm,ea,3.5,12\n2,,Rope Ø 24 mm,m,1,1250.5',
    ],
    ['"Item" as the description', 'Item No.,Item,Amount,Units\n230104,Shackle 16 mm,12,Nos\n,Rope Ø 24 mm,1250.5,m'],
    [
      'stock columns first',
      'Code,Description,Qty on board,Last order qty,Qty to order,U/M\n230104,Shackle 16 mm,1,2,12,pc\n,Rope Ø 24 mm,3,4,1250.5,m',
    ],
    [
      'a header on two rows',
      'IMPA,Description,Quantity,,Unit\n,,R.O.B,Required,\n230104,Shackle 16 mm,3,12,pc\n,Rope Ø 24 mm,0,1250.5,m',
    ],
    [
      'an unknown heading under "Quantity"',
      'IMPA,Description,Quantity,,Unit\n,,In use,Req.,\n230104,Shackle 16 mm,3,12,pc\n,Rope Ø 24 mm,0,1250.5,m',
    ],
    [
      'two languages',
      'Kod / Code;Malzeme / Description;Miktar / Quantity;Birim / Unit\n230104;Shackle 16 mm;12;pcs\n;Rope Ø 24 mm;1250,5;m',
    ],
    ['a size column', 'Code,Description,Size,Qty,Unit\n230104,Shackle 16 mm,,12,pc\n,Rope Ø 24 mm,-,1250.5,m'],
    [
      'a second table with other columns',
      'Code,Description,Qty,Unit\n230104,Shackle 16 mm,12,pc\n\nUnit,Quantity,Item description\nm,1250.5,Rope Ø 24 mm',
    ],
    [
      'units and codes inside other cells',
      'Qty\tDescription\n12pcs\tShackle 16 mm (IMPA#230104)\n1 250.5 m\tRope Ø 24 mm',
    ],
    ['no header', '230104\tShackle 16 mm\t12\tpcs\n\tRope Ø 24 mm\t1250.5\tm'],
    ['no header, numbered', '1\tShackle 16 mm\t23 01 04\tpcs\t12\n2\tRope Ø 24 mm\t\tm\t1250.5'],
    [
      'an e-mail',
      'Good day,\nPlease quote:\n1. 12 pcs Shackle 16 mm IMPA 230104\n2. Rope Ø 24 mm - 1250.5 m\n\nBest regards\nMaster',
    ],
  ])('from %s', async (_, content) => expect(await lines(content)).toEqual(EXPECTED));
});

test('a ship’s form gives its items, and lists all else as skipped', async () => {
  const header = [
    'S. No.',
    'D E S C R I P T I O N',
    'IMPA/ISSA Code',
    'Unit',
    'R.O.B',
    "Q'ty. Req.",
    "Q'ty. App.",
    'Remarks',
  ];
  const { rows, skipped } = await read(
    await workbook([
      ['Vessel: Grey Petrel', null, 'Port: Santos'],
      header,
      [null, 'Cabin stores'],
      [1, 'Pillow\ncase', 150101, 'PCE', 3, 20, 12, 'White'],
      [2, 'Onions', 101, 'KG', 0, 0.1 + 0.2],
      header,
      [3, 'Total Quartz oil', 0, 'JERRYCAN', 1, 4],
      [4, 'Master link', null, null, null, null],
      [5, 'Kettle', null, 'PC', 1, 2, 0],
      [6],
      [null, 'Total', null, null, null, 26],
      [null, 'Chief Officer', null, null, null, 'Approved by'],
    ]),
  );
  expect(rows.map(brief)).toEqual([
    '150101|Pillow case|12|piece|White',
    '000101|Onions|0.3|kg',
    'Total Quartz oil|4|JERRYCAN',
    'Master link|qty?',
    'Kettle|piece|qty?',
  ]);
  expect(skipped.map(({ row }) => row)).toEqual([1, 2, 3, 6, 10, 11, 12]);
});

test('an unclear quantity is asked about, with both readings, until the user names the decimal mark', async () => {
  const text = 'Description;Qty;Unit\nRags;1,250;kg\nBrush;;pcs\nThinner;as needed;ltr\nHammer;4;pcs';
  expect(await lines(text)).toEqual(['Rags|kg|qty?', 'Brush|piece|qty?', 'Thinner|l|qty?', 'Hammer|4|piece']);
  expect((await read(text)).rows[0].problems[0].choices).toEqual(['1.25', '1250']);
  expect((await lines(text, { decimalMark: ',' }))[0]).toBe('Rags|1.25|kg');
});

test.each([
  ['Description,Qty,Unit\nRags,1,250,kg', ['Rags|1|250|unit?|qty?']],
  ['Description,Qty,Unit\nRags,2 boxes,kg', ['Rags|2|kg|unit?']],
  ['Description,Qty,Unit\nRags,-2,kg\nSalt,0.0001,kg\n,3,kg', ['Rags|kg|qty?', 'Salt|kg|qty?', '3|kg|description?']],
  ['Description,Qty (kg)\nRice,25', ['Rice|25|kg']],
  ['Item,Size,Qty,Unit\nBoots,42,1,pr\n-do-,44,2,-do-', ['Boots, 42|1|pair', 'Boots, 44|2|pair']],
  ['Item,Description,Qty\nShackle,16 mm galvanised,1', ['Shackle, 16 mm galvanised|1']],
  [
    'Code,Description,Part No,Qty\n47.123.01,Filter 230104,551234,1',
    ['Filter 230104|1|Code 47.123.01; Part no. 551234'],
  ],
  ['IMPA,Qty\n230104,5', ['230104|5']],
  ['Shackle\t3\t12\tpcs', ['Shackle|piece|qty?']],
  ['1\tKettle\n2\tToaster', ['Kettle|1', 'Toaster|2']],
  [
    '4 x Mop\nBroom x 2\nBolt M12 x 50\nPaint, white, 20 l - 3 cans',
    ['Mop|4', 'Broom|2', 'Bolt M12 x 50|qty?', 'Paint, white, 20 l|3|can'],
  ],
])('%j reads as %j', async (text, expected) => expect(await lines(text)).toEqual(expected));

test('any table reads the same however it is laid out and saved, and no row goes missing', async () => {
  const item = fc.record({
    itemCode: fc.option(fc.integer({ min: 101, max: 999_999 }).map((code) => String(code).padStart(6, '0'))),
    description: fc
      .array(fc.constantFrom('Rope,', '1/2"', 'Ø', 'a;b', '=1+1', '上海', '16'), { maxLength: 4 })
      .map((words) => [...words, 'valve'].join(' ')),
    qty: fc.integer({ min: 1, max: 9_999_999 }).map((hundredths) => String(hundredths / 100)),
    unit: fc.constantFrom('piece', 'kg', 'm'),
  });
  const HEADINGS = { itemCode: 'IMPA Code', description: 'DESCRIPTION', qty: 'Qty.', unit: 'UOM', extra: 'Budget' };
  const layout = fc.record({
    order: fc.shuffledSubarray(Object.keys(HEADINGS), { minLength: 5 }),
    titles: fc.subarray([['Requisition 12'], [], ['Vessel', 'Grey Petrel']]),
    delimiter: fc.constantFrom(',', ';', '\t', null),
    decimalMark: fc.constantFrom('.', ','),
    encoding: fc.constantFrom('utf-8', 'utf-16'),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(item, { minLength: 1 }),
      layout,
      async (items, { order, titles, delimiter, decimalMark, encoding }) => {
        const written = items.map(({ itemCode, qty, ...rest }) => ({
          ...rest,
          extra: 7,
          itemCode: itemCode && Number(itemCode),
          qty: delimiter ? qty.replace('.', decimalMark) : Number(qty),
        }));
        const table = [...titles, ...[HEADINGS, ...written].map((row) => order.map((field) => row[field]))];
        const bytes = delimiter ? iconv.encode(Papa.unparse(table, { delimiter }), encoding) : await workbook(table);
        const { rows, skipped } = await read(bytes);
        expect(rows).toMatchObject(items.map((expected) => ({ ...expected, problems: [] })));
        expect(rows.length + skipped.length).toBe(table.filter((row) => row.length).length);
      },
    ),
    { seed: 7, numRuns: 150 },
  );
});
