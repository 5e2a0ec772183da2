/** A refusal that the caller can act on. `message` is for a person; `fields` maps a path to a message. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const unreadable = (message) => new ApiError(400, 'unreadable', message);

export const unauthenticated = (message = 'Sign in to go on.') => new ApiError(401, 'unauthenticated', message);

export const forbidden = (message) => new ApiError(403, 'forbidden', message);

/** For what is absent and for what is not the caller's to see alike, so that the two cannot be told apart. */
export const notFound = (noun) => new ApiError(404, 'not_found', `This ${noun} was not found.`);

export const conflict = (message, { code = 'conflict', fields } = {}) => new ApiError(409, code, message, fields);

export const tooLarge = (message) => new ApiError(413, 'too_large', message);

export const invalid = (message, fields) => new ApiError(422, 'invalid', message, fields);

export const invalidField = (path, message) => invalid(message, { [path]: message });

export const tooFast = (message, retryAfterSeconds) =>
  Object.assign(new ApiError(429, 'too_fast', message), { retryAfterSeconds });

export const unavailable = (message) => new ApiError(503, 'unavailable', message);

/** Refuses an action that a state table does not allow to this side, or in the record's present state. */
export function assertAllowed(table, action, side, record) {
  const refusal = table.refusal(action, side, record);
  if (refusal) throw refusal.wrongSide ? forbidden(refusal.message) : conflict(refusal.message);
}
