import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import { insertOrganisation } from '../../backend/src/accounts/repository';
import { recordsOf } from '../../backend/src/sync/repository';
import { addFarm, addRecords, addUser, outline } from '../../dev/demo/tools';
import { roles, type Role } from '../../domain/permissions';
import type { Entity } from '../../domain/records';
import type { Position } from '../../domain/records/parts';
import type { TestBackend } from './backend';

export const PASSWORD = randomUUID();
export const ORIGIN: Position = [146.51, -34.72];

let passwordHash: Promise<string> | undefined;

/** A square of about `side` metres, starting `east` metres from the origin. */
export const square = (east: number, side: number) =>
  outline(ORIGIN, [
    [east, 0],
    [east + side, 0],
    [east + side, side],
    [east, side],
  ]);

export async function makeUser({ pool }: Pick<TestBackend, 'pool'>, displayName: string, details = {}) {
  passwordHash ??= argon2.hash(PASSWORD, { memoryCost: 1024, timeCost: 2, parallelism: 1 });
  const orgId = await insertOrganisation(pool, displayName);
  return addUser(pool, { displayName, orgId, email: `${randomUUID()}@example.test`, ...details }, await passwordHash);
}

/** A farm of its own for one test: a person in each role, a season, two fields and a product labelled 1–2 L/ha. */
export async function makeFarm(backend: Pick<TestBackend, 'pool'>) {
  const { pool } = backend;
  const manager = await makeUser(backend, 'Mia Manager');
  const consultant = await makeUser(backend, 'Cal Consultant');
  const users = {
    manager,
    consultant,
    precision: await makeUser(backend, 'Pat Precision', { orgId: consultant.orgId }),
    grower: await makeUser(backend, 'Gus Grower', { orgId: manager.orgId }),
    staff: await makeUser(backend, 'Sam Staff', { orgId: manager.orgId }),
  };
  const details = {
    name: 'Test Farm',
    orgId: manager.orgId,
    location: { type: 'Point' as const, coordinates: ORIGIN },
    timeZone: 'UTC',
    currency: 'USD',
  };
  const farm = await addFarm(
    pool,
    details,
    roles.map((role) => [users[role], role]),
  );
  const add = async (role: Role, entity: Entity, payload) =>
    (await addRecords(pool, users[role], farm.id, entity, [payload]))[0];

  const year = new Date().getUTCFullYear();
  const seasonId = await add('manager', 'season', {
    name: String(year),
    startDate: `${year}-01-01`,
    endDate: `${year}-12-31`,
  });
  const fieldIds = [
    await add('manager', 'field', { name: 'North', seasonId, crop: 'Wheat', boundary: square(0, 400) }),
    await add('manager', 'field', { name: 'South', seasonId, crop: 'Wheat', boundary: square(450, 300) }),
  ];
  const productId = await add('consultant', 'product', {
    name: 'Weedaway',
    unit: 'L/ha',
    labelMinRate: 1,
    labelMaxRate: 2,
    costPerUnit: 10,
    costUnit: 'L',
  });
  const line = (rate = 1.5, rest = {}) => ({ id: randomUUID(), productId, rate, unit: 'L/ha', ...rest });

  return {
    ...farm,
    users,
    seasonId,
    fieldIds,
    productId,
    /** Creates a record on the server as the person in a role, and gives its id. */
    add,
    /** What the server holds. */
    stored: <E extends Entity>(entity: E) => recordsOf(pool, farm.id, entity),
    line,
    /** The payload of a submitted recommendation for both fields. */
    job: (rest = {}) => ({ seasonId, stage: 'recommendation', status: 'todo', fieldIds, lines: [line()], ...rest }),
  };
}

export type TestFarm = Awaited<ReturnType<typeof makeFarm>>;
