import { entities, type Entity } from '../../domain/records';
import type { RecordBatch } from '../../domain/sync/protocol';
import { toChunks, type Chunk, type Mark } from './chunks';
import { RecordMap } from './record-map';
import { lastPart, ordinal, type Shelf } from './shelf';

/** Compaction is due once this many chunks, or twice the records, are more than a fresh copy needs. */
const SPARE_CHUNKS = 200;
const RECORDS_PER_CHUNK = 100;

const farmPrefix = (farmId: string) => `farm/${farmId}/`;

/**
 * The server's records of one farm, as last pulled. On disk it is a generation of chunks that are
 * only ever appended. A newer generation takes over once it is whole.
 */
export class Replica {
  mark: Mark | undefined;
  /** A pull has reached the end at least once, so totals can be trusted. */
  whole = false;
  private readonly maps = new Map<Entity, RecordMap<Entity>>();
  private chunkCount = 0;
  private rowsOnDisk = 0;

  private constructor(
    private readonly shelf: Shelf,
    private readonly farmId: string,
    private readonly generation: number,
  ) {}

  private static generations(shelf: Shelf, farmId: string) {
    return [...new Set(shelf.keys(farmPrefix(farmId)).map((key) => Number(key.split('/')[2])))].reverse();
  }

  static blank(shelf: Shelf, farmId: string, after = 0) {
    return new Replica(shelf, farmId, Math.max(after, ...Replica.generations(shelf, farmId)) + 1);
  }

  static async open(shelf: Shelf, farmId: string): Promise<Replica> {
    let newest: Replica | undefined;
    for (const generation of Replica.generations(shelf, farmId)) {
      const replica = new Replica(shelf, farmId, generation);
      const keys = shelf.keys(replica.prefix);
      // A gap means that this generation was being removed.
      if (keys.some((key, index) => Number(lastPart(key)) !== index)) continue;
      for (const chunk of await shelf.read<Chunk>(keys)) replica.apply(chunk);
      replica.chunkCount = keys.length;
      if (replica.whole) return replica;
      newest ??= replica;
    }
    return newest ?? Replica.blank(shelf, farmId);
  }

  static erase(shelf: Shelf, farmId: string) {
    return shelf.remove(shelf.keys(farmPrefix(farmId)));
  }

  private get prefix() {
    return `${farmPrefix(this.farmId)}${ordinal(this.generation)}/`;
  }

  map<E extends Entity>(entity: E): RecordMap<E> {
    if (!this.maps.has(entity)) this.maps.set(entity, new RecordMap<Entity>(entity));
    return this.maps.get(entity) as RecordMap<E>;
  }

  /** An empty replica that can replace this one. */
  successor() {
    return Replica.blank(this.shelf, this.farmId, this.generation);
  }

  async append(batch: RecordBatch, mark: Mark) {
    for (const json of toChunks(batch, mark)) {
      await this.shelf.add(this.prefix + ordinal(this.chunkCount), json);
      this.chunkCount += 1;
    }
    this.apply({ ...batch, mark });
  }

  removeOtherGenerations() {
    return this.shelf.remove(this.shelf.keys(farmPrefix(this.farmId)).filter((key) => !key.startsWith(this.prefix)));
  }

  /** The same records without their superseded versions, or undefined while that would gain little. */
  async compacted(): Promise<Replica | undefined> {
    const live = entities.reduce((sum, entity) => sum + this.map(entity).byId.size, 0);
    const bloated =
      this.chunkCount > SPARE_CHUNKS + live / RECORDS_PER_CHUNK || this.rowsOnDisk > SPARE_CHUNKS + 2 * live;
    if (!bloated || !this.mark || this.mark.hasMore) return undefined;
    const next = this.successor();
    const records = Object.fromEntries(entities.map((entity) => [entity, [...this.map(entity).byId.values()]]));
    await next.append({ records, deleted: {} }, this.mark);
    return next;
  }

  private apply({ records, deleted, mark }: Chunk) {
    for (const entity of entities) {
      const map = this.map(entity);
      for (const record of records[entity] ?? []) map.set(record);
      for (const id of deleted[entity] ?? []) map.byId.delete(id);
      this.rowsOnDisk += records[entity]?.length ?? 0;
    }
    if (!mark) return;
    this.mark = mark;
    this.whole ||= !mark.hasMore;
  }
}
