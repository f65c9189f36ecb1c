import type { Queryable } from '../database/pool';
import { importExpired, KEEP_HOURS } from './spool';

/** An import is known only to the person who began it. */
export interface LayerImport {
  importId: string;
  farmId: string;
  userId: string;
}

export async function insertImport(db: Queryable, { importId, farmId, userId }: LayerImport) {
  await db.query('INSERT INTO layer_imports (id, farm_id, user_id) VALUES ($1, $2, $3)', [importId, farmId, userId]);
}

export async function requireImport(db: Queryable, { importId, farmId, userId }: LayerImport) {
  const { rows } = await db.query<{ percentDone: number }>(
    'SELECT percent_done AS "percentDone" FROM layer_imports WHERE id = $1 AND farm_id = $2 AND user_id = $3',
    [importId, farmId, userId],
  );
  if (!rows[0]) throw importExpired();
  return rows[0];
}

export async function setProgress(db: Queryable, importId: string, percentDone: number) {
  await db.query('UPDATE layer_imports SET percent_done = $2 WHERE id = $1', [importId, percentDone]);
}

export async function deleteOldImports(db: Queryable) {
  await db.query('DELETE FROM layer_imports WHERE created_at < now() - make_interval(hours => $1)', [KEEP_HOURS]);
}
