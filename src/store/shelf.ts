import { Refusal } from '../../domain/refusal';
import type { KeyValueStore } from '../services/device';
import { takingTurns } from '../sync/one-at-a-time';

/** Starts every key. A format that cannot read these keys is written beside them, and then they are removed. */
const KEY_LAYOUT = 'v1';

/** Pads a counter so that keys sort in numeric order. */
export const ordinal = (count: number) => String(count).padStart(10, '0');

export const lastPart = (key: string) => key.slice(key.lastIndexOf('/') + 1);

/** The part of the device's storage that belongs to one account on one server. */
export class Shelf {
  private closed = false;
  private readonly inTurn = takingTurns();

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly root: string,
    private readonly known: Set<string>,
  ) {}

  static async open(storage: KeyValueStore, accountKey: string) {
    const root = `${KEY_LAYOUT}/${accountKey}/`;
    const own = (await storage.keys()).filter((key) => key.startsWith(root));
    return new Shelf(storage, root, new Set(own.map((key) => key.slice(root.length))));
  }

  keys(prefix: string): string[] {
    return [...this.known].filter((key) => key.startsWith(prefix)).sort();
  }

  async readText(keys: string[]): Promise<string[]> {
    const values = keys.length ? await this.storage.read(keys.map((key) => this.root + key)) : [];
    return values.filter((value) => typeof value === 'string');
  }

  async read<T>(keys: string[]): Promise<T[]> {
    return (await this.readText(keys)).map((value) => JSON.parse(value) as T);
  }

  /** Stops a sync that outlives its session from writing under the next session's feet. */
  close() {
    this.closed = true;
  }

  add(key: string, text: string) {
    return this.addAll([{ key, text }]);
  }

  /** Writes keys that are never written again: on iOS, a crash while overwriting can lose a value. */
  async addAll(values: { key: string; text: string }[]) {
    if (this.closed) throw new Error('The session has ended');
    try {
      await this.storage.write(values.map(({ key, text }) => [this.root + key, text]));
    } catch (cause) {
      // Some may have been written, and what was reported as failed should not turn up after a restart.
      const fresh = values.map(({ key }) => key).filter((key) => !this.known.has(key));
      await this.remove(fresh).catch(() => {});
      throw Object.assign(
        new Refusal('storage_failed', 'This device could not save. Free some space and try again.', undefined, 507),
        { cause },
      );
    }
    for (const { key } of values) this.known.add(key);
  }

  async remove(keys: string[]) {
    if (this.closed) throw new Error('The session has ended');
    if (!keys.length) return;
    await this.storage.remove(keys.map((key) => this.root + key));
    for (const key of keys) this.known.delete(key);
  }

  /** Replaces a small value, such as a setting or a half-typed form. Null forgets it. */
  keep(name: string, value: unknown): Promise<void> {
    return this.inTurn(async () => {
      const older = this.keys(`kept/${name}/`);
      const next = Number(lastPart(older.at(-1) ?? '0')) + 1;
      if (value !== null) await this.add(`kept/${name}/${ordinal(next)}`, JSON.stringify(value));
      await this.remove(older);
    });
  }

  recall<T>(name: string): Promise<T | undefined> {
    return this.inTurn(async () => (await this.read<T>(this.keys(`kept/${name}/`).slice(-1)))[0]);
  }
}
