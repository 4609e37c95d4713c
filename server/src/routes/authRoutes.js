import { Router } from 'express';
import * as authController from '../controllers/authController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const authRoutes = Router()
  .post('/auth/code', authController.sendCode)
  .post('/auth/verify', authController.verifyCode)
  .delete('/auth/session', requireAccount, authController.signOut);
