#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { importDirectory } from '#platform/modules.js';
import { loadSettings } from '#platform/settings.js';
import { VERSION } from '#platform/version.js';
import { explainFailure } from './explainFailure.js';

const MANUAL = fileURLToPath(new URL('../../docs/operating.md', import.meta.url));
const SETTINGS_HELP = `
Settings are environment variables. Give every command the same ones.
  PORT, HOST          where to listen (4000, 127.0.0.1)
  HAWSER_DATA_DIR     the SQLite database and the documents (./data)
  DATABASE_URL        PostgreSQL instead of SQLite: postgres://user@host/hawser
  SMTP_URL            the mail server: smtps://user:password@mail.example.com
  HAWSER_PUBLIC_URL   the address in links: https://hawser.example.com
  HAWSER_TRUST_PROXY  "on" behind a reverse proxy (off)

To begin, run "hawser serve", sign up in the browser, then run
"hawser staff add EMAIL". Every setting, TLS, backups and upgrades:
  ${MANUAL}`;

// All that Hawser writes is for its owner alone.
process.umask(0o077);

const program = new Command('hawser')
  .description('A marketplace for ship stores, freight and charters.')
  .version(VERSION)
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError('Run "hawser --help" for the commands.')
  .hook('preAction', () => void loadSettings(process.env));

for (const addCommand of await importDirectory(new URL('commands/', import.meta.url))) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
