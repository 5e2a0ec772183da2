export default (program) => {
  program
    .command('backup <file>')
    .description('write the database and the documents to one file, also while the server runs')
    .action(async (file) => (await import('../backup.js')).runBackup(file));
  program
    .command('restore <file>')
    .description('load a backup into an empty data directory and database, all or nothing')
    .action(async (file) => (await import('../backup.js')).runRestore(file));
};
