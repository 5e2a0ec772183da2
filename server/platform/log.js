import { AsyncLocalStorage } from 'node:async_hooks';
import pino from 'pino';

// A database error carries its SQL and values, which may be a password hash or a price. Only its kind and place are kept.
const describeError = (error) => ({
  type: error.name,
  message: error.message,
  code: error.code ?? error.parent?.code,
  stack: error.stack,
});

const contextFields = new AsyncLocalStorage();

/** Runs `work`, and adds `fields` to every line that it logs, also asynchronously. */
export const withLogFields = (fields, work) => contextFields.run(fields, work);

// On a full disk or a closed pipe the line is lost. pino's default destination would throw, then retry forever at exit.
process.stdout.on('error', () => {});

export const log = pino(
  {
    base: null,
    timestamp: pino.stdTimeFunctions.isoTime,
    serializers: { err: describeError },
    // A copy, because pino merges each line's own fields into this object.
    mixin: () => ({ ...contextFields.getStore() }),
  },
  process.stdout,
);
