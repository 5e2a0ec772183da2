import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, it } from 'vitest';
import { readArchive, writeArchive } from '#platform/backup/archive.js';
import { verifyBackup } from '#platform/backup/format.js';
import { runHawser } from '#test/command.js';
import { photoFile } from '#test/files.js';
import { queryStore } from '#test/queryStore.js';
import { placeOrder } from '#test/supply.js';
import {
  backUpStore,
  createTestPath,
  createTestStore,
  restoreToTestStore,
  spawnTestServer,
  USES_POSTGRES,
} from '#test/testStores.js';
import { useServer } from '#test/useServer.js';
import { apiClient } from '../../dev/apiClient.js';

const CHECKOUT = path.resolve(import.meta.dirname, '../..');
const GZIP_HEADER_BYTES = 10;
const S3_URL = process.env.HAWSER_TEST_S3_URL;

const server = useServer();

let owner;
let recordPaths;
let backupFile;

beforeAll(async () => {
  const trade = await placeOrder({
    request: { title: `Şişe 绳 "$1" \\ 'stores' ⚓` },
    prices: ['0.335', '999999999.999999'],
  });
  const orderPath = `/orders/${trade.order.id}`;
  owner = trade.owner;
  const { id } = await owner.upload(`${orderPath}/documents`, await photoFile());
  recordPaths = [
    '/me',
    `/rfqs/${trade.rfq.id}/quotes`,
    orderPath,
    `/documents/${id}/file`,
    `/documents/${id}/thumbnail`,
  ];

  backupFile = path.join(server.environment.HAWSER_DATA_DIR, 'backup.tar.gz');
  await runHawser(['backup', backupFile], server.environment);
});

const readRecords = (url) => Promise.all(recordPaths.map(apiClient(url, owner.token).get));

const expectFailure = (result, pattern) =>
  expect(result).toMatchObject({ code: 1, stderr: expect.stringMatching(pattern) });

const listFiles = (directory) =>
  fs.readdirSync(directory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile());

/** A changed back-reference into a run of zeros decodes to the same bytes. */
function hasSameContent(file, otherFile) {
  try {
    return gunzipSync(fs.readFileSync(file)).equals(gunzipSync(fs.readFileSync(otherFile)));
  } catch {
    return false;
  }
}

/** Copies the backup after `edit(entries)` has changed it. `entries` has each JSON entry parsed, by name. */
async function editBackup(edit) {
  const entries = {};
  for await (const { name, content } of readArchive(backupFile)) {
    entries[name] = name.endsWith('.json') ? JSON.parse(content) : content;
  }
  edit(entries);
  const file = await createTestPath('edited.tar.gz');
  const encodeEntry = ([name, value]) => ({ name, content: Buffer.isBuffer(value) ? value : JSON.stringify(value) });
  await writeArchive(file, Object.entries(entries).map(encodeEntry));
  return file;
}

/** A backup whose foreign keys fail, which a restore detects only after it has stored every row and file. */
const createInconsistentBackup = () => editBackup((entries) => (entries['tables/vessels/1.json'][0][0] = randomUUID()));

