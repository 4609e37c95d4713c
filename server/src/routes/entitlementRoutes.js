import { Router } from 'express';
import * as entitlementController from '../controllers/entitlementController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const entitlementRoutes = Router()
  .get('/entitlement', requireAccount, entitlementController.getEntitlement)
  .post('/purchases', requireAccount, entitlementController.confirmPurchase)
  .post('/student/claim', requireAccount, entitlementController.claimStudentAccess);
