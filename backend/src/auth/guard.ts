import type { FastifyInstance } from 'fastify';
import type { User } from '../../../domain/account';
import { Refusal } from '../../../domain/refusal';
import type { Queryable } from '../database/pool';
import { findSession } from './sessions';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no token. */
    open?: boolean;
  }
  interface FastifyRequest {
    user: User;
    sessionId: string;
  }
}

export const signedOut = () => new Refusal('unauthorized', 'Sign in to continue.', undefined, 401);

/** Closes every route that does not declare itself open. */
export function requireSignIn(app: FastifyInstance, db: Queryable) {
  app.decorateRequest('user');
  app.decorateRequest('sessionId', '');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.open) return;
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(db, token));
    if (!session) throw signedOut();
    request.user = session.user;
    request.sessionId = session.id;
  });
}
