import type { User } from '../../../domain/account';
import { Refusal } from '../../../domain/refusal';
import { findLogin } from '../accounts/repository';
import { allowances, spend } from '../auth/throttle';
import type { Queryable } from '../database/pool';
import { membersOf, setMember } from '../farms/members';
import { settleFarm, transferFarm } from '../farms/ownership';
import { announce } from '../live/announce';
import { lettersIn } from '../mail/letters';
import { queueMail } from '../mail/queue';
import { moveUser } from '../organisations/service';
import { requireInvitation, revokeInvitation, saveInvitation, type Offer } from './repository';

export const alreadyJoined = () => new Refusal('already_joined', 'This person has already joined.', undefined, 409);

export async function invite(tx: Queryable, inviter: User, offer: Offer, publicUrl: string) {
  await spend(tx, allowances.invitationsFrom(inviter.id));
  const invitation = await saveInvitation(tx, inviter.id, offer);
  const invited = (await findLogin(tx, offer.email))?.user;
  const letters = lettersIn((invited ?? inviter).locale);
  await queueMail(
    tx,
    offer.email,
    letters.invitation(invitation, `${publicUrl}/#invitation=${invitation.id}`),
    '3 days',
  );
  if (invited) await announce(tx, { userId: invited.id });
  return invitation;
}

/** Every account has proved its address, so holding the link alone is never enough. */
export async function acceptInvitation(tx: Queryable, user: User, id: string) {
  const { invitation, spaceId, inviterId } = await requireInvitation(tx, id, user.email);
  await revokeInvitation(tx, spaceId, id);
  if (!invitation.role) return moveUser(tx, user, spaceId);

  await setMember(tx, spaceId, user, invitation.role);
  if (invitation.kind === 'handOver') {
    const inviter = (await membersOf(tx, spaceId)).find((member) => member.user.id === inviterId);
    if (inviter?.role === 'manager') await setMember(tx, spaceId, inviter.user, 'consultant');
    await transferFarm(tx, spaceId, user.orgId);
  }
  await settleFarm(tx, spaceId);
}

export async function declineInvitation(db: Queryable, user: User, id: string) {
  await revokeInvitation(db, (await requireInvitation(db, id, user.email)).spaceId, id);
}
