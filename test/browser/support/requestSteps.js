// What a buyer does to make a request. All but the first start and end in its editor.
import { expect } from '@playwright/test';
import { button, choose, chooseFile, fill, goTo, pickDay, press, sheet } from './actions.js';

/** Leave `vessel` out for a company that has only one. `suppliers` are names. */
export async function startRequest(page, { vessel, port, requiredBy, suppliers }) {
  await goTo(page, 'Requests');
  await press(page, 'New request');
  if (vessel) await choose(page, 'Vessel', vessel);
  await choose(page, 'Delivery port', port);
  await pickDay(page, 'Required by', requiredBy);
  if (suppliers) await choose(page, 'Suppliers', suppliers);
}

export const searchCatalogue = (page, words) =>
  page.getByRole('searchbox', { name: 'Search the catalogue' }).fill(words);

/** Searches for each `[phrase, qty]` and adds the first item that it finds. Gives those items. */
export async function addFromCatalogue(page, account, requestedItems) {
  await press(page.getByRole('main'), 'Catalogue');
  const items = [];
  for (const [phrase, qty] of requestedItems) {
    const [item] = (await account.get(`/catalogue?${new URLSearchParams({ q: phrase })}`)).items;
    await searchCatalogue(page, phrase);
    await press(page, `Add ${item.name}`);
    await fill(page, `Quantity of ${item.name}`, qty);
    items.push(item);
  }
  await press(page, /^Review request/);
  return items;
}

export async function typeLine(page, description, qty) {
  await press(page, 'Type a line');
  await fill(sheet(page), 'Description', description);
  await fill(sheet(page), 'Quantity', qty);
  await press(sheet(page), 'Add line');
}

/** Imports `{name, bytes}`. `answer()` runs on the check screen, for a file that raises questions. */
export async function importFile(page, file, answer) {
  await press(page, 'Import');
  await chooseFile(page, 'Choose a file', { mime: 'application/octet-stream', ...file });
  const add = button(page, /^Add [\d,]+ lines?$/);
  await expect(add).toBeVisible();
  await answer?.();
  await add.click();
}

/** Ends on the request's page, and gives the request's id. */
export async function sendDraft(page) {
  await press(page, 'Send request');
  await page.waitForURL(/\/requests\/[0-9a-f-]{36}$/);
  return page.url().split('/').pop();
}
