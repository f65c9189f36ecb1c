import type { Invitation } from '../../../domain/account';
import { INVITATION_DAYS } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';
import { onlyRow, type Queryable } from '../database/pool';
import { announce } from '../live/announce';

/** The `invitations` row aliased `i`, in the shape of an Invitation. */
const invitationJson = `json_build_object('id', i.id, 'email', i.email, 'kind', i.kind, 'role', i.role,
  'expiresAt', to_char(i.expires_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"'),
  'inviterName', (SELECT display_name FROM users WHERE id = i.inviter_id),
  'name', coalesce((SELECT name FROM farms WHERE id = i.space_id), (SELECT name FROM organisations WHERE id = i.space_id)))`;

/** A subquery for the list of invitations, aliased `i`, that meet a condition. */
export const invitationList = (condition: string) =>
  `(SELECT coalesce(json_agg(${invitationJson} ORDER BY i.expires_at), '[]') FROM invitations i WHERE ${condition})`;

const invitationGone = () =>
  new Refusal('invitation_gone', 'This invitation has been answered or revoked, or has expired.', undefined, 404);

export type Offer = Pick<Invitation, 'email' | 'kind' | 'role'> & { spaceId: string };

/** A second invitation to the same address takes the place of the first, and the link in either mail leads to it. */
export async function saveInvitation(db: Queryable, inviterId: string, { spaceId, email, kind, role }: Offer) {
  const result = await db.query<{ invitation: Invitation }>(
    `INSERT INTO invitations AS i (space_id, email, kind, role, inviter_id, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + make_interval(days => $6))
     ON CONFLICT (email, space_id) DO UPDATE SET kind = excluded.kind, role = excluded.role,
       inviter_id = excluded.inviter_id, expires_at = excluded.expires_at
     RETURNING ${invitationJson} AS invitation`,
    [spaceId, email, kind, role, inviterId, INVITATION_DAYS],
  );
  return onlyRow(result).invitation;
}

export async function invitationsOf(db: Queryable, spaceId: string) {
  const sql = `SELECT ${invitationList('i.space_id = $1')} AS list`;
  return onlyRow(await db.query<{ list: Invitation[] }>(sql, [spaceId])).list;
}

/** An invitation that can still be accepted; with `email`, only if it was sent there. */
export async function requireInvitation(db: Queryable, id: string, email: string | null = null) {
  const {
    rows: [row],
  } = await db.query<{ invitation: Invitation; spaceId: string; inviterId: string }>(
    `SELECT ${invitationJson} AS invitation, space_id AS "spaceId", inviter_id AS "inviterId"
     FROM invitations i WHERE id = $1 AND email = coalesce($2, email) AND expires_at > now()`,
    [id, email],
  );
  if (!row) throw invitationGone();
  return row;
}

async function drop(db: Queryable, spaceId: string, column: 'id' | 'inviter_id' | 'email', value: string) {
  const { rows } = await db.query<{ userId: string | null }>(
    `WITH gone AS (DELETE FROM invitations WHERE space_id = $1 AND ${column} = $2 RETURNING email)
     SELECT id AS "userId" FROM gone LEFT JOIN users USING (email)`,
    [spaceId, value],
  );
  for (const { userId } of rows) if (userId) await announce(db, { userId });
  return rows.length;
}

export async function revokeInvitation(db: Queryable, spaceId: string, id: string) {
  if (!(await drop(db, spaceId, 'id', id))) throw invitationGone();
}

export const dropInvitationTo = (db: Queryable, spaceId: string, email: string) => drop(db, spaceId, 'email', email);

export const dropInvitationsFrom = (db: Queryable, spaceId: string, inviterId: string) =>
  drop(db, spaceId, 'inviter_id', inviterId);
