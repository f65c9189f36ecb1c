import type { Queryable } from '../database/pool';

export const LIVE_CHANNEL = 'fieldfare_live';

/** A farm's records changed, or a user's sessions or list of farms did. */
export type Announcement = { farmId: string } | { userId: string };

/** Reaches every backend process. Inside a transaction, it is sent on commit. */
export async function announce(db: Queryable, announcement: Announcement) {
  await db.query('SELECT pg_notify($1, $2)', [LIVE_CHANNEL, JSON.stringify(announcement)]);
}
