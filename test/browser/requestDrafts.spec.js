import { createColleague, createOwner } from '#test/accounts.js';
import { photoFile } from '#test/files.js';
import { createPortCall, stay } from '#test/portCalls.js';
import { draftRequest, inDays, linesOf, placeOrder } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import {
  button,
  chooseFile,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  isDesk,
  menuAction,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';
import { importFile, searchCatalogue, sendDraft } from './support/requestSteps.js';

const REQUISITION = `M/V Polar Tern: deck stores

IMPA;Description;Qty;Unit
239901;Bow shackle 16 mm;12;PCS
;Cotton rags, white;1,250;kg
;Wire brush, 4 row;;pcs
;Chipping hammer;4;
;Seal kit for hatch cylinder HC-220;2;set
;Total items: 5;;`;

test('an import asks what is unclear, and applies only the match that is chosen', async ({ openAs }) => {
  const owner = await createOwner();
  const { id } = await draftRequest(owner, { lines: [] });
  const page = await openAs(owner, `/requests/${id}`);

  await importFile(page, { name: 'Deck stores March.csv', bytes: Buffer.from(REQUISITION) }, async () => {
    await expect(text(page, 'Answer 2 rows to go on')).toBeVisible();
    await expectFinished(page, 'import-check');
    await menuAction(page, 'Sheet and columns');
    await expectFinished(page, 'import-layout');
    await press(sheet(page), 'Done');
    await press(page, '1250 kg');
    await fill(page, 'Quantity of Wire brush, 4 row', '6');
    await press(page, 'Use the match for Chipping hammer');
    await text(page, /^Skipped rows/).click();
    await expect(text(page, 'Total items: 5')).toBeVisible();
  });

  await expect
    .poll(async () => (await owner.get(`/rfqs/${id}`)).lines)
    .toMatchObject([
      { itemCode: '239901', qty: '12', unit: 'piece' },
      { itemCode: null, qty: '1250', unit: 'kg' },
      { itemCode: null, qty: '6' },
      { itemCode: expect.any(String), description: 'Chipping hammer', qty: '4' },
      { itemCode: null, qty: '2', unit: 'set' },
    ]);

  await press(page, 'Import');
  await fill(page, 'Or paste rows', '3 pcs CHIPPING HAMMER');
  await expectFinished(page, 'import-source');
  await press(page, 'Read the rows');
  await expect(button(page, 'Use 1 as last time')).toBeVisible();
});

test('the crew draft from the catalogue, with a code that it lacks, and send it to the office', async ({ openAs }) => {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  const call = await createPortCall(owner, vessel, { port: 'ZADUR', ...stay(5, 7) });
  const crew = await createColleague(owner, 'crew', vessel.id);
  const [item] = (await crew.get('/catalogue?q=bow shakle galv')).items;
  const page = await openAs(crew);
  await goTo(page, 'Catalogue');
  await expect(button(page, /Provisions/)).toBeVisible();
  await expectFinished(page, 'catalogue-sections');

  await searchCatalogue(page, 'bow shakle galv');
  await press(page, `Add ${item.name}`);
  await press(page, `One more of ${item.name}`);
  await expect(button(page, 'Review request · 1 line')).toBeVisible();
  await expectFinished(page, 'catalogue');
  await text(page, item.name).click();
  await expect(text(sheet(page), 'Other sizes and kinds')).toBeVisible();
  await expectFinished(page, 'catalogue-item');
  await press(sheet(page), 'Close');

  await searchCatalogue(page, '23 01 04');
  await press(page, /^Add IMPA 230104 with your description/);
  await fill(sheet(page), 'Description', 'Pilot ladder magnet');
  await fill(sheet(page), 'Quantity', '4');
  await expectFinished(page, 'request-line');
  await press(sheet(page), 'Add line');
  await press(page, 'Review request · 2 lines');
  await press(page, /^Port call/);
  await sheet(page)
    .getByRole('radio', { name: /^Durban/ })
    .click();
  await expect(button(page, 'Delivery port: Durban')).toBeVisible();
  await press(page, /^More options/);
  await fill(page, 'Title', 'Deck stores');
  await chooseFile(page, isDesk(page) ? 'Add a file' : 'File', await photoFile());
  await expect(button(page, /^Pallet\.jpg/)).toBeVisible();
  await expectFinished(page, 'request-editor-crew');
  await press(page, 'Send to office');
  await expect(text(page, 'With the office')).toBeVisible();

  const [{ title, linkedId }] = (await owner.get('/notifications')).items;
  expect(title).toBe('Requisition from Polar Tern');
  const draft = await owner.get(`/rfqs/${linkedId}`);
  expect(draft).toMatchObject({ title: 'Deck stores', portCallId: call.id, port: 'ZADUR', requiredBy: inDays(5) });
  expect(draft.lines).toMatchObject([
    { itemCode: item.code, qty: '2' },
    { itemCode: '230104', description: 'Pilot ladder magnet', qty: '4' },
  ]);
});

test('two colleagues on one draft cannot overwrite each other unseen', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const colleague = await createColleague(owner, 'member');
  const { id, lines } = await draftRequest(owner);
  const page = await openAs(owner, `/requests/draft/${id}`);
  const quantities = async () => (await owner.get(`/rfqs/${id}`)).lines.map(({ qty }) => qty);

  async function clash(mine, theirs) {
    await expect(text(page, 'Draft saved')).toBeVisible();
    await page.context().setOffline(true);
    await fill(page, `Quantity of ${lines[0].name}`, mine);
    await colleague.patch(`/rfqs/${id}`, { lines: [{ ...lines[0], qty: theirs }, lines[1], ...linesOf(['3'])] });
    await page.context().setOffline(false);
    await press(page, 'Compare');
    await expect(text(sheet(page), `${theirs} pieces`)).toBeVisible();
  }

  await clash('11', '20');
  await expectFinished(page, 'request-conflict');
  expect(await quantities()).toEqual(['20', '4', '3']);
  await press(sheet(page), 'Keep mine');
  await expect.poll(quantities).toEqual(['11', '4']);

  await clash('12', '30');
  await press(sheet(page), 'Take theirs');
  await expect(page.getByRole('textbox', { name: /^Quantity of/ }).first()).toHaveValue('30');

  await menuAction(page, 'Delete draft');
  await confirmWith(page, 'Delete draft');
  await expect(text(page, 'No requests yet')).toBeVisible();
  await expectFinished(page, 'requests-empty');
});

