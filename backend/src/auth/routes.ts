import { randomUUID } from 'node:crypto';
import argon2 from 'argon2';
import Type from 'typebox';
import { Account, Tokens } from '../../../domain/account';
import { Refusal } from '../../../domain/refusal';
import { findLogin, loadAccount } from '../accounts/repository';
import type { Routes } from '../http/context';
import { announce } from '../live/announce';
import { signedOut } from './guard';
import { closeSession, openSession, rotateSession } from './sessions';

const Secret = Type.String({ maxLength: 1024 });
const Login = Type.Object({ email: Type.String({ maxLength: 320, pattern: '^[^\\u0000]*$' }), password: Secret });

export const authRoutes: Routes = async (app, { pool }) => {
  // An unknown address is checked against this, so it takes as long to refuse as a wrong password.
  const decoyHash = await argon2.hash(randomUUID());

  app.post(
    '/auth/login',
    {
      config: { open: true },
      schema: {
        summary: 'Sign in',
        body: Login,
        response: { 200: Type.Object({ ...Tokens.properties, ...Account.properties }) },
      },
    },
    async ({ body }) => {
      const login = await findLogin(pool, body.email);
      const matches = await argon2.verify(login?.passwordHash ?? decoyHash, body.password);
      if (!login || !matches) throw new Refusal('wrong_login', 'The email or password is wrong.', undefined, 401);
      return { ...(await openSession(pool, login.user.id)), ...(await loadAccount(pool, login.user)) };
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { open: true },
      schema: {
        summary: 'Swap a refresh token for new tokens',
        body: Type.Object({ refreshToken: Secret }),
        response: { 200: Tokens },
      },
    },
    async ({ body }) => {
      const tokens = await rotateSession(pool, body.refreshToken);
      if (!tokens) throw signedOut();
      return tokens;
    },
  );

  app.post('/auth/logout', { schema: { summary: 'End this session' } }, async ({ sessionId, user }, reply) => {
    await closeSession(pool, sessionId);
    await announce(pool, { userId: user.id });
    return reply.status(204).send();
  });
};
