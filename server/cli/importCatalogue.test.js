import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, expect, it } from 'vitest';
import { CatalogueItem } from '#models/catalogue.js';
import { createOwner } from '#test/accounts.js';
import { runHawser } from '#test/command.js';
import { useServer } from '#test/useServer.js';

const server = useServer({ HAWSER_STARTER_CATALOGUE: 'off' });

let owner;
beforeAll(async () => {
  owner = await createOwner();
});

async function importList(content, ...options) {
  const file = path.join(server.environment.HAWSER_DATA_DIR, 'list.csv');
  await writeFile(file, content);
  return runHawser(['catalogue', 'import', file, ...options], server.environment);
}

const found = (q) =>
  expect.poll(async () => (await owner.get(`/catalogue?q=${q}`)).items, { timeout: 20_000, interval: 200 });

it('adds and updates items under a running server, which can hide the starter items', async () => {
  const shackle = {
    code: '230104',
    name: 'Bow shackle $1 16 mm',
    category: '23',
    unit: 'set',
    description: "Maker's test",
  };
  const first = await importList("Code,Name,Unit,Description\n230104,Bow shackle $1 16 mm,SET,Maker's test\n");
  expect(first).toMatchObject({ code: 0, stdout: expect.stringContaining('1 added, 0 updated') });
  await found('shackle').toEqual([shackle]);

  const second = await importList('Code,Name\n230104,Anchor shackle 16 mm\n230105,Swivel\n');
  expect(second.stdout).toContain('1 added, 1 updated');
  await found('shackle').toEqual([{ ...shackle, name: 'Anchor shackle 16 mm' }]);
});

it('saves nothing of a list with a bad row, or when it only checks', async () => {
  const refused = await importList('Code,Name,Unit\n610101,Hammer,pc\n61010X,Chisel,pc\n');
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringMatching(/Nothing was imported.*Row 3: "61010X"/s) });

  const checked = await importList('Code,Name,Unit\n610101,Hammer,pc\n', '--check');
  expect(checked).toMatchObject({ code: 0, stdout: expect.stringContaining('610101 | Hammer | piece') });
  expect(await CatalogueItem.findByPk('610101')).toBeNull();
});

it('says why it cannot read a file', async () => {
  const absent = await runHawser(['catalogue', 'import', 'absent.csv'], server.environment);
  expect(absent).toMatchObject({
    code: 1,
    stderr: 'Nothing was imported. The file absent.csv cannot be read (ENOENT).\n',
  });
  expect((await importList('Name,Unit\nHammer,pc\n')).stderr).toContain('No column was found for: Code.');
});
