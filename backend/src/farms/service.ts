import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { Value } from 'typebox/value';
import { actorOf, type Farm, type User } from '../../../domain/account';
import { dateIn } from '../../../domain/dates';
import { can, type Ability, type Role } from '../../../domain/permissions';
import { GeoPoint } from '../../../domain/records/parts';
import { notFound, Refusal } from '../../../domain/refusal';
import { firstSeason } from '../../../domain/seasons';
import { inTurn } from '../accounts/in-turn';
import type { Queryable } from '../database/pool';
import { dropInvitationsFrom, dropInvitationTo } from '../invitations/repository';
import { writeAsServer } from '../sync/server-writes';
import { eraseFarm, eraseUnusedMedia } from './erase';
import { announceToMembers, membersOf, removeMember, setMember } from './members';
import { readCurrency, readTimeZone } from './options';
import { settleFarm } from './ownership';
import { insertFarm, requireMember } from './repository';

type FarmDetails = Pick<Farm, 'name' | 'timeZone' | 'currency'> & Partial<Pick<Farm, 'location'>>;

/** Checked before the lock, so that an outsider cannot hold it, and again under it, so that a removal counts at once. */
export async function onFarm<T>(
  pool: pg.Pool,
  { user: caller, params }: { user: User; params: { id: string } },
  ability: Ability | undefined,
  work: (tx: Queryable, farm: Farm, user: User) => Promise<T>,
) {
  await requireMember(pool, caller, params.id, ability);
  return inTurn(pool, caller, async (tx, user) =>
    work(tx, (await requireMember(tx, user, params.id, ability)).farm, user),
  );
}

function readDetails({ name, location = null, timeZone, currency }: FarmDetails) {
  if (location && !Value.Check(GeoPoint, location))
    throw new Refusal('location_off_map', 'These coordinates are not a place on Earth.');
  return { name: name.trim(), location, timeZone: readTimeZone(timeZone), currency: readCurrency(currency) };
}

/** The device may choose the id, so that sending the same farm twice on a weak signal makes one. */
export async function createFarm(
  tx: Queryable,
  user: User,
  { id = randomUUID(), ...given }: FarmDetails & { id?: string },
) {
  if ((await tx.query('SELECT FROM spaces WHERE id = $1', [id])).rowCount)
    return editFarm(tx, (await requireMember(tx, user, id, 'manageFarm')).farm, given);
  const farm = await insertFarm(tx, { ...readDetails(given), orgId: user.orgId }, id);
  await setMember(tx, id, user, 'manager');
  const season = { farmId: id, entity: 'season' as const, id: randomUUID(), actor: actorOf(user, 'manager') };
  await writeAsServer(tx, season, () => firstSeason(dateIn(farm.timeZone)));
  return farm;
}

export async function editFarm(tx: Queryable, before: Farm, change: Partial<FarmDetails>): Promise<Farm> {
  const farm = { ...before, ...readDetails({ ...before, ...change }) };
  await tx.query('UPDATE farms SET name = $2, location = $3, time_zone = $4, currency = $5 WHERE id = $1', [
    farm.id,
    farm.name,
    farm.location,
    farm.timeZone,
    farm.currency,
  ]);
  await announceToMembers(tx, farm.id);
  return farm;
}

/** Gives the contents of the files that went with the farm. */
export async function deleteFarm(tx: Queryable, farm: Farm) {
  if ((await membersOf(tx, farm.id)).length > 1)
    throw new Refusal('farm_shared', 'A farm that has other members cannot be deleted.', undefined, 409);
  await eraseFarm(tx, farm.id);
  return eraseUnusedMedia(tx);
}

/** Gives a member another role or, with none, takes them off the farm. */
export async function changeMember(tx: Queryable, farm: Farm, by: User, userId: string, role: Role | null) {
  const member = (await membersOf(tx, farm.id)).find(({ user }) => user.id === userId)?.user;
  if (!member) throw notFound();
  await (role ? setMember(tx, farm.id, member, role) : removeMember(tx, farm.id, member));
  // Otherwise an invitation that is still open would be a way back in.
  if (by.id !== userId && !(role && can(role, 'manageMembers'))) {
    await dropInvitationsFrom(tx, farm.id, userId);
    await dropInvitationTo(tx, farm.id, member.email);
  }
  await settleFarm(tx, farm.id);
}
