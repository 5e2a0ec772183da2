import readExcelFile from 'read-excel-file/node';
import writeExcelFile from 'write-excel-file/node';
import { createOwner, createSupplier } from '#test/accounts.js';
import { launchHire } from '#test/quotes.js';
import { draftRequest, sendQuote } from '#test/supply.js';
import { button, choose, chooseFile, confirmWith, expect, expectFinished, press, test, text } from './support/index.js';
import { priceField, sendTypedQuote } from './support/quoteSteps.js';
import { importFile, sendDraft } from './support/requestSteps.js';

const NUMBERS = Array.from({ length: 200 }, (_, index) => index + 1);
const REQUISITION = ['No;Description;Qty;Unit', ...NUMBERS.map((number) => `${number};Gasket, type G${number};2;pcs`)];

/** As in Excel: the even lines are the cheap ones, line 199's row is deleted, and the rest are sorted backwards. */
async function fillPriceSheet(download) {
  const [{ data }] = await readExcelFile(await download.path());
  const [head, rows] = [data.slice(0, -200), data.slice(-200)];
  const priceColumn = head.at(-1).indexOf('Unit price (EUR)');
  const filled = rows.filter(([number]) => number !== 199).map((row) => row.with(priceColumn, row[0] % 2 ? 20 : 5));
  const bytes = await writeExcelFile([...head, ...filled.reverse()]).toBuffer();
  return { name: download.suggestedFilename(), mime: 'application/octet-stream', bytes };
}

test(
  '200 imported lines get three quotes in two currencies, and the best basket is ordered in three taps',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const owner = await createOwner();
    await owner.patch('/company', { rates: { EUR: '1.10' } });
    const names = ['Straits Marine Supply', 'Maas & Tuas Chandlers', 'Jurong Ship Stores'];
    const [straits, maas, jurong] = await Promise.all(names.map((name) => createSupplier({ name })));
    const invitedSupplierIds = [straits, maas, jurong].map(({ company }) => company.id);
    const { id } = await draftRequest(owner, { lines: [], invitedSupplierIds });

    const buyer = await openAs(owner, `/requests/${id}`);
    await importFile(buyer, { name: 'Engine stores.csv', bytes: Buffer.from(REQUISITION.join('\r\n')) });
    await sendDraft(buyer);
    await expect.poll(async () => (await owner.get(`/rfqs/${id}`)).status).toBe('sent');
    const rfq = await owner.get(`/rfqs/${id}`);

    await sendQuote(straits, rfq, Array(200).fill('10'), { charges: launchHire('180') });
    const firstTen = NUMBERS.map((number) => (number <= 10 ? '9' : null));
    await sendQuote(jurong, rfq, firstTen, { charges: launchHire('90') });

    const chandler = await openAs(maas, `/inbox/${id}/quote`);
    await press(chandler, 'Price sheet');
    await expect(button(chandler, 'Download price sheet')).toBeVisible();
    await choose(chandler, 'Currency', 'EUR');
    await expectFinished(chandler, 'price-sheet');
    const download = chandler.waitForEvent('download');
    await press(chandler, 'Download price sheet');
    await chooseFile(chandler, 'Choose a file', await fillPriceSheet(await download));
    await expect(button(chandler, 'Use 199 prices')).toBeVisible();
    await expectFinished(chandler, 'price-sheet-check');
    await press(chandler, 'Use 199 prices');
    await press(chandler, 'Next open line');
    await expect(priceField(chandler, 199)).toBeFocused();
    await chandler.keyboard.type('20');
    await expect(text(chandler, 'EUR 5,000.00')).toBeVisible();
    await sendTypedQuote(chandler);

    await press(buyer, 'Compare 3 quotes');
    await expect(text(buyer, 'USD 3,280.00')).toBeVisible();
    await press(buyer, 'Place 2 orders');
    await expectFinished(buyer, 'compare-confirm');
    await confirmWith(buyer, 'Place 2 orders');
    await expect(buyer).toHaveURL(/\/orders/);
    const { items } = await owner.get('/orders');
    expect(items.map(({ currency, payable }) => `${currency} ${payable}`).sort()).toEqual([
      'EUR 1000.00',
      'USD 2180.00',
    ]);
  },
);
