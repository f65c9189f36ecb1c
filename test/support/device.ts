import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import type { Entity } from '../../domain/records';
import type { StorageServices } from '../../src/services/device';
import { Gate } from '../../src/store/session';
import { PASSWORD } from './farm';

const VALUE_BYTES = 2_000_000;

/** A phone's storage in memory, with its limit on the size of a value. */
export function memoryServices(serverUrl: string) {
  const values = new Map<string, string>();
  const secrets = new Map<string, string>();
  const blobs = new Map<string, Uint8Array>();
  const services: StorageServices = {
    serverUrl,
    newId: randomUUID,
    storage: {
      keys: async () => [...values.keys()],
      read: async (keys) => keys.map((key) => values.get(key)),
      async write(entries) {
        for (const [key, value] of entries) {
          if (Buffer.byteLength(value) > VALUE_BYTES) throw new Error('Row too big to fit into CursorWindow');
          values.set(key, value);
        }
      },
      remove: async (keys) => keys.forEach((key) => values.delete(key)),
    },
    secrets: {
      read: async (key) => secrets.get(key),
      write: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    files: {
      write: async (name, bytes) => void blobs.set(name, bytes),
      copyIn: async (name, uri) => blobs.set(name, blobs.get(uri)).get(name).length,
      uriOf: async (name) => (blobs.has(name) ? name : null),
      bytesAt: async (uri) => blobs.get(uri),
      list: async (folder) =>
        [...blobs]
          .filter(([name]) => name.startsWith(`${folder}/`))
          .map(([name, bytes]) => ({ name: name.slice(folder.length + 1), size: bytes.length })),
      remove: async (name) => void blobs.delete(name),
      attach: async (form, { uri, name, mimeType }) =>
        form.append('file', new Blob([blobs.get(uri)], { type: mimeType }), name),
      share: async (name, bytes) => void blobs.set(`shared/${name}`, bytes),
    },
  };
  return { ...services, values, blobs };
}

/** The app's real store and sync engine without screens. It talks to the server only when `sync` is called. */
export async function openDevice(
  serverUrl: string,
  user: { email: string },
  farmId: string,
  services = memoryServices(serverUrl),
) {
  const device = {
    services,
    gate: new Gate(services),
    get session() {
      return device.gate.session;
    },
    get outbox() {
      return device.session.workspace.outbox.entries;
    },
    table: <E extends Entity>(entity: E) => device.session.workspace.view(farmId).table(entity),
    save: <E extends Entity>(entity: E, draft) => device.session.editor.save(farmId, entity, draft),
    remove: (entity: Entity, id: string) => device.session.editor.remove(farmId, entity, id),
    async sync() {
      const { sync } = device.session;
      await sync.syncAll();
      assert.notEqual(sync.state.getState().problem?.code, 'unexpected');
    },
    async signIn({ email }: { email: string }) {
      await device.gate.signIn(email, PASSWORD);
      await settleIn();
    },
    /** Kills the app and opens it again from what it stored. */
    async restart() {
      device.session?.sync.stop();
      device.gate = new Gate(services);
      await device.gate.resume();
      if (device.session) await settleIn();
    },
  };
  async function settleIn() {
    device.session.sync.state.setState({ online: false });
    await device.session.workspace.load(farmId);
  }
  await device.signIn(user);
  await device.sync();
  return device;
}
