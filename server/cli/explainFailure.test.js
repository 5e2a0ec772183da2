import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { runHawser } from '#test/command.js';
import { queryStore } from '#test/queryStore.js';
import { createScratchStore } from '#test/scratchStore.js';

let environment;

beforeEach(async () => {
  const store = await createScratchStore();
  environment = store.environment;
  return store.remove;
});

/** Occupies a port with a server that closes each connection. */
async function occupyPort() {
  const server = net.createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return server.address().port;
}

/** Expects exit code 1 and one line, so no stack trace. */
async function expectFailure(args, overrides, pattern) {
  const { code, stderr } = await runHawser(args, { ...environment, ...overrides });
  expect({ code, lines: stderr.trimEnd().split('\n') }).toEqual({ code: 1, lines: [expect.stringMatching(pattern)] });
}

it('--help lists the commands, the main settings and the path of the manual', async () => {
  const { stdout } = await runHawser(['--help'], environment);
  expect(stdout).toMatch(/backup.*restore.*serve.*staff.*PORT.*HAWSER_DATA_DIR.*DATABASE_URL/s);
  expect(fs.existsSync(stdout.trim().split('\n').at(-1).trim())).toBe(true);
});

it('the manual names every setting', () => {
  const readText = (file) => fs.readFileSync(new URL(file, import.meta.url), 'utf8');
  const names = readText('../platform/settings.js').match(/(?<=^ {2})[A-Z][A-Z0-9_]+(?=:)/gm);
  const manual = readText('../../docs/operating.md');
  expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

it('explains a port that is in use', async () => {
  await expectFailure(['serve'], { PORT: await occupyPort() }, /^Port \d+ is in use\..*set PORT/);
});

it('explains a data directory that cannot be written', async () => {
  // Permissions do not stop root, but a file in place of the parent directory does.
  const parent = path.join(environment.HAWSER_DATA_DIR, 'file');
  fs.writeFileSync(parent, '');
  const overrides = { HAWSER_DATA_DIR: path.join(parent, 'data') };
  await expectFailure(['serve'], overrides, /data directory .* cannot be written.*set HAWSER_DATA_DIR/);
});

it('explains a database that cannot be reached', async () => {
  const overrides = { DATABASE_URL: `postgres://hawser@127.0.0.1:${await occupyPort()}/hawser` };
  await expectFailure(['serve'], overrides, /database cannot be reached.*check DATABASE_URL/);
});

it('explains a damaged SQLite file', async () => {
  fs.writeFileSync(path.join(environment.HAWSER_DATA_DIR, 'hawser.sqlite'), 'Not a database. '.repeat(100));
  await expectFailure(['serve'], { DATABASE_URL: '' }, /is damaged.*hawser restore/);
});

it.for(['serve', 'backup'])('%s explains data from a newer release', async (command) => {
  await queryStore(environment, 'CREATE TABLE migrations (name TEXT PRIMARY KEY)');
  await queryStore(environment, "INSERT INTO migrations VALUES ('999-future')");
  const args = command === 'backup' ? [command, path.join(environment.HAWSER_DATA_DIR, 'backup.tar.gz')] : [command];
  await expectFailure(args, {}, /newer release.*999-future.*Install that release/);
});
