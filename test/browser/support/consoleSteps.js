import { expect } from '@playwright/test';
import { button } from './actions.js';

/** Opens a page of the Staff Console by its sidebar or, at phone width, by its menu. */
export async function goToConsolePage(page, name) {
  const menu = page.getByRole('navigation', { name: 'Console pages' });
  const opener = button(page, 'Console pages');
  await expect(menu.or(opener)).toBeVisible();
  if (await opener.isVisible()) await opener.click();
  await menu.getByRole('link', { name }).click();
}
