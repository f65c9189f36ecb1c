import Type from 'typebox';
import { Tokens } from '../../../domain/account';
import { Secret } from '../../../domain/account-input';
import { Refusal } from '../../../domain/refusal';
import type { Routes } from '../http/context';
import { repeat } from '../http/repeat';
import { announce } from '../live/announce';
import { mailSender } from '../mail/sender';
import { codeRoutes } from './code-routes';
import { Entry, grantEntry } from './entry';
import { signedOut } from './guard';
import { checkLogin, decoyHash } from './passwords';
import { closeSession, rotateSession } from './sessions';
import { sweepExpired } from './sweep';

const SWEEP_MS = 60 * 60_000;

const Login = Type.Object({ email: Type.String({ maxLength: 320, pattern: '^[^\\u0000]*$' }), password: Secret });

export const authRoutes: Routes = async (app, parts) => {
  const { pool } = parts;
  await decoyHash();
  await app.register(codeRoutes, parts);
  await app.register(mailSender, parts);
  repeat(app, SWEEP_MS, () => sweepExpired(pool));

  app.post(
    '/auth/login',
    { config: { open: true }, schema: { summary: 'Sign in', body: Login, response: { 200: Entry } } },
    async ({ body, ip }) => {
      const user = await checkLogin(pool, body.email, body.password, ip);
      if (!user) throw new Refusal('wrong_login', 'The email or password is wrong.', undefined, 401);
      return grantEntry(pool, user);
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
