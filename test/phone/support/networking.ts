import { EventEmitter, once } from 'node:events';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { File } from 'expo-file-system';

// The native half of React Native's XMLHttpRequest, over Node's sockets.

const BOUNDARY = 'phone-form-boundary';
const events = new EventEmitter().setMaxListeners(0);
let lastId = 0;

async function encodePart({ headers, string, uri }) {
  const head = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const content = uri ? await new File(uri).bytes() : string;
  return [`--${BOUNDARY}\r\n${head.join('')}\r\n`, content, '\r\n'];
}

async function exchange(method, url, headers, data) {
  const parts = data?.getParts && (await Promise.all(data.getParts().map(encodePart)));
  const outgoing = request(url, { method, headers, agent: false });
  if (parts) outgoing.setHeader('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
  for (const piece of parts?.flat() ?? []) outgoing.write(piece);
  outgoing.end(parts ? `--${BOUNDARY}--\r\n` : data);
  const [reply] = await once(outgoing, 'response');
  return { reply, body: await buffer(reply) };
}

export default {
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  abortRequest() {},
  async sendRequest(method, _name, url, headers, data, replyType, _incremental, _timeout, onCreated) {
    const id = ++lastId;
    onCreated(id);
    const { reply, body, error } = await exchange(method, url, headers, data).catch((error) => ({ error }));
    if (reply) {
      events.emit('didReceiveNetworkResponse', [id, reply.statusCode, reply.headers, url]);
      events.emit('didReceiveNetworkData', [id, body.toString(replyType === 'base64' ? 'base64' : 'utf8')]);
    }
    events.emit('didCompleteNetworkResponse', [id, error && String(error), false]);
  },
};
