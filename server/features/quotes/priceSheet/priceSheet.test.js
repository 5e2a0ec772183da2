import readExcelFile from 'read-excel-file/node';
import { beforeAll, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { createOwner, createSupplier } from '#test/accounts.js';
import { sendOffer } from '#test/quotes.js';
import { sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const LINES = [
  { description: '=1+1', qty: '1' },
  { description: '-20 °C grease', qty: '2' },
  { description: 'Boiler suit', itemCode: '190541', qty: '10', remark: 'Size L' },
  { description: 'Boiler suit', itemCode: '190541', qty: '5', remark: 'Size XL' },
].map((line) => ({ ...line, unit: 'piece' }));

let owner, supplier, rfq;
beforeAll(async () => {
  [owner, supplier] = [await createOwner(), await createSupplier()];
  rfq = await sendRequest(owner, { lines: LINES });
});

const download = ({ id }, query = '') => supplier.get(`/rfqs/${id}/price-sheet${query}`);
const upload = (bytes, fields, { id } = rfq) =>
  supplier.upload(`/rfqs/${id}/price-sheet`, { name: 'prices', bytes: Buffer.from(bytes) }, fields);
const readPrice = async (cell) => (await upload(`\ufeffDescription\tUnit price\n=1+1\t${cell}`)).rows[0];

it('reads its own sheet back, filled in and sorted the other way', async () => {
  const [{ data }] = await readExcelFile(await download(rfq, '?currency=EUR'));
  const [head, rows] = [data.slice(0, -4), data.slice(-4)];
  const priceColumn = head.at(-1).indexOf('Unit price (EUR)');
  [0.1 + 0.2, 0, 10 / 3, null].forEach((price, index) => (rows[index][priceColumn] = price));
  expect(rows.map((row) => row[2])).toEqual(LINES.map(({ description }) => description));

  const sheet = await upload(await writeExcelFile([...head, ...rows.toReversed()]).toBuffer());
  expect(sheet.currency).toBe('EUR');
  expect(sheet.rows.toReversed()).toMatchObject(
    ['0.3', null, '3.333333', null].map((unitPrice, index) => ({
      rfqLineId: rfq.lines[index].id,
      available: unitPrice !== null,
      unitPrice,
      problems: [],
    })),
  );
});

it('starts from the supplier’s own quote, and takes no row from another request’s sheet', async () => {
  const other = await sendRequest(owner, { lines: LINES });
  const changes = [{ qty: '12' }, { substitute: '@deck grease', note: '=A1' }];
  await sendOffer(supplier, other, { prices: ['1.5', '2', null, '4'], changes });
  const bytes = await download(other);

  expect((await upload(bytes, {}, other)).rows).toMatchObject([...changes, { available: false }, { unitPrice: '4' }]);
  expect((await upload(bytes)).rows).toMatchObject(
    Array(3).fill({ rfqLineId: null, problems: [{ field: 'rfqLineId' }] }),
  );
});

it.each([
  ['12,5', '12.5'],
  ['1.480,00', '1480'],
  ['$1,480.00', '1480'],
  ['USD 8.40', '8.4'],
  ['8.40 usd', '8.4'],
  ...['', '0', '0,00', '$0.00', '$ -', '-', 'N/A', 'nil', 'Not available', 'no stock'].map((cell) => [cell, null]),
])('reads the price “%s” as %s', async (cell, unitPrice) => {
  expect(await readPrice(cell)).toMatchObject({ unitPrice, available: unitPrice !== null, problems: [] });
});

it.each([
  ['-5', 'not a number'],
  ['ask', 'not a number'],
  ['15 per box', 'not a number'],
  ['#REF!', 'not a number'],
  ['€8.40', 'not in USD'],
  ['¥840', 'not in USD'],
  ['SGD 8.40', 'not in USD'],
  ['1000000000', 'below 1,000,000,000'],
  ['1,250', '1.25 or 1250'],
])('asks about the price “%s”', async (cell, words) => {
  const problems = [{ field: 'unitPrice', message: expect.stringContaining(words) }];
  expect(await readPrice(cell)).toMatchObject({ unitPrice: null, problems });
});

it('settles 1,250 by the rest of the column, or by the user’s choice', async () => {
  expect((await upload('Item;Price\n=1+1;1,250\n-20 °C grease;2,5')).rows[0].unitPrice).toBe('1.25');
  expect((await upload('Item;Price\n=1+1;1,250', { decimalMark: '.' })).rows[0].unitPrice).toBe('1250');
});

it('knows rows without a key by their item, and guesses at none', async () => {
  const rows = [
    'IMPA;Description;Qty;Price',
    '19.0541;Overall;5;17',
    ';BOILER  SUIT;;15',
    ';-20 °C Grease;2;3',
    ';-20 °C grease;2;4',
    ';Launch hire;1;180',
    ';Total;;219',
  ];
  const sheet = await upload(rows.join('\n'));
  expect(sheet.rows.map(({ rfqLineId, problems }) => rfqLineId ?? problems[0].message)).toEqual([
    rfq.lines[3].id,
    expect.stringContaining('Several lines'),
    rfq.lines[1].id,
    'Row 4 is for the same line.',
    'This row is no line of this request.',
  ]);
  expect(sheet.skipped.map(({ row }) => row)).toEqual([1, 7]);
});

it('marks nothing as not available while it has found no price column', async () => {
  const text = 'Description;Qty;Ours\n=1+1;1;5';
  expect(await upload(text)).toMatchObject({ rows: [], layout: { problem: 'No column was found for: Unit price.' } });
  expect((await upload(text, { columns: '{"unitPrice": 2}' })).rows).toMatchObject([{ unitPrice: '5' }]);
});

it('names the catalogue item of a matched line beside the buyer’s description', async () => {
  const [item] = (await owner.get('/catalogue?q=pressure+gauge')).items;
  const request = await sendRequest(owner, { lines: [{ itemCode: item.code, description: 'GUAGE', qty: '4' }] });
  const [{ data }] = await readExcelFile(await download(request));

  expect(data.at(-1)).toContain(`${item.name} (GUAGE)`);
});
