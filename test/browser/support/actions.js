// What a user does, the same at every width. Screens lower in the stack stay in the page, hidden, so each of these
// finds only what can be seen. `scope` is a page, or a part of one such as `sheet(page)`.
import { expect } from '@playwright/test';
import { displayDay } from '#domain/days.js';

export const isDesk = (page) => page.viewportSize().width >= 1024;

/** The topmost open sheet or confirmation. */
export const sheet = (page) => page.getByRole('dialog').last();

export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();

/** A string is the button's whole name. Use a pattern for a card or row, whose name is all of its text. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const press = (scope, name) => button(scope, name).click();

export const fill = (scope, label, value) => scope.getByRole('textbox', { name: label, exact: true }).fill(value);

export const confirmWith = (page, name) => press(sheet(page), name);

export async function menuAction(page, name) {
  await press(page, 'More actions');
  await press(sheet(page), name);
}

/** Opens a section by the sidebar, by its tab, or through More. */
export async function goTo(page, name) {
  const menu = page.getByRole('navigation', { name: 'Main menu' });
  const back = button(page, 'Back');
  await expect(menu.or(back).first()).toBeVisible();
  while (!(await menu.isVisible())) await back.click();

  const withCount = new RegExp(`^${name}( [\\d,]+)?$`);
  const link = menu.getByRole('link', { name: withCount });
  if (isDesk(page) || (await link.isVisible())) return link.click();
  await menu.getByRole('link', { name: 'More' }).click();
  await press(page, withCount);
}

async function openPicker(page, label) {
  const emptyChip = `[aria-haspopup][aria-label="${label}"]`;
  const withValue = `[aria-haspopup][aria-label^="${label}: "]`;
  await page.locator(`${emptyChip}, ${withValue}`).filter({ visible: true }).last().click();
  return page.getByRole('dialog', { name: label, exact: true }).last();
}

/** Chooses in a select, or in a country, port or currency picker. A list of names is for one that takes several. */
export async function choose(page, label, choice) {
  const picker = await openPicker(page, label);
  await expect(picker).toBeVisible();
  const search = picker.getByRole('searchbox');
  for (const name of [choice].flat()) {
    if (await search.isVisible()) await search.fill(name);
    await picker.locator('[aria-checked]').getByText(name, { exact: true }).first().click();
  }
  if (Array.isArray(choice)) await press(picker, 'Done');
}

/** Picks a day such as `2027-03-10`, or the two days of a range. */
export async function pickDay(page, label, ...days) {
  const picker = await openPicker(page, label);
  const month = picker.getByRole('heading', { level: 3 });
  await expect(month).toBeVisible();
  for (const day of days) {
    const target = button(picker, displayDay(day));
    while (!(await target.isVisible())) {
      const isAhead = Date.parse(day) > Date.parse(`1 ${await month.textContent()} UTC`);
      await press(picker, isAhead ? 'Next month' : 'Previous month');
    }
    await target.click();
  }
}

/** Presses a button that opens the file picker, and picks `{name, mime, bytes}`. */
export async function chooseFile(page, buttonName, { name, mime, bytes }) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: mime, buffer: bytes });
}
