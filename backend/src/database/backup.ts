import { execFile } from 'node:child_process';
import { cp, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Settings } from '../settings';
import { beginEpoch } from '../sync/epoch';
import { openPool } from './pool';

type Places = Pick<Settings, 'DATABASE_URL' | 'MEDIA_DIR'>;

/** A failure reports what the tool said. Node's own message would repeat the address, password included. */
const run = (tool: string, args: string[]) =>
  promisify(execFile)(tool, args).catch(({ stderr, code }: { stderr?: string; code?: string }) => {
    throw new Error(stderr?.trim() || `${tool} could not be run (${code})`);
  });

const scratchFolders = ['partial', 'imports'];

/** Stored files never change, so those already at the destination are skipped. */
async function copyMedia(from: string, to: string) {
  await mkdir(from, { recursive: true });
  await cp(from, to, {
    recursive: true,
    force: false,
    filter: (source) => !scratchFolders.includes(path.relative(from, source)),
  });
}

/** Safe while the backend runs: the dump is one snapshot, and every file that it names is copied after it. */
export async function backUp({ DATABASE_URL, MEDIA_DIR }: Places, folder: string) {
  if (!(await mkdir(folder, { recursive: true, mode: 0o700 })))
    throw new Error(`${folder} exists already. Name a new folder.`);
  await run('pg_dump', [
    '--format=custom',
    '--exclude-table-data=mail_queue',
    `--file=${path.join(folder, 'database.dump')}`,
    `--dbname=${DATABASE_URL}`,
  ]);
  await copyMedia(MEDIA_DIR, path.join(folder, 'media'));
}

/** Restores into an empty database only, so that it can never overwrite newer records. */
export async function restore({ DATABASE_URL, MEDIA_DIR }: Places, folder: string) {
  const pool = openPool(DATABASE_URL);
  try {
    const { rowCount } = await pool.query('SELECT FROM pg_tables WHERE schemaname = current_schema()');
    if (rowCount) throw new Error('The database is not empty. Create a new one and point DATABASE_URL at it.');
    await run('pg_restore', [
      '--single-transaction',
      '--no-owner',
      `--dbname=${DATABASE_URL}`,
      path.resolve(folder, 'database.dump'),
    ]);
    await beginEpoch(pool);
    await copyMedia(path.join(folder, 'media'), MEDIA_DIR);
  } finally {
    await pool.end();
  }
}
