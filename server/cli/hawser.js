#!/usr/bin/env node
import { Command } from 'commander';
import { importFolder } from '#platform/modules.js';
import { loadSettings } from '#platform/settings.js';
import { VERSION } from '#platform/version.js';
import { explainFailure } from './explainFailure.js';

// All that Hawser writes is for its owner alone.
process.umask(0o077);

const program = new Command('hawser')
  .description('A marketplace for ship stores, freight and charters.')
  .version(VERSION)
  .showHelpAfterError('Run "hawser --help" for the commands.')
  .hook('preAction', () => void loadSettings(process.env));

for (const addCommand of await importFolder(new URL('commands/', import.meta.url))) addCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
