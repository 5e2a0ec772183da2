// Stores, servers and backups that are removed when the current test ends.
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { runHawser, spawnServer } from './command.js';
import { createScratchStore } from './scratchStore.js';

export const USES_POSTGRES = Boolean(process.env.HAWSER_TEST_DATABASE_URL);

/** Returns the environment of an empty store. */
export async function createTestStore(options) {
  const store = await createScratchStore(options);
  onTestFinished(store.remove);
  return store.environment;
}

export const createTestPath = async (name) =>
  path.join((await createTestStore({ forceSqlite: true })).HAWSER_DATA_DIR, name);

export async function spawnTestServer(environment) {
  const server = await spawnServer(environment);
  onTestFinished(() => server.stop());
  return server;
}

async function runOrThrow(args, environment) {
  const { code, stderr } = await runHawser(args, environment);
  if (code !== 0) throw new Error(`hawser ${args[0]} exited with ${code}: ${stderr}`);
}

/** Returns the path of a new backup of the store. */
export async function backUpStore(environment) {
  const file = await createTestPath('backup.tar.gz');
  await runOrThrow(['backup', file], environment);
  return file;
}

/** Returns the environment of a new store that holds the backup. */
export async function restoreToTestStore(file, options) {
  const environment = await createTestStore(options);
  await runOrThrow(['restore', file], environment);
  return environment;
}
