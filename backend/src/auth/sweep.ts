import type { Queryable } from '../database/pool';

/** Codes and invitations stay a while after they expire, so that people can be told what became of them. */
export async function sweepExpired(db: Queryable) {
  await db.query('DELETE FROM sessions WHERE refresh_expires_at < now()');
  await db.query('DELETE FROM throttles WHERE expires_at < now()');
  await db.query(`DELETE FROM mail_codes WHERE expires_at < now() - interval '1 day'`);
  await db.query(`DELETE FROM invitations WHERE expires_at < now() - interval '30 days'`);
}
