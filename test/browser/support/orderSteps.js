// An order's steps through the screens. Each starts on the order's page, except `markPaid`, which starts on the invoice's.
import { expect } from '@playwright/test';
import { button, chooseFile, confirmWith, fill, pickDay, press, sheet, text } from './actions.js';

export async function confirmOrder(page, day) {
  await press(page, 'Confirm order');
  if (day) await pickDay(page, 'Delivery day', day);
  await confirmWith(page, 'Confirm order');
  await expect(text(page, /^Confirmed for/)).toBeVisible();
}

/** Delivers all that is outstanding, except for the items that `quantities` names. */
export async function deliverOrder(page, quantities = {}) {
  await press(page, 'Create delivery note');
  for (const [name, quantity] of Object.entries(quantities)) await fill(page, `Delivered: ${name}`, quantity);
  await press(page, 'Issue delivery note');
  await expect(button(page, 'Create invoice')).toBeVisible();
}

/** Ends on the invoice's page. */
export async function invoiceOrder(page) {
  await press(page, 'Create invoice');
  await press(page, 'Issue invoice');
  await expect(button(page, 'Mark as paid')).toBeVisible();
}

export async function markPaid(page) {
  await press(page, 'Mark as paid');
  const answered = page.waitForResponse(/\/invoices\/[^/]+\/paid$/);
  await confirmWith(page, 'Mark as paid');
  expect((await answered).ok()).toBe(true);
}

/** In the open signature sheet. */
export async function signAndConfirm(page) {
  const pad = sheet(page).getByRole('img', { name: 'Signature box' });
  await pad.hover({ position: { x: 40, y: 100 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  for (const [step, height] of [30, 105, 55, 100, 70, 90].entries())
    await page.mouse.move(x + 70 + step * 35, y + height);
  await page.mouse.up();
  await confirmWith(page, 'Confirm receipt');
  await expect(pad).toBeHidden();
}

export const addPhoto = (page, file) => chooseFile(page, /^(Gallery|Add a photo|Add a file)$/, file);
