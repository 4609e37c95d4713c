import path from 'node:path';
import { createLogger } from '@fole/server/src/config/logger.js';
import { readSettings } from '@fole/server/src/config/settings.js';
import { startServer } from '@fole/server/src/startServer.js';
import { listen } from '@fole/server/src/utils/listen.js';
import { createInboxApp } from './inboxApp.js';
import { startMailCatcher } from './mailCatcher.js';
import { openSandboxStore } from './sandboxStore.js';
import { createStoreApp } from './storeApp.js';

const LOOPBACK = '127.0.0.1';

// The bundler serves the app, and asks this server for the paid files of the packs it bundled.
const DIRECTORIES = {
  websiteDirectory: null,
  packsDirectory: path.resolve(import.meta.dirname, '../../app/packs'),
};

/**
 * The server's dev entry: the real server, handed a mail catcher and the sandbox store.
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {string} [options.host] where the API and the store listen; the inbox stays on loopback
 * @param {{api: number, inbox: number, store: number}} [options.ports] free ones unless given
 * @param {(message: object) => void} [options.onMail]
 */
export async function startBackend({
  databaseUrl,
  host = LOOPBACK,
  ports = { api: 0, inbox: 0, store: 0 },
  onMail,
  clock,
  logger = createLogger({ level: 'warn' }),
  settings,
}) {
  const parts = [];
  async function open(starting) {
    parts.unshift(await starting);
    return parts[0];
  }
  async function close() {
    for (const part of parts) await part.close();
  }

  try {
    const store = await open(openSandboxStore(databaseUrl, clock));
    const mail = await open(startMailCatcher(onMail));
    const env = {
      DATABASE_URL: databaseUrl,
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Fole <fole@example.com>',
    };
    const server = await open(
      startServer({
        settings: {
          ...readSettings(env),
          ...DIRECTORIES,
          host,
          port: ports.api,
          allowedOrigins: '*',
          ...settings,
        },
        purchaseVerifier: store,
        logger,
        clock,
      }),
    );
    const inbox = await open(
      listen(createInboxApp(mail.messages), { host: LOOPBACK, port: ports.inbox }),
    );
    const counter = await open(listen(createStoreApp(store), { host, port: ports.store }));
    return {
      apiUrl: `http://${host}:${server.port}`,
      inboxUrl: `http://${LOOPBACK}:${inbox.port}`,
      storeUrl: `http://${host}:${counter.port}`,
      context: server.context,
      mail,
      store,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