/** Copies this release with one more migration, which runs `sql`. Returns the path of the copy's command. */
async function createLaterRelease(sql) {
  const directory = await createTestPath('release');
  for (const name of ['package.json', 'domain', 'server/cli', 'server/migrations', 'server/platform']) {
    fs.cpSync(path.join(CHECKOUT, name), path.join(directory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(CHECKOUT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
  fs.writeFileSync(
    path.join(directory, 'server/migrations/999-future.js'),
    `export default { name: '999-future', up: ({ context }) => context.sequelize.query(${JSON.stringify(sql)}) };`,
  );
  return path.join(directory, 'server/cli/hawser.js');
}

describe('hawser backup', () => {
  it('writes a file that only its owner can read', () => {
    expect(fs.statSync(backupFile).mode & 0o777).toBe(0o600);
  });

  it('replaces an earlier backup', async () => {
    const file = await createTestPath('nightly.tar.gz');
    fs.copyFileSync(backupFile, file);
    expect(await runHawser(['backup', file], server.environment)).toMatchObject({ code: 0 });
    expect(fs.readFileSync(file)).not.toEqual(fs.readFileSync(backupFile));
  });

  it('does not replace any other file', async () => {
    const file = await createTestPath('notes.txt');
    fs.writeFileSync(file, 'notes');
    expectFailure(await runHawser(['backup', file], server.environment), /exists and is not a Hawser backup/);
    expect(fs.readFileSync(file, 'utf8')).toBe('notes');
  });

  it('reports an output directory that does not exist', async () => {
    const file = await createTestPath('absent/backup.tar.gz');
    expectFailure(await runHawser(['backup', file], server.environment), /absent cannot be written \(ENOENT\)/);
  });

  it('writes nothing when the settings name a store without data', async () => {
    const environment = await createTestStore();
    const file = path.join(environment.HAWSER_DATA_DIR, 'backup.tar.gz');
    expectFailure(await runHawser(['backup', file], environment), /no Hawser data.*HAWSER_DATA_DIR/);
    expect(listFiles(environment.HAWSER_DATA_DIR)).toEqual([]);
  });

  it('exits with an error when documents have no file', async () => {
    const environment = await restoreToTestStore(backupFile);
    fs.rmSync(path.join(environment.HAWSER_DATA_DIR, 'files'), { recursive: true });
    expectFailure(await runHawser(['backup', await createTestPath('backup.tar.gz')], environment), /lacks 2 files/);
  });
});

describe('hawser restore', () => {
  it.runIf(USES_POSTGRES)('rebuilds every index', async () => {
    const sql = 'SELECT indexdef FROM pg_indexes WHERE schemaname = current_schema() ORDER BY indexname';
    const restored = await restoreToTestStore(backupFile);
    expect(await queryStore(restored, sql)).toEqual(await queryStore(server.environment, sql));
  });

  it('restores records, documents and sessions, from either database to SQLite', async () => {
    const restored = await spawnTestServer(await restoreToTestStore(backupFile, { forceSqlite: true }));
    expect(await readRecords(restored.url)).toEqual(await readRecords(server.url));
  });

  it('loads an older release’s backup at its migration level, then migrates it', async () => {
    const executable = await createLaterRelease('ALTER TABLE vessels RENAME COLUMN name TO title');
    const environment = await createTestStore();
    expect(await runHawser(['restore', backupFile], environment, executable)).toMatchObject({ code: 0 });
    expect(await queryStore(environment, 'SELECT title FROM vessels')).toEqual([{ title: 'Polar Tern' }]);
  });

  it('refuses a data directory that is not empty', async () => {
    expectFailure(await runHawser(['restore', backupFile], server.environment), /data directory .* is not empty/);
  });

  it.runIf(USES_POSTGRES)('refuses a database that is not empty', async () => {
    const environment = { ...server.environment, HAWSER_DATA_DIR: await createTestPath('data') };
    expectFailure(await runHawser(['restore', backupFile], environment), /not empty.*Create an empty database/);
  });

  it('explains a file that is not a backup', async () => {
    const file = await createTestPath('notes.txt');
    fs.writeFileSync(file, 'notes');
    const result = await runHawser(['restore', file], await createTestStore({ forceSqlite: true }));
    expectFailure(result, /^Nothing was restored\. .* is damaged, truncated or not a Hawser backup.*\n$/);
  });

  it.for([
    ['truncation', (bytes, offset) => bytes.subarray(0, offset)],
    ['a changed byte', (bytes, offset) => bytes.with(offset, ~bytes[offset])],
  ])('detects %s at any offset', async ([, corrupt]) => {
    const bytes = fs.readFileSync(backupFile);
    const file = await createTestPath('corrupt.tar.gz');
    for (let offset = bytes.length - 1; offset > GZIP_HEADER_BYTES; offset -= 199) {
      fs.writeFileSync(file, corrupt(bytes, offset));
      if (hasSameContent(file, backupFile)) continue;
      await expect(verifyBackup(file), `offset ${offset}`).rejects.toThrow('is damaged, truncated');
    }
  });

  it('refuses a file entry whose name is a relative path', async () => {
    const file = await editBackup((entries) => {
      entries['files/../outside'] = Buffer.from('text');
      entries['summary.json'].fileCount += 1;
    });
    await expect(verifyBackup(file)).rejects.toThrow('unexpected entry');
  });

  it('refuses a backup in a newer format', async () => {
    const file = await editBackup((entries) => (entries['hawser-backup.json'].format += 1));
    await expect(verifyBackup(file)).rejects.toThrow('newer release');
  });

  it('refuses a backup with a newer migration', async () => {
    const file = await editBackup((entries) => entries['hawser-backup.json'].migrations.push('999-future'));
    expectFailure(await runHawser(['restore', file], await createTestStore()), /newer release.*Install that release/);
  });

  it('leaves the store empty when it fails at the last step', async () => {
    const environment = await createTestStore();
    const result = await runHawser(['restore', await createInconsistentBackup()], environment);
    expectFailure(result, /Nothing was restored.*foreign key/i);
    expect(listFiles(environment.HAWSER_DATA_DIR)).toEqual([]);
    expect(await runHawser(['restore', backupFile], environment)).toMatchObject({ code: 0 });
  });
});

describe.runIf(S3_URL)('with a bucket', () => {
  async function restoreToBucket(file) {
    const { origin, pathname } = new URL(S3_URL);
    const environment = {
      ...(await createTestStore()),
      HAWSER_S3_ENDPOINT: origin,
      HAWSER_S3_BUCKET: pathname.slice(1),
    };
    return { environment, result: await runHawser(['restore', file], environment) };
  }

  it('documents move into the bucket and out of it again', async () => {
    const { environment } = await restoreToBucket(backupFile);
    expect(listFiles(environment.HAWSER_DATA_DIR).filter(({ name }) => name !== 'hawser.sqlite')).toEqual([]);
    const restored = await spawnTestServer(await restoreToTestStore(await backUpStore(environment)));
    expect(await readRecords(restored.url)).toEqual(await readRecords(server.url));
  });

  it('a failed restore keeps the files that the bucket already had', async () => {
    const { environment } = await restoreToBucket(backupFile);
    expectFailure((await restoreToBucket(await createInconsistentBackup())).result, /Nothing was restored/);
    const result = await runHawser(['backup', await createTestPath('backup.tar.gz')], environment);
    expect(result).toMatchObject({ code: 0, stdout: expect.stringContaining('2 files') });
  });
});
