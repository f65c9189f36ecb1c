import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** The local server as `psql` reaches it: through its socket, as the current user. */
function localUrl() {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const host = PGHOST ?? SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`)) ?? 'localhost';
  return `postgresql://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/fieldfare`;
}

/** The address in `DATABASE_URL`, else the local server's. With `name`, another database on that server. */
export function databaseUrl(name?: string): string {
  const url = process.env.DATABASE_URL || localUrl();
  return name ? url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`) : url;
}

export async function runSql(url: string, sql: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

export const createDatabase = (name: string) =>
  runSql(databaseUrl('postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);

export async function ensureDatabase() {
  await runSql(databaseUrl(), 'SELECT 1').catch((error: pg.DatabaseError) => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(String(new pg.Client(databaseUrl()).database));
  });
}

export const databaseAdvice = ({ message, code }: { message?: string; code?: string }) =>
  `PostgreSQL could not be used (${message || code}): start it, or set DATABASE_URL to a server where you may create databases.`;
