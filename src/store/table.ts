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
    if (this.everything) return this.everything;
    const { records, removed, states } = this.overlay;
    this.everything = [...this.server.byId.values()];
    if (states.size) {
      const edited = records.byId;
      this.everything = this.everything
        .map((record) => edited.get(record.id) ?? record)
        .concat([...edited.values()].filter(({ id }) => !this.server.byId.has(id)))
        .filter(({ id }) => !removed.has(id));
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
    return [...ids].map((id) => this.get(id)).filter((record) => record !== undefined);
  }

  tagged(tag: string): RecordOf<E>[] {
    const { records } = this.overlay;
    const edited = new Set(records.idsTagged(tag));
    const pulled = this.server.idsTagged(tag).filter((id) => edited.delete(id) || !records.byId.has(id));
    return this.pick([...pulled, ...edited]);
  }

  syncState(id: string): SyncState {
    return this.overlay.states.get(id) ?? 'synced';
  }
}
