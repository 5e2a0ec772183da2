import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

const WORKER = new URL('../app/src/offline/serviceWorker.web.js', import.meta.url);
const NEEDED_TO_RUN = /\.(html|js|css|ttf|woff2|png|svg|ico)$/;

/** Adds the service worker to a web export, with the address and hash of each file that it is to keep. */
export async function writeServiceWorker(outputDirectory) {
  const names = (await readdir(outputDirectory, { recursive: true })).filter((name) => NEEDED_TO_RUN.test(name)).sort();
  const files = {};
  for (const name of names) {
    const hash = createHash('sha256').update(await readFile(path.join(outputDirectory, name)));
    files[`/${name.replaceAll(path.sep, '/')}`] = `sha256-${hash.digest('base64')}`;
  }
  const source = `const FILES = ${JSON.stringify(files)};\n${await readFile(WORKER, 'utf8')}`;
  await writeFile(path.join(outputDirectory, 'service-worker.js'), source);
}
