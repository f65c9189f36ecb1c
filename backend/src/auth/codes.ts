import { randomInt, timingSafeEqual } from 'node:crypto';
import type pg from 'pg';
import { CODE_DIGITS, CODE_MINUTES, normaliseCode, normaliseEmail } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';
import { findLogin } from '../accounts/repository';
import { inTransaction, type Queryable } from '../database/pool';
import { lettersIn } from '../mail/letters';
import { queueMail } from '../mail/queue';
import { digest, newToken } from './sessions';
import { allowances, spend } from './throttle';

const MAX_GUESSES = 5;
const CODE_LIFE = `${CODE_MINUTES} minutes`;

type Purpose = 'signUp' | 'reset';

const codeExpired = () => new Refusal('code_expired', 'This code has expired. Ask for a new one.');
const codeUsed = () => new Refusal('code_used', 'This code has already been used. Sign in, or ask for a new one.');

/**
 * Mails a code, and gives the ticket that must come back with it. An address that cannot use the code
 * is told why instead, by the same steps, so no reply shows whether it has an account.
 */
export async function mailCode(pool: pg.Pool, purpose: Purpose, asked: { email: string; locale?: string }, ip: string) {
  const email = normaliseEmail(asked.email);
  await spend(pool, allowances.codesFromCallerTo(email, ip));
  await spend(pool, allowances.codesFromCaller(ip));
  await spend(pool, allowances.codesTo(email));

  const ticket = newToken();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const user = (await findLogin(pool, email))?.user;
  const letters = lettersIn(user?.locale ?? asked.locale);
  const usable = purpose === (user ? 'reset' : 'signUp');
  const whyNot = user ? letters.alreadyRegistered : letters.notRegistered;

  await inTransaction(pool, async (tx) => {
    await tx.query(
      `INSERT INTO mail_codes (ticket_hash, purpose, email, code_hash, expires_at)
       VALUES ($1, $2, $3, $4, now() + $5::interval)`,
      [digest(ticket), purpose, email, digest(ticket + (usable ? code : newToken())), CODE_LIFE],
    );
    await queueMail(tx, email, usable ? letters[purpose](code) : whyNot, CODE_LIFE);
  });
  return { ticket };
}

interface Answer {
  ticket: string;
  code: string;
}

/** Counts the guess before looking at it, and outside any transaction, so that a refusal cannot undo the count. */
async function checkGuess(db: Queryable, purpose: Purpose, { ticket, code }: Answer) {
  const {
    rows: [row],
  } = await db.query<{ email: string; codeHash: Buffer; guesses: number; expired: boolean }>(
    `UPDATE mail_codes SET guesses = guesses + 1 WHERE ticket_hash = $1 AND purpose = $2
     RETURNING email, code_hash AS "codeHash", guesses, expires_at <= now() AS expired`,
    [digest(ticket), purpose],
  );
  if (!row) throw codeExpired();
  const { email } = row;
  const spentHash = digest(email + code);
  const spent = await db.query('SELECT FROM mail_codes WHERE email = $1 AND spent_hash = $2', [email, spentHash]);

  if (row.guesses > MAX_GUESSES) throw new Refusal('code_locked', 'Too many wrong codes. Ask for a new one.');
  if (spent.rowCount) throw codeUsed();
  if (row.expired) throw codeExpired();
  if (!timingSafeEqual(row.codeHash, digest(ticket + code)))
    throw new Refusal('code_wrong', 'This code is wrong. Use the one in the newest mail.');
  return { email, spentHash };
}

/** Spends a code and runs `work` for the address that it proves, both or neither. */
export async function redeemCode<T>(
  pool: pg.Pool,
  purpose: Purpose,
  { ticket, code }: Answer,
  work: (tx: Queryable, email: string) => Promise<T | undefined>,
): Promise<T> {
  const { email, spentHash } = await checkGuess(pool, purpose, { ticket, code: normaliseCode(code) });
  return inTransaction(pool, async (tx) => {
    // Two devices may each hold a good code for one address.
    await tx.query(`SELECT pg_advisory_xact_lock(hashtext('mail_codes'), hashtext($1))`, [email]);
    const { rowCount } = await tx.query(
      'UPDATE mail_codes SET spent_hash = $2 WHERE ticket_hash = $1 AND spent_hash IS NULL',
      [digest(ticket), spentHash],
    );
    if (!rowCount) throw codeUsed();
    const result = await work(tx, email);
    if (!result) throw codeExpired();
    return result;
  });
}
