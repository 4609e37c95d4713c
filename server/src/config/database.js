import { fileURLToPath } from 'node:url';
import knex from 'knex';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

// Well inside the app's 10 seconds, so that a learner hears why a call failed.
const TIMEOUT_MS = 4000;

const connect = (connection) =>
  knex({
    client: 'pg',
    connection: { connectionTimeoutMillis: TIMEOUT_MS, ...connection },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: TIMEOUT_MS,
    // Bound values hold addresses, so they stay out of errors. Every warning also throws.
    compileSqlOnError: false,
    log: { warn() {} },
  });

/** Opens a pool whose queries time out after TIMEOUT_MS. */
export const openDatabase = (connectionString) =>
  connect({ connectionString, statement_timeout: TIMEOUT_MS, query_timeout: TIMEOUT_MS + 1000 });

/** Opens a pool with no query timeout, for migrations and pack uploads. */
export const openDatabaseWithoutTimeout = (connectionString) => connect({ connectionString });

/** Brings the schema up to date. An advisory lock serializes concurrent calls. */
export async function migrate(connectionString) {
  const db = openDatabaseWithoutTimeout(connectionString);
  try {
    await db.transaction(async (turn) => {
      await turn.raw("select pg_advisory_xact_lock(hashtext('fole migrations'))");
      // During a rolling update, an older copy may restart on a newer schema.
      await db.migrate.latest({ directory: MIGRATIONS, disableMigrationsListValidation: true });
    });
  } finally {
    await db.destroy();
  }
}

/**
 * A query that each connection plans once, for the calls that every learner makes all day.
 * @returns {(db: import('knex').Knex, values: object) => Promise<object[]>}
 */
export const preparedQuery = (name, sql) => async (db, values) =>
  (await db.raw(sql, values).options({ name })).rows;

/** Tells an unreachable or overloaded database from a fault in our own code. */
export const isDatabaseOutage = (error) =>
  error.name === 'KnexTimeoutError' ||
  /^((08|28|3D|40|53|55|57)\w{3}|ECONN\w+|EPIPE|ETIMEDOUT)$/.test(error.code) ||
  ['connect', 'getaddrinfo'].includes(error.syscall) ||
  /Connection terminated|Query read timeout|timeout expired|not queryable/.test(error.message);
