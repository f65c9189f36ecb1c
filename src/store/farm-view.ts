import type { Farm } from '../../domain/account';
import type { Actor } from '../../domain/permissions';
import type { Entity, Payload } from '../../domain/records';
import { rulesFor } from '../../domain/rules';
import type { WriteContext } from '../../domain/rules/types';
import { toRecord } from '../../domain/sync/write';
import type { Outbox, OutboxEntry } from './outbox';
import type { Replica } from './replica';
import { emptyOverlay, Table } from './table';

/** One farm as this device's user sees it. Tables are worked out when first read, and kept until they change. */
export class FarmView {
  /** Something has asked for every job, so each new replica must bring its history too. */
  wantsHistory = false;
  private readonly tables = new Map<Entity, Table<Entity>>();

  constructor(
    readonly farmId: string,
    public replica: Replica,
    private readonly outbox: Outbox,
    public standing: { actor: Actor; farm: Farm },
  ) {}

  table<E extends Entity>(entity: E): Table<E> {
    if (!this.tables.has(entity)) {
      this.tables.set(entity, new Table<Entity>(this.replica.map(entity), emptyOverlay(entity)));
      for (const entry of this.outbox.entries) if (entry.item.entity === entity) this.layOver(entry);
    }
    return this.tables.get(entity) as Table<E>;
  }

  invalidate(entities: Iterable<Entity>) {
    for (const entity of entities) this.tables.delete(entity);
  }

  contextFor<E extends Entity>(entity: E, id: string, now: string): WriteContext<E> {
    return {
      id,
      now,
      ...this.standing,
      stored: this.table(entity).get(id),
      find: (kind, otherId) => this.table(kind).get(otherId),
      tagged: (kind, tag) => this.table(kind).tagged(tag),
    };
  }

  /** Shows one more outbox entry, without working through the earlier ones again. */
  layOver({ item, progress, verdict }: OutboxEntry) {
    const { entity, entityId, payload } = item;
    const table = this.tables.get(entity);
    if (!table || item.farmId !== this.farmId) return;
    const { states, removed } = table.overlay;

    if (verdict) states.set(entityId, verdict.status === 'rejected' ? 'failed' : 'conflict');
    else if (!states.has(entityId)) states.set(entityId, 'pending');

    if (progress !== 'landed') {
      if (payload) this.show(table, item, payload, !verdict);
      else if (!verdict) removed.add(entityId);
    }
    this.tables.set(entity, new Table(table.server, table.overlay));
  }

  private show({ overlay }: Table<Entity>, item: OutboxEntry['item'], payload: Payload, takesEffect: boolean) {
    const context = this.contextFor(item.entity, item.entityId, item.savedAt);
    const record = toRecord(item.entity, payload, item.baseVersion + 1, context);
    const consequences = takesEffect ? rulesFor(item.entity).consequences?.(record, context, item.onRival) : undefined;
    overlay.removed.delete(record.id);
    overlay.records.set(record);
    for (const other of consequences ?? []) overlay.records.set(other.record);
  }
}
