import type { ControllerFile } from '../../../domain/records';
import type { Transfer } from '../../../domain/records/controller-file';
import { onlyRow, type Queryable } from '../database/pool';
import { writeAsServer } from '../sync/server-writes';
import type { Progress } from './platform';

/** One version of a controller file's contents, and who is sending it. */
export interface Subject {
  farmId: string;
  fileId: string;
  contentKey: string;
  senderId: string;
}

export const contentKeyOf = (file: ControllerFile) => file.mapKey ?? file.fileKey;

/** A controller file on one of the user's farms. */
export async function findControllerFile(db: Queryable, userId: string, fileId: string) {
  const { rows } = await db.query<{ farmId: string; file: ControllerFile; jobStatus: string | null }>(
    `SELECT f.space_id AS "farmId", f.data AS file, j.data->>'status' AS "jobStatus"
     FROM records f JOIN memberships m ON m.farm_id = f.space_id AND m.user_id = $1
     JOIN records j ON j.space_id = f.space_id AND j.id = (f.data->>'jobId')::uuid AND NOT j.deleted
     WHERE f.id = $2 AND f.entity = 'controllerFile' AND NOT f.deleted`,
    [userId, fileId],
  );
  return rows[0];
}

/** Changes the transfer shown on a file's record, unless the file has gone or has other contents by now. */
export function showTransfer(
  tx: Queryable,
  { farmId, fileId, contentKey, senderId }: Subject,
  change: (shown: Transfer | null) => Transfer | null,
) {
  // An existing record keeps its author, so only the actor's id is written.
  const actor = { userId: senderId, name: '', orgId: '', role: 'staff' } as const;
  return writeAsServer(tx, { farmId, entity: 'controllerFile', id: fileId, actor }, (file) => {
    if (!file || contentKeyOf(file) !== contentKey) return file ?? null;
    const transfer = change(file.transfer);
    return { ...file, transfer, sentToMachineAt: transfer && transfer.status !== 'failed' ? transfer.at : null };
  });
}

export interface Upload {
  id: string;
  attempts: number;
  remoteId: string | null;
  uploaded: boolean;
}

/** Takes the sole right to work on an upload for a while. Undefined if another send has it. */
export async function claimUpload(db: Queryable, subject: Subject, organisationId: string, seconds: number) {
  const { rows } = await db.query<Upload>(
    `INSERT INTO machine_uploads AS u (farm_id, file_id, content_key, organisation_id, claimed_until, sender_id)
     VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5), $6)
     ON CONFLICT (farm_id, file_id, content_key, organisation_id)
     DO UPDATE SET claimed_until = excluded.claimed_until, sender_id = $6, attempts = u.attempts + 1
     WHERE u.claimed_until < now()
     RETURNING id, attempts, remote_id AS "remoteId", uploaded`,
    [subject.farmId, subject.fileId, subject.contentKey, organisationId, seconds, subject.senderId],
  );
  return rows[0];
}

export const saveUpload = (db: Queryable, id: string, remoteId: string, uploaded: boolean) =>
  db.query('UPDATE machine_uploads SET remote_id = $2, uploaded = $3 WHERE id = $1', [id, remoteId, uploaded]);

export const releaseUpload = (db: Queryable, id: string) =>
  db.query(`UPDATE machine_uploads SET claimed_until = '-infinity' WHERE id = $1`, [id]);

interface TransferRow {
  progress: Progress | null;
  sentAt: Date;
}

/** Notes that a transfer is about to be asked for, and gives what was known of it before. */
export async function noteTransfer(db: Queryable, uploadId: string, machineId: string) {
  const { rows } = await db.query<TransferRow>(
    `WITH noted AS (INSERT INTO machine_transfers (upload_id, machine_id) VALUES ($1, $2) ON CONFLICT DO NOTHING)
     SELECT progress, sent_at AS "sentAt" FROM machine_transfers WHERE upload_id = $1 AND machine_id = $2`,
    [uploadId, machineId],
  );
  return rows[0];
}

export const saveTransfer = async (db: Queryable, uploadId: string, machineId: string, remoteId: string) =>
  onlyRow(
    await db.query<TransferRow>(
      `UPDATE machine_transfers SET remote_id = $3, progress = 'sent', sent_at = now(), next_check_at = now()
       WHERE upload_id = $1 AND machine_id = $2 RETURNING progress, sent_at AS "sentAt"`,
      [uploadId, machineId, remoteId],
    ),
  );

export type FollowedTransfer = Subject & { uploadId: string; machineId: string; remoteId: string };

/** Takes the transfers that are due a check. Checks thin out with age, and end after 30 days. */
export async function takeDueTransfers(db: Queryable) {
  const { rows } = await db.query<FollowedTransfer>(
    `UPDATE machine_transfers t
     SET next_check_at = CASE WHEN sent_at > now() - interval '30 days' THEN now() + (now() - sent_at) / 10 END
     FROM machine_uploads u WHERE u.id = t.upload_id AND t.next_check_at < now() AND u.claimed_until < now()
     RETURNING u.farm_id AS "farmId", u.file_id AS "fileId", u.content_key AS "contentKey", u.sender_id AS "senderId",
               u.id AS "uploadId", t.machine_id AS "machineId", t.remote_id AS "remoteId"`,
  );
  return rows;
}

export const endTransfer = (db: Queryable, { uploadId, remoteId }: FollowedTransfer, progress: Progress) =>
  db.query('UPDATE machine_transfers SET progress = $3, next_check_at = NULL WHERE upload_id = $1 AND remote_id = $2', [
    uploadId,
    remoteId,
    progress,
  ]);
