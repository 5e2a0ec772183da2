import { randomUUID } from 'node:crypto';
import { withLogFields } from '../log.js';
import { settings } from '../settings.js';

const VALID_ID = /^[\w-]{1,64}$/;

/** Sets `request.id`, for the response header and every log line of the request. A trusted proxy's id is kept. */
export function assignRequestId(request, response, next) {
  const forwardedId = request.headers['x-request-id'] ?? '';
  request.id = settings.trustProxy && VALID_ID.test(forwardedId) ? forwardedId : randomUUID();
  response.setHeader('X-Request-Id', request.id);
  withLogFields({ requestId: request.id }, next);
}
