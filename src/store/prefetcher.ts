import { isUnreachable } from '../http/client';
import type { MediaStore } from './media';

/** Few enough to leave a weak signal room for sync. */
const AT_ONCE = 3;

/** The waits after each failure in a row; the last repeats. A file often reaches the server just after its record. */
const RETRY_MS = [2000, 5000, 15_000, 30_000, 60_000, 5 * 60_000];

/** Downloads wanted files in the background, and keeps trying those that fail. */
export class Prefetcher {
  private readonly wishes = new Map<unknown, readonly string[]>();
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly underWay = new Set<string>();
  private online = false;

  constructor(private readonly media: Pick<MediaStore, 'fetch' | 'holds' | 'listed'>) {}

  /** Replaces what one part of the app wants on the device. */
  want(wisher: unknown, fileKeys: readonly string[]) {
    if (fileKeys.length) this.wishes.set(wisher, fileKeys);
    else this.wishes.delete(wisher);
    void this.advance();
  }

  get wanted(): string[] {
    return [...this.wishes.values()].flat();
  }

  /** Nothing is fetched while offline. Coming online tries everything afresh. */
  setOnline(online: boolean) {
    if (online === this.online) return;
    this.online = online;
    this.resting.forEach((timer) => clearTimeout(timer));
    this.resting.clear();
    this.failures.clear();
    void this.advance();
  }

  private async advance() {
    await this.media.listed;
    if (!this.online) return;
    for (const fileKey of this.wanted) {
      if (this.underWay.size >= AT_ONCE) return;
      if (!this.media.holds(fileKey) && !this.underWay.has(fileKey) && !this.resting.has(fileKey))
        void this.fetch(fileKey);
    }
  }

  private async fetch(fileKey: string) {
    this.underWay.add(fileKey);
    const unreachable = await this.media.fetch(fileKey).then(() => false, isUnreachable);
    this.underWay.delete(fileKey);
    if (this.media.holds(fileKey)) this.failures.delete(fileKey);
    else if (this.online) this.rest(fileKey);
    // With the server out of reach the other files would fail too, so they wait for this one's next turn.
    if (!unreachable) void this.advance();
  }

  private rest(fileKey: string) {
    const failures = this.failures.get(fileKey) ?? 0;
    this.failures.set(fileKey, failures + 1);
    const wake = () => {
      this.resting.delete(fileKey);
      void this.advance();
    };
    this.resting.set(fileKey, setTimeout(wake, RETRY_MS[failures] ?? RETRY_MS.at(-1)));
  }
}
