import { Router } from 'express';
import * as accountController from '../controllers/accountController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const accountRoutes = Router()
  .get('/account', requireAccount, accountController.getAccount)
  .patch('/account', requireAccount, accountController.rename)
  .delete('/account', requireAccount, accountController.deleteAccount);
