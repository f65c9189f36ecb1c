import type { Entity, RecordOf } from '../../../domain/records';
import { fileKeysOf } from '../../../domain/rules';
import { isOpen } from '../../../domain/sync/history';
import { Ledger, type Row } from '../../../domain/sync/ledger';
import { parseStamp } from '../../../domain/sync/stamp';
import { onlyRow, type Queryable } from '../database/pool';
import { announce } from '../live/announce';

export const fileTag = (fileKey: string) => `file:${fileKey}`;

/** Takes a farm's or organisation's lock until the transaction ends, and gives an empty ledger on its clock. */
export async function lockSpace(tx: Queryable, spaceId: string): Promise<Ledger> {
  const { clock } = onlyRow(
    await tx.query<{ clock: string }>('SELECT clock FROM spaces WHERE id = $1 FOR NO KEY UPDATE', [spaceId]),
  );
  return new Ledger(Number(clock));
}

// Given a long list, the planner prefers to scan the whole farm. `OFFSET 0` holds it to one index lookup for each item.

export async function rowsById(db: Queryable, spaceId: string, ids: string[]): Promise<Row[]> {
  if (!ids.length) return [];
  const { rows } = await db.query<Row>(
    `SELECT r.* FROM unnest($2::uuid[]) wanted, LATERAL (
       SELECT entity, deleted, data AS record FROM records WHERE id = wanted AND space_id = $1 OFFSET 0) r`,
    [spaceId, ids],
  );
  return rows;
}

/** The rows that carry any of `tags`, less those whose ids the caller already has. */
export async function rowsByTag(db: Queryable, spaceId: string, tags: string[], except: string[] = []): Promise<Row[]> {
  if (!tags.length) return [];
  const { rows } = await db.query<Row>(
    `SELECT entity, deleted, data AS record FROM records WHERE space_id = $1 AND id IN (
       SELECT r.id FROM unnest($2::text[]) tag, LATERAL (SELECT id FROM records WHERE tags @> ARRAY[tag] OFFSET 0) r
       EXCEPT SELECT unnest($3::uuid[]))`,
    [spaceId, tags, except],
  );
  return rows;
}

/** A farm's existing records of one kind, unredacted. Pass them through `revealTo` before they leave. */
export async function recordsOf<E extends Entity>(db: Queryable, farmId: string, entity: E): Promise<RecordOf<E>[]> {
  const { rows } = await db.query<{ data: RecordOf<E> }>(
    'SELECT data FROM records WHERE space_id = $1 AND entity = $2 AND NOT deleted ORDER BY stamp',
    [farmId, entity],
  );
  return rows.map((row) => row.data);
}

/** Stores what a ledger has written so far and advances the space's clock, in one statement. */
export async function saveRows(tx: Queryable, spaceId: string, ledger: Ledger) {
  const rows = ledger.takeUnsaved();
  if (!rows.length) return;
  const jobs = rows.map((row) => (row.deleted ? undefined : ledger.find('job', row.record.id)));
  await tx.query(
    `WITH clock AS (UPDATE spaces SET clock = $2 WHERE id = $1)
     INSERT INTO records (space_id, id, entity, stamp, deleted, tags, data, chain_id, open)
     SELECT $1, id, entity, stamp, deleted, string_to_array(tags, ' '), data::json, chain_id, open
     FROM unnest($3::uuid[], $4::text[], $5::bigint[], $6::boolean[], $7::text[], string_to_array($8, E'\\n'),
                 $9::uuid[], $10::boolean[]) AS r (id, entity, stamp, deleted, tags, data, chain_id, open)
     ON CONFLICT (id, space_id) DO UPDATE
     SET stamp = excluded.stamp, deleted = excluded.deleted, tags = excluded.tags, data = excluded.data,
         chain_id = excluded.chain_id, open = excluded.open`,
    [
      spaceId,
      ledger.clock,
      rows.map((row) => row.record.id),
      rows.map((row) => row.entity),
      rows.map((row) => parseStamp(row.record.updatedAt)),
      rows.map((row) => row.deleted),
      rows.map((row) => [...row.tags, ...fileKeysOf(row.entity, row.record).map(fileTag)].join(' ')),
      rows.map((row) => row.json).join('\n'),
      jobs.map((job) => job?.chainId),
      jobs.map((job) => !!job && isOpen(job)),
    ],
  );
}

/** Stores the rest of what a ledger wrote, and tells the space's devices. */
export async function saveLedger(tx: Queryable, spaceId: string, ledger: Ledger) {
  await saveRows(tx, spaceId, ledger);
  if (ledger.written.size) await announce(tx, { farmId: spaceId });
}
