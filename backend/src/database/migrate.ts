import { runner } from 'node-pg-migrate';

/** Brings the schema up to date. Processes that start together take turns on an advisory lock. */
export async function migrate(databaseUrl: string) {
  await runner({
    databaseUrl,
    dir: 'backend/migrations',
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: () => {},
  });
}
