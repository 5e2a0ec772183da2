import { beforeEach, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { writeWorkbook } from '#platform/spreadsheets/index.js';
import { createColleague, createOwner } from '#test/accounts.js';
import { draftRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

let owner;
beforeEach(async () => {
  owner = await createOwner();
});

const read = (bytes, choice, account = owner) => account.upload('/rfqs/import', { name: 'Stores', bytes }, choice);

const LINES = [
  { itemCode: '009903', description: 'Crème fraîche', qty: '12.5', unit: 'kg', remark: null },
  { itemCode: null, description: 'Rope, manila Ø 24 mm', qty: '1250', unit: 'm', remark: 'One length' },
];
const COLUMNS = [
  { key: 'qty', header: 'QTY', type: 'number' },
  ...Object.entries({ itemCode: 'IMPA Code', description: 'Description', unit: 'UOM', remark: 'Remarks' }).map(
    ([key, header]) => ({ key, header }),
  ),
];
const EUROPEAN =
  'Stores\r\n\r\nIMPA;Description;Qty;Unit;Remark\r\n9903;Crème fraîche;12,5;KGS;\r\n;Rope, manila Ø 24 mm;1.250;Mtr;One length\r\n';

it.each([
  ['a European .csv', () => EUROPEAN],
  ['Unicode text', () => Buffer.from(`\ufeff${EUROPEAN.replaceAll(';', '\t')}`, 'utf16le')],
  ['an .xlsx', () => writeWorkbook([{ name: 'Deck', title: 'Stores', columns: COLUMNS, rows: LINES }])],
])('reads %s into rows that a draft takes as they are, and saves nothing', async (_, write) => {
  const { rows, skipped } = await read(await write());
  expect(rows).toMatchObject(LINES.map((line) => ({ ...line, problems: [] })));
  expect(skipped).toContainEqual({ row: 1, text: 'Stores' });
  expect([(await owner.get('/rfqs')).total, (await owner.get('/catalogue?q=009903')).total]).toEqual([0, 0]);
  expect((await draftRequest(owner, { lines: rows })).lines).toMatchObject(LINES);
});

it('asks about an unclear quantity, unless the decimal mark is chosen', async () => {
  const file = 'Description;Qty\nCotton rags;1,250\nWire brush;\nGrease;some';
  expect((await read(file)).rows).toMatchObject([
    { qty: null, problems: [{ field: 'qty', choices: ['1.25', '1250'] }] },
    { qty: null, problems: [{ field: 'qty' }] },
    { qty: null, problems: [{ field: 'qty' }] },
  ]);
  expect((await read(file, { decimalMark: '.' })).rows[0]).toMatchObject({ qty: '1250', problems: [] });
});

it('reads the sheet and the column that the user chooses', async () => {
  const sheets = ['Deck', 'Engine'].map((name) => ({
    name,
    columns: COLUMNS,
    rows: [{ description: name, qty: 1, remark: '7' }],
  }));
  const { rows } = await read(await writeWorkbook(sheets), { sheet: 'Engine', columns: JSON.stringify({ qty: 4 }) });
  expect(rows).toMatchObject([{ description: 'Engine', qty: '7', remark: null }]);
});

it('suggests matches without applying them, and puts first what this company chose last', async () => {
  const [row] = (await read('Description,Qty\nChipping hammer,4')).rows;
  expect(row).toMatchObject({
    itemCode: null,
    suggestions: expect.arrayContaining([expect.objectContaining({ name: expect.stringMatching(/chipping hammer/i) })]),
  });

  const { id } = await draftRequest(owner, { lines: [{ ...row, itemCode: row.suggestions[0].code }] });
  const [{ code }] = (await owner.get('/catalogue?q=needle scaler')).items;
  await owner.patch(`/rfqs/${id}`, { lines: [{ ...row, itemCode: code }] });

  const again = async (account) => (await read('Description,Qty\nCHIPPING  HAMMER,2', {}, account)).rows[0];
  const colleagues = await again(await createColleague(owner, 'member'));
  expect([colleagues.itemCode, colleagues.suggestions[0]]).toMatchObject([null, { code, remembered: true }]);
  expect((await again(await createOwner())).suggestions).toEqual(row.suggestions);
});

it('says on the row what a draft would refuse', async () => {
  const [item] = (await owner.get('/catalogue?q=cotton rags')).items;
  const { rows } = await read(
    `Code,Description,Qty\n${item.code},,5\n239977,,1\n99Z999,Gasket,2\n,${'Long '.repeat(201)},3`,
  );
  expect(rows).toMatchObject([
    { item: { name: item.name, unit: item.unit }, problems: [] },
    { itemCode: '239977', problems: [{ field: 'description' }] },
    { itemCode: null, remark: 'Code 99Z999', problems: [] },
    { problems: [{ field: 'description' }] },
  ]);
});

it.each(
  [
    ['an empty file', '', 422, /empty/],
    ['an .xls', Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]), 422, /Save as \.xlsx/],
    ['too many bytes', Buffer.alloc(LIMITS.spreadsheetBytes + 1, 'a'), 413, /5 MB/],
    ['too many rows', `Description,Qty\n${'Rope,1\n'.repeat(LIMITS.spreadsheetRows + 200)}`, 413, /5,000 rows/],
  ].map(([name, bytes, status, message]) => ({ name, bytes, status, message })),
)('refuses $name', async ({ bytes, status, message }) => {
  await expect(read(bytes)).rejects.toMatchObject({ status, message: expect.stringMatching(message) });
});
