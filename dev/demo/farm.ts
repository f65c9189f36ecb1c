import argon2 from 'argon2';
import { insertOrganisation } from '../../backend/src/accounts/repository';
import type { Parts } from '../../backend/src/http/context';
import { dateIn } from '../../domain/dates';
import { roles, type Role } from '../../domain/permissions';
import type { Entity } from '../../domain/records';
import type { Position } from '../../domain/records/parts';
import type { User } from '../../domain/account';
import accounts from '../accounts.json' with { type: 'json' };
import { HOMESTEAD, paddocks } from './paddocks';
import { products } from './products';
import { addFarm, addRecords, addUser, outline, shifted } from './tools';

const TIME_ZONE = 'Australia/Sydney';

/** The demo's people, farms, fields and products. The rest of the demo builds on what this returns. */
export async function seedFarms(parts: Parts) {
  const { pool } = parts;
  const today = dateIn(TIME_ZONE);
  const year = Number(today.slice(0, 4));
  const farmOrg = await insertOrganisation(pool, 'Wattle Creek Pastoral');
  const consultancy = await insertOrganisation(pool, 'Riverbend Agronomy');

  async function person(role: string, displayName: string, orgId: string) {
    const account = accounts.find((candidate) => candidate.role === role);
    if (!account) throw new Error(`accounts.json has no ${role}`);
    return addUser(pool, { email: account.email, displayName, orgId }, await argon2.hash(account.password));
  }

  async function farmWithFields(name: string, origin: Position, count: number, manager: User, others: [User, Role][]) {
    const location = { type: 'Point' as const, coordinates: origin };
    const farm = await addFarm(pool, { name, orgId: manager.orgId, location, timeZone: TIME_ZONE, currency: 'AUD' }, [
      [manager, 'manager'],
      ...others,
    ]);
    const seasons = [year, year - 1].map((each) => ({
      name: String(each),
      startDate: `${each}-01-01`,
      endDate: `${each}-12-31`,
    }));
    const [seasonId = '', lastSeasonId = ''] = await addRecords(pool, manager, farm.id, 'season', seasons);
    const fields = paddocks.slice(0, count).map(({ name: fieldName, crops, corners }) => ({
      name: fieldName,
      boundary: outline(origin, corners),
      seasonId,
      crop: crops[0],
      otherCrops: [{ seasonId: lastSeasonId, crop: crops[1] }],
    }));
    const ids = await addRecords(pool, manager, farm.id, 'field', fields);
    return {
      farm,
      seasonId,
      lastSeasonId,
      fields: fields.map((field, index) => ({ ...field, id: String(ids[index]) })),
    };
  }

  const people = {
    manager: await person('manager', 'Margaret Hale', farmOrg),
    consultant: await person('consultant', 'Priya Raman', consultancy),
    precision: await person('precision', 'Jonas Weber', consultancy),
    grower: await person('grower', 'Tom Hale', farmOrg),
    staff: await person('staff', 'Luca Moretti', farmOrg),
  };
  const outsider = await person('outsider', 'Owen Price', await insertOrganisation(pool, 'Saltbush Downs'));
  await farmWithFields('Saltbush Downs', shifted(HOMESTEAD, -90_000, 40_000), 3, outsider, []);
  await farmWithFields('Yellow Box', shifted(HOMESTEAD, 31_000, 18_000), 6, people.consultant, []);
  const home = await farmWithFields(
    'Wattle Creek',
    HOMESTEAD,
    paddocks.length,
    people.manager,
    roles.slice(1).map((role) => [people[role], role]),
  );

  const add = (role: Role, entity: Entity, payloads: Record<string, unknown>[]) =>
    addRecords(pool, people[role], home.farm.id, entity, payloads);
  const ids = await add('consultant', 'product', Object.values(products));
  return {
    ...parts,
    ...home,
    today,
    people,
    add,
    productIds: Object.fromEntries(Object.keys(products).map((key, index) => [key, ids[index]])) as Record<
      keyof typeof products,
      string
    >,
    operatorIds: await add('manager', 'operator', [
      { name: people.staff.displayName, userId: people.staff.id, licenceNumber: 'DEMO-48213' },
      { name: people.grower.displayName, userId: people.grower.id, licenceNumber: 'DEMO-30977' },
      { name: 'Ridgeline Contracting' },
    ]),
    assetIds: await add('manager', 'asset', [
      { name: '36 m boom sprayer', kind: 'sprayer', tankSizeL: 5000 },
      { name: 'Twin-disc fertiliser cart', kind: 'spreader' },
      { name: '12 m air seeder', kind: 'seeder' },
      { name: 'Header', kind: 'harvester' },
    ]),
  };
}

export type Demo = Awaited<ReturnType<typeof seedFarms>>;
