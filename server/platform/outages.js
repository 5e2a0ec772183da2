// Recognises errors that come from the disk, the database server or the network, and not from Hawser's code.

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'EFBIG', 'SQLITE_FULL', '53100'];
const DISK_FAILURE_CODES = ['EIO', 'EROFS', 'SQLITE_IOERR', 'SQLITE_READONLY', 'SQLITE_CANTOPEN'];
const NETWORK_CODE = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;

// SQLSTATE: connection exception, shutdown or start-up, too many connections, idle timeout, read-only standby.
const POSTGRES_UNAVAILABLE_CODE = /^(080\d\d|57P0\d|53300|25P03|25006)$/;
// The pg driver gives these no code.
const CONNECTION_LOST_MESSAGE = /^Connection terminated|is not queryable$/;
const SEQUELIZE_CONNECTION_ERROR = /^Sequelize(Connection|Host|AccessDenied|InvalidConnection)/;

/** Sequelize wraps the driver's error as `parent`. */
export const getErrorCode = (error) => error.code ?? error.parent?.code;

export const isDiskFull = (error) => DISK_FULL_CODES.includes(getErrorCode(error));

export const isDiskFailure = (error) => DISK_FAILURE_CODES.includes(getErrorCode(error));

export const isNetworkFailure = (error) => NETWORK_CODE.test(getErrorCode(error)) || error.name === 'TimeoutError';

export const isDatabaseBusy = (error) => getErrorCode(error) === 'SQLITE_BUSY';

export const isDatabaseUnavailable = (error) =>
  SEQUELIZE_CONNECTION_ERROR.test(error.name) ||
  POSTGRES_UNAVAILABLE_CODE.test(getErrorCode(error)) ||
  CONNECTION_LOST_MESSAGE.test(error.message) ||
  (Boolean(error.parent) && isNetworkFailure(error));
