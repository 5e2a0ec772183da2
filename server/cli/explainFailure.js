import { OperatorError } from '#platform/OperatorError.js';
import { settings } from '#platform/settings.js';

/** What went wrong and what to do about it. Only a fault that nobody foresaw gets a stack. */
export function explainFailure(error) {
  if (error instanceof OperatorError) return error.message;
  if (error.code === 'EADDRINUSE') return `Port ${settings.port} is in use. Stop what uses it, or set PORT to another.`;
  if (['listen', 'getaddrinfo'].includes(error.syscall)) {
    return `Hawser cannot listen on ${settings.host}, port ${settings.port} (${error.code}). Check HOST and PORT.`;
  }
  if (error.path && (error.path.startsWith(settings.dataDir) || settings.dataDir.startsWith(error.path))) {
    return `The data folder ${settings.dataDir} cannot be written (${error.code}). Give it to this user, or set HAWSER_DATA_DIR to another.`;
  }
  if (/^Sequelize(Connection|Host|AccessDenied|InvalidConnection)/.test(error.name)) {
    return `The database cannot be reached (${error.message || error.parent?.code}). Start it, or check DATABASE_URL.`;
  }
  return `${error.message}\n${error.stack}`;
}
