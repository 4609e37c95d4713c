// The release entry. A store's purchase verifier is handed to startServer here.
import dotenv from 'dotenv';
import { isDatabaseOutage } from './src/config/database.js';
import { createLogger } from './src/config/logger.js';
import { readSettings } from './src/config/settings.js';
import { startServer } from './src/startServer.js';

dotenv.config({ quiet: true });
const logger = createLogger();

try {
  const server = await startServer({ settings: readSettings(process.env), logger });
  const stopped = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  logger.info({ port: server.port }, 'listening');
  logger.info({ signal: await stopped }, 'finishing requests');
  await server.close();
} catch (error) {
  const hint = isDatabaseOutage(error) ? 'The database at DATABASE_URL cannot be reached: ' : '';
  console.error(`Fole cannot start.\n${hint}${error.message || error.code}`);
  process.exitCode = 1;
}
