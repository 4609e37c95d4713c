import { once } from 'node:events';
import { createServer } from 'node:http';

/**
 * Serves an app. `close` lets the requests under way finish, and takes no new ones.
 * @returns {Promise<{port: number, close: () => Promise<void>}>}
 */
export async function listen(app, { port, host }) {
  // Longer than a proxy's usual minute, so that it never reuses a connection as we drop it.
  const server = createServer({ keepAliveTimeout: 65_000 }, app);
  server.on('request', (req, res) =>
    res.on('close', () => server.listening || server.closeIdleConnections()),
  );
  await once(server.listen(port, host), 'listening');
  return {
    port: server.address().port,
    async close() {
      const cutOff = setTimeout(() => server.closeAllConnections(), 10_000);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
    },
  };
}
