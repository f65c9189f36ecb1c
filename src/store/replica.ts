import type { Entity, Job } from '../../domain/records';
import { recordsIn } from '../../domain/sync/list-text';
import type { Mark, SplitPage } from '../../domain/sync/page-text';
import { oneAtATime } from '../sync/one-at-a-time';
import { addLongText, longTexts, readLongText } from './long-text';
import { PageReader } from './page-reader';
import { RecordMap } from './record-map';
import { ordinal, type Shelf } from './shelf';

export interface Arrival {
  before: Job | undefined;
  after: Job;
}

const farmPrefix = (farmId: string) => `farm/${farmId}/`;

/** A generation counts only while it has this key, which is written first and removed first. */
const HEAD = 'head';

const generationOf = (key: string) => Number(key.split('/')[2]);

async function removeGenerations(shelf: Shelf, keys: string[]) {
  await shelf.remove(keys.filter((key) => key.endsWith(HEAD)));
  await shelf.remove(keys);
}

/**
 * The server's records of one farm, as last pulled. On disk it is a generation of pages that are
 * only ever appended. A newer generation takes over once it is whole.
 */
export class Replica {
  mark: Mark | undefined;
  /** Everything but the history has been pulled to its end at least once. */
  whole = false;
  /** What it takes to open the farm, and how much of that came with the first pull. */
  readonly weight = { pages: 0, chars: 0, charsWhenWhole: 0 };
  private readonly maps = new Map<Entity, RecordMap<Entity>>();
  /** The keys of each page's closed jobs. */
  private readonly unreadHistory: string[][] = [];
  private readonly deletedJobs = new Set<string>();
  private lastPage = 0;

  private constructor(
    private readonly shelf: Shelf,
    private readonly farmId: string,
    private readonly generation: number,
  ) {}

  private static blank(shelf: Shelf, farmId: string, after = 0) {
    return new Replica(
      shelf,
      farmId,
      Math.max(after, generationOf(shelf.keys(farmPrefix(farmId)).at(-1) ?? '') || 0) + 1,
    );
  }

  /** Reads everything but the history. */
  static async open(shelf: Shelf, farmId: string): Promise<Replica> {
    let newest: Replica | undefined;
    for (const head of shelf
      .keys(farmPrefix(farmId))
      .filter((key) => key.endsWith(HEAD))
      .reverse()) {
      const replica = new Replica(shelf, farmId, generationOf(head));
      await replica.readPages();
      if (replica.whole) return replica;
      newest ??= replica;
    }
    return newest ?? Replica.blank(shelf, farmId);
  }

  static erase(shelf: Shelf, farmId: string) {
    return removeGenerations(shelf, shelf.keys(farmPrefix(farmId)));
  }

  /** Every job is in memory, so totals can be trusted. */
  get hasHistory() {
    return !this.unreadHistory.length && !this.mark?.historyBefore;
  }

  map<E extends Entity>(entity: E): RecordMap<E> {
    if (!this.maps.has(entity)) this.maps.set(entity, new RecordMap<Entity>(entity));
    return this.maps.get(entity) as RecordMap<E>;
  }

  readonly readHistory = oneAtATime(async () => {
    for (const keys of [...this.unreadHistory]) {
      await readLongText(this.shelf, keys, (part) => this.takeHistory(part));
      this.unreadHistory.shift();
    }
  });

  /** An empty replica that can replace this one. */
  successor() {
    return Replica.blank(this.shelf, this.farmId, this.generation);
  }

  /** Stores a page's text as it came, and gives what it changed. The part with the cursor goes last. */
  async append({ current, history }: SplitPage) {
    if (!this.lastPage) await this.shelf.add(this.prefix + HEAD, '{}');
    const name = ordinal(++this.lastPage);
    const page = new PageReader();
    const historyKeys = await addLongText(this.shelf, `${this.prefix}history/${name}`, history);
    await addLongText(this.shelf, `${this.prefix}page/${name}`, current, page.take);
    const { byId } = this.map('job');
    const arrivals = page.jobs.map((after): Arrival => ({ before: byId.get(after.id), after }));
    return { arrivals, entities: this.apply(page, historyKeys) };
  }

  removeOtherGenerations() {
    return removeGenerations(
      this.shelf,
      this.shelf.keys(farmPrefix(this.farmId)).filter((key) => !key.startsWith(this.prefix)),
    );
  }

  private get prefix() {
    return `${farmPrefix(this.farmId)}${ordinal(this.generation)}/`;
  }

  private async readPages() {
    const histories = longTexts(this.shelf, `${this.prefix}history/`);
    const pages = [...longTexts(this.shelf, `${this.prefix}page/`)].map(([name, keys]) => ({
      name,
      keys,
      page: new PageReader(),
    }));
    await Promise.all(pages.map(({ keys, page }) => readLongText(this.shelf, keys, page.take)));
    for (const { name, page } of pages) this.apply(page, histories.get(name) ?? []);
    // An unfinished page keeps its number, so that no key is written twice.
    this.lastPage = this.shelf
      .keys(this.prefix)
      .reduce((last, key) => Math.max(last, Number(key.split('/')[4] ?? 1)), 0);
  }

  private apply({ header: { mark, deleted, kinds }, jobs, others, chars }: PageReader, historyKeys: string[]) {
    const deletions = Object.entries(deleted) as [Entity, string[]][];
    for (const job of jobs) this.map('job').set(job);
    for (const [entity, text] of others) this.map(entity).setFromText(text);
    for (const [entity, ids] of deletions) this.map(entity).delete(ids);
    for (const id of deleted.job ?? []) this.deletedJobs.add(id);
    if (historyKeys.length) this.unreadHistory.push(historyKeys);

    this.weight.chars += chars;
    if (this.whole) this.weight.pages += 1;
    else this.weight.charsWhenWhole = this.weight.chars;
    this.mark = mark;
    this.whole ||= !mark.hasMore;
    return [...kinds, ...deletions.map(([entity]) => entity)];
  }

  private takeHistory(part: string) {
    const jobs = this.map('job');
    const closed = recordsIn<'job'>(part);
    // What any other page says of a job is as new or newer.
    for (const job of closed) if (!jobs.byId.has(job.id) && !this.deletedJobs.has(job.id)) jobs.set(job);
    // Twice as many, to catch up with the open jobs too.
    jobs.updateIndex(2 * closed.length);
  }
}
