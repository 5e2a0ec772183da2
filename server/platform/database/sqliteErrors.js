import { DatabaseError, UniqueConstraintError } from 'sequelize';

const SQLITE_ERRORS = [
  { resultCode: 5, code: 'SQLITE_BUSY', message: 'database is locked' },
  { resultCode: 8, code: 'SQLITE_READONLY', message: 'attempt to write a readonly database' },
  { resultCode: 10, code: 'SQLITE_IOERR', message: 'disk I/O error' },
  { resultCode: 11, code: 'SQLITE_CORRUPT', message: 'database disk image is malformed' },
  { resultCode: 13, code: 'SQLITE_FULL', message: 'database or disk is full' },
  { resultCode: 14, code: 'SQLITE_CANTOPEN', message: 'unable to open database file' },
  { resultCode: 19, code: 'SQLITE_CONSTRAINT', message: 'constraint failed' },
  { resultCode: 26, code: 'SQLITE_NOTADB', message: 'file is not a database' },
];

const getResultCode = (error) => error.errcode & 0xff;

/** Sets `error.code` to the name of its SQLite result code, as Sequelize expects. */
export function nameErrorCode(error) {
  // The driver's `statement.all` throws SQLite's message without its result code.
  const isMatch = ({ resultCode, message }) =>
    error.errcode ? resultCode === getResultCode(error) : error.message.includes(message);
  return Object.assign(error, { code: SQLITE_ERRORS.find(isMatch)?.code ?? error.code });
}

/** Wraps a driver error as Sequelize does, for a statement that did not run through it. */
export function toSequelizeError(error) {
  const parent = nameErrorCode(error);
  return parent.message.startsWith('UNIQUE constraint failed')
    ? new UniqueConstraintError({ parent })
    : new DatabaseError(parent);
}

export function withSequelizeErrors(work) {
  try {
    return work();
  } catch (error) {
    throw toSequelizeError(error);
  }
}
