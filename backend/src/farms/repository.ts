import { randomUUID } from 'node:crypto';
import { actorOf, type Farm, type User } from '../../../domain/account';
import { can, type Ability, type Role } from '../../../domain/permissions';
import { forbidden, notFound } from '../../../domain/refusal';
import type { Queryable } from '../database/pool';

/** The `farms` row aliased `f`, in the shape of a Farm. */
export const farmJson = `json_build_object('id', f.id, 'orgId', f.org_id, 'name', f.name,
  'location', f.location, 'timeZone', f.time_zone, 'currency', f.currency, 'consultantOrgId', (
    SELECT cu.org_id FROM memberships cm JOIN users cu ON cu.id = cm.user_id
    WHERE cm.farm_id = f.id AND cm.role = 'consultant' ORDER BY cm.created_at LIMIT 1))`;

/** The user's standing on a farm. Answers 404 to a non-member, and 403 to a role without `ability`. */
export async function requireMember(db: Queryable, user: User, farmId: string, ability?: Ability) {
  const {
    rows: [row],
  } = await db.query<{ role: Role; farm: Farm; clock: string; epoch: string }>({
    name: 'require-member',
    text: `SELECT m.role, ${farmJson} AS farm, s.clock, (SELECT epoch FROM server_state)
           FROM memberships m JOIN farms f ON f.id = m.farm_id JOIN spaces s ON s.id = f.id
           WHERE m.user_id = $1 AND m.farm_id = $2`,
    values: [user.id, farmId],
  });
  if (!row) throw notFound();
  if (ability && !can(row.role, ability)) throw forbidden();
  return { actor: actorOf(user, row.role), farm: row.farm, clock: Number(row.clock), epoch: row.epoch };
}

export async function insertFarm(db: Queryable, farm: Omit<Farm, 'id'>, id: string = randomUUID()): Promise<Farm> {
  await db.query(
    `WITH space AS (INSERT INTO spaces (id) VALUES ($1))
     INSERT INTO farms (id, org_id, name, location, time_zone, currency) VALUES ($1, $2, $3, $4, $5, $6)`,
    [id, farm.orgId, farm.name, farm.location, farm.timeZone, farm.currency],
  );
  return { ...farm, id };
}
