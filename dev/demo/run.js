// A lifelike marketplace on a throw-away database. Its companies, ships and prices are invented.
import { loadSettings } from '#platform/settings.js';
import { stopOnSignals } from '../../server/cli/serve.js';
import { startServer } from '../../server/startServer.js';
import { createTemporaryDirectory } from '../createTemporaryDirectory.js';
import { fillDemo } from './fillDemo.js';
import { PASSWORD } from './world.js';

const { PORT, HOST, HAWSER_PUBLIC_URL } = process.env;
loadSettings({
  PORT,
  HOST,
  HAWSER_PUBLIC_URL,
  HAWSER_DATA_DIR: createTemporaryDirectory(),
  HAWSER_REQUESTS_PER_MINUTE: '100000',
});

const { url, stop } = await startServer();
stopOnSignals(stop);

console.log('Filling the demo marketplace…');
const world = await fillDemo(url);

console.log(`\nTest logins, all with the password ${PASSWORD}`);
for (const { role, email } of world.logins) console.log(`  ${role.padEnd(16)} ${email}`);
console.log(`\nHawser is ready. Open ${url}`);
