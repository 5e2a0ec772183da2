/**
 * Exports the web app to app/dist, unless that already holds these sources.
 * `--quick` compresses less, for work on the screens.
 * Expo's tree shaking stays off: it adds minutes to every build, to save about 7% of the first load.
 */
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import zlib from 'node:zlib';
import { writeServiceWorker } from './serviceWorker.js';

const SOURCES = [
  'app/app.config.js',
  'app/assets',
  'app/babel.config.js',
  'app/index.js',
  'app/metro.config.js',
  'app/package.json',
  'app/public',
  'app/src',
  'domain',
  'package-lock.json',
];
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg|ico)$/;
const STAMP = '.sources';

const root = path.resolve(import.meta.dirname, '..');
const appDirectory = path.join(root, 'app');
const distDirectory = path.join(appDirectory, 'dist');

const listFiles = (entryPath) =>
  statSync(entryPath).isDirectory()
    ? readdirSync(entryPath)
        .sort()
        .flatMap((name) => listFiles(path.join(entryPath, name)))
    : [entryPath];

function fingerprintSources() {
  const inlinedSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlinedSettings.sort()));
  const files = SOURCES.concat(process.env.HAWSER_PUSH_SERVICE ?? [])
    .map((source) => path.resolve(root, source))
    .filter(existsSync)
    .flatMap(listFiles);
  for (const file of files.filter((name) => !name.endsWith('.test.js'))) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function isBuilt(fingerprint, quick) {
  const stampFile = path.join(distDirectory, STAMP);
  if (!existsSync(stampFile)) return false;
  const built = JSON.parse(readFileSync(stampFile, 'utf8'));
  return built.fingerprint === fingerprint && (quick || !built.quick);
}

function exportApp(outputDirectory) {
  const expo = createRequire(path.join(appDirectory, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: appDirectory,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  if (status !== 0) {
    console.error('The web app could not be built.');
    process.exit(1);
  }
}

async function compress(file, quick) {
  const bytes = readFileSync(file);
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quick ? 5 : zlib.constants.BROTLI_MAX_QUALITY };
  await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: zlib.constants.Z_BEST_COMPRESSION }));
}

const { quick } = parseArgs({ options: { quick: { type: 'boolean', default: false } } }).values;
const fingerprint = fingerprintSources();

if (!isBuilt(fingerprint, quick)) {
  console.log('Building the web app. The first time takes a minute or two.');
  // Built aside, so that a failed build leaves the last good one.
  const outputDirectory = path.join(appDirectory, '.expo', 'web-export');
  exportApp(outputDirectory);
  await writeServiceWorker(outputDirectory);
  await Promise.all(
    listFiles(outputDirectory)
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => compress(file, quick)),
  );
  writeFileSync(path.join(outputDirectory, STAMP), JSON.stringify({ fingerprint, quick }));
  rmSync(distDirectory, { recursive: true, force: true });
  renameSync(outputDirectory, distDirectory);
}
