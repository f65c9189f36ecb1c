import { createHash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import { inTransaction, type Queryable } from '../database/pool';
import type { MachinePlatform, PlatformTokens } from './platform';
import { problems } from './problems';
import { openTokens, sealTokens } from './token-box';

const RENEW_AHEAD_MS = 60_000;
/** The longest that one piece of work with an account may take, retries included. */
export const WORK_SECONDS = 240;

const hashOf = (state: string) => createHash('sha256').update(state).digest();

/** Each farm's link to an account on the platform. */
export class Links {
  private readonly closing = new AbortController();

  constructor(
    private readonly pool: pg.Pool,
    readonly platform: MachinePlatform,
    private readonly key: Buffer,
  ) {}

  /** The address at which a member signs in to the platform. Its state works once, for ten minutes. */
  async begin(farmId: string, userId: string): Promise<string> {
    const state = randomBytes(32).toString('base64url');
    await this.pool.query(
      `WITH lapsed AS (DELETE FROM machinery_link_requests WHERE expires_at < now())
       INSERT INTO machinery_link_requests (state_hash, farm_id, user_id, expires_at)
       VALUES ($1, $2, $3, now() + interval '10 minutes')`,
      [hashOf(state), farmId, userId],
    );
    return this.platform.signInUrl(state);
  }

  /** Gives the farm that is now linked, or null if the state is not a live one or the user declined. */
  async finish(state: string, code: string | undefined): Promise<string | null> {
    const {
      rows: [request],
    } = await this.pool.query<{ farmId: string; userId: string }>(
      `DELETE FROM machinery_link_requests WHERE state_hash = $1 AND expires_at > now()
       RETURNING farm_id AS "farmId", user_id AS "userId"`,
      [hashOf(state)],
    );
    if (!request || !code) return null;
    const { farmId, userId } = request;
    await this.pool.query(
      `INSERT INTO machinery_links (farm_id, linked_by, tokens) VALUES ($1, $2, $3)
       ON CONFLICT (farm_id) DO UPDATE SET linked_by = excluded.linked_by, tokens = excluded.tokens`,
      [farmId, userId, sealTokens(this.key, farmId, await this.platform.redeem(code))],
    );
    return farmId;
  }

  async remove(farmId: string) {
    await this.pool.query('DELETE FROM machinery_links WHERE farm_id = $1', [farmId]);
  }

  /** The farm's account, for one piece of work. Its calls are refused if the farm has none. */
  account(farmId: string) {
    const signal = AbortSignal.any([this.closing.signal, AbortSignal.timeout(WORK_SECONDS * 1000)]);
    return this.platform.account((refused) => this.accessToken(farmId, refused), signal);
  }

  /** Cuts short the work under way, so that the server can stop. */
  close() {
    this.closing.abort();
  }

  private async accessToken(farmId: string, refused: string | undefined): Promise<string> {
    const usable = ({ accessToken, expiresAt }: PlatformTokens) =>
      accessToken !== refused && expiresAt > Date.now() + RENEW_AHEAD_MS;
    const stored = await this.tokensOf(this.pool, farmId);
    if (usable(stored)) return stored.accessToken;

    // A refresh token may work only once, so one process at a time uses it.
    return inTransaction(this.pool, async (tx) => {
      await tx.query('SELECT FROM machinery_links WHERE farm_id = $1 FOR UPDATE', [farmId]);
      const latest = await this.tokensOf(tx, farmId);
      if (usable(latest)) return latest.accessToken;
      const renewed = await this.platform.refresh(latest.refreshToken);
      const sealed = sealTokens(this.key, farmId, renewed);
      await tx.query('UPDATE machinery_links SET tokens = $2 WHERE farm_id = $1', [farmId, sealed]);
      return renewed.accessToken;
    });
  }

  private async tokensOf(db: Queryable, farmId: string) {
    const { rows } = await db.query<{ tokens: Buffer }>('SELECT tokens FROM machinery_links WHERE farm_id = $1', [
      farmId,
    ]);
    if (!rows[0]) throw problems.unlinked();
    const tokens = openTokens(this.key, farmId, rows[0].tokens);
    if (!tokens) throw problems.lapsed();
    return tokens;
  }
}
