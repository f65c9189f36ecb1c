import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Paper } from '../../domain/library';
import type { MediaStore } from './media';
import type { Shelf } from './shelf';

const PREFIX = 'copy/';
const entryKey = ({ slot, fileKey }: Paper) => `${PREFIX}${slot}/${fileKey}`;

/**
 * The labels, sheets and documents that the user keeps offline. When one is replaced its slot lists
 * both files, and the old one goes only after the new one is whole on the device.
 */
export class OfflineCopies {
  /** The file keys listed under each kept slot. */
  readonly slots: StoreApi<ReadonlyMap<string, string[]>>;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly shelf: Shelf,
    private readonly media: Pick<MediaStore, 'holds' | 'isWaiting' | 'remove' | 'listed'>,
  ) {
    this.slots = createStore<ReadonlyMap<string, string[]>>(() => this.read());
  }

  isKept({ slot }: Paper) {
    return this.slots.getState().has(slot);
  }

  /** The device's best file for a paper: its present one, or else an earlier one. */
  bestFile(paper: Paper): string | undefined {
    return [paper, ...this.entriesOf(paper)].find(({ fileKey }) => this.media.holds(fileKey))?.fileKey;
  }

  /** Asks for papers to be downloaded, now or when there is signal, and kept up to date. */
  keep(papers: Paper[]) {
    return this.inTurn(() => this.enter(papers));
  }

  /** Takes papers off the device, except for files that have yet to be uploaded. */
  release(papers: Paper[]) {
    return this.inTurn(async () => {
      await this.enter(papers);
      await this.drop(papers.flatMap((paper) => this.entriesOf(paper)));
    });
  }

  /** Given every paper of every kept farm, keeps those whose file is here and drops the files they replace. */
  reconcile(papers: Paper[]) {
    return this.inTurn(async () => {
      await this.media.listed;
      const here = papers.filter(({ fileKey }) => this.media.holds(fileKey));
      const present = new Set(papers.map(({ fileKey }) => fileKey));
      await this.enter(here);
      await this.drop(here.flatMap((paper) => this.entriesOf(paper)).filter(({ fileKey }) => !present.has(fileKey)));
    });
  }

  private entriesOf({ slot }: Paper): Paper[] {
    return (this.slots.getState().get(slot) ?? []).map((fileKey) => ({ slot, fileKey }));
  }

  private async enter(papers: Paper[]) {
    const unlisted = papers.filter(({ slot, fileKey }) => !this.slots.getState().get(slot)?.includes(fileKey));
    if (!unlisted.length) return;
    try {
      await Promise.all([...new Set(unlisted.map(entryKey))].map((key) => this.shelf.add(key, 'true')));
    } finally {
      this.slots.setState(this.read(), true);
    }
  }

  private async drop(entries: Paper[]) {
    if (!entries.length) return;
    await this.shelf.remove(entries.map(entryKey));
    this.slots.setState(this.read(), true);
    // Two products can share one file.
    const stillKept = new Set([...this.slots.getState().values()].flat());
    for (const { fileKey } of entries)
      if (!stillKept.has(fileKey) && !this.media.isWaiting(fileKey)) await this.media.remove(fileKey);
  }

  private read() {
    const slots = new Map<string, string[]>();
    for (const key of this.shelf.keys(PREFIX)) {
      const [, slot = '', fileKey = ''] = key.split('/');
      slots.set(slot, [...(slots.get(slot) ?? []), fileKey]);
    }
    return slots;
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => {});
    return result;
  }
}
