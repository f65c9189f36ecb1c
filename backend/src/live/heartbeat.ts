import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT, HEARTBEAT_MS } from '../../../domain/notifications/live';

/** Shows a device that the server is there, and drops its socket once it has stopped answering. */
export function keepAlive(socket: WebSocket) {
  let unanswered = 0;
  const timer = setInterval(() => {
    if (unanswered++ === 2) return socket.terminate();
    socket.ping();
    socket.send(HEARTBEAT);
  }, HEARTBEAT_MS);
  socket.on('pong', () => (unanswered = 0));
  socket.once('close', () => clearInterval(timer));
}
