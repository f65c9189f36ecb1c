import type { WebSocket } from '@fastify/websocket';

/** Which sockets follow which farms and users, so that news costs only as much as the sockets that it is for. */
export class Audience {
  private readonly socketsById = new Map<string, Set<WebSocket>>();
  private readonly idsBySocket = new Map<WebSocket, string[]>();

  /** Replaces what a socket follows. With no ids, it is forgotten. */
  follow(socket: WebSocket, ids: string[]) {
    for (const id of this.idsBySocket.get(socket) ?? []) {
      const sockets = this.socketsById.get(id);
      sockets?.delete(socket);
      if (!sockets?.size) this.socketsById.delete(id);
    }
    for (const id of ids) this.socketsById.set(id, (this.socketsById.get(id) ?? new Set<WebSocket>()).add(socket));
    if (ids.length) this.idsBySocket.set(socket, ids);
    else this.idsBySocket.delete(socket);
  }

  of(id: string): WebSocket[] {
    return [...(this.socketsById.get(id) ?? [])];
  }
}
