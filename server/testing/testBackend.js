import { createScratchDatabase } from '../../dev/server/localDatabase.js';
import { startBackend } from '../../dev/server/startBackend.js';
import { createLogger } from '../src/config/logger.js';
import { apiClient } from './apiClient.js';

export const WEDNESDAY_NOON = Date.parse('2027-03-10T12:00:00Z');

/**
 * The dev backend on a database of its own. Its clock stands at `time.now`, which a test moves,
 * and its log collects in `logs`.
 */
export async function startTestBackend(options) {
  const database = await createScratchDatabase();
  const time = { now: WEDNESDAY_NOON };
  const logs = [];
  const backend = await startBackend({
    databaseUrl: database.url,
    clock: () => new Date(time.now),
    logger: createLogger({ destination: { write: (line) => logs.push(line) } }),
    settings: { codesPerCaller: 10_000 },
    ...options,
  });
  return {
    ...backend,
    ...apiClient(backend.apiUrl, backend.mail),
    db: backend.context.db,
    databaseUrl: database.url,
    time,
    logs,
    async close() {
      await backend.close();
      await database.drop();
    },
  };
}

/** Every row of every table, as one text to search. */
export async function dumpDatabase(db) {
  const tables = await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  return JSON.stringify(await Promise.all(tables.map((table) => db(table))));
}
