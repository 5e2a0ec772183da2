import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** An empty folder that goes when this process ends. */
export function throwAwayFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hawser-dev-'));
  process.on('exit', () => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}
