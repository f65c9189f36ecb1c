import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { CLIENT, ORGANISATION, type SimulatorState } from './state';

type WithQuery = { Querystring: Record<string, string> };

const SCOPES = ['ag3', 'eq1', 'files', 'offline_access'];

const page = (title: string, action: string, href: string) =>
  `<!doctype html><meta name="viewport" content="width=device-width"><title>Machinery simulator</title>
   <body style="font:17px system-ui;margin:48px 24px"><p>Machinery simulator</p><h1>${title}</h1>
   <a href="${href.replace(/[&"]/g, (mark) => `&#${mark.charCodeAt(0)};`)}">${action}</a>`;

/** The OAuth issuer, and the page that connects an organisation. */
export function signInRoutes(app: FastifyInstance, state: SimulatorState) {
  app.get<WithQuery>('/oauth/v1/authorize', ({ query }, reply) => {
    const scoped = SCOPES.every((scope) => query.scope?.split(' ').includes(scope));
    if (query.client_id !== CLIENT.id || query.response_type !== 'code' || !query.state || !scoped)
      return reply.status(400).send({ error: 'invalid_request' });
    const code = randomUUID();
    state.codes.add(code);
    const back = `${query.redirect_uri}?${new URLSearchParams({ code, state: query.state })}`;
    return reply.type('text/html').send(page('Let Fieldfare use this account?', 'Allow', back));
  });

  app.post<{ Body: Buffer }>('/oauth/v1/token', ({ headers, body }, reply) => {
    if (headers.authorization !== `Basic ${btoa(`${CLIENT.id}:${CLIENT.secret}`)}`)
      return reply.status(401).send({ error: 'invalid_client' });
    const form = new URLSearchParams(body.toString());
    const refreshToken = form.get('refresh_token') ?? '';
    const granted =
      form.get('grant_type') === 'authorization_code'
        ? state.codes.delete(form.get('code') ?? '')
        : refreshToken.startsWith('refresh-') && !state.revoked.has(refreshToken);
    if (!granted) return reply.status(400).send({ error: 'invalid_grant' });
    state.revoked.add(refreshToken);
    const tokens = { access_token: `access-${randomUUID()}`, refresh_token: `refresh-${randomUUID()}` };
    state.issued.push(...Object.values(tokens));
    return { ...tokens, token_type: 'Bearer', expires_in: state.tokenSeconds };
  });

  app.get<WithQuery>('/connections/select-organizations', ({ query }, reply) =>
    reply
      .type('text/html')
      .send(page(`Connect ${ORGANISATION.name}?`, 'Connect', `/connections/save?${new URLSearchParams(query)}`)),
  );

  app.get<WithQuery>('/connections/save', ({ query }, reply) => {
    state.connected = true;
    return reply.redirect(query.redirect_uri ?? '/');
  });
}
