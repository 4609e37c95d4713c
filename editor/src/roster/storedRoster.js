import { isDatabaseOutage, migrate, openDatabase } from '@fole/server/src/config/database.js';
import * as roster from '@fole/server/src/models/roster.js';

async function withDatabase(url, work) {
  if (!url)
    throw new Error("DATABASE_URL is not set. Give it the address of the server's database.");
  const db = openDatabase(url);
  try {
    return await work(db);
  } catch (cause) {
    if (!isDatabaseOutage(cause)) throw cause;
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${reason}`, { cause });
  } finally {
    await db.destroy();
  }
}

/** Only reads, so a database that no server has set up yet stays as it is. */
export const loadRoster = (url) =>
  withDatabase(url, async (db) => ((await db.schema.hasTable('roster')) ? roster.list(db) : []));

export const saveRoster = (url, students) =>
  withDatabase(url, async (db) => {
    await migrate(url);
    await roster.replace(db, students);
  });
