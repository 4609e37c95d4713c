import compression from 'compression';
import cors from 'cors';
import { secondsInHour } from 'date-fns/constants';
import express from 'express';
import { getHealth } from './controllers/healthController.js';
import { answerError, answerNotFound } from './middleware/answerError.js';
import { securityHeaders } from './middleware/securityHeaders.js';
import { apiRoutes } from './routes/index.js';
import { createWebsiteRoutes } from './routes/websiteRoutes.js';
import { createLimits } from './services/limits.js';

/**
 * Builds the Express app. The context becomes `app.locals`, the first argument of every service.
 * @param {object} context
 * @param {ReturnType<import('./config/settings.js').readSettings>} context.settings
 * @param {import('knex').Knex} context.db
 * @param {import('./services/smtpMailer.js').Mailer} context.mailer
 * @param {import('./services/purchaseVerifier.js').PurchaseVerifier} [context.purchaseVerifier]
 * @param {import('pino').Logger} context.logger
 * @param {() => Date} context.clock
 */
export function createApp({ settings, ...context }) {
  const app = express();
  Object.assign(app.locals, context, {
    limits: createLimits(context.db, settings),
    packsDirectory: settings.packsDirectory,
  });
  app.set('trust proxy', settings.proxyHops);
  app.set('etag', false);

  app.use(securityHeaders, cors({ origin: settings.allowedOrigins, maxAge: secondsInHour }));
  // Under a few packets, compressing costs more time than it saves.
  app.use(compression({ threshold: '4kb' }));
  app.get('/health', getHealth);
  app.use('/api/v1', apiRoutes);
  if (settings.websiteDirectory) app.use(createWebsiteRoutes(settings.websiteDirectory));
  app.use(answerNotFound, answerError);
  return app;
}
