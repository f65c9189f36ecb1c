import type { Organisation, User } from '../../../domain/account';
import { notFound, Refusal } from '../../../domain/refusal';
import { findUser, insertOrganisation } from '../accounts/repository';
import { onlyRow, type Queryable } from '../database/pool';
import { farmsOf } from '../farms/members';
import { settleFarm } from '../farms/ownership';
import { dropInvitationsFrom, invitationList } from '../invitations/repository';
import { announce } from '../live/announce';
import { spreadCatalogue } from '../sync/catalogues';
import { recordsOf } from '../sync/repository';
import { moveRecords } from './catalogue';

export async function loadOrganisation(db: Queryable, orgId: string): Promise<Organisation> {
  return onlyRow(
    await db.query<Organisation>(
      `SELECT id, name, to_json(created_at) AS "createdAt", ${invitationList('i.space_id = $1')} AS invitations, (
         SELECT coalesce(json_agg(json_build_object('id', id, 'displayName', display_name, 'email', email,
                  'admin', org_admin) ORDER BY display_name), '[]') FROM users WHERE org_id = $1) AS colleagues
       FROM organisations WHERE id = $1`,
      [orgId],
    ),
  );
}

export async function requireAdmin(db: Queryable, user: User): Promise<Organisation> {
  const organisation = await loadOrganisation(db, user.orgId);
  if (!organisation.colleagues.some(({ id, admin }) => id === user.id && admin))
    throw new Refusal('not_admin', 'Only the organisation’s administrator can do this.', undefined, 403);
  return organisation;
}

/** After someone has left: an organisation with people keeps an administrator, and one without is erased. */
export async function settleOrganisation(tx: Queryable, orgId: string) {
  const { rowCount: peopled } = await tx.query(
    `UPDATE users SET org_admin = true
     WHERE id = (SELECT id FROM users WHERE org_id = $1 ORDER BY org_admin DESC, created_at LIMIT 1)`,
    [orgId],
  );
  if (peopled || (await tx.query('SELECT FROM farms WHERE org_id = $1', [orgId])).rowCount) return;
  await tx.query('DELETE FROM invitations WHERE space_id = $1', [orgId]);
  await tx.query('DELETE FROM records WHERE space_id = $1', [orgId]);
  await tx.query('DELETE FROM organisations WHERE id = $1', [orgId]);
}

/**
 * Someone who worked alone brings their whole catalogue and their farms. Someone who leaves
 * colleagues behind takes only the templates that they never shared.
 */
export async function moveUser(tx: Queryable, user: User, toOrgId: string) {
  const fromOrgId = user.orgId;
  if (fromOrgId === toOrgId) return;
  const alone = (await loadOrganisation(tx, fromOrgId)).colleagues.length === 1;
  const products = alone ? await recordsOf(tx, fromOrgId, 'product') : [];
  const templates = (await recordsOf(tx, fromOrgId, 'template')).filter(
    (template) => alone || (template.authorId === user.id && !template.sharedWithOrg),
  );
  const moved = [
    ...(await moveRecords(tx, 'product', products, fromOrgId, toOrgId)),
    ...(await moveRecords(tx, 'template', templates, fromOrgId, toOrgId)),
  ];

  await tx.query('UPDATE users SET org_id = $2, org_admin = false WHERE id = $1', [user.id, toOrgId]);
  if (alone) await tx.query('UPDATE farms SET org_id = $2 WHERE org_id = $1', [fromOrgId, toOrgId]);
  for (const { farmId } of await farmsOf(tx, user.id)) await settleFarm(tx, farmId);
  await dropInvitationsFrom(tx, fromOrgId, user.id);
  for (const orgId of [fromOrgId, toOrgId]) {
    await spreadCatalogue(tx, orgId, moved);
    await settleOrganisation(tx, orgId);
  }
  await announce(tx, { userId: user.id });
}

/** The colleague, who may be the caller, carries on in an organisation of their own. */
export async function removeColleague(tx: Queryable, by: User, userId: string) {
  const { colleagues } = await (userId === by.id ? loadOrganisation(tx, by.orgId) : requireAdmin(tx, by));
  const colleague = await findUser(tx, userId);
  if (colleague?.orgId !== by.orgId) throw notFound();
  if (colleagues.length > 1) await moveUser(tx, colleague, await insertOrganisation(tx, colleague.displayName));
}
