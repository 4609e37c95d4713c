import { Router } from 'express';
import { listPacks, sendFreeFile, sendPaidFile } from '../controllers/packsController.js';
import { requireAccount } from '../middleware/requireAccount.js';

export const packsRoutes = Router()
  .get('/packs', listPacks)
  .get('/packs/files/:checksum', sendFreeFile, requireAccount, sendPaidFile);
