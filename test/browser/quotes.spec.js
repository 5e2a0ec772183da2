import { createOwner, createSupplier } from '#test/accounts.js';
import { launchHire, quotedRequest } from '#test/quotes.js';
import { inDays, sendQuote, sendRequest } from '#test/supply.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  isDesk,
  menuAction,
  press,
  sheet,
  test,
  text,
} from './support/index.js';
import {
  acceptInCompare,
  lineAction,
  offerBox,
  priceField,
  quoteRequest,
  sendTypedQuote,
  showLines,
  withTerms,
} from './support/quoteSteps.js';

const STORES = [
  { description: 'Bow shackle, galvanised, 16 mm, WLL 3.25 t', itemCode: '230104', qty: '12', unit: 'piece' },
  {
    description: 'Mooring rope, PP, 8-strand, 64 mm × 220 m',
    qty: '1',
    unit: 'coil',
    remark: 'With class certificate',
  },
  { description: 'Leather work gloves, size 10', qty: '20', unit: 'pair' },
  { description: 'Seal kit for hatch cylinder', qty: '2', unit: 'set' },
];

async function invitedRequest(lines) {
  const [owner, supplier] = [await createOwner(), await createSupplier()];
  const request = (fields) => sendRequest(owner, { lines, invitedSupplierIds: [supplier.company.id], ...fields });
  // Other journeys leave open requests in every inbox, so this one is due first, under a title of its own.
  const title = `Deck stores ${supplier.company.id.slice(0, 4)}`;
  return { owner, supplier, request, rfq: await request({ title, quoteBy: inDays(1) }) };
}

const comparePath = ({ id }) => `/requests/${id}/compare`;

test('acceptance check 4: the supplier quotes both lines, and the buyer’s Compare shows the correct total', async ({
  openAs,
}) => {
  const { owner, supplier, rfq } = await invitedRequest(STORES.slice(0, 2));
  const buyer = await openAs(owner, comparePath(rfq));
  await expect(text(buyer, 'No quotes yet')).toBeVisible();

  const page = await openAs(supplier, '/inbox');
  await expect(text(page, rfq.title)).toBeVisible();
  await expectFinished(page, 'inbox');
  await quoteRequest(page, new RegExp(rfq.title), ['8,4', '1.480,00']);
  await expectFinished(page, 'inbox-request');

  await expect(text(buyer, 'USD 1,580.80')).toBeVisible();
});

test('acceptance check 5: the buyer accepts one line, and the order has only that line’s total', async ({ openAs }) => {
  const offers = { 'Straits Marine Supply': { prices: ['8.40', '1480'] } };
  const { owner, rfq } = await quotedRequest([], offers, { request: { lines: STORES.slice(0, 2) } });
  const page = await openAs(owner, comparePath(rfq));
  await acceptInCompare(page, { lineNumbers: [1] });

  await expect(text(page, 'USD 100.80')).toBeVisible();
  expect((await owner.get('/orders')).items).toMatchObject([{ total: '100.80', lineCount: 1 }]);
});

test('acceptance check 9: a quote valid until yesterday is labelled expired, and Accept is disabled', async ({
  openAs,
}) => {
  const offers = { 'Straits Marine Supply': { prices: ['8.40'], validUntil: inDays(-1) } };
  const { owner, rfq } = await quotedRequest(['12'], offers);
  const page = await openAs(owner, comparePath(rfq));
  await expect(text(page, /^Expired$/)).toBeVisible();
  await expect(button(page, 'Accept and order')).toBeDisabled();
  await showLines(page);
  await expect(offerBox(page, 1)).toBeDisabled();
});

