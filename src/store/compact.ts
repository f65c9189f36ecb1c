import { inChunks } from '../../domain/lists';
import { entities, type Entity, type RecordOf } from '../../domain/records';
import { splitHistory } from '../../domain/sync/history';
import { BLOCK_RECORDS, packedList } from '../../domain/sync/list-text';
import { splitPage, writePage, type PageText } from '../../domain/sync/page-text';
import type { Replica } from './replica';

const SPARE_PAGES = 300;
const SPARE_CHARS = 1_000_000;

function* inPages(records: RecordOf[]) {
  for (const block of inChunks(records, BLOCK_RECORDS)) yield packedList(block);
}

/** Superseded versions and small pages have come to slow the farm's opening. */
export const isBloated = ({ weight }: Replica) =>
  weight.pages > SPARE_PAGES || weight.chars > SPARE_CHARS + 2 * weight.charsWhenWhole;

/** Writes the same records to a new generation, as a first pull would bring them. */
export async function compact(replica: Replica): Promise<Replica> {
  const { mark } = replica;
  if (!mark || mark.historyBefore) return replica;
  await replica.readHistory();
  // An earlier attempt may have run out of space.
  await replica.removeOtherGenerations();
  const next = replica.successor();
  const append = (part: Partial<PageText>) =>
    next.append(
      splitPage(writePage({ mark: { ...mark, hasMore: true }, deleted: {}, lists: [], history: '', ...part })),
    );

  const jobs = splitHistory([...replica.map('job').byId.values()]);
  const currentOf = (entity: Entity): RecordOf[] =>
    entity === 'job' ? jobs.current : [...replica.map(entity).byId.values()];
  for (const entity of entities)
    for (const json of inPages(currentOf(entity))) await append({ lists: [[entity, json]] });
  for (const history of inPages(jobs.history)) await append({ history });
  await append({ mark });
  return next;
}
