import Type from 'typebox';
import { Invitation } from '../../../domain/account';
import { Email, normaliseEmail } from '../../../domain/account-input';
import { roles } from '../../../domain/permissions';
import { Id } from '../../../domain/records/parts';
import { IdParams, type Routes } from '../http/context';
import { invitationsOf, revokeInvitation } from '../invitations/repository';
import { alreadyJoined, invite } from '../invitations/service';
import { membersOf } from './members';
import { requireMember } from './repository';
import { changeMember, onFarm } from './service';

const MemberParams = Type.Object({ id: Id, userId: Id });
const RoleName = Type.Enum(roles);

export const memberRoutes: Routes = async (app, { pool, settings }) => {
  app.get(
    '/farms/:id/invitations',
    {
      schema: {
        summary: 'A farm’s unanswered invitations',
        params: IdParams,
        response: { 200: Type.Array(Invitation) },
      },
    },
    async ({ user, params }) => {
      await requireMember(pool, user, params.id, 'manageMembers');
      return invitationsOf(pool, params.id);
    },
  );

  app.post(
    '/farms/:id/invitations',
    {
      schema: {
        summary: 'Invite someone by mail, or invite them again',
        params: IdParams,
        body: Type.Object({
          email: Email,
          role: RoleName,
          handOver: Type.Optional(
            Type.Boolean({ description: 'For a manager: once they accept, the caller becomes the consultant.' }),
          ),
        }),
        response: { 200: Invitation },
      },
    },
    (request) =>
      onFarm(pool, request, 'manageMembers', async (tx, farm, user) => {
        const { role, handOver } = request.body;
        const email = normaliseEmail(request.body.email);
        const kind = handOver && role === 'manager' ? 'handOver' : 'farm';
        // A farm can be handed over to someone who is already on it.
        const barred = kind === 'handOver' ? [{ user }] : await membersOf(tx, farm.id);
        if (barred.some((member) => member.user.email === email)) throw alreadyJoined();
        return invite(tx, user, { spaceId: farm.id, email, kind, role }, settings.PUBLIC_URL);
      }),
  );

  app.delete(
    '/farms/:id/invitations/:invitationId',
    { schema: { summary: 'Revoke an invitation to a farm', params: Type.Object({ id: Id, invitationId: Id }) } },
    async (request, reply) => {
      const { invitationId } = request.params;
      await onFarm(pool, request, 'manageMembers', (tx, farm) => revokeInvitation(tx, farm.id, invitationId));
      return reply.status(204).send();
    },
  );

  app.patch(
    '/farms/:id/members/:userId',
    { schema: { summary: 'Change a member’s role', params: MemberParams, body: Type.Object({ role: RoleName }) } },
    async (request, reply) => {
      await onFarm(pool, request, 'manageMembers', (tx, farm, user) =>
        changeMember(tx, farm, user, request.params.userId, request.body.role),
      );
      return reply.status(204).send();
    },
  );

  app.delete(
    '/farms/:id/members/:userId',
    { schema: { summary: 'Remove a member, or leave', params: MemberParams } },
    async (request, reply) => {
      const { userId } = request.params;
      const ability = userId === request.user.id ? undefined : 'manageMembers';
      await onFarm(pool, request, ability, (tx, farm, user) => changeMember(tx, farm, user, userId, null));
      return reply.status(204).send();
    },
  );
};
