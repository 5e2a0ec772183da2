import sharp from 'sharp';
import { expect, test } from 'vitest';
import { pdfPages, pdfText } from '#test/pdfText.js';
import { drawPdf } from './index.js';

const columns = [
  { key: 'item', header: 'Item', wide: true },
  { key: 'amount', header: 'Amount', type: 'number' },
];
const invoice = (items, more) =>
  drawPdf({
    title: 'Invoice',
    reference: 'INV-1',
    table: { columns, rows: items.map((item) => ({ item, amount: '1.00' })) },
    ...more,
  });

test('scripts mixed in one line all come back from the text', async () => {
  const names = ['Ναυτικά Şişli', 'Морской 上海'];
  const items = ['Dây điện 2.5 mm² 10 µm', '부산 페인트 ペンキ 鋼絲繩 船用油漆 İğne', '=1+1 <b>office fitting</b>'];
  const text = await pdfText(await invoice(items, { parties: names.map((name) => ({ label: 'Party', name })) }));
  for (const expected of [...names, ...items]) expect(text).toContain(expected);
});

test('a character that no font has is printed as its plain form, or as a box', async () => {
  expect(await pdfText(await invoice(['Rope ⌀24\u0007\t\u{13000}']))).toContain('Rope Ø24 □');
});

test('a long table repeats its head, numbers its pages and loses no line', async () => {
  const items = Array.from({ length: 300 }, (_, index) => `Shackle no. ${index};`);
  const pages = await pdfPages(await invoice(items, { notes: [{ label: 'Absent', text: null }] }));
  expect(pages.length).toBeGreaterThan(5);
  pages.forEach((page, index) => {
    expect(page.replaceAll(' ', '')).toContain('ITEMAMOUNT');
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join(' ').match(/Shackle no\. \d+;/g)).toEqual(items);
});

test('a cell taller than a page goes on over the next, and a word wider than its column is cut', async () => {
  const words = Array.from({ length: 1500 }, (_, index) => `word${index}`);
  const text = await pdfText(await invoice([words.join(' '), 'Z'.repeat(400)]));
  expect(text.match(/word\d+/g)).toEqual(words);
  expect(text.match(/Z/g)).toHaveLength(400);
});

test('facts, totals, notes and a signature of any image type are drawn', async () => {
  const image = await sharp({ create: { width: 60, height: 20, channels: 3, background: 'navy' } })
    .webp()
    .toBuffer();
  const bytes = await invoice([{ text: 'Shackle', detail: 'With certificate' }], {
    facts: [{ label: 'Port', value: 'Singapore' }, false],
    totals: [{ label: 'Payable', value: 'USD 1.00' }],
    notes: [{ label: 'Terms', text: 'Net 30 days' }],
    signatures: [{ label: 'Received', name: 'A. Santos', image }],
  });
  expect(await pdfText(bytes)).toMatch(
    /Singapore.*Shackle With certificate.*Payable USD 1\.00.*Net 30 days.*A\. Santos/,
  );
  expect(bytes.includes('/Subtype /Image')).toBe(true);
});