test(
  'a chandler declines, quotes after all with packs and charges, revises offline and withdraws',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const { supplier, rfq, request } = await invitedRequest(STORES);
    await sendQuote(supplier, await request(), ['8.10', null, null, null]);
    const page = await openAs(supplier, `/inbox/${rfq.id}`);
    await press(page, 'Decline');
    await press(sheet(page), 'Decline request');
    await expect(text(page, 'You have declined this request.')).toBeVisible();

    await press(page, 'Write quote');
    await press(page, 'Use last prices');
    await expect(priceField(page, 1)).toHaveValue('8.10');
    await press(page, 'Next open line');
    await expect(priceField(page, 2)).toBeFocused();
    await page.keyboard.type('1,480');
    await press(page, '1480');
    await priceField(page, 2).press('Enter');
    await page.keyboard.type('30');
    await lineAction(page, 3, 'Pack, substitute…');
    await fill(sheet(page), 'In a pack', '12');
    await press(sheet(page), 'Offer 24, in whole packs');
    await expectFinished(page, 'quote-line');
    await press(sheet(page), 'Done');
    await menuAction(page, 'The rest are not available');
    await withTerms(page, async () => {
      await press(page, /^More options/);
      await press(page, 'Add a charge');
      await fill(page, 'Charge', 'Launch to anchorage');
      await fill(page, 'Amount', '180');
    });
    await expect(text(page, 'USD 1,817.20')).toBeVisible();
    await expectFinished(page, 'quote-editor');

    await press(page, 'Back');
    await press(page, 'Continue quote');
    await sendTypedQuote(page);
    const ownQuote = async () => (await supplier.get(`/inbox/${rfq.id}`)).quote;
    expect(await ownQuote()).toMatchObject({
      payable: '1817.20',
      lines: [{}, {}, { unitPrice: '2.50', qty: '24' }, { available: false }],
    });

    await goOffline(page);
    await press(page, 'Revise quote');
    await priceField(page, 1).fill('8');
    await press(page, 'Send quote');
    await confirmWith(page, 'Send quote');
    await expect(text(page, 'goes as soon as there is a connection')).toBeVisible();
    await goOnline(page);
    await expect(text(page, 'USD 1,816.00')).toBeVisible();

    await menuAction(page, 'Withdraw quote');
    await confirmWith(page, 'Withdraw quote');
    await expect(text(page, 'You have withdrawn your quote.')).toBeVisible();
    expect(await ownQuote()).toMatchObject({ revision: 2, status: 'withdrawn' });
  },
);

test('a buyer sets a missing rate, then orders a choice of its own with a lower quantity', async ({ openAs }) => {
  const jurong = 'Jurong Ship Stores and General Marine Provisions (Pte.) Ltd.';
  const offers = {
    'Straits Marine Supply': {
      prices: ['8.40', '1480', '2.80', '210'],
      charges: launchHire('180'),
      deliveryTerms: 'Delivered on board',
    },
    'Maas & Tuas Chandlers': {
      prices: ['8.50', '1800', '1.50', '100'],
      changes: { 2: { qty: '24', note: 'Packs of 12' } },
      currency: 'EUR',
      charges: launchHire('120'),
      note: 'Rope certificate follows by e-mail.',
    },
    [jurong]: { prices: ['7.90', '1200', null, null], changes: { 1: { substitute: 'Nylon, 60 mm' } }, leadDays: 30 },
  };
  const { owner, rfq } = await quotedRequest([], offers, { request: { lines: STORES } });
  const page = await openAs(owner, comparePath(rfq));
  await expect(text(page, 'USD 2,236.80')).toBeVisible();
  await press(page, 'Set rate');
  await sheet(page).getByRole('textbox', { name: /EUR/ }).fill('1,10');
  await press(sheet(page), /^Save/);
  await expect(text(page, 'USD 2,152.40')).toBeVisible();
  await expect(text(page, /84\.40/)).toBeVisible();
  await expectFinished(page, 'compare');

  await press(page, isDesk(page) ? /^Maas/ : /^Details of the quote from Maas/);
  await expect(text(sheet(page), '1 EUR = 1.10 USD')).toBeVisible();
  await expectFinished(page, 'compare-quote');
  await press(sheet(page), 'Choose the whole quote');
  await expect(text(page, 'USD 2,483.80')).toBeVisible();

  await showLines(page);
  await offerBox(page, 1, 'Maas').click();
  await offerBox(page, 2, 'Jurong').click();
  await press(page, /^Leather work gloves/);
  await fill(sheet(page), 'Quantity to order', '12');
  await press(sheet(page), 'Done');
  await expect(text(page, '1 line left out')).toBeVisible();
  await expectFinished(page, 'compare-own-choice');
  await acceptInCompare(page);

  const { items } = await owner.get('/orders');
  expect(items.map(({ currency, payable }) => `${currency} ${payable}`).sort()).toEqual(['EUR 338.00', 'USD 1200.00']);
});
