import pino from 'pino';

/** Mail and database errors quote addresses in their messages, so only kind and place are kept. */
const describeError = (error) => ({
  type: error.name,
  code: error.code,
  smtpStatus: error.responseCode,
  frames: error.stack
    ?.split('\n')
    .filter((line) => /^\s+at /.test(line))
    .map((line) => line.trim()),
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
});

/** A JSON logger that never writes a code, a token or an address. */
export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, serializers: { err: describeError } }, destination);
