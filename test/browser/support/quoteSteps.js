import { expect } from '@playwright/test';
import { button, choose, confirmWith, fill, goTo, isDesk, press, sheet, text } from './actions.js';

export const priceField = (page, lineNumber) => page.getByRole('textbox', { name: `Price, line ${lineNumber}:` });

/** `action` is the label of one of a line's links in the editor. */
export const lineAction = (page, lineNumber, action) =>
  page.getByRole('button', { name: `${action}, line ${lineNumber}:` }).click();

export const offerBox = (page, lineNumber, supplierName = '') =>
  page.getByRole('checkbox', { name: `Line ${lineNumber} from ${supplierName}` });

/** From anywhere, as a supplier. `request` is a pattern for its card in the Inbox, such as its reference. */
async function openQuoteEditor(page, request) {
  await goTo(page, 'Inbox');
  await press(page, request);
  await press(page, /^(Write|Continue|Revise) quote$/);
}

/** Runs `change` with the editor's terms in view, which on a phone lie in a sheet. */
export async function withTerms(page, change) {
  if (!isDesk(page)) await press(page, /^Terms and charges/);
  await change();
  if (!isDesk(page)) await press(sheet(page), 'Done');
}

export async function sendTypedQuote(page) {
  await press(page, 'Send quote');
  await confirmWith(page, 'Send quote');
  await expect(text(page, 'Your quote is with the buyer.')).toBeVisible();
}

/** Quotes a request from the Inbox. `prices` has one for each line, with null for "not available". */
export async function quoteRequest(page, request, prices, { currency, leadDays } = {}) {
  await openQuoteEditor(page, request);
  for (const [index, price] of prices.entries()) {
    await (price === null ? lineAction(page, index + 1, 'Not available') : priceField(page, index + 1).fill(price));
  }
  if (currency) await withTerms(page, () => choose(page, 'Currency', currency));
  if (leadDays) await withTerms(page, () => fill(page, 'Lead time', String(leadDays)));
  await sendTypedQuote(page);
}

export async function showLines(page) {
  if (!isDesk(page)) await page.getByRole('radio', { name: 'By line' }).click();
}

/** In Compare, orders the best basket, or only `lineNumbers`, of `supplierName` where several have quoted. */
export async function acceptInCompare(page, { lineNumbers, supplierName } = {}) {
  if (lineNumbers) {
    await showLines(page);
    await press(page, 'Untick all');
    for (const lineNumber of lineNumbers) await offerBox(page, lineNumber, supplierName).click();
  }
  await button(page, /^(Accept and order|Place \d+ orders)$/).click();
  await confirmWith(page, /^Place (\d+ )?orders?$/);
  await expect(page).toHaveURL(/\/orders/);
}
