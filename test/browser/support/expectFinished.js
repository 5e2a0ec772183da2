import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';

const TALLEST_SCREENSHOT = 2000;

async function accessibilityFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'], iframes: false }));
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 240)}\n${node.failureSummary}`),
  );
}

/** The text of each box that cuts its content off at the side, other than with an ellipsis. */
const sidewaysOverflow = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('body, div, button')]
      .filter((element) => {
        const { overflowX, textOverflow } = getComputedStyle(element);
        return overflowX === 'hidden' && textOverflow !== 'ellipsis' && element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => element.innerText.slice(0, 120)),
  );

/** The app scrolls inside the window, so the window grows for a moment to show a whole screen. */
async function saveScreenshot(page, name) {
  const { width, height } = page.viewportSize();
  const unseen = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('main div')].filter(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    return document.querySelector('[role=dialog]')
      ? 0
      : Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
  });
  await page.setViewportSize({ width, height: Math.min(height + unseen, TALLEST_SCREENSHOT) });
  await page.mouse.move(0, 0);
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${width}.png`) });
  await page.setViewportSize({ width, height });
}

/** Once nothing is loading, checks the screen with axe and for sideways overflow. */
export async function expectFinished(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  if (process.env.SCREENSHOTS) await saveScreenshot(page, name);
  expect.soft(await accessibilityFaults(page), `Accessibility of ${name}`).toEqual([]);
  expect.soft(await sidewaysOverflow(page), `Sideways overflow in ${name}`).toEqual([]);
}
