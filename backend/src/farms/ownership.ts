import { can } from '../../../domain/permissions';
import { Refusal } from '../../../domain/refusal';
import { onlyRow, type Queryable } from '../database/pool';
import { copyProducts, moveRecords } from '../organisations/catalogue';
import { refreshCatalogues, spreadCatalogue } from '../sync/catalogues';
import { recordsOf } from '../sync/repository';
import { announceToMembers, membersOf } from './members';
import { repointProducts } from './repoint';

/** Gives a farm to another organisation. Products that the farm would lose sight of come with it. */
export async function transferFarm(tx: Queryable, farmId: string, toOrgId: string, departingId: string | null = null) {
  const { fromOrgId } = onlyRow(
    await tx.query<{ fromOrgId: string }>('SELECT org_id AS "fromOrgId" FROM farms WHERE id = $1', [farmId]),
  );
  await tx.query('UPDATE farms SET org_id = $2 WHERE id = $1', [farmId, toOrgId]);
  const { stillSeen, stillUsed } = onlyRow(
    await tx.query<{ stillSeen: boolean; stillUsed: boolean }>(
      `SELECT EXISTS (SELECT FROM farm_catalogues WHERE farm_id = $1 AND org_id = $2) AS "stillSeen",
              EXISTS (SELECT FROM farm_catalogues WHERE org_id = $2)
                OR EXISTS (SELECT FROM users WHERE org_id = $2 AND id IS DISTINCT FROM $3) AS "stillUsed"`,
      [farmId, fromOrgId, departingId],
    ),
  );
  if (stillSeen) return;
  const products = await recordsOf(tx, fromOrgId, 'product');
  if (!stillUsed) return spreadCatalogue(tx, toOrgId, await moveRecords(tx, 'product', products, fromOrgId, toOrgId));
  const successors = await copyProducts(tx, products, toOrgId);
  await spreadCatalogue(tx, toOrgId, [...successors.values()]);
  await repointProducts(tx, farmId, successors);
}

/**
 * Follows any change to a farm's people. It refuses one that leaves no manager, and keeps the farm in
 * an organisation of those who run it, never in one that only advises it or has left.
 * `departingId` is a user whose account is being deleted.
 */
export async function settleFarm(tx: Queryable, farmId: string, departingId?: string) {
  const { name, orgId } = onlyRow(
    await tx.query<{ name: string; orgId: string }>('SELECT name, org_id AS "orgId" FROM farms WHERE id = $1', [
      farmId,
    ]),
  );
  const members = await membersOf(tx, farmId);
  const manager = members.find(({ role }) => role === 'manager');
  if (!manager)
    throw new Refusal('last_manager', `${name} needs a manager. Make another member its manager first.`, { name }, 409);
  if (!members.some(({ user, role }) => user.orgId === orgId && !can(role, 'bringCatalogue')))
    await transferFarm(tx, farmId, manager.user.orgId, departingId);
  await refreshCatalogues(tx, farmId);
  await announceToMembers(tx, farmId);
}
