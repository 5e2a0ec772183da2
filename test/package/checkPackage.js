// Installs Hawser outside the checkout and uses each part that needs a packaged file or a lazily loaded library.
// npm run test:package                           packs this checkout
// npm run test:package -- git+file:///PATH       installs that spec instead
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { runHawser, spawnServer } from '#test/command.js';
import { photoFile } from '#test/files.js';
import { findViolations } from '#test/invariants.js';
import { createWorkload } from '#test/workload.js';
import { apiClient } from '../../dev/apiClient.js';
import { createTemporaryDirectory } from '../../dev/createTemporaryDirectory.js';

const CHECKOUT = path.resolve(import.meta.dirname, '../..');
const DEVELOPMENT_FILE = /\.test\.js$|^(dev|test|bench|scripts|app\/src)\//;

// Node version managers install under a dot directory, which a static file server may refuse to serve from.
const prefix = path.join(createTemporaryDirectory(), '.prefix');
const packageDirectory = path.join(prefix, 'node_modules/hawser');
const executable = path.join(prefix, 'node_modules/.bin/hawser');

const runNpm = (cwd, ...args) =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
const listFiles = (...segments) => fs.readdirSync(path.join(...segments), { recursive: true }).sort();
const createEnvironment = () => ({ PORT: '0', HAWSER_DATA_DIR: createTemporaryDirectory(), DATABASE_URL: '' });

function packCheckout() {
  const [{ filename, size }] = JSON.parse(runNpm(CHECKOUT, 'pack', '--json', '--pack-destination', prefix));
  console.log(`Packed ${filename}: ${(size / 1e6).toFixed(1)} MB`);
  return path.join(prefix, filename);
}

function checkFiles() {
  assert.deepEqual(
    listFiles(packageDirectory).filter((file) => DEVELOPMENT_FILE.test(file)),
    [],
  );
  assert.deepEqual(listFiles(packageDirectory, 'docs/guides'), listFiles(CHECKOUT, 'docs/guides'));
}

/** A lazily imported library that is only a devDependency would otherwise fail at its first use. */
function checkDependencies() {
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
  for (const file of listFiles(packageDirectory).filter((name) => /^(server|domain|catalogue)\/.*\.js$/.test(name))) {
    const source = fs.readFileSync(path.join(packageDirectory, file), 'utf8');
    for (const [, name] of source.matchAll(
      /(?:^(?:import|export|\}).* from |\bimport\()'((?:@[\w-]+\/)?\w[\w.-]*)['/]/gm,
    )) {
      assert.ok(name in dependencies, `${file} imports ${name}, which is not in dependencies`);
    }
  }
}

async function checkWebApp(url) {
  const page = await (await fetch(`${url}/orders`)).text();
  assert.match(page, /<script src="\/_expo\//);
  const assets = listFiles(packageDirectory, 'app/dist').filter((file) => /\.(js|ttf|png)$/.test(file));
  assert.ok(assets.some((file) => file.endsWith('.ttf')));
  for (const asset of [...assets, 'viewer/viewer.js', 'viewer/pdfjs/build/pdf.min.mjs']) {
    assert.equal((await fetch(`${url}/${asset}`, { method: 'HEAD' })).status, 200, asset);
  }
}

async function checkFeatures(url, writes) {
  const findWrite = (table) => writes.find((write) => write.table === table);
  const supplier = apiClient(url, findWrite('invoices').account.token);
  const orderPath = `/orders/${findWrite('orders').id}`;

  assert.match((await supplier.get('/catalogue?q=bow+shackle')).items[0].name, /shackle/i);
  assert.equal((await supplier.upload(`${orderPath}/documents`, await photoFile())).hasThumbnail, true);
  assert.match(String(await supplier.get('/invoices/export')), /^PK/);
  await supplier.patch('/company', { name: 'Морской 海运 해운' });
  assert.match(String(await supplier.get(`${orderPath}/pdf`)), /^%PDF/);
}

async function withServer(environment, work) {
  const server = await spawnServer(environment, executable);
  return work(server.url).finally(server.stop);
}

async function runCommand(args, environment) {
  const { code, stderr } = await runHawser(args, environment, executable);
  assert.equal(code, 0, stderr);
}

fs.mkdirSync(prefix);
runNpm(prefix, 'install', '--prefix', prefix, '--prefer-offline', '--no-audit', process.argv[2] ?? packCheckout());
checkFiles();
checkDependencies();
assert.match(execFileSync(executable, ['--help'], { encoding: 'utf8' }), /Usage: hawser/);

const original = createEnvironment();
const backupFile = path.join(prefix, 'backup.tar.gz');
const writes = await withServer(original, async (url) => {
  await checkWebApp(url);
  const options = { environment: original, executable, buyerCount: 1, supplierCount: 1 };
  const workload = await createWorkload({ getUrl: () => url, ...options });
  workload.start();
  await workload.waitUntil(() => workload.failures.length > 0 || workload.writes.length > 15);
  assert.deepEqual(workload.failures, []);
  await workload.stop();
  await runCommand(['backup', backupFile], original);
  return workload.writes;
});

const restored = createEnvironment();
await runCommand(['restore', backupFile], restored);
await withServer(restored, async (url) => {
  assert.deepEqual(await findViolations({ url, environment: restored, writes }), []);
  await checkFeatures(url, writes);
});
console.log('The installed package passed every check.');
