import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { signedOut } from '../../backend/src/auth/guard';
import { answerErrors } from '../../backend/src/http/errors';
import { actorOf } from '../../domain/account';
import { FILE_SIZE_HEADER } from '../../domain/media';
import { roles } from '../../domain/permissions';
import { entities } from '../../domain/records';
import { notFound } from '../../domain/refusal';
import { revealTo } from '../../domain/rules';
import { judge, readChange, rejection } from '../../domain/sync/judge';
import { Ledger } from '../../domain/sync/ledger';
import { packedList } from '../../domain/sync/list-text';
import { viewpointOf, writePage } from '../../domain/sync/page-text';
import { formatStamp } from '../../domain/sync/stamp';
import { PASSWORD } from '../support/farm';

/** The backend's sync, auth and media routes over one farm in memory, with switches that make them fail. */
export async function startFakeServer() {
  const farm = {
    id: randomUUID(),
    orgId: randomUUID(),
    name: 'Fake Farm',
    location: null,
    timeZone: 'UTC',
    currency: 'USD',
  };
  const users = Object.fromEntries(
    roles.map((role) => [
      role,
      {
        id: randomUUID(),
        orgId: farm.orgId,
        role,
        displayName: role,
        email: `${role}@example.test`,
        unitSystem: 'metric',
        locale: 'en',
      },
    ]),
  );
  const epoch = randomUUID();
  const ledger = new Ledger(0);
  const [accessTokens, refreshTokens, receipts, media] = [new Map(), new Map(), new Map(), new Map()];

  const faults = {
    /** Every connection is dropped unanswered. */
    offline: false,
    /** Requests to this route are left hanging until the client gives up. */
    timeOut: '',
    /** Requests to this route are carried out, and then the connection is dropped. */
    loseReply: '',
    /** The next request gets a 401; with `forGood`, so does the refresh. */
    force401({ forGood = false } = {}) {
      accessTokens.clear();
      if (forGood) refreshTokens.clear();
    },
  };

  const app = Fastify({ forceCloseConnections: true });
  answerErrors(app);
  await app.register(multipart);
  app.addHook('onRequest', async (request, reply) => {
    if (faults.offline) request.socket.destroy();
    if (faults.offline || faults.timeOut === request.routeOptions.url) return reply.hijack();
    request.user = accessTokens.get(request.headers.authorization?.slice('Bearer '.length));
    if (!request.user && !/^\/(auth|health)/.test(request.url)) throw signedOut();
  });
  app.addHook('onSend', async (request) => {
    if (faults.loseReply === request.routeOptions.url) request.socket.destroy();
  });

  function tokensFor(user) {
    if (!user) throw signedOut();
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    accessTokens.set(tokens.accessToken, user);
    refreshTokens.set(tokens.refreshToken, user);
    return tokens;
  }
  function actorOn(farmId, user) {
    if (farmId !== farm.id) throw notFound();
    return actorOf(user, user.role);
  }
  const accountOf = (user) => ({
    user,
    epoch,
    memberships: [{ id: user.id, farmId: farm.id, role: user.role, farm, cursor: formatStamp(ledger.clock) }],
  });

  app.get('/health', () => ({ status: 'ok' }));
  app.post('/auth/login', ({ body }) => {
    const user = Object.values(users).find(
      ({ email }) => email === body.email.trim().toLowerCase() && body.password === PASSWORD,
    );
    return { ...tokensFor(user), ...accountOf(user) };
  });
  app.post('/auth/refresh', ({ body }) => tokensFor(refreshTokens.get(body.refreshToken)));
  app.get('/me', ({ user }) => accountOf(user));

  app.get('/farms/:id/changes', ({ user, params, query: { since = '', limit = 2000, layout } }) => {
    const actor = actorOn(params.id, user);
    const changed = [...ledger.rows.values()]
      .filter(({ record }) => record.updatedAt > since)
      .sort((a, b) => a.record.updatedAt.localeCompare(b.record.updatedAt));
    const [records, deleted] = [0, 1].map(() => Object.fromEntries(entities.map((entity) => [entity, []])));
    for (const row of changed.slice(0, limit)) {
      const shown = !row.deleted && revealTo(actor, row.entity, row.record);
      if (shown) records[row.entity].push(shown);
      else deleted[row.entity].push(row.record.id);
    }
    const hasMore = changed.length > limit;
    const cursor = hasMore ? changed[limit - 1].record.updatedAt : formatStamp(ledger.clock);
    const mark = { cursor, hasMore, epoch, viewpoint: viewpointOf(actor) };
    if (layout !== 'columns') return { records, deleted, ...mark };
    return writePage({
      mark,
      deleted,
      lists: entities.map((entity) => [entity, packedList(records[entity])]),
      history: '',
    });
  });

  app.post('/sync/outbox', ({ user, body }) => {
    const results = new Map();
    for (const change of body.items) {
      try {
        const court = { actor: actorOn(change.farmId, user), farm, ledger, results, foreign: new Set<string>() };
        const result = receipts.get(change.id) ?? judge(readChange(change, court), court);
        if (result.status === 'ok') receipts.set(change.id, result);
        results.set(change.id, result);
      } catch (error) {
        results.set(change.id, rejection(change.id, error));
      }
    }
    return { results: body.items.map(({ id }) => results.get(id)) };
  });

  app.post('/media', async (request) => {
    const upload = await request.file();
    actorOn(upload.fields.farmId?.value, request.user);
    const fileKey = upload.fields.fileKey?.value ?? randomUUID();
    media.set(fileKey, await upload.toBuffer());
    return { fileKey };
  });
  app.get('/media/:fileKey', ({ params }, reply) => {
    const bytes = media.get(params.fileKey);
    if (!bytes) throw notFound();
    return reply.header(FILE_SIZE_HEADER, bytes.length).send(bytes);
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    farm: { ...farm, users },
    faults,
    stop: () => app.close(),
  };
}
