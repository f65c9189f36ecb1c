import { normalizeIP } from '@fastify/rate-limit';
import { Refusal } from '../../../domain/refusal';
import type { Queryable } from '../database/pool';
import { digest } from './sessions';

/** At most `limit` events under `key` in a window. Counts are in PostgreSQL, so every process shares them. */
interface Allowance {
  key: string;
  limit: number;
  minutes: number;
}

// Counting per caller as well as per address keeps a stranger's attempts from shutting the owner out.
export const allowances = {
  wrongPasswords: (email, ip) => ({ key: `password ${email} ${normalizeIP(ip)}`, limit: 10, minutes: 15 }),
  codesFromCaller: (ip) => ({ key: `codes-from ${normalizeIP(ip)}`, limit: 200, minutes: 60 }),
  codesFromCallerTo: (email, ip) => ({ key: `codes ${email} ${normalizeIP(ip)}`, limit: 8, minutes: 60 }),
  codesTo: (email) => ({ key: `codes-to ${email}`, limit: 40, minutes: 60 }),
  invitationsFrom: (userId) => ({ key: `invitations ${userId}`, limit: 120, minutes: 60 }),
} satisfies Record<string, (...parts: string[]) => Allowance>;

const minutesLeft = 'ceil(extract(epoch FROM expires_at - now()) / 60)::integer AS minutes';

type Tally = { count: number; minutes: number };

const throttled = ({ minutes }: Tally) =>
  new Refusal('throttled', `Too many attempts. Try again in ${minutes} min.`, { minutes }, 429);

/** Counts one event, and refuses it if it is over the limit. */
export async function spend(db: Queryable, { key, limit, minutes }: Allowance) {
  const {
    rows: [tally],
  } = await db.query<Tally>(
    `INSERT INTO throttles AS t (key, count, expires_at) VALUES ($1, 1, now() + make_interval(mins => $2))
     ON CONFLICT (key) DO UPDATE
     SET count = CASE WHEN t.expires_at > now() THEN t.count + 1 ELSE 1 END,
         expires_at = CASE WHEN t.expires_at > now() THEN t.expires_at ELSE excluded.expires_at END
     RETURNING count, ${minutesLeft}`,
    [digest(key), minutes],
  );
  if (tally && tally.count > limit) throw throttled(tally);
}

/** Refuses if the allowance is used up, without counting anything. */
export async function requireLeft(db: Queryable, { key, limit }: Allowance) {
  const {
    rows: [tally],
  } = await db.query<Tally>(`SELECT count, ${minutesLeft} FROM throttles WHERE key = $1 AND expires_at > now()`, [
    digest(key),
  ]);
  if (tally && tally.count >= limit) throw throttled(tally);
}

export async function renew(db: Queryable, { key }: Allowance) {
  await db.query('DELETE FROM throttles WHERE key = $1', [digest(key)]);
}
