import { createOwner, createSupplier } from '#test/accounts.js';
import { askAssistant } from '#test/assistant.js';
import { placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  menuAction,
  press,
  test,
  text,
} from './support/index.js';

async function askQuestion(page, question) {
  await fill(page, 'Message', question);
  await press(page, 'Send');
}

test('an owner asks about an order and opens it from the answer', async ({ openAs }) => {
  const { owner, supplier, order } = await placeOrder({ request: { title: 'Deck stores' } });
  const rfq = await sendRequest(owner, { vesselId: order.vesselId, title: 'Engine stores' });
  await sendQuote(supplier, rfq, ['12.00', '30.00']);
  await sendQuote(await createSupplier({ name: 'Jurong Ship Stores' }), rfq, ['14.00', '21.00']);
  const page = await openAs(owner);
  await goTo(page, 'Assistant');
  await expect(text(page, 'What would you like to know?')).toBeVisible();
  await expectFinished(page, 'assistant-empty');

  await press(page, 'Which quote is cheapest?');
  await expect(button(page, /Jurong Ship Stores, USD 224.00/)).toBeVisible();
  await askQuestion(page, 'Where is my order for Polar Tern?');
  await expect(button(page, new RegExp(order.reference))).toBeVisible();
  await expectFinished(page, 'assistant');

  await press(page, new RegExp(order.reference));
  await expect(page).toHaveURL(new RegExp(`/orders/${order.id}`));
});

test('an unanswered question becomes a ticket', async ({ openAs }) => {
  const owner = await createOwner();
  const question = 'Is the Kiel Canal open on Sunday?';
  const page = await openAs(owner, '/assistant');
  await askQuestion(page, 'How do I add a vessel?');
  await expect(text(page, 'Built-in answer, from the guides')).toBeVisible();
  await askQuestion(page, question);
  await expect(button(page, 'Open a ticket')).toBeVisible();
  await expectFinished(page, 'assistant-unknown');

  await press(page, 'Open a ticket');
  await press(page, 'Send ticket');
  await expect.poll(async () => (await owner.get('/tickets')).items).toMatchObject([{ subject: question }]);
});

test('offline, the conversation stays readable and the assistant needs a connection', async ({ openAs }) => {
  const owner = await createOwner();
  await askAssistant(owner, 'What is a laycan?');
  const page = await openAs(owner, '/assistant');
  await expect(text(page, /Laydays and cancelling/)).toBeVisible();

  await page.context().setOffline(true);
  await expect(text(page, 'Assistant needs a connection')).toBeVisible();
  await expect(text(page, /Laydays and cancelling/)).toBeVisible();
  await expectFinished(page, 'assistant-offline');

  await page.context().setOffline(false);
  await askQuestion(page, 'What is DWT?');
  await expect(text(page, /Deadweight tonnage/)).toBeVisible();
});

test('a cleared conversation starts again', async ({ openAs }) => {
  const owner = await createOwner();
  await askAssistant(owner, 'What is a laycan?');
  const page = await openAs(owner, '/assistant');
  await menuAction(page, 'Clear conversation');
  await confirmWith(page, 'Clear conversation');
  await expect(text(page, 'What would you like to know?')).toBeVisible();
});
