import { randomUUID } from 'node:crypto';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { openSession } from '../../../backend/src/auth/sessions';
import { inTransaction } from '../../../backend/src/database/pool';
import { setMember } from '../../../backend/src/farms/members';
import { roles } from '../../../domain/permissions';
import { startTestBackend } from '../../support/backend';
import { makeFarm, makeUser, square } from '../../support/farm';
import { call, pin } from '../../support/http';

export const callers = [...roles, 'removed', 'outsider', 'nobody'];

/** A backend, and every route that Fastify registered in it. */
export async function startWithRouteTable() {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', (route) => {
      for (const method of [route.method].flat())
        if (method !== 'HEAD') routes.push({ ...route, method, name: `${method} ${route.url}` });
    });
  subscribe('fastify.initialization', watch);
  const backend = await startTestBackend({ REQUESTS_PER_MINUTE: '1000000' });
  unsubscribe('fastify.initialization', watch);
  return { ...backend, routes };
}

/** A farm with a member in each role, a former manager, and someone who never belonged. */
export async function makeWorld(backend) {
  const farm = await makeFarm(backend);
  const users = {
    ...farm.users,
    removed: await makeUser(backend, 'Rex Removed'),
    outsider: await makeUser(backend, 'Oli Outsider'),
  };
  await inTransaction(backend.pool, (tx) => setMember(tx, farm.id, users.removed, 'manager'));
  const tokens = {};
  for (const [name, user] of Object.entries(users))
    tokens[name] = (await openSession(backend.pool, user.id)).accessToken;
  const send = (caller: string, method: string, route: string, data?) =>
    call(backend.url, method, route, { token: tokens[caller], data });
  await send('manager', 'DELETE', `/farms/${farm.id}/members/${users.removed.id}`);

  /** `ok`, `conflict`, or the code of the refusal. */
  async function outcome(caller: string, change) {
    const { body } = await send(caller, 'POST', '/sync/outbox', { items: [change] });
    return body.error?.code ?? body.results[0].error?.code ?? body.results[0].status;
  }
  return { ...farm, users, send, outcome };
}

export function form(fields = {}, bytes: string | Uint8Array = 'not a farm file') {
  const data = new FormData();
  for (const [name, value] of Object.entries<string>(fields)) data.append(name, value);
  data.append('file', new Blob([bytes]), 'file.csv');
  return data;
}

/** A valid payload of each kind of record, and of each stage of job, as `[entity, payload]`. */
export async function specimens(farm) {
  const [fieldId] = farm.fieldIds;
  const jobId = await farm.add('manager', 'job', farm.job({ stage: 'work_order' }));
  const season = { name: 'Old', startDate: '2001-01-01', endDate: '2001-12-31' };
  const field = { name: 'New', seasonId: farm.seasonId, boundary: square(900, 200) };
  return {
    member: async () => [
      'member',
      { userId: randomUUID(), displayName: 'Intruder', email: 'in@example.test', role: 'manager' },
    ],
    season: async () => ['season', season],
    operator: async () => ['operator', { name: 'Jo' }],
    asset: async () => ['asset', { name: 'Boom' }],
    field: async () => ['field', field],
    'draft field': async () => ['field', { ...field, status: 'draft' }],
    layer: async () => [
      'layer',
      { fieldId, kind: 'yield', fileKey: randomUUID(), capturedOn: '2020-01-01', summaryValue: 3, unit: 't/ha' },
    ],
    product: async () => ['product', { name: 'Mine' }],
    template: async () => [
      'template',
      { name: 'Knockdown', lines: [{ productId: farm.productId, rate: 1, unit: 'L/ha' }] },
    ],
    observation: async () => ['job', farm.job({ stage: 'observation', status: 'draft', lines: [] })],
    recommendation: async () => ['job', farm.job({ status: 'draft' })],
    'work order': async () => ['job', farm.job({ stage: 'work_order', status: 'draft' })],
    actual: async () => ['job', farm.job({ stage: 'actual', status: 'draft', fieldIds: [fieldId] })],
    controllerFile: async () => ['controllerFile', { jobId, fieldId, format: 'other', fileKey: randomUUID() }],
    pin: async () => ['pin', pin()],
    message: async () => ['message', { jobId, body: 'Hello' }],
    document: async () => ['document', { title: 'Lease', fieldId, fileKey: randomUUID() }],
    fieldFinance: async () => [
      'fieldFinance',
      { fieldId, seasonId: await farm.add('manager', 'season', season), plannedCost: 100 },
    ],
  };
}
