import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { readCatalogueFile } from './readCatalogueFile.js';

const ITEMS = [
  { code: '000101', name: 'Crème fraîche', unit: 'kg', description: '' },
  { code: '230100', name: 'Shackle, bow 1/2"', unit: 'piece', description: '' },
];

const CLEAN = 'Code,Name,Unit\n000101,Crème fraîche,kg\n230100,"Shackle, bow 1/2""",piece\n';

const read = (content) => readCatalogueFile(Buffer.from(content));
const workbook = (sheets) =>
  writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();

describe('a list as people save it', () => {
  it.each(
    Object.entries({
      clean: CLEAN,
      'Windows-1252': iconv.encode(CLEAN.replaceAll('\n', '\r\n'), 'windows-1252'),
      'UTF-16': iconv.encode(CLEAN, 'utf-16'),
      'other headings, in another order':
        'No;UOM;Description;Section name;IMPA Code\n1;KGS;Crème fraîche;Food;101\n2;PCS;Shackle, bow 1/2";Deck;23.01\n',
      'no header': '00 01 01\tCrème fraîche\tkg\n23-01-00\tShackle, bow 1/2"\tea\n',
      'titles, headings, a total and a signature':
        'Stores list 2027;;\n\nCode;Item;Unit\nPROVISIONS;;\n000101;Crème fraîche;kg\n23;Rigging;\n230100;Shackle, bow 1/2";Nos\nTotal;2;\nPrepared by;Purchasing;\n',
      'a row given twice': `${CLEAN}000101,Crème fraîche,KG\n`,
    }),
  )('%s', async (_, content) => {
    expect(await read(content)).toMatchObject({ items: ITEMS, problems: [] });
  });

  it('a workbook with a cover, a sheet for each section, and codes as numbers', async () => {
    const header = ['IMPA', 'Description', 'Unit'];
    const bytes = await workbook({
      Cover: [['Stores list']],
      Provisions: [header, [101, 'Crème fraîche', 'kg']],
      Deck: [header, [23.01, 'Shackle, bow 1/2"', 'pc']],
    });
    expect(await read(bytes)).toMatchObject({ items: ITEMS, problems: [] });
  });
});

it('puts a size in the name, details in the description, and private notes nowhere', async () => {
  const { items } = await read(
    'Code,Name,Size,Description,Details,Notes\n230104,Bow shackle,16 mm,Galvanised,With certificate,Ask for a discount\n',
  );
  expect(items).toEqual([
    { code: '230104', name: 'Bow shackle, 16 mm', unit: 'piece', description: 'Galvanised · With certificate' },
  ]);
});

it('names each row that it cannot take', async () => {
  const rows = [
    '230104,Shackle,pc',
    '23O105,Hook,pc',
    ',Thimble,pc',
    '230106,,pc',
    '230104,Swivel,pc',
    '230107,Rope, manila,m',
  ];
  const { problems } = await read(['Code,Name,Unit', ...rows].join('\n'));
  expect(problems.map(({ location, message }) => `${location}: ${message}`)).toEqual([
    'Row 3: "23O105" is not a code of six digits, such as 230104.',
    'Row 4: The code is missing.',
    'Row 5: The name is missing.',
    'Row 6: The code 230104 is already given to another item (Row 2).',
    expect.stringMatching(/^Row 7: This row has more cells/),
  ]);
});
