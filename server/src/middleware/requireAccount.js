import * as authService from '../services/authService.js';
import { signedOut } from '../utils/Refusal.js';

/** Lets only signed-in callers through, and sets `req.accountId` and `req.token`. */
export async function requireAccount(req, res, next) {
  req.token = /^Bearer +(\S+)$/i.exec(req.headers.authorization)?.[1];
  req.accountId = req.token && (await authService.accountIdOf(req.app.locals, req.token));
  if (!req.accountId) throw signedOut();
  next();
}
