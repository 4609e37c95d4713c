import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/**
 * The address of a database on DATABASE_URL's server or else the local one, reached as `psql`
 * would: by socket, as the system's user, unless the PG… variables say otherwise.
 */
function addressOf(name) {
  const { DATABASE_URL, PGHOST, PGPORT = 5432, PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const place = new URLSearchParams({ host: PGHOST ?? socket ?? 'localhost', user: PGUSER });
  return `postgresql://localhost:${PGPORT}/${name}?${place}`;
}

async function run(connectionString, sql) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

const administer = (sql) => run(process.env.DATABASE_URL || addressOf('postgres'), sql);

/** DATABASE_URL, or else the local database `fole_dev`, which is made on first use. */
export async function devDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const url = addressOf('fole_dev');
  await run(url, 'select 1').catch((error) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return administer('create database fole_dev');
  });
  return url;
}

/** An empty database of a test's own. */
export async function createScratchDatabase() {
  const name = `fole_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: addressOf(name),
    async drop() {
      // WITH (FORCE) would also try to end autovacuum, which an ordinary user may not do.
      await administer(`select pg_terminate_backend(pid) from pg_stat_activity
        where datname = '${name}' and usename = current_user`);
      await administer(`drop database ${name}`);
    },
  };
}
