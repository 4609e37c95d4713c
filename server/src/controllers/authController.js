import { emailInput, signInCodeInput } from '@fole/core/src/account/inputs.js';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import * as authService from '../services/authService.js';
import { getStoredEntitlement } from '../services/entitlementService.js';
import { parseInput } from '../utils/parseInput.js';

const codeRequest = z.object({ email: emailInput });
const verifyRequest = z.object({ email: emailInput, code: signInCodeInput });

/** An IPv6 caller holds a whole /64, so that is what gets counted. */
function callerOf({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

export async function sendCode(req, res) {
  const { email } = parseInput(codeRequest, req.body);
  res.json(await authService.sendCode(req.app.locals, { email, caller: callerOf(req) }));
}

export async function verifyCode(req, res) {
  const context = req.app.locals;
  const session = await authService.redeemCode(context, parseInput(verifyRequest, req.body));
  res.json({ ...session, entitlement: await getStoredEntitlement(context, session.account.id) });
}

export async function signOut(req, res) {
  await authService.signOut(req.app.locals, req.token);
  res.status(204).end();
}
