import { isPostgres } from '../database/connection.js';

/** The module that reads and loads whole tables on the configured database. */
export const importTableAccess = () => (isPostgres() ? import('./postgresTables.js') : import('./sqliteTables.js'));
