import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { newEmail, PASSWORD } from '#test/accounts.js';
import { spawnServer } from '#test/command.js';
import { createScratchStore } from '#test/scratchStore.js';
import { apiClient } from '../../dev/apiClient.js';

describe.runIf(process.env.HAWSER_TEST_DATABASE_URL)('two processes that start together on an empty database', () => {
  let store;
  let starts;

  beforeAll(async () => {
    store = await createScratchStore();
    starts = await Promise.allSettled([spawnServer(store.environment), spawnServer(store.environment)]);
  });

  afterAll(async () => {
    await Promise.all(starts.map(({ value: server }) => server?.stop()));
    await store.remove();
  });

  it('both pass the migrations', () => {
    expect(starts).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
  });

  it('share one signing secret', async () => {
    const [firstUrl, secondUrl] = starts.map(({ value: server }) => server.url);
    const fields = { name: 'Purchaser', email: newEmail(), password: PASSWORD };
    const { token, user } = await apiClient(firstUrl).post('/auth/signup', fields);
    expect(await apiClient(secondUrl, token).get('/me')).toMatchObject({ user: { id: user.id } });
  });
});
