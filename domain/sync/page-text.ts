import type { Entity } from '../records';
import type { ChangesPage, RecordBatch } from './protocol';

/** How far a farm has been pulled. */
export interface Mark extends Omit<ChangesPage, keyof RecordBatch> {
  /** While history is still to come: the farm's clock when the first pull began. */
  historyBefore?: string;
  /** How far the history has been pulled. */
  historySince?: string;
}

export const viewpointOf = (viewer: { role: string; orgId: string }) => `${viewer.role}:${viewer.orgId}`;

/** A page of changes whose records are still JSON text. A device stores it as it came. */
export interface PageText {
  mark: Mark;
  deleted: RecordBatch['deleted'];
  /** A list for each kind of record on the page. */
  lists: [Entity, string][];
  /** A list of closed jobs, or empty. Where a list or a deletion names the same job, that is as new or newer. */
  history: string;
}

export interface PageHeader extends Pick<PageText, 'mark' | 'deleted'> {
  kinds: Entity[];
  historyChars: number;
}

/** One line of JSON for the header, one for each list, and a last for the history. */
export function writePage({ mark, deleted, lists, history }: PageText): string {
  const header: PageHeader = { mark, deleted, kinds: lists.map(([entity]) => entity), historyChars: history.length };
  return [JSON.stringify(header), ...lists.map(([, json]) => json), history].join('\n');
}

/** A whole page's mark, its history, and the text before that. */
export function splitPage(text: string) {
  const [header = '', ...lines] = text.split('\n');
  const { mark, kinds, historyChars } = JSON.parse(header) as PageHeader;
  const history = lines[kinds.length];
  if (history?.length !== historyChars) throw new Error('The page is cut short');
  return { mark, current: text.slice(0, text.length - history.length), history };
}

export type SplitPage = ReturnType<typeof splitPage>;
