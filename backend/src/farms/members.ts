import { actorOf, type User } from '../../../domain/account';
import type { Role } from '../../../domain/permissions';
import { userJson } from '../accounts/repository';
import { onlyRow, type Queryable } from '../database/pool';
import { announce } from '../live/announce';
import { lockCatalogues, refreshCatalogues } from '../sync/catalogues';
import { writeAsServer } from '../sync/server-writes';

/** A farm's people, longest-standing first. */
export async function membersOf(db: Queryable, farmId: string) {
  const { rows } = await db.query<{ user: User; role: Role }>(
    `SELECT ${userJson} AS user, m.role FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.farm_id = $1 ORDER BY m.created_at`,
    [farmId],
  );
  return rows;
}

export async function farmsOf(db: Queryable, userId: string) {
  const { rows } = await db.query<{ farmId: string; role: Role }>(
    'SELECT farm_id AS "farmId", role FROM memberships WHERE user_id = $1',
    [userId],
  );
  return rows;
}

/** Has every member's devices fetch their account again, which holds the farm's details. */
export async function announceToMembers(db: Queryable, farmId: string) {
  for (const { user } of await membersOf(db, farmId)) await announce(db, { userId: user.id });
}

/** Adds a user to a farm or changes their role. Call it inside a transaction. */
export async function setMember(tx: Queryable, farmId: string, user: User, role: Role) {
  await lockCatalogues(tx);
  const { id } = onlyRow(
    await tx.query<{ id: string }>(
      `INSERT INTO memberships (farm_id, user_id, role) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, farm_id) DO UPDATE SET role = excluded.role RETURNING id`,
      [farmId, user.id, role],
    ),
  );
  const member = { userId: user.id, displayName: user.displayName, email: user.email, phone: user.phone ?? '', role };
  await writeAsServer(tx, { farmId, entity: 'member', id, actor: actorOf(user, role) }, () => member);
  await refreshCatalogues(tx, farmId);
  await announce(tx, { userId: user.id });
}

/** Call it under the catalogues' lock, and `settleFarm` after it. */
export async function removeMember(tx: Queryable, farmId: string, user: User) {
  const { id, role } = onlyRow(
    await tx.query<{ id: string; role: Role }>(
      'DELETE FROM memberships WHERE farm_id = $1 AND user_id = $2 RETURNING id, role',
      [farmId, user.id],
    ),
  );
  const target = { farmId, entity: 'member' as const, id, actor: actorOf(user, role) };
  // A deleted record keeps its last content, which should not include how to reach the person.
  await writeAsServer(tx, target, (member) => (member ? { ...member, email: '', phone: '' } : null));
  await writeAsServer(tx, target, () => null);
  await announce(tx, { userId: user.id });
}
