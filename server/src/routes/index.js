import express from 'express';
import { answerNotFound } from '../middleware/answerError.js';
import { accountRoutes } from './accountRoutes.js';
import { authRoutes } from './authRoutes.js';
import { entitlementRoutes } from './entitlementRoutes.js';
import { friendsRoutes } from './friendsRoutes.js';
import { packsRoutes } from './packsRoutes.js';
import { progressRoutes } from './progressRoutes.js';

function forbidCaching(req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

/** Every call under /api/v1. */
export const apiRoutes = express
  .Router()
  .use(forbidCaching, express.json({ limit: '256kb' }))
  .use(progressRoutes, friendsRoutes, authRoutes, accountRoutes, entitlementRoutes, packsRoutes)
  .use(answerNotFound);
