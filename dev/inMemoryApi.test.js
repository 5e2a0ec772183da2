import fs from 'node:fs';
import { expect, it } from 'vitest';
import { createOwner } from '#test/accounts.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

const server = useServer({ DATABASE_URL: 'sqlite::memory:' });

it('takes reads and writes at once on its one connection, and writes no database file', async () => {
  const owner = await createOwner();
  await Promise.all(
    Array.from({ length: 50 }, (_, index) => (index % 2 ? createVessel(owner) : owner.get('/vessels'))),
  );
  expect((await owner.get('/vessels')).total).toBe(25);
  expect(fs.readdirSync(server.environment.HAWSER_DATA_DIR)).not.toContain('hawser.sqlite');
});
