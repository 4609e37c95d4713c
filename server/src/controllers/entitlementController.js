import { z } from 'zod';
import * as entitlementService from '../services/entitlementService.js';
import { parseInput } from '../utils/parseInput.js';

const purchaseRequest = z.object({
  receipt: z
    .string()
    .max(32_000)
    .regex(/^[ -~]+$/, 'must be printable ASCII'),
});

export async function getEntitlement(req, res) {
  res.json(await entitlementService.getEntitlement(req.app.locals, req.accountId));
}

export async function confirmPurchase(req, res) {
  const { receipt } = parseInput(purchaseRequest, req.body);
  res.json(await entitlementService.confirmPurchase(req.app.locals, req.accountId, receipt));
}

export async function claimStudentAccess(req, res) {
  res.json(await entitlementService.claimStudentAccess(req.app.locals, req.accountId));
}
