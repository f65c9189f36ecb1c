import { entities, type Entity, type Job } from '../../domain/records';
import { readPage, type Mark, type PageText } from '../../domain/sync/page-text';
import { oneAtATime } from '../sync/one-at-a-time';
import { addLongText, longTexts, readLongText } from './long-text';
import { RecordMap } from './record-map';
import { ordinal, type Shelf } from './shelf';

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
  private readonly unreadHistory: string[] = [];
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

  /** Reads a page at a time, so that the screens get turns in between. */
  readonly readHistory = oneAtATime(async () => {
    const stored = longTexts(this.shelf, `${this.prefix}history/`);
    const jobs = this.map('job');
    for (const name of [...this.unreadHistory]) {
      for (const job of JSON.parse(await readLongText(this.shelf, stored.get(name) ?? [])) as Job[]) {
        // What any other page says of this job is as new or newer.
        if (!jobs.byId.has(job.id) && !this.deletedJobs.has(job.id)) jobs.set(job);
      }
      this.unreadHistory.shift();
    }
  });

  /** An empty replica that can replace this one. */
  successor() {
    return Replica.blank(this.shelf, this.farmId, this.generation);
  }

  /** Stores a page's text as it came. The part with the cursor goes last. */
  async append(text: string, page = readPage(text)) {
    if (!this.lastPage) await this.shelf.add(this.prefix + HEAD, '{}');
    const name = ordinal(++this.lastPage);
    await addLongText(this.shelf, `${this.prefix}history/${name}`, page.history);
    await addLongText(this.shelf, `${this.prefix}page/${name}`, text.slice(0, text.length - page.history.length));
    this.apply(page, page.history ? name : undefined);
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
    const pages = [...longTexts(this.shelf, `${this.prefix}page/`)];
    const texts = await Promise.all(pages.map(([, keys]) => readLongText(this.shelf, keys)));
    for (const [index, [name]] of pages.entries())
      this.apply(readPage(String(texts[index])), histories.has(name) ? name : undefined);
    // An unfinished page keeps its number, so that no key is written twice.
    this.lastPage = this.shelf
      .keys(this.prefix)
      .reduce((last, key) => Math.max(last, Number(key.split('/')[4] ?? 1)), 0);
  }

  private apply({ mark, lists, deleted }: PageText, historyName: string | undefined) {
    const byEntity = new Map(lists);
    for (const entity of entities) {
      if (byEntity.has(entity) || deleted[entity])
        this.map(entity).apply(byEntity.get(entity) ?? '[]', deleted[entity] ?? []);
    }
    for (const id of deleted.job ?? []) this.deletedJobs.add(id);
    if (historyName) this.unreadHistory.push(historyName);

    this.weight.chars += lists.reduce((sum, [, json]) => sum + json.length, 0);
    if (this.whole) this.weight.pages += 1;
    else this.weight.charsWhenWhole = this.weight.chars;
    this.mark = mark;
    this.whole ||= !mark.hasMore;
  }
}
