import { newEmail } from '#test/accounts.js';
import { inDays } from '#test/supply.js';
import { fillSignUpForm } from './support/accountSteps.js';
import { submitVesselForm } from './support/fleetSteps.js';
import { button, choose, expect, fill, goTo, press, test, text } from './support/index.js';
import { confirmOrder, deliverOrder, invoiceOrder, markPaid } from './support/orderSteps.js';
import { acceptInCompare, quoteRequest } from './support/quoteSteps.js';
import { searchCatalogue, sendDraft, startRequest, typeLine } from './support/requestSteps.js';

// Overriding a worker option starts another worker, so this file has its own server with an empty database.
test.use({ serverSettings: {} });

async function signUp(page, { company, role, country }) {
  await press(page, 'Create an account');
  await fillSignUpForm(page, `${role} desk`, newEmail());
  await press(page, 'Create account');

  await fill(page, 'Company name', company);
  await page.getByRole('checkbox', { name: role }).click();
  await choose(page, 'Country', country);
  await press(page, 'Start using Hawser');
}

test('an owner and a chandler go from sign-up to a paid invoice with nothing but the screens', async ({ openAs }) => {
  const owner = await openAs({});
  const chandler = await openAs({});

  await signUp(chandler, { company: 'Table Bay Chandlers', role: 'Supplier', country: 'South Africa' });
  await press(chandler, 'Set up your supply ports');
  await choose(chandler, 'Ports that you serve', ['Cape Town']);
  await press(chandler, 'Save ports');

  await signUp(owner, { company: 'Nordkapp Shipping', role: 'Owner', country: 'Norway' });
  await press(owner, 'Add your first vessel');
  await submitVesselForm(owner, { name: 'Polar Tern', imo: '9074729', type: 'Bulk carrier', deadweight: '63500' });
  await expect(button(owner, 'Save vessel')).toBeHidden();

  await startRequest(owner, { port: 'Cape Town', requiredBy: inDays(14) });
  await press(owner.getByRole('main'), 'Catalogue');
  await searchCatalogue(owner, 'bow shakle galv 16mm');
  await button(owner, /^Add Bow shackle.*galvanised, 16 mm/)
    .first()
    .click();
  await fill(owner, /^Quantity of Bow shackle/, '12');
  await press(owner, /^Review request/);
  await typeLine(owner, 'Seal kit for hatch cylinder', '2');
  await sendDraft(owner);

  await quoteRequest(chandler, /RFQ-\d{4}-0001/, ['8,40', '210']);

  await press(owner, 'See the quote');
  await acceptInCompare(owner);
  await expect(text(owner, 'USD 520.80')).toBeVisible();

  await goTo(chandler, 'Orders');
  await press(chandler.getByRole('main'), /PO-\d{4}-0001/);
  await confirmOrder(chandler);
  await deliverOrder(chandler);
  await invoiceOrder(chandler);
  await markPaid(chandler);

  // The owner's page was not reloaded: the socket updates it.
  await expect(text(owner, /^Closed$/)).toBeVisible();
  await press(owner, /^Invoice INV-0001/);
  await expect(owner.getByRole('heading', { name: 'INV-0001' })).toBeVisible();
  await expect(text(owner, /^Paid$/)).toBeVisible();
  await expect(text(owner, 'USD 520.80')).toBeVisible();
});
