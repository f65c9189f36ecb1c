import type pg from 'pg';
import type { User } from '../../../domain/account';
import { signedOut } from '../auth/guard';
import { inTransaction, type Queryable } from '../database/pool';
import { lockCatalogues } from '../sync/catalogues';
import { findUser } from './repository';

/**
 * Runs a change to who belongs where. These run one at a time, so what `work` checks still holds when
 * it commits. It is given the user as they stand once it is their turn.
 */
export const inTurn = <T>(pool: pg.Pool, { id }: User, work: (tx: Queryable, user: User) => Promise<T>) =>
  inTransaction(pool, async (tx) => {
    await lockCatalogues(tx);
    const user = await findUser(tx, id);
    if (!user) throw signedOut();
    return work(tx, user);
  });
