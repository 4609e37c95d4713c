import { isDatabaseOutage, openDatabaseWithoutTimeout } from '@fole/server/src/config/database.js';

/** Runs `callback(db)` on the database at `databaseUrl`, and closes the pool afterwards. */
export async function withDatabase(databaseUrl, callback) {
  if (!databaseUrl) {
    throw new Error("DATABASE_URL is not set. Give it the address of the server's database.");
  }
  const db = openDatabaseWithoutTimeout(databaseUrl);
  try {
    return await callback(db);
  } catch (cause) {
    if (!isDatabaseOutage(cause)) throw cause;
    const reason = cause.message || cause.code;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${reason}`, { cause });
  } finally {
    await db.destroy();
  }
}
