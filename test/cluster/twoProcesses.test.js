import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { importItems } from '#features/catalogue/commands/importItems.js';
import { selectRows, sequelize } from '#platform/database/connection.js';
import { createOwner, createUser, newEmail, PASSWORD, signedOut } from '#test/accounts.js';
import { runHawser } from '#test/command.js';
import { pdfFile } from '#test/files.js';
import { queuedJobs } from '#test/jobs.js';
import { runAdminStatement } from '#test/scratchStore.js';
import { visitProvider } from '#test/signInProvider.js';
import { openSocket } from '#test/socket.js';
import { draftRequest } from '#test/supply.js';
import { createVessel, vesselFields } from '#test/vessels.js';
import { useCluster } from './useCluster.js';

const REQUESTS_PER_MINUTE = 100;

describe.runIf(process.env.HAWSER_TEST_DATABASE_URL)('with two processes', () => {
  const cluster = useCluster({
    HAWSER_REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
    HAWSER_STARTER_CATALOGUE: 'off',
  });
  const { getSecondClient } = cluster;

  /** `count` clients of `account`, which alternate between the processes. */
  const getAlternatingClients = (account, count) =>
    Array.from({ length: count }, (_, index) => (index % 2 === 0 ? account : getSecondClient(account)));

  describe('a socket', () => {
    it('receives the events of a write on the other process', async () => {
      const owner = await createOwner();
      const socket = await openSocket(getSecondClient(owner));
      const vessel = await createVessel(owner);
      expect(await socket.next('changed', ({ linkedType }) => linkedType === 'vessel')).toMatchObject({
        linkedId: vessel.id,
      });
    });

    it('closes after a sign-out on the other process', async () => {
      const owner = await createOwner();
      const socket = await openSocket(getSecondClient(owner));
      await owner.post('/auth/logout');
      expect(await socket.closed).toBe(4401);
    });
  });

  it('a token is refused at once after a sign-out on the other process', async () => {
    const owner = await createOwner();
    await getSecondClient(owner).post('/auth/logout');
    expect((await owner.call('GET', '/me')).status).toBe(401);
  });

  it('an OpenID sign-in that began on one process completes on the other', async () => {
    const email = newEmail();
    const { body } = await visitProvider(email);
    expect(await getSecondClient(signedOut()).post('/auth/social/harbour_id', body)).toMatchObject({ user: { email } });
  });

  describe('a rate limit', () => {
    it('counts the wrong passwords sent to both', async () => {
      const { email } = (await createUser()).user;
      const signIn = (client, password) => client.call('POST', '/auth/login', { body: { email, password } });
      const clients = getAlternatingClients(signedOut(), LIMITS.failedSignIns);
      await Promise.all(clients.map((client) => signIn(client, 'a-wrong-password')));
      expect((await signIn(signedOut(), PASSWORD)).status).toBe(429);
    });

    it('counts the requests that a user sends to both', async () => {
      const statuses = [];
      for (const client of getAlternatingClients(await createUser(), REQUESTS_PER_MINUTE + 2)) {
        statuses.push((await client.call('GET', '/me')).status);
      }
      expect(statuses).toEqual([...Array(REQUESTS_PER_MINUTE).fill(200), 429, 429]);
    });
  });

  it('a write sent to both at once with one idempotency key takes effect once', async () => {
    const owner = await createOwner();
    const [fields, key] = [vesselFields(), randomUUID()];
    const clients = getAlternatingClients(owner, 6);
    const answers = await Promise.all(clients.map((client) => client.post('/vessels', fields, { key })));
    const { items } = await owner.get('/vessels');
    expect([...new Set(answers.map(({ id }) => id))]).toEqual(items.map(({ id }) => id));
  });

  it('each queued job runs once', async () => {
    const accounts = await Promise.all(Array.from({ length: 20 }, () => createUser()));
    await expect.poll(() => queuedJobs('mail-code')).toEqual([]);
    expect(accounts.map(({ user }) => cluster.mailbox.mailsTo(user.email).length)).toEqual(Array(20).fill(1));
  });

  it.runIf(process.env.HAWSER_TEST_S3_URL)('a document uploaded to one is downloaded from the other', async () => {
    const owner = await createOwner();
    const file = await pdfFile();
    const { id } = await owner.upload(`/rfqs/${(await draftRequest(owner)).id}/documents`, file);
    expect(await getSecondClient(owner).get(`/documents/${id}/file`)).toEqual(file.bytes);
  });

  describe('the catalogue', () => {
    const searchBoth = (account, text) =>
      Promise.all(
        getAlternatingClients(account, 2).map(async (client) => {
          const { items } = await client.get(`/catalogue?q=${text}`);
          return items.map(({ code }) => code);
        }),
      );

    it('lists an import in both', async () => {
      const owner = await createOwner();
      await searchBoth(owner, 'swivel');
      const file = path.join(cluster.environment.HAWSER_DATA_DIR, 'items.csv');
      await fs.writeFile(file, 'Code,Name\n230105,Swivel\n');
      await runHawser(['catalogue', 'import', file], cluster.environment);
      await expect.poll(() => searchBoth(owner, 'swivel'), { interval: 500 }).toEqual([['230105'], ['230105']]);
    });

    it('resolves an imported code before the index is rebuilt', async () => {
      const owner = await createOwner();
      await searchBoth(owner, 'thimble');
      const item = { code: '230201', name: 'Thimble', unit: 'piece', description: '' };
      await importItems([item], { fields: ['name'], onProgress() {} });
      expect(await owner.get('/catalogue/230201')).toMatchObject(item);
    });

    it('lists a company’s own code in both at once', async () => {
      const owner = await createOwner();
      await searchBoth(owner, 'marlinspike');
      const line = { itemCode: '615901', description: 'Marlinspike', qty: '1', unit: 'piece' };
      await draftRequest(owner, { lines: [line] });
      expect(await searchBoth(owner, 'marlinspike')).toEqual([['615901'], ['615901']]);
    });
  });

  describe('after the LISTEN connections are lost', () => {
    const terminateListenConnections = () =>
      selectRows(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = 'hawser_events'`,
      );

    /** Returns the close codes of one socket on each process, which close when their process listens again. */
    async function terminateListeners() {
      const sockets = await Promise.all(getAlternatingClients(await createUser(), 2).map(openSocket));
      await terminateListenConnections();
      return Promise.all(sockets.map(({ closed }) => closed));
    }

    it('sockets that may have missed events are told to reconnect', async () => {
      expect(await terminateListeners()).toEqual([1013, 1013]);
    });

    it('events reach new sockets', async () => {
      await terminateListeners();
      const account = await createUser();
      const socket = await openSocket(getSecondClient(account));
      await account.post('/auth/logout');
      expect(await socket.closed).toBe(4401);
    });

    it('GET /health answers 503 until the process listens again', async () => {
      const pollHealth = () => expect.poll(() => signedOut().call('GET', '/health'), { timeout: 20_000 });
      const allowConnections = (isAllowed) =>
        runAdminStatement(`ALTER DATABASE ${sequelize.getDatabaseName()} ALLOW_CONNECTIONS ${isAllowed}`);

      // The pools keep their open connections, so only LISTEN stays down.
      await allowConnections(false);
      try {
        await terminateListenConnections();
        const error = { message: expect.stringContaining('not ready') };
        await pollHealth().toMatchObject({ status: 503, body: { error } });
      } finally {
        await allowConnections(true);
      }
      await pollHealth().toMatchObject({ status: 200 });
    });
  });
});
