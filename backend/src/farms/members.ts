import { actorOf, type User } from '../../../domain/account';
import type { Role } from '../../../domain/permissions';
import { onlyRow, type Queryable } from '../database/pool';
import { announce } from '../live/announce';
import { lockCatalogues, refreshCatalogues } from '../sync/catalogues';
import { writeAsServer } from '../sync/server-writes';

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
  const member = { userId: user.id, displayName: user.displayName, email: user.email, role };
  await writeAsServer(tx, { farmId, entity: 'member', id, actor: actorOf(user, role) }, () => member);
  await refreshCatalogues(tx, farmId);
  await announce(tx, { userId: user.id });
}
