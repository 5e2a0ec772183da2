// An order's steps through the screens. Each starts on the order's page, except `markPaid`, which starts on the invoice's.
import { expect } from '@playwright/test';
import { button, chooseFile, confirmWith, fill, isDesk, pickDay, press, sheet, text } from './actions.js';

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

async function drawWithMouse({ mouse }, [start, ...rest]) {
  await mouse.move(start.x, start.y);
  await mouse.down();
  for (const { x, y } of rest) await mouse.move(x, y);
  await mouse.up();
}

async function drawWithFinger(page, [start, ...rest]) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  for (const point of rest) await touch('touchMove', point);
  await touch('touchEnd');
}

/** In the open signature sheet. */
export async function signAndConfirm(page) {
  const pad = sheet(page).getByRole('img', { name: 'Signature box' });
  await pad.hover();
  const { x, y } = await pad.boundingBox();
  const points = [100, 30, 105, 55, 100, 70, 90].map((height, step) => ({ x: x + 40 + step * 35, y: y + height }));
  await (isDesk(page) ? drawWithMouse : drawWithFinger)(page, points);
  await expect(pad.locator('path')).toHaveAttribute('d', /(L\d+ \d+){3}/);
  await confirmWith(page, 'Confirm receipt');
  await expect(pad).toBeHidden();
}

export const addPhoto = (page, file) => chooseFile(page, /^(Gallery|Add a photo|Add a file)$/, file);
