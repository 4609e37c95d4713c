import { migrate, openDatabase } from './config/database.js';
import { createApp } from './createApp.js';
import { startHousekeeping } from './services/housekeeping.js';
import { createSmtpMailer } from './services/smtpMailer.js';
import { listen } from './utils/listen.js';

/**
 * Migrates the database and starts answering. Without a `purchaseVerifier`, no purchase is
 * confirmed.
 * @returns {Promise<{port: number, context: object, close: () => Promise<void>}>}
 */
export async function startServer({
  settings,
  logger,
  purchaseVerifier,
  clock = () => new Date(),
}) {
  await migrate(settings.databaseUrl);
  const db = openDatabase(settings.databaseUrl);
  const mailer = createSmtpMailer(settings);
  const app = createApp({ settings, db, mailer, purchaseVerifier, logger, clock });
  const server = await listen(app, settings);
  const stopHousekeeping = startHousekeeping(app.locals);

  return {
    port: server.port,
    context: app.locals,
    async close() {
      stopHousekeeping();
      await server.close();
      await db.destroy();
    },
  };
}
