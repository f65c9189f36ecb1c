import { randomUUID } from 'node:crypto';
import { PASSWORD } from './farm';

/** A request as any other program would make it. `body` is the reply's JSON, or else its bytes. */
export async function call(url: string, method: string, route: string, { token = '', data = undefined } = {}) {
  const json = data !== undefined && !(data instanceof FormData);
  const reply = await fetch(url + route, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json && { 'content-type': 'application/json' }),
    },
    body: json ? JSON.stringify(data) : data,
  });
  const body = reply.headers.get('content-type')?.startsWith('application/json')
    ? await reply.json()
    : Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: reply.headers, body };
}

export async function signIn(url: string, { email }: { email: string }, password = PASSWORD) {
  const { body: login } = await call(url, 'POST', '/auth/login', { data: { email, password } });
  const send = (method: string, route: string, data?) => call(url, method, route, { token: login.accessToken, data });
  return {
    login,
    send,
    push: async (...items) => (await send('POST', '/sync/outbox', { items })).body.results,
    pull: async (farmId: string, query = {}) =>
      (await send('GET', `/farms/${farmId}/changes?${new URLSearchParams(query)}`)).body,
    upload(route: string, name: string, bytes, fields = {}, type = 'application/octet-stream') {
      const form = new FormData();
      for (const [key, value] of Object.entries<string>(fields)) form.append(key, value);
      form.append('file', new Blob([bytes], { type }), name);
      return send('POST', route, form);
    },
  };
}

/** An outbox item; a create unless `rest` says otherwise. */
export const item = (farmId: string, entity: string, payload, rest = {}) => ({
  id: randomUUID(),
  farmId,
  entity,
  entityId: randomUUID(),
  op: 'create',
  baseVersion: 0,
  payload,
  ...rest,
});

export const pin = (note = 'Ryegrass along the fence', rest = {}) => ({
  point: { type: 'Point', coordinates: [146.51, -34.72] },
  note,
  ...rest,
});
