import Type from 'typebox';
import { Invitation, Organisation } from '../../../domain/account';
import { Email, normaliseEmail, PlainName } from '../../../domain/account-input';
import { inTurn } from '../accounts/in-turn';
import { IdParams, type Routes } from '../http/context';
import { revokeInvitation } from '../invitations/repository';
import { alreadyJoined, invite } from '../invitations/service';
import { loadOrganisation, removeColleague, requireAdmin } from './service';

export const organisationRoutes: Routes = async (app, { pool, settings }) => {
  app.get(
    '/organisation',
    { schema: { summary: 'The caller’s organisation and colleagues', response: { 200: Organisation } } },
    ({ user }) => loadOrganisation(pool, user.orgId),
  );

  app.patch(
    '/organisation',
    { schema: { summary: 'Rename the organisation', body: Type.Object({ name: PlainName }) } },
    async ({ user, body }, reply) => {
      const { id } = await requireAdmin(pool, user);
      await pool.query('UPDATE organisations SET name = $2 WHERE id = $1', [id, body.name.trim()]);
      return reply.status(204).send();
    },
  );

  app.post(
    '/organisation/invitations',
    {
      schema: {
        summary: 'Invite a colleague by mail, or invite them again',
        body: Type.Object({ email: Email }),
        response: { 200: Invitation },
      },
    },
    (request) =>
      inTurn(pool, request.user, async (tx, user) => {
        const { id, colleagues } = await requireAdmin(tx, user);
        const email = normaliseEmail(request.body.email);
        if (colleagues.some((colleague) => colleague.email === email)) throw alreadyJoined();
        return invite(tx, user, { spaceId: id, email, kind: 'organisation', role: null }, settings.PUBLIC_URL);
      }),
  );

  app.delete(
    '/organisation/invitations/:id',
    { schema: { summary: 'Revoke an invitation to the organisation', params: IdParams } },
    async ({ user, params }, reply) => {
      await revokeInvitation(pool, (await requireAdmin(pool, user)).id, params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/organisation/colleagues/:id',
    { schema: { summary: 'Remove a colleague, or leave', params: IdParams } },
    async (request, reply) => {
      await inTurn(pool, request.user, (tx, user) => removeColleague(tx, user, request.params.id));
      return reply.status(204).send();
    },
  );
};
