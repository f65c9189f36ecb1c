import type { Entity } from '../records';
import type { ChangesPage, RecordBatch } from './protocol';

/** How far a farm has been pulled. */
export interface Mark extends Omit<ChangesPage, keyof RecordBatch> {
  /** While history is still to come: the farm's clock when the first pull began. */
  historyBefore?: string;
  /** How far the history has been pulled. */
  historySince?: string;
}

/**
 * A page of changes whose records are still JSON text. A device stores it as it came and parses
 * each list when a screen first needs it.
 */
export interface PageText {
  mark: Mark;
  deleted: RecordBatch['deleted'];
  /** A JSON array for each kind of record on the page. */
  lists: [Entity, string][];
  /** A JSON array of closed jobs, or empty. Where a list or a deletion names the same job, that is as new or newer. */
  history: string;
}

export const jsonArray = (items: string[]) => `[${items.join()}]`;

/** One line of JSON for the header, one for each list, and a last for the history. */
export function writePage({ mark, deleted, lists, history }: PageText): string {
  const header = JSON.stringify({ mark, deleted, kinds: lists.map(([entity]) => entity) });
  return [header, ...lists.map(([, json]) => json), history].join('\n');
}

export function readPage(text: string): PageText {
  const [header = '', ...lines] = text.split('\n');
  const { mark, deleted, kinds } = JSON.parse(header) as Pick<PageText, 'mark' | 'deleted'> & { kinds: Entity[] };
  const history = lines[kinds.length];
  if (history === undefined || (history && !history.endsWith('}]'))) throw new Error('The page is cut short');
  return { mark, deleted, lists: kinds.map((entity, index) => [entity, String(lines[index])]), history };
}
