import fs from 'node:fs/promises';
import path from 'node:path';
import { daysFromNow } from '#domain/days.js';
import { log } from '../log.js';
import { settings } from '../settings.js';

const INTERVAL_MS = 60 * 60 * 1000;

/** Deletes the temporary files of uploads that were in progress when a process was killed. */
export async function deleteStaleUploads() {
  const directory = path.join(settings.dataDir, 'uploads');
  for (const name of await fs.readdir(directory).catch(() => [])) {
    const stats = await fs.stat(path.join(directory, name)).catch(() => null);
    if (stats?.mtime < daysFromNow(-1)) await fs.rm(path.join(directory, name), { force: true });
  }
}

/** Runs in every process, not as a queued job, because each host has its own directory. Returns a stop function. */
export function startUploadCleanup() {
  const runCleanup = () => deleteStaleUploads().catch((err) => log.warn({ err }, 'Stale uploads were not deleted'));
  const timer = setInterval(runCleanup, INTERVAL_MS);
  void runCleanup();
  return () => clearInterval(timer);
}
