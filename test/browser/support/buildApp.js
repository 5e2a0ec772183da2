import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const BUILD_WEB = fileURLToPath(new URL('../../../scripts/buildWeb.js', import.meta.url));

/** Journeys never run against a build that is older than its sources. */
export default function buildApp() {
  execFileSync(process.execPath, [BUILD_WEB, '--quick'], { stdio: 'inherit' });
}
