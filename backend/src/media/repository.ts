import { actorOf, type User } from '../../../domain/account';
import type { Role } from '../../../domain/permissions';
import { notFound, Refusal } from '../../../domain/refusal';
import { fileKeysOf, revealTo } from '../../../domain/rules';
import type { Row } from '../../../domain/sync/ledger';
import type { Queryable } from '../database/pool';
import { fileTag } from '../sync/repository';
import { plainName, plainType } from './labels';

export interface MediaFile {
  fileKey: string;
  farmId: string;
  uploaderId: string;
  name: string;
  mimeType: string;
  size: number;
  sha256: string;
}

const keyTaken = () => new Refusal('file_key_taken', 'Another file is already stored under this key.', undefined, 409);

/** Reserves, for a record's writer, the keys that it names and that hold no file yet. */
export async function claimFileKeys(tx: Queryable, userId: string, written: Iterable<Row>) {
  const fileKeys = [...written].flatMap(({ entity, record }) => fileKeysOf(entity, record));
  if (!fileKeys.length) return;
  await tx.query(
    `INSERT INTO file_claims (file_key, user_id)
     SELECT named, $2 FROM unnest($1::uuid[]) named WHERE NOT EXISTS (SELECT FROM media WHERE file_key = named)
     ORDER BY named ON CONFLICT DO NOTHING`,
    [fileKeys, userId],
  );
}

/** Refuses a key that someone else has reserved, or that holds other bytes. */
export async function requireKeyFree(db: Queryable, file: Pick<MediaFile, 'fileKey' | 'uploaderId' | 'sha256'>) {
  const { rowCount } = await db.query(
    `SELECT FROM media WHERE file_key = $1 AND sha256 <> $3
     UNION ALL
     SELECT FROM file_claims WHERE file_key = $1 AND user_id <> $2`,
    [file.fileKey, file.uploaderId, file.sha256],
  );
  if (rowCount) throw keyTaken();
}

/** Stores files' details under their keys. The same bytes again, from that person or on that farm, are a retry. */
export async function insertMedia(db: Queryable, ...files: MediaFile[]) {
  const plain = files.map((file) => ({ ...file, name: plainName(file.name), mimeType: plainType(file.mimeType) }));
  const columns = ['fileKey', 'farmId', 'uploaderId', 'name', 'mimeType', 'size', 'sha256'] as const;
  const { rowCount } = await db.query(
    `WITH met AS (DELETE FROM file_claims WHERE (file_key, user_id) IN (SELECT * FROM unnest($1::uuid[], $3::uuid[])))
     INSERT INTO media (file_key, farm_id, uploader_id, name, mime_type, size, sha256)
     SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::text[], $5::text[], $6::bigint[], $7::text[])
     ON CONFLICT (file_key) DO UPDATE SET size = media.size
     WHERE media.sha256 = excluded.sha256 AND (media.uploader_id = excluded.uploader_id OR media.farm_id = excluded.farm_id)`,
    columns.map((column) => plain.map((file) => file[column])),
  );
  if (rowCount !== files.length) throw keyTaken();
}

/** A file that the user may fetch: one named by a record they can see, or their own upload to a farm they are on. */
export async function requireMedia(db: Queryable, user: User, fileKey: string): Promise<MediaFile> {
  const {
    rows: [file],
  } = await db.query<MediaFile & { own: boolean }>(
    `SELECT file_key AS "fileKey", farm_id AS "farmId", uploader_id AS "uploaderId", name, mime_type AS "mimeType",
            size::float8, sha256,
            uploader_id = $2 AND EXISTS (SELECT FROM memberships m WHERE m.user_id = $2 AND m.farm_id = media.farm_id) AS own
     FROM media WHERE file_key = $1`,
    [fileKey, user.id],
  );
  if (!file) throw notFound();
  if (file.own) return file;
  const { rows: owners } = await db.query<Row & { role: Role }>(
    `SELECT r.entity, r.data AS record, m.role FROM records r JOIN memberships m ON m.farm_id = r.space_id
     WHERE m.user_id = $1 AND r.tags @> ARRAY[$2] AND NOT r.deleted AND (r.space_id = $3 OR r.copied_from IS NOT NULL)`,
    [user.id, fileTag(fileKey), file.farmId],
  );
  if (!owners.some(({ entity, record, role }) => revealTo(actorOf(user, role), entity, record))) throw notFound();
  return file;
}
