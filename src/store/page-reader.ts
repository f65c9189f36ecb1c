import type { Entity, Job } from '../../domain/records';
import { recordsIn } from '../../domain/sync/list-text';
import type { PageHeader } from '../../domain/sync/page-text';

/** Takes a page's text in parts. Jobs are always wanted, so they are parsed as they come; the rest stays text. */
export class PageReader {
  readonly jobs: Job[] = [];
  readonly others: [Entity, string][] = [];
  chars = 0;
  private first: PageHeader | undefined;
  private line = 0;

  get header(): PageHeader {
    if (!this.first) throw new Error('The page is empty');
    return this.first;
  }

  readonly take = (part: string) => {
    this.chars += part.length;
    for (const [index, text] of part.split('\n').entries()) {
      if (index) this.line += 1;
      this.first ??= JSON.parse(text) as PageHeader;
      const entity = this.first.kinds[this.line - 1];
      if (entity === 'job') this.jobs.push(...recordsIn<'job'>(text));
      else if (entity) this.others.push([entity, text]);
    }
  };
}
