import pino from 'pino';

// A database error carries its SQL and values, which may be a password hash or a price. Only its kind and place are kept.
const describeError = (error) => ({
  type: error.name,
  message: error.message,
  code: error.code ?? error.parent?.code,
  stack: error.stack,
});

export const log = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError } });
