import Type from 'typebox';
import { Account, User } from '../../../domain/account';
import { NewPassword, Secret, UserDetails } from '../../../domain/account-input';
import { replacePassword, requirePassword } from '../auth/passwords';
import { closeSessions } from '../auth/sessions';
import { inTransaction } from '../database/pool';
import { eraseFromDisk } from '../farms/erase';
import type { Routes } from '../http/context';
import { invitationRoutes } from '../invitations/routes';
import { organisationRoutes } from '../organisations/routes';
import { inTurn } from './in-turn';
import { loadAccount } from './repository';
import { changeDetails, deleteAccount } from './service';

export const accountRoutes: Routes = async (app, parts) => {
  const { pool } = parts;
  await app.register(organisationRoutes, parts);
  await app.register(invitationRoutes, parts);

  app.get(
    '/me',
    { schema: { summary: 'The signed-in user, their farms and their invitations', response: { 200: Account } } },
    ({ user }) => loadAccount(pool, user),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change name, phone, units or language',
        body: Type.Partial(UserDetails),
        response: { 200: User },
      },
    },
    (request) => inTurn(pool, request.user, (tx, user) => changeDetails(tx, user, request.body)),
  );

  app.post(
    '/me/password',
    {
      schema: {
        summary: 'Change the password, and sign out other devices',
        body: Type.Object({ currentPassword: Secret, password: NewPassword }),
      },
    },
    async ({ user, sessionId, body, ip }, reply) => {
      await requirePassword(pool, user, body.currentPassword, ip);
      await inTransaction(pool, (tx) => replacePassword(tx, user, body.password, sessionId));
      return reply.status(204).send();
    },
  );

  app.post('/me/sign-out-others', { schema: { summary: 'Sign out other devices' } }, async (request, reply) => {
    await closeSessions(pool, request.user.id, request.sessionId);
    return reply.status(204).send();
  });

  app.post(
    '/me/delete',
    {
      schema: {
        summary: 'Delete the account, and any farm that has no other member',
        body: Type.Object({ password: Secret }),
      },
    },
    async ({ user, body, ip }, reply) => {
      await requirePassword(pool, user, body.password, ip);
      await eraseFromDisk(parts, await inTurn(pool, user, deleteAccount));
      return reply.status(204).send();
    },
  );
};
