// npm runs this before it packs Hawser, also for an install from a git URL: the package includes the built web app.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

function runScript(name) {
  // Callers of `npm pack` read the tarball's name from stdout, so progress goes to stderr.
  const stdio = ['ignore', process.stderr, process.stderr];
  const { status } = spawnSync(process.execPath, [path.join(import.meta.dirname, name)], { stdio });
  if (status !== 0) process.exit(status ?? 1);
}

// In this case npm links the package to a temporary clone, deletes the clone, and reports success.
const isGlobalGitInstall = process.env.npm_config_global === 'true' && '_PACOTE_NO_PREPARE_' in process.env;
if (isGlobalGitInstall) {
  console.error(
    'npm cannot build a git URL with --global. Install it without --global, or run "npm pack URL" and install that tarball.',
  );
  process.exit(1);
}

if (!fs.existsSync(new URL('../node_modules', import.meta.url))) runScript('install.js');
runScript('buildWeb.js');