test(
  'an order is requested again, and a Send that is refused later comes back whole',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const { owner, supplier, order } = await placeOrder();
    const page = await openAs(owner, `/requests/draft?fromOrder=${order.id}`);
    await pickDay(page, 'Required by', inDays(9));
    await expect(text(page, 'Draft saved')).toBeVisible();

    await page.context().setOffline(true);
    await fill(page, `Quantity of ${order.lines[0].name}`, '25');
    const id = await sendDraft(page);
    await owner.patch(`/rfqs/${id}`, { title: 'Changed meanwhile' });
    await page.context().setOffline(false);

    await expect(text(page, /A colleague has changed this draft/)).toBeVisible();
    await press(page, 'Edit the draft');
    await press(page, 'Compare');
    await expect(page.getByRole('heading', { name: 'Changed meanwhile', includeHidden: true }).last()).toBeAttached();
    await press(sheet(page), 'Keep mine');
    await sendDraft(page);
    expect(await supplier.get(`/rfqs/${id}`)).toMatchObject({
      title: 'Changed meanwhile',
      invited: true,
      lines: [{ qty: '25' }, { qty: '4' }],
    });
  },
);

test('a row that the import skipped is added as a line in its position', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const { id } = await draftRequest(owner, { lines: [] });
  const page = await openAs(owner, `/requests/${id}`);
  const bytes = Buffer.from('Description;Qty;Unit\nOnions;20;kg\nFresh fruit;;\nRice;50;kg');

  await importFile(page, { name: 'Provisions.csv', bytes }, async () => {
    await text(page, /^Skipped rows/).click();
    await press(page, 'Add row 3 as a line');
    await fill(sheet(page), 'Quantity', '15');
    await press(sheet(page), 'Add line');
  });

  await expect
    .poll(async () => (await owner.get(`/rfqs/${id}`)).lines)
    .toMatchObject([{ description: 'Onions' }, { description: 'Fresh fruit', qty: '15' }, { description: 'Rice' }]);
});

test('the lines that no supplier offered go into a new draft', { tag: '@anyWidth' }, async ({ openAs }) => {
  const { owner, rfq } = await placeOrder({ quantities: ['5', '6', '7'], prices: ['1', null, '3'] });
  const page = await openAs(owner, `/requests/${rfq.id}`);
  await menuAction(page, /^Request the line not ordered/);
  await press(page, 'Save draft');

  await expect.poll(async () => (await owner.get('/rfqs?status=draft')).total).toBe(1);
  const [draft] = (await owner.get('/rfqs?status=draft')).items;
  expect((await owner.get(`/rfqs/${draft.id}`)).lines).toMatchObject([
    { description: 'Deck stores, item 2', qty: '6' },
  ]);
});
