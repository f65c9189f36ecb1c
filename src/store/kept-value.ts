import { createStore } from 'zustand/vanilla';
import type { Shelf } from './shelf';

/** A small value that several screens share, and that survives a restart. `state` is undefined until it has been read. */
export class KeptValue<T> {
  readonly state = createStore<T | undefined>(() => undefined);
  private readonly loaded: Promise<T>;

  constructor(
    private readonly shelf: Shelf,
    private readonly name: string,
    first: T,
  ) {
    this.loaded = this.load(first);
  }

  /** Screens follow at once. The result says whether the value could also be stored. */
  async change(next: (value: T) => T): Promise<void> {
    const loaded = await this.loaded;
    const before = this.state.getState() ?? loaded;
    const value = next(before);
    if (value === before) return;
    this.state.setState(value, true);
    await this.shelf.keep(this.name, value);
  }

  private async load(first: T) {
    // These values are conveniences, so one that cannot be read starts afresh.
    const value = (await this.shelf.recall<T>(this.name).catch(() => undefined)) ?? first;
    this.state.setState(value, true);
    return value;
  }
}
