import { nextTick } from '../../../domain/sync/stamp';
import type { Queryable } from '../database/pool';
import { announce } from '../live/announce';
import { lockSpace } from './repository';

/**
 * Taken, before any farm's lock, by every transaction that changes a catalogue or who sees one.
 * Only these lock several farms, so running them one at a time rules out deadlocks and missed copies.
 */
export async function lockCatalogues(tx: Queryable) {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('catalogues'))`);
}

/** Brings a farm's copies of products and templates in line with the catalogues that it now sees. */
export async function refreshCatalogues(tx: Queryable, farmId: string, onlyIds: string[] | null = null) {
  const start = nextTick((await lockSpace(tx, farmId)).clock);
  const { rowCount } = await tx.query(
    `WITH seen AS (
       SELECT r.* FROM records r JOIN farm_catalogues c ON c.org_id = r.space_id
       WHERE c.farm_id = $1 AND ($3::uuid[] IS NULL OR r.id = ANY($3))
     ), held AS (
       SELECT * FROM records WHERE space_id = $1 AND copied_from IS NOT NULL AND ($3 IS NULL OR id = ANY($3))
     ), due AS (
       SELECT id, s.entity, s.deleted, s.space_id AS source, s.tags, s.data FROM seen s LEFT JOIN held h USING (id)
       WHERE (s.deleted, s.data::text) IS DISTINCT FROM (h.deleted, h.data::text)
       UNION ALL
       SELECT id, entity, true, copied_from, tags, data FROM held WHERE NOT deleted AND id NOT IN (SELECT id FROM seen)
     )
     INSERT INTO records (space_id, stamp, id, entity, deleted, copied_from, tags, data)
     SELECT $1, $2::bigint + row_number() OVER (), * FROM due
     ON CONFLICT (id, space_id) DO UPDATE SET stamp = excluded.stamp, deleted = excluded.deleted,
       copied_from = excluded.copied_from, tags = excluded.tags, data = excluded.data`,
    [farmId, start, onlyIds],
  );
  if (!rowCount) return;
  await tx.query('UPDATE spaces SET clock = $2 WHERE id = $1', [farmId, start + rowCount]);
  await announce(tx, { farmId });
}

/** Copies changed catalogue records to every farm that sees their organisation. */
export async function spreadCatalogue(tx: Queryable, orgId: string, ids: string[]) {
  const { rows } = await tx.query<{ farm_id: string }>('SELECT farm_id FROM farm_catalogues WHERE org_id = $1', [
    orgId,
  ]);
  for (const row of rows) await refreshCatalogues(tx, row.farm_id, ids);
}
