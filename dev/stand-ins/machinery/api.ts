import { randomInt } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { equipment, ORGANISATION, type SimulatorState } from './state';

export const AXIOM = 'application/vnd.deere.axiom.v3+json';
/** Far below the real one, so that every list has to be paged. */
const PAGE_SIZE = 2;

type WithId = { Params: { id: string } };

/** Organisations, equipment, files and transfers. */
export function apiRoutes(app: FastifyInstance, state: SimulatorState) {
  const link = (path: string) => (state.linkOrigin ?? app.listeningOrigin) + path;
  const newId = () => String(randomInt(1e9));
  const organisation = `/platform/organizations/${ORGANISATION.id}`;

  function page(request: FastifyRequest, values: object[]) {
    const url = new URL(link(request.url));
    const start = Number(url.searchParams.get('pageOffset'));
    url.searchParams.set('pageOffset', String(start + PAGE_SIZE));
    const links = start + PAGE_SIZE < values.length ? [{ rel: 'nextPage', uri: url.href }] : [];
    return { links, total: values.length, values: values.slice(start, start + PAGE_SIZE) };
  }

  const described = ({ id, status, fileId, machineId }: SimulatorState['transfers'][number]) => ({
    id,
    status,
    links: [
      { rel: 'file', uri: link(`/platform/files/${fileId}`) },
      { rel: 'machine', uri: link(`/platform/machines/${machineId}`) },
    ],
  });

  app.addHook('onRequest', async ({ headers, url }, reply) => {
    const token = headers.authorization?.replace('Bearer ', '') ?? '';
    if (!token.startsWith('access-') || state.revoked.has(token)) return reply.status(401).send();
    if (headers.accept !== (url.startsWith('/isg/') ? 'application/json' : AXIOM)) return reply.status(406).send();
    if (!state.connected && url !== '/platform/organizations') return reply.status(403).send();
  });

  app.get('/platform/organizations', (request) => {
    const rel = state.connected ? 'manage_connections' : 'connections';
    return page(request, [{ ...ORGANISATION, links: [{ rel, uri: link('/connections/select-organizations') }] }]);
  });

  app.get<{ Querystring: { organizationIds?: string } }>('/isg/equipment', (request, reply) =>
    request.query.organizationIds === ORGANISATION.id ? page(request, equipment) : reply.status(403).send(),
  );

  app.get(`${organisation}/files`, (request) =>
    page(
      request,
      state.files.map(({ id, name }) => ({ id, name })),
    ),
  );

  app.post<{ Body: { name?: string } }>(`${organisation}/files`, ({ body: { name = '' } }, reply) => {
    if (!/^[\p{L}\d .,_-]{5,69}$/u.test(name)) return reply.status(400).send();
    const id = newId();
    state.files.push({ id, name });
    return reply
      .status(201)
      .header('location', link(`/platform/files/${id}`))
      .send();
  });

  app.put<WithId & { Body: Buffer }>('/platform/files/:id', ({ params, body }, reply) => {
    const file = state.files.find(({ id }) => id === params.id);
    if (file) file.bytes = body;
    return reply.status(file ? 204 : 404).send();
  });

  app.get(`${organisation}/fileTransfers`, (request) => page(request, state.transfers.map(described)));

  app.post<{ Body: { links: { rel: string; uri: string }[] } }>(`${organisation}/fileTransfers`, ({ body }, reply) => {
    const idIn = (rel: string, form: RegExp) =>
      form.exec(body.links.find((entry) => entry.rel === rel)?.uri ?? '')?.[1];
    const file = state.files.find(({ id }) => id === idIn('file', /\/platform\/files\/(\d+)$/));
    const machineId = idIn('equipment', /\/isg\/equipment\?principalIds=(\d+)$/);
    if (!file?.bytes || !machineId) return reply.status(400).send();
    const id = newId();
    state.transfers.push({ id, fileId: file.id, machineId, status: 'WDT_IN_PROCESS' });
    return reply.header('location', link(`/platform/fileTransfers/${id}`)).send();
  });

  app.get<WithId>('/platform/fileTransfers/:id', ({ params }, reply) => {
    const transfer = state.transfers.find(({ id }) => id === params.id);
    if (!transfer) return reply.status(404).send();
    const answer = described(transfer);
    if (transfer.status === 'WDT_IN_PROCESS') transfer.status = state.outcome;
    return answer;
  });
}
