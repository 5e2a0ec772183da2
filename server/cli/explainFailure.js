import { OperatorError } from '#platform/OperatorError.js';
import { getErrorCode, isDatabaseBusy, isDatabaseUnavailable, isDiskFailure, isDiskFull } from '#platform/outages.js';
import { settings } from '#platform/settings.js';

const INSUFFICIENT_PRIVILEGE = '42501';

const isDataDirectoryError = ({ path }) =>
  path && (path.startsWith(settings.dataDir) || settings.dataDir.startsWith(path));

const isS3Error = (error) => '$metadata' in error || error.name === 'CredentialsProviderError';

/** States the cause of `error` and its remedy. Only an unexpected error gets a stack trace. */
export function explainFailure(error) {
  if (error instanceof OperatorError) return error.message;
  if (error.name === 'AbortError') return 'The command was interrupted.';

  const code = getErrorCode(error);
  if (isS3Error(error)) {
    return `The bucket ${settings.s3.bucket} cannot be used (${error.message || code}). Check HAWSER_S3_BUCKET, HAWSER_S3_ENDPOINT and the AWS credentials.`;
  }
  if (isDatabaseUnavailable(error)) {
    return `The database cannot be reached (${error.message || code}). Start it, or check DATABASE_URL.`;
  }
  if (code === INSUFFICIENT_PRIVILEGE) {
    return `The database denied access (${error.message}). Make the user in DATABASE_URL the owner of the database.`;
  }
  if (code === 'EADDRINUSE') return `Port ${settings.port} is in use. Stop what uses it, or set PORT to another.`;
  if (['listen', 'getaddrinfo'].includes(error.syscall)) {
    return `Hawser cannot listen on ${settings.host}, port ${settings.port} (${code}). Check HOST and PORT.`;
  }
  if (isDiskFull(error)) return `The disk is full (${error.message}). Free some space, and run the command again.`;
  if (isDatabaseBusy(error)) {
    return `Another process holds a lock on the database in ${settings.dataDir}. Run the command again when it has finished.`;
  }
  if (['SQLITE_CORRUPT', 'SQLITE_NOTADB'].includes(code)) {
    return `The database in ${settings.dataDir} is damaged (${code}). Move the directory aside, and run "hawser restore FILE".`;
  }
  if (isDataDirectoryError(error) || isDiskFailure(error)) {
    return `The data directory ${settings.dataDir} cannot be written (${code}). Make this user its owner, or set HAWSER_DATA_DIR to another.`;
  }
  return `${error.message}\n${error.stack}`;
}
