import type { User } from '../../../domain/account';
import type { UserDetails } from '../../../domain/account-input';
import { onlyRow, type Queryable } from '../database/pool';
import { eraseFarm, eraseUnusedMedia } from '../farms/erase';
import { farmsOf, membersOf, removeMember, setMember } from '../farms/members';
import { settleFarm } from '../farms/ownership';
import { announce } from '../live/announce';
import { settleOrganisation } from '../organisations/service';
import { userJson } from './repository';

export async function changeDetails(tx: Queryable, before: User, change: Partial<UserDetails>): Promise<User> {
  const { user } = onlyRow(
    await tx.query<{ user: User }>(
      `UPDATE users u SET display_name = coalesce($2, display_name), phone = coalesce($3, phone),
         unit_system = coalesce($4, unit_system), locale = coalesce($5, locale)
       WHERE id = $1 RETURNING ${userJson} AS user`,
      [before.id, change.displayName?.trim(), change.phone?.trim(), change.unitSystem, change.locale],
    ),
  );
  if (user.displayName !== before.displayName || user.phone !== before.phone) {
    for (const { farmId, role } of await farmsOf(tx, user.id)) await setMember(tx, farmId, user, role);
  }
  await announce(tx, { userId: user.id });
  return user;
}

/**
 * Records on shared farms stay, under the name that they were written with. A farm with no other
 * member goes with the account. Gives the contents of the files that went too.
 */
export async function deleteAccount(tx: Queryable, user: User): Promise<string[]> {
  // These go first, so that they do not keep a shared farm from inheriting the catalogue itself.
  for (const { farmId } of await farmsOf(tx, user.id)) {
    if ((await membersOf(tx, farmId)).length === 1) await eraseFarm(tx, farmId);
  }
  for (const { farmId } of await farmsOf(tx, user.id)) {
    await removeMember(tx, farmId, user);
    await settleFarm(tx, farmId, user.id);
  }
  await tx.query('DELETE FROM users WHERE id = $1', [user.id]);
  await tx.query('DELETE FROM mail_codes WHERE email = $1', [user.email]);
  await settleOrganisation(tx, user.orgId);
  await announce(tx, { userId: user.id });
  return eraseUnusedMedia(tx);
}
