import { randomUUID } from 'node:crypto';
import type pg from 'pg';
import { insertUser } from '../../backend/src/accounts/repository';
import { inTransaction } from '../../backend/src/database/pool';
import { setMember } from '../../backend/src/farms/members';
import { insertFarm } from '../../backend/src/farms/repository';
import { pushChanges } from '../../backend/src/sync/push';
import type { Farm, User } from '../../domain/account';
import type { Role } from '../../domain/permissions';
import type { Entity } from '../../domain/records';
import type { Boundary, Position } from '../../domain/records/parts';

// Ways to fill a database, shared by the demo, the tests and the benchmarks.

export const addUser = (
  pool: pg.Pool,
  user: Pick<User, 'orgId' | 'email' | 'displayName'> & Partial<User>,
  passwordHash: string,
) => insertUser(pool, { unitSystem: 'metric', locale: 'en', ...user }, passwordHash);

export const addFarm = (pool: pg.Pool, details: Omit<Farm, 'id'>, members: [User, Role][]) =>
  inTransaction(pool, async (tx) => {
    const farm = await insertFarm(tx, details);
    for (const [user, role] of members) await setMember(tx, farm.id, user, role);
    return farm;
  });

/** Creates records through the same checks as any device's push, and gives their ids. */
export async function addRecords(
  pool: pg.Pool,
  user: User,
  farmId: string,
  entity: Entity,
  payloads: Record<string, unknown>[],
): Promise<string[]> {
  const items = payloads.map((payload) => ({
    id: randomUUID(),
    farmId,
    entity,
    entityId: String(payload.id ?? randomUUID()),
    op: 'create' as const,
    payload,
    baseVersion: 0,
  }));
  const refused = (await pushChanges(pool, user, items)).results.find((result) => result.status !== 'ok');
  if (refused) throw new Error(`A ${entity} was refused: ${JSON.stringify(refused)}`);
  return items.map((item) => item.entityId);
}

const METRES_PER_DEGREE = 111_000;

/** The position roughly this many metres east and north of an origin. */
export const shifted = ([longitude, latitude]: Position, east: number, north: number): Position => [
  longitude + east / (METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180)),
  latitude + north / METRES_PER_DEGREE,
];

/** A boundary from corners given in metres east and north of an origin. */
export function outline(origin: Position, corners: [east: number, north: number][]): Boundary {
  return {
    type: 'Polygon',
    coordinates: [[...corners, ...corners.slice(0, 1)].map(([east, north]) => shifted(origin, east, north))],
  };
}
