// A lifelike marketplace on a throw-away database. Its companies, ships and prices are invented.
import { mock } from 'node:test';
import { importFolder } from '#platform/modules.js';
import { loadSettings } from '#platform/settings.js';
import { stopOnSignals } from '../../server/cli/serve.js';
import { startServer } from '../../server/startServer.js';
import { throwAwayFolder } from '../throwAwayFolder.js';
import { createWorld, PASSWORD } from './world.js';

const { PORT, HOST, HAWSER_PUBLIC_URL } = process.env;
loadSettings({
  PORT,
  HOST,
  HAWSER_PUBLIC_URL,
  HAWSER_DATA_DIR: throwAwayFolder(),
  HAWSER_REQUESTS_PER_MINUTE: '100000',
});

const { url, stop } = await startServer();
stopOnSignals(stop);

/** Runs `work` with the clock set back, which gives the marketplace a history made by the real commands. */
async function daysAgo(days, work) {
  mock.timers.enable({ apis: ['Date'], now: Math.round(Date.now() - days * 86_400_000) });
  try {
    return await work();
  } finally {
    mock.timers.reset();
  }
}

console.log('Filling the demo marketplace…');
const world = { ...createWorld(url), daysAgo };
for (const fill of await importFolder(new URL('parts/', import.meta.url))) await fill(world);

console.log(`\nTest logins, all with the password ${PASSWORD}`);
for (const { role, email } of world.logins) console.log(`  ${role.padEnd(16)} ${email}`);
console.log(`\nHawser is ready. Open ${url}`);
