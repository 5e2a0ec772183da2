import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** Creates an empty directory that is deleted when this process exits. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'hawser-dev-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}
