import type { Entity, RecordOf } from '../../domain/records';
import { RecordMap } from './record-map';

export type SyncState = 'synced' | 'pending' | 'conflict' | 'failed';

/** What the outbox changes about one kind of record. */
export interface Overlay<E extends Entity> {
  records: RecordMap<E>;
  removed: Set<string>;
  states: Map<string, SyncState>;
}

export const emptyOverlay = <E extends Entity>(entity: E): Overlay<E> => ({
  records: new RecordMap(entity),
  removed: new Set(),
  states: new Map(),
});

/** What screens read: the server's records with the outbox laid over them. Any change makes a new Table. */
export class Table<E extends Entity> {
  private everything: RecordOf<E>[] | undefined;

  constructor(
    readonly server: RecordMap<E>,
    readonly overlay: Overlay<E>,
  ) {}

  get(id: string | null | undefined): RecordOf<E> | undefined {
    if (!id || this.overlay.removed.has(id)) return undefined;
    return this.overlay.records.byId.get(id) ?? this.server.byId.get(id);
  }

  all(): readonly RecordOf<E>[] {
    if (!this.everything) {
      const created = [...this.overlay.records.byId.keys()].filter((id) => !this.server.byId.has(id));
      this.everything = this.overlay.states.size
        ? this.pick([...this.server.byId.keys(), ...created])
        : [...this.server.byId.values()];
    }
    return this.everything;
  }

  /** The records that belong in totals: a change that the server has turned down is left out. */
  counted(): readonly RecordOf<E>[] {
    const turnedDown = (state: SyncState) => state === 'conflict' || state === 'failed';
    if (![...this.overlay.states.values()].some(turnedDown)) return this.all();
    return this.all().flatMap((record) =>
      turnedDown(this.syncState(record.id)) ? (this.server.byId.get(record.id) ?? []) : record,
    );
  }

  /** The records with these ids, less any that no longer exist. */
  pick(ids: Iterable<string>): RecordOf<E>[] {
    return Array.from(ids, (id) => this.get(id)).filter((record) => record !== undefined);
  }

  tagged(tag: string): RecordOf<E>[] {
    const ids = new Set([...this.server.candidates(tag), ...this.overlay.records.candidates(tag)]);
    return this.pick(ids).filter((record) => this.server.tagsOf(record).includes(tag));
  }

  syncState(id: string): SyncState {
    return this.overlay.states.get(id) ?? 'synced';
  }
}
