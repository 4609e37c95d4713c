import { isDatabaseOutage } from '../config/database.js';
import { Refusal } from '../utils/Refusal.js';

const FOREIGN_KEY_VIOLATION = '23503';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') {
    return new Refusal(413, 'body_too_large', `The body is larger than ${error.limit / 1024} KB.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'malformed_body', 'The body is not a valid JSON object.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'bad_request', `The request is unreadable: ${error.message}`);
  }
  if (error.code === FOREIGN_KEY_VIOLATION) {
    return new Refusal(409, 'account_deleted', 'That account has just been deleted.');
  }
  if (isDatabaseOutage(error)) {
    return new Refusal(
      503,
      'database_unavailable',
      'Fole’s server can’t reach its database. Try again in a moment.',
    );
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again later.');
}

export function answerNotFound() {
  throw new Refusal(404, 'not_found', 'There is no such call.');
}

/** Turns every failure into `{error, message}`, and logs those that are ours. */
export function answerError(error, req, res, next) {
  if (res.headersSent) return next(error);
  const { status, code, message, details } = asRefusal(error);
  if (status >= 500) {
    req.app.locals.logger.error({ err: error, method: req.method, route: req.route?.path }, code);
  }
  if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
  if (status === 401) res.set('WWW-Authenticate', 'Bearer');
  res.status(status).json({ error: code, message, ...details });
}
