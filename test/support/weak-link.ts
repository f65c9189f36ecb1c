import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { buffer } from 'node:stream/consumers';

export const faultKinds = ['lose request', 'lose reply', 'cut reply', 'duplicate', 'time out', '401'] as const;
type Fault = (typeof faultKinds)[number];

/** A loopback relay in front of a test's own backend. `decide` chooses what goes wrong with each request. */
export async function startWeakLink(target: string) {
  const late: (() => Promise<unknown>)[] = [];
  const server = createServer(async (incoming, outgoing) => {
    try {
      const body = await buffer(incoming);
      const forward = async () => {
        const [reply] = await once(
          request(link.target + incoming.url, {
            method: incoming.method,
            headers: { ...incoming.headers, 'accept-encoding': 'identity' },
          }).end(body),
          'response',
        );
        if (reply.statusCode >= 500) link.serverErrors += 1;
        const bytes = await buffer(reply);
        if (incoming.url === '/sync/outbox' && reply.statusCode === 200)
          link.pushes.push({ ...JSON.parse(String(body)), ...JSON.parse(String(bytes)) });
        return { reply, bytes };
      };
      const fault = await link.decide(`${incoming.method} ${incoming.url}`);
      if (fault === '401') return outgoing.writeHead(401).end();
      // The client has given up, but the request is still on its way.
      if (fault === 'time out') late.push(forward);
      if (fault === 'time out' || fault === 'lose request') return outgoing.destroy();

      const [{ reply, bytes }] = await Promise.all([forward(), fault === 'duplicate' && forward()]);
      if (fault === 'lose reply') return outgoing.destroy();
      outgoing.writeHead(reply.statusCode, reply.headers);
      if (fault === 'cut reply') outgoing.write(bytes.subarray(0, bytes.length >> 1), () => outgoing.destroy());
      else outgoing.end(bytes);
    } catch {
      outgoing.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const link = {
    target,
    url: `http://127.0.0.1:${server.address().port}`,
    serverErrors: 0,
    /** The items and results of every push that the backend answered. */
    pushes: [],
    decide: (_request: string): Fault | undefined | Promise<Fault | undefined> => undefined,
    /** Lets the requests that timed out arrive after all. */
    deliverLate: () => Promise.all(late.splice(0).map((forward) => forward())),
    stop: () => server.close().closeAllConnections(),
  };
  return link;
}
