import type { Entity, Payload } from '../../domain/records';
import type { Problem } from '../../domain/refusal';
import type { Change, Conflict, Rejection } from '../../domain/sync/protocol';
import { lastPart, ordinal, type Shelf } from './shelf';

/** A save. Once written it never changes, so its id is a safe idempotency key. */
export interface OutboxItem extends Change {
  entity: Entity;
  op: Exclude<Change['op'], 'patch'>;
  /** The whole record, so that the item needs nothing else on the device. */
  payload?: Payload;
  /** Where the payload differs from the server's record at `baseVersion`. If known, only that is sent. */
  changed?: string[];
  savedAt: string;
  /** Items that this one takes the place of. Naming them here makes the swap a single write. */
  replaces?: string[];
  /** The server was restored from a backup that lacks this. It is sent only if the user says so. */
  offered?: true;
}

export interface Save {
  item: OutboxItem;
  /** The item as it is stored. */
  text: string;
}

/** Why an item waits for its user. With a `fileKey`, the record was accepted and that file was not. */
export type Verdict = Conflict | (Rejection & { fileKey?: string }) | { status: 'offered' };

export interface OutboxEntry {
  readonly key: string;
  readonly item: OutboxItem;
  /** The length of the stored item. */
  readonly chars: number;
  /** `accepted`: the server has it. `landed`: its version is back on the device, and only files remain. */
  readonly progress: 'queued' | 'accepted' | 'landed';
  readonly verdict?: Verdict;
  readonly attempts: number;
  readonly lastError?: Problem;
}

interface Attempts {
  counts: Record<string, number>;
  lastError: Problem;
}

const verdictKey = (itemId: string) => `verdict/${itemId}`;

/** The changes that the server has not yet confirmed, in the order they were made. */
export class Outbox {
  private readonly byItem = new Map<string, OutboxEntry>();
  private readonly itemsByRecord = new Map<string, string[]>();
  private count = 0;

  private constructor(private readonly shelf: Shelf) {}

  /** Acknowledgements are not stored: after a restart an item is sent again, which changes nothing. */
  static async open(shelf: Shelf): Promise<Outbox> {
    const outbox = new Outbox(shelf);
    const keys = shelf.keys('outbox/');
    const [texts, stored, attempts] = await Promise.all([
      shelf.readText(keys),
      shelf.read<[string, Verdict]>(shelf.keys('verdict/')),
      shelf.recall<Attempts>('attempts'),
    ]);
    const verdicts = new Map(stored);
    for (const [index, text] of texts.entries()) {
      const item = JSON.parse(text) as OutboxItem;
      const tries = attempts?.counts[item.id] ?? 0;
      outbox.enter(
        String(keys[index]),
        { item, text },
        {
          verdict: verdicts.get(item.id),
          progress: 'fileKey' in (verdicts.get(item.id) ?? {}) ? 'accepted' : 'queued',
          attempts: tries,
          lastError: tries ? attempts?.lastError : undefined,
        },
      );
    }
    outbox.count = parseInt(lastPart(keys.at(-1) ?? '0'), 10);
    await outbox.remove(outbox.entries.flatMap(({ item }) => item.replaces ?? []));
    return outbox;
  }

  get entries(): OutboxEntry[] {
    return [...this.byItem.values()];
  }

  entriesFor(recordId: string): OutboxEntry[] {
    const itemIds = this.itemsByRecord.get(recordId) ?? [];
    return itemIds.map((id) => this.byItem.get(id)).filter((entry) => entry !== undefined);
  }

  async add(saves: Save[]): Promise<OutboxEntry[]> {
    const values = saves.map(({ item, text }) => ({ key: `outbox/${ordinal(++this.count)}-${item.id}`, item, text }));
    await this.shelf.addAll(values);
    const entries = values.map((value) => this.enter(value.key, value));
    // The items are saved. If clearing up fails, the next start finishes it.
    for (const { item } of saves) if (item.replaces) await this.remove(item.replaces).catch(() => {});
    return entries;
  }

  update(itemId: string, change: Partial<OutboxEntry>) {
    const entry = this.byItem.get(itemId);
    if (entry) this.byItem.set(itemId, { ...entry, ...change });
  }

  async block(itemId: string, verdict: Verdict) {
    await this.shelf.add(verdictKey(itemId), JSON.stringify([itemId, verdict]));
    this.update(itemId, { verdict, lastError: undefined });
  }

  async noteFailure(itemIds: string[], lastError: Problem) {
    const counts = Object.fromEntries(itemIds.map((id) => [id, (this.byItem.get(id)?.attempts ?? 0) + 1]));
    for (const id of itemIds) this.update(id, { attempts: counts[id], lastError });
    await this.shelf.keep('attempts', { counts, lastError } satisfies Attempts);
  }

  async remove(itemIds: string[]) {
    const entries = itemIds.flatMap((id) => this.byItem.get(id) ?? []);
    await this.shelf.remove(entries.map((entry) => entry.key));
    for (const { item } of entries) this.byItem.delete(item.id);
    for (const { item } of entries)
      if (!this.entriesFor(item.entityId).length) this.itemsByRecord.delete(item.entityId);
    await this.shelf.remove(entries.filter((entry) => entry.verdict).map(({ item }) => verdictKey(item.id)));
  }

  private enter(key: string, { item, text }: Save, known: Partial<OutboxEntry> = {}) {
    const entry: OutboxEntry = {
      key,
      item,
      chars: text.length,
      progress: 'queued',
      attempts: 0,
      lastError: undefined,
      ...known,
      ...(item.offered && { verdict: { status: 'offered' } }),
    };
    this.byItem.set(item.id, entry);
    this.itemsByRecord.set(item.entityId, [...(this.itemsByRecord.get(item.entityId) ?? []), item.id]);
    return entry;
  }
}
