import path from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { loadTokenKey } from '#features/accounts/sessions.js';
import { closeDatabase, openDatabase } from '#platform/database/connection.js';
import { loadSettings, settings } from '#platform/settings.js';
import { spawnServer } from '#test/command.js';
import { startMailbox } from '#test/mailbox.js';
import { createScratchStore } from '#test/scratchStore.js';
import { startSignInProvider } from '#test/signInProvider.js';
import { apiClient } from '../../dev/apiClient.js';

function getS3Environment() {
  if (!process.env.HAWSER_TEST_S3_URL) return {};
  const { origin, pathname } = new URL(process.env.HAWSER_TEST_S3_URL);
  return { HAWSER_S3_ENDPOINT: origin, HAWSER_S3_BUCKET: pathname.slice(1) };
}

/**
 * Runs two `hawser serve` processes, each with its own data directory, on one PostgreSQL database.
 * The factories in test/support return clients of the first; `getSecondClient(account)` returns one of the second.
 */
export function useCluster(overrides) {
  const cleanups = [];
  const cluster = { getSecondClient: (account) => ({ ...account, ...apiClient(cluster.secondUrl, account.token) }) };

  async function startProcess(name, environment) {
    const dataDirectory = path.join(environment.HAWSER_DATA_DIR, name);
    const { url, stop } = await spawnServer({ ...environment, HAWSER_DATA_DIR: dataDirectory });
    cleanups.push(stop);
    return url;
  }

  beforeAll(async () => {
    const store = await createScratchStore();
    cluster.mailbox = await startMailbox();
    cleanups.push(store.remove, cluster.mailbox.stop, closeDatabase);
    const environment = {
      ...store.environment,
      ...getS3Environment(),
      ...(await startSignInProvider()),
      SMTP_URL: cluster.mailbox.url,
      ...overrides,
    };
    const firstUrl = await startProcess('first', environment);
    cluster.environment = { ...environment, HAWSER_PUBLIC_URL: firstUrl };
    cluster.secondUrl = await startProcess('second', cluster.environment);

    // The test process serves nothing. It opens the database for the factories, which create users directly.
    loadSettings(cluster.environment);
    settings.localUrl = firstUrl;
    await openDatabase();
    await loadTokenKey();
  });

  afterAll(async () => {
    for (const cleanUp of cleanups.toReversed()) await cleanUp();
  });

  return cluster;
}
