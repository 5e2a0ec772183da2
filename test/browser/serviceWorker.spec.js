import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import express from 'express';
import { writeServiceWorker } from '../../scripts/serviceWorker.js';

/** A page and one lazy part, named as an export names them. */
async function deploy(directory, build) {
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'index.html'), `<title>${build}</title>`);
  await writeFile(path.join(directory, `part-${build}.js`), build);
  await writeFile(path.join(directory, 'font.ttf'), 'the same in each build');
  await writeServiceWorker(directory);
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
  const directory = test.info().outputPath('site');
  const server = express().use(express.static(directory)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  await deploy(directory, 'first');
  await page.goto(url);
  expect(await install(page)).toBe(true);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await deploy(directory, 'broken');
  await writeFile(path.join(directory, 'part-broken.js'), 'cut off');
  expect(await install(page)).toBe(false);

  await deploy(directory, 'second');
  await rm(path.join(directory, 'font.ttf')); // It is kept already, so it is not asked for.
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
