import pino from 'pino';

// A database error carries its statement and values, which may be private. These fields don't.
const describeError = (error) => ({
  type: error.name,
  code: error.parent?.code ?? error.code,
  message: error.message,
  stack: error.stack,
});

export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
