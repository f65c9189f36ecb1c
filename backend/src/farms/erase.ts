import { rm } from 'node:fs/promises';
import type { Queryable } from '../database/pool';
import type { Parts } from '../http/context';
import { pathOf } from '../media/disk';
import { fileTag, lockSpace } from '../sync/repository';
import { announceToMembers } from './members';

/** Its row in `spaces` stays, because a push may be waiting for that lock. */
export async function eraseFarm(tx: Queryable, farmId: string) {
  await lockSpace(tx, farmId);
  await announceToMembers(tx, farmId);
  await tx.query('DELETE FROM invitations WHERE space_id = $1', [farmId]);
  await tx.query('DELETE FROM memberships WHERE farm_id = $1', [farmId]);
  await tx.query('DELETE FROM records WHERE space_id = $1', [farmId]);
  await tx.query('DELETE FROM farms WHERE id = $1', [farmId]);
}

/** Forgets the files of all erased farms, but for those that a catalogue still names. Gives their contents' hashes. */
export async function eraseUnusedMedia(tx: Queryable): Promise<string[]> {
  const { rows } = await tx.query<{ sha256: string }>(
    `DELETE FROM media WHERE farm_id NOT IN (SELECT id FROM farms)
       AND NOT EXISTS (SELECT FROM records WHERE tags @> ARRAY[$1::text || file_key]) RETURNING sha256`,
    [fileTag('')],
  );
  return rows.map((row) => row.sha256);
}

/** Call it after the commit. Equal files share one place on disk, so those that another key leads to stay. */
export async function eraseFromDisk({ pool, settings }: Parts, hashes: string[]) {
  const { rows } = await pool.query<{ sha256: string }>(
    'SELECT unnest($1::text[]) AS sha256 EXCEPT SELECT sha256 FROM media WHERE sha256 = ANY($1)',
    [hashes],
  );
  for (const { sha256 } of rows) await rm(pathOf(settings.MEDIA_DIR, sha256), { force: true });
}
