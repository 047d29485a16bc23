import pino from 'pino';

// PostgreSQL's classes of errors whose message may quote a value: data exceptions, and those of triggers.
const MAY_QUOTE = /^(22|P0)...$/;

// A database error carries its statement and values, which may be private. These fields don't.
function describeError({ name: type, parent, code = parent?.code, message, stack }) {
  if (MAY_QUOTE.test(code)) return { type, code, stack: stack.replace(message, '') };
  return { type, code, message, stack };
}

export const createLog = (level, destination = pino.destination({ sync: false })) =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
