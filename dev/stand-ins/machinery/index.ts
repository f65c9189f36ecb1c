import Fastify, { type FastifyReply } from 'fastify';
import { limits } from '../../../domain/limits';
import { apiRoutes, AXIOM } from './api';
import { signInRoutes } from './sign-in';
import { CLIENT, freshState } from './state';

/** The John Deere Operations Center routes that Fieldfare uses, as Deere documents them, on a loopback port. */
export async function startMachinerySimulator() {
  const state = freshState();
  const app = Fastify({ bodyLimit: limits.uploadBytes, forceCloseConnections: true });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(AXIOM, { parseAs: 'string' }, app.getDefaultJsonParser('error', 'error'));
  app.addContentTypeParser(
    ['application/zip', 'application/octet-stream', 'application/x-www-form-urlencoded'],
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  function fails(reply: FastifyReply, afterWork: boolean) {
    const line = `${reply.request.method} ${reply.request.url}`;
    const fault = state.faults.find(
      (next) => next.times > 0 && !!next.afterWork === afterWork && next.route.test(line),
    );
    if (!fault) return false;
    fault.times--;
    reply
      .status(fault.status)
      .removeHeader('location')
      .headers(fault.headers ?? {});
    return true;
  }
  app.addHook('onRequest', async ({ method, url }) => void state.requests.push(`${method} ${url}`));
  app.addHook('preHandler', async (_request, reply) => (fails(reply, false) ? reply.send() : undefined));
  app.addHook('onSend', async (_request, reply, payload) => (fails(reply, true) ? '' : payload));

  signInRoutes(app, state);
  await app.register(async (api) => apiRoutes(api, state));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    state,
    /** The settings that point every one of the client's addresses here. */
    settings: {
      DEERE_CLIENT_ID: CLIENT.id,
      DEERE_CLIENT_SECRET: CLIENT.secret,
      DEERE_ISSUER_URL: `${url}/oauth`,
      DEERE_API_URL: `${url}/platform`,
      DEERE_EQUIPMENT_URL: `${url}/isg/equipment`,
      DEERE_CONNECTIONS_URL: url,
      MACHINERY_TOKEN_KEY: Buffer.alloc(32, 'simulator').toString('base64'),
    },
    reset: () => void Object.assign(state, freshState()),
    stop: () => app.close(),
  };
}
