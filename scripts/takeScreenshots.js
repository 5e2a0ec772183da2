// Saves every screen, full and empty, at 320, 390, 820 and 1440 px. Arguments go to Playwright: --project=desk
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const outputDirectory = process.env.SCREENSHOTS ?? 'screenshots';
const playwrightCli = createRequire(import.meta.url).resolve('@playwright/test/cli');

const { status } = spawnSync(
  process.execPath,
  [playwrightCli, 'test', 'fullScreens.spec.js', 'emptyScreens.spec.js', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, ALL_WIDTHS: '1', SCREENSHOTS: outputDirectory } },
);
console.log(`Screenshots are in ${outputDirectory}`);
process.exitCode = status ?? 1;
