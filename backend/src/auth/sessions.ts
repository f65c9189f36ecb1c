import { createHash, randomBytes } from 'node:crypto';
import type { Tokens, User } from '../../../domain/account';
import { userJson } from '../accounts/repository';
import type { Queryable } from '../database/pool';
import { announce } from '../live/announce';

const ACCESS_LIFE = '1 hour';
/** Counted from the last refresh, and long enough for a phone that is used one season a year. */
const REFRESH_LIFE = '365 days';

export const digest = (token: string) => createHash('sha256').update(token).digest();

export const newToken = () => randomBytes(32).toString('base64url');

const newTokens = (): Tokens => ({ accessToken: newToken(), refreshToken: newToken() });

export async function openSession(db: Queryable, userId: string): Promise<Tokens> {
  const tokens = newTokens();
  await db.query(
    `INSERT INTO sessions (user_id, access_hash, refresh_hash, access_expires_at, refresh_expires_at)
     VALUES ($1, $2, $3, now() + $4::interval, now() + $5::interval)`,
    [userId, digest(tokens.accessToken), digest(tokens.refreshToken), ACCESS_LIFE, REFRESH_LIFE],
  );
  return tokens;
}

/**
 * Swaps a refresh token for a new pair. The token just spent works until the new pair is first
 * used, because on a weak signal the reply that carries the pair may never arrive.
 */
export async function rotateSession(db: Queryable, refreshToken: string): Promise<Tokens | undefined> {
  const tokens = newTokens();
  const { rowCount } = await db.query(
    `UPDATE sessions
     SET previous_refresh_hash = $1, access_hash = $2, refresh_hash = $3,
         access_expires_at = now() + $4::interval, refresh_expires_at = now() + $5::interval
     WHERE $1 IN (refresh_hash, previous_refresh_hash) AND refresh_expires_at > now()`,
    [digest(refreshToken), digest(tokens.accessToken), digest(tokens.refreshToken), ACCESS_LIFE, REFRESH_LIFE],
  );
  return rowCount ? tokens : undefined;
}

export async function findSession(db: Queryable, accessToken: string) {
  const accessHash = digest(accessToken);
  const {
    rows: [session],
  } = await db.query<{ id: string; user: User; firstUse: boolean }>({
    name: 'find-session',
    text: `SELECT s.id, ${userJson} AS user, s.previous_refresh_hash IS NOT NULL AS "firstUse"
           FROM sessions s JOIN users u ON u.id = s.user_id
           WHERE s.access_hash = $1 AND s.access_expires_at > now()`,
    values: [accessHash],
  });
  if (session?.firstUse)
    await db.query('UPDATE sessions SET previous_refresh_hash = NULL WHERE access_hash = $1', [accessHash]);
  return session;
}

export async function closeSession(db: Queryable, sessionId: string) {
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Signs a user out on every device, but for the session named in `keptId`. */
export async function closeSessions(db: Queryable, userId: string, keptId: string | null = null) {
  await db.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [userId, keptId]);
  await announce(db, { userId });
}
