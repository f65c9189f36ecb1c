import { randomUUID } from 'node:crypto';
import type { Account, User } from '../../../domain/account';
import { normaliseEmail } from '../../../domain/account-input';
import { formatStamp } from '../../../domain/sync/stamp';
import { onlyRow, type Queryable } from '../database/pool';
import { farmJson } from '../farms/repository';
import { invitationList } from '../invitations/repository';

/** The `users` row aliased `u`, in the shape of a User. */
export const userJson = `json_build_object('id', u.id, 'orgId', u.org_id, 'displayName', u.display_name,
  'email', u.email, 'authSubject', u.id, 'phone', u.phone, 'unitSystem', u.unit_system, 'locale', u.locale)`;

export async function insertOrganisation(db: Queryable, name: string): Promise<string> {
  const id = randomUUID();
  await db.query(
    'WITH space AS (INSERT INTO spaces (id) VALUES ($1)) INSERT INTO organisations (id, name) VALUES ($1, $2)',
    [id, name],
  );
  return id;
}

export async function insertUser(db: Queryable, user: Omit<User, 'id'>, passwordHash: string): Promise<User> {
  const result = await db.query<{ user: User }>(
    `INSERT INTO users AS u (org_id, email, display_name, unit_system, locale, password_hash, org_admin)
     VALUES ($1, $2, $3, $4, $5, $6, NOT EXISTS (SELECT FROM users WHERE org_id = $1)) RETURNING ${userJson} AS user`,
    [user.orgId, normaliseEmail(user.email), user.displayName, user.unitSystem, user.locale, passwordHash],
  );
  return onlyRow(result).user;
}

export async function findLogin(db: Queryable, email: string) {
  const { rows } = await db.query<{ user: User; passwordHash: string }>(
    `SELECT ${userJson} AS user, password_hash AS "passwordHash" FROM users u WHERE email = $1`,
    [normaliseEmail(email)],
  );
  return rows[0];
}

export async function findUser(db: Queryable, id: string) {
  const { rows } = await db.query<{ user: User }>(`SELECT ${userJson} AS user FROM users u WHERE id = $1`, [id]);
  return rows[0]?.user;
}

type MembershipRow = Omit<Account['memberships'][number], 'cursor'> & { clock: number };

export async function loadAccount(db: Queryable, user: User): Promise<Account> {
  const { epoch, invitations, memberships } = onlyRow(
    await db.query<Pick<Account, 'epoch' | 'invitations'> & { memberships: MembershipRow[] }>({
      name: 'load-account',
      text: `SELECT epoch, ${invitationList('i.email = $2 AND i.expires_at > now()')} AS invitations, (
               SELECT coalesce(json_agg(json_build_object('id', m.id, 'farmId', f.id, 'role', m.role,
                        'farm', ${farmJson}, 'clock', s.clock) ORDER BY f.name), '[]')
               FROM memberships m JOIN farms f ON f.id = m.farm_id JOIN spaces s ON s.id = f.id
               WHERE m.user_id = $1) AS memberships
             FROM server_state`,
      values: [user.id, user.email],
    }),
  );
  return {
    user,
    epoch,
    invitations,
    memberships: memberships.map(({ clock, ...membership }) => ({ ...membership, cursor: formatStamp(clock) })),
  };
}
