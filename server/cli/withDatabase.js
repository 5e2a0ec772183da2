/** Runs a command's work on the migrated database, whether or not a server is running on it too. */
export async function withDatabase(work) {
  // Loaded here, so that `hawser --help` answers at once.
  const { closeDatabase, openDatabase } = await import('#platform/database/connection.js');
  const { migrate } = await import('#platform/database/migrate.js');
  try {
    await openDatabase();
    await migrate();
    return await work();
  } finally {
    await closeDatabase();
  }
}
