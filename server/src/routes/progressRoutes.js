import { Router } from 'express';
import * as progressController from '../controllers/progressController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const progressRoutes = Router().put(
  '/progress',
  requireAccount,
  progressController.syncProgress,
);
