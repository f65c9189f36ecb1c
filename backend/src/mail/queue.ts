import type { Queryable } from '../database/pool';
import type { Letter } from './letters';

/** Longer than one delivery can take. Mail claimed by a process that then died is tried again after this. */
const CLAIM = '3 minutes';
const LONGEST_WAIT_SECONDS = 300;

export interface QueuedMail extends Letter {
  id: string;
  recipient: string;
  attempts: number;
}

/** `life` is a PostgreSQL interval, after which the mail is no longer worth sending. */
export async function queueMail(db: Queryable, recipient: string, { subject, body }: Letter, life: string) {
  await db.query(
    'INSERT INTO mail_queue (recipient, subject, body, expires_at) VALUES ($1, $2, $3, now() + $4::interval)',
    [recipient, subject, body, life],
  );
}

/** Drops what has expired, and takes the next mail that is due away from every other process. */
export async function claimMail(db: Queryable): Promise<QueuedMail | undefined> {
  const { rows } = await db.query<QueuedMail>(
    `WITH expired AS (DELETE FROM mail_queue WHERE expires_at <= now())
     UPDATE mail_queue SET attempts = attempts + 1, due_at = now() + $1::interval
     WHERE id = (SELECT id FROM mail_queue WHERE due_at <= now() AND expires_at > now()
                 ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
     RETURNING id, recipient, subject, body, attempts`,
    [CLAIM],
  );
  return rows[0];
}

export async function dropMail(db: Queryable, { id }: QueuedMail) {
  await db.query('DELETE FROM mail_queue WHERE id = $1', [id]);
}

export async function postponeMail(db: Queryable, { id, attempts }: QueuedMail) {
  await db.query('UPDATE mail_queue SET due_at = now() + make_interval(secs => $2) WHERE id = $1', [
    id,
    Math.min(2 ** (attempts - 1), LONGEST_WAIT_SECONDS),
  ]);
}
