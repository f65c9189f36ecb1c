import { Invitation } from '../../../domain/account';
import { inTurn } from '../accounts/in-turn';
import { IdParams, type Routes } from '../http/context';
import { requireInvitation } from './repository';
import { acceptInvitation, declineInvitation } from './service';

export const invitationRoutes: Routes = async (app, { pool }) => {
  app.get(
    '/invitations/:id',
    {
      config: { open: true },
      schema: { summary: 'What the link in an invitation offers', params: IdParams, response: { 200: Invitation } },
    },
    async ({ params }) => (await requireInvitation(pool, params.id)).invitation,
  );

  app.post(
    '/invitations/:id/accept',
    { schema: { summary: 'Accept an invitation sent to the caller’s address', params: IdParams } },
    async (request, reply) => {
      await inTurn(pool, request.user, (tx, user) => acceptInvitation(tx, user, request.params.id));
      return reply.status(204).send();
    },
  );

  app.post(
    '/invitations/:id/decline',
    { schema: { summary: 'Decline an invitation sent to the caller’s address', params: IdParams } },
    async ({ user, params }, reply) => {
      await declineInvitation(pool, user, params.id);
      return reply.status(204).send();
    },
  );
};
