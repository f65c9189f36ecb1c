import { inChunks } from '../../../domain/lists';
import type { Actor } from '../../../domain/permissions';
import type { Entity, RecordOf } from '../../../domain/records';
import type { RecordMeta } from '../../../domain/records/parts';
import { revealTo } from '../../../domain/rules';
import { onlyRow, type Queryable } from '../database/pool';
import { rowsById } from '../sync/repository';

const BATCH = 500;

type RecordReader = <E extends Entity>(entity: E) => AsyncIterable<RecordOf<E>[]>;

/**
 * Reads a farm's records in batches, as one member may see them. The ids are listed first, so edits
 * made meanwhile neither drop nor repeat a record, and a slow download holds no database connection.
 */
export async function openRecords(db: Queryable, farmId: string, viewer: Actor): Promise<RecordReader> {
  const { rows } = await db.query<{ entity: Entity; id: string }>(
    'SELECT entity, id FROM records WHERE space_id = $1 AND NOT deleted ORDER BY stamp',
    [farmId],
  );
  return async function* <E extends Entity>(entity: E) {
    const ids = rows.filter((row) => row.entity === entity).map((row) => row.id);
    for (const some of inChunks(ids, BATCH)) {
      const batch = await rowsById(db, farmId, some);
      const records = batch.filter(({ deleted }) => !deleted).map(({ record }) => record as RecordMeta as RecordOf<E>);
      yield records.map((record) => revealTo(viewer, entity, record)).filter((record) => record !== null);
    }
  };
}

interface StoredFile {
  fileKey: string;
  name: string;
  mimeType: string;
  size: number;
  sha256: string;
}

/** The files behind some keys. Only a catalogue's files may have been uploaded to another farm. */
export async function findFiles(db: Queryable, farmId: string, ownKeys: string[], catalogueKeys: string[]) {
  const { rows } = await db.query<StoredFile>(
    `SELECT file_key AS "fileKey", name, mime_type AS "mimeType", size::float8, sha256 FROM media
     WHERE (file_key = ANY($2) AND farm_id = $1) OR file_key = ANY($3)`,
    [farmId, ownKeys, catalogueKeys],
  );
  return rows;
}

export async function mediaBytesOf(db: Queryable, farmId: string): Promise<number> {
  const sum = 'SELECT coalesce(sum(size), 0)::float8 AS bytes FROM media WHERE farm_id = $1';
  return onlyRow(await db.query<{ bytes: number }>(sum, [farmId])).bytes;
}
