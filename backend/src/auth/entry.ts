import Type from 'typebox';
import { Account, Tokens, type User } from '../../../domain/account';
import { loadAccount } from '../accounts/repository';
import type { Queryable } from '../database/pool';
import { openSession } from './sessions';

/** The reply of every route that signs a user in. */
export const Entry = Type.Object({ ...Tokens.properties, ...Account.properties });

export const grantEntry = async (db: Queryable, user: User) => ({
  ...(await openSession(db, user.id)),
  ...(await loadAccount(db, user)),
});
