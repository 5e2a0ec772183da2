import { mock } from 'node:test';
import { importDirectory } from '#platform/modules.js';
import { createWorld } from './world.js';

const DAY_MS = 86_400_000;

/** Runs `action` with the clock set back by `dayCount`, so that the real commands create the demo's history. */
async function runDaysAgo(dayCount, action) {
  mock.timers.enable({ apis: ['Date'], now: Math.round(Date.now() - dayCount * DAY_MS) });
  try {
    return await action();
  } finally {
    mock.timers.reset();
  }
}

/** Seeds the server at `url`, which must run in this process. Returns the demo's accounts and records. */
export async function fillDemo(url) {
  const world = { ...createWorld(url), daysAgo: runDaysAgo };
  for (const addPart of await importDirectory(new URL('parts/', import.meta.url))) await addPart(world);
  return world;
}
