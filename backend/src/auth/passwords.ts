import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import type { User } from '../../../domain/account';
import { normaliseEmail } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';
import { findLogin } from '../accounts/repository';
import type { Queryable } from '../database/pool';
import { lettersIn } from '../mail/letters';
import { queueMail } from '../mail/queue';
import { closeSessions } from './sessions';
import { allowances, requireLeft, spend } from './throttle';

let decoy: Promise<string> | undefined;

/** An unknown address is checked against this, so it takes as long to refuse as a wrong password. */
export const decoyHash = () => (decoy ??= argon2.hash(randomUUID()));

/** The user whom this address and password belong to, if any. */
export async function checkLogin(db: Queryable, email: string, password: string, ip: string) {
  const allowance = allowances.wrongPasswords(normaliseEmail(email), ip);
  await requireLeft(db, allowance);
  const login = await findLogin(db, email);
  const matches = await argon2.verify(login?.passwordHash ?? (await decoyHash()), password);
  // Guesses sent all at once pass the first check together, so a right one is checked again.
  await (matches ? requireLeft : spend)(db, allowance);
  return matches ? login?.user : undefined;
}

/** Asks a signed-in user for their password again. Not a 401, which would tell the app that its session is over. */
export async function requirePassword(db: Queryable, user: User, password: string, ip: string) {
  if (!(await checkLogin(db, user.email, password, ip)))
    throw new Refusal('wrong_password', 'This is not your current password.', undefined, 403);
}

/** Whoever knew the old password, or holds an unused code, loses their way in. */
export async function replacePassword(tx: Queryable, user: User, password: string, keptSessionId?: string) {
  await tx.query('UPDATE users SET password_hash = $2 WHERE id = $1', [user.id, await argon2.hash(password)]);
  await tx.query('UPDATE mail_codes SET expires_at = now() WHERE email = $1 AND expires_at > now()', [user.email]);
  await closeSessions(tx, user.id, keptSessionId);
  await queueMail(tx, user.email, lettersIn(user.locale).passwordChanged, '2 days');
}
