import { UniqueConstraintError } from 'sequelize';
import { LIMITS } from '#domain/limits.js';
import { ApiError, conflict, notFound, tooLarge, unavailable, unreadable } from '../errors.js';
import { log } from '../log.js';
import { isDatabaseBusy, isDatabaseUnavailable, isDiskFailure, isDiskFull, isNetworkFailure } from '../outages.js';

function callerFault(error) {
  if (error instanceof ApiError) return error;
  if (error instanceof UniqueConstraintError) return conflict('This already exists, or its id is taken.');
  // The rest are Express's own: a body or an address that it could not read, or a file that it could not find.
  if (error.status === 413) return tooLarge(`The body is over the limit of ${LIMITS.jsonBodyBytes / 1024 / 1024} MB.`);
  if (error.status === 404) return notFound('page');
  if (error.type === 'entity.parse.failed') return unreadable('The body is not valid JSON.');
  return error.status >= 400 && error.status < 500 ? unreadable('The request could not be read.') : null;
}

function serverFault(error) {
  if (isDiskFull(error))
    return unavailable('The server has run out of disk space, and saved nothing. Try again later.');
  if (isDiskFailure(error)) return unavailable('The server cannot write to its disk. Try again later.');
  if (isDatabaseUnavailable(error)) return unavailable('The database cannot be reached. Try again shortly.');
  if (isDatabaseBusy(error)) return unavailable('The database is busy. Try again shortly.');
  if (isNetworkFailure(error)) return unavailable('A service that Hawser needs cannot be reached. Try again shortly.');
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

/** What the caller is told of any error. One that is not the caller's fault is logged. */
export function toApiError(error, context) {
  const refusal = callerFault(error);
  if (!refusal) log.error({ err: error, ...context }, 'A request failed');
  return refusal ?? serverFault(error);
}

export function errorHandler(error, request, response, _next) {
  if (response.headersSent) return void response.destroy();
  // The declared path, because the real one may hold a code from a link.
  const refusal = toApiError(error, { method: request.method, route: request.route?.path });
  if (refusal.retryAfterSeconds) response.set('Retry-After', String(refusal.retryAfterSeconds));
  const requestId = refusal.status >= 500 ? request.id : undefined;
  response.status(refusal.status).json({ error: { ...refusal.toJSON(), requestId } });
}
