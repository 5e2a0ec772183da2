import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import express from 'express';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';

/** A page and one lazy part, named as an export names them. */
async function deploy(folder, build) {
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'index.html'), `<title>${build}</title>`);
  await writeFile(path.join(folder, `part-${build}.js`), build);
  await writeFile(path.join(folder, 'font.ttf'), 'the same in each build');
  await writeServiceWorker(folder);
}

const loadPart = (page, build) => page.evaluate(async (name) => (await fetch(`/part-${name}.js`)).text(), build);

const install = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.register('/service-worker.js');
    const worker = registration.installing ?? (await registration.update()).installing ?? registration.waiting;
    if (worker.state === 'installing') await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker.state !== 'redundant';
  });

test('an update waits until it is complete and old tabs close', { tag: '@anyWidth' }, async ({ page, context }) => {
  const folder = test.info().outputPath('site');
  const server = express().use(express.static(folder)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  await deploy(folder, 'first');
  await page.goto(url);
  expect(await install(page)).toBe(true);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await deploy(folder, 'broken');
  await writeFile(path.join(folder, 'part-broken.js'), 'cut off');
  expect(await install(page)).toBe(false);

  await deploy(folder, 'second');
  await rm(path.join(folder, 'font.ttf')); // It is kept already, so it is not asked for.
  expect(await install(page)).toBe(true);
  server.close().closeAllConnections();
  expect(await loadPart(page, 'first')).toBe('first');
  await page.close();

  await expect(async () => {
    const tab = await context.newPage();
    await tab.goto(`${url}/orders`);
    const seen = await Promise.all([tab.title(), loadPart(tab, 'second')]).finally(() => tab.close());
    expect(seen).toEqual(['second', 'second']);
  }).toPass();
});
