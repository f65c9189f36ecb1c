const none: ReadonlySet<string> = new Set();

/** The ids of the records that carry each tag. */
export class TagIndex {
  private readonly idsByTag = new Map<string, Set<string>>();

  ids(tag: string): ReadonlySet<string> {
    return this.idsByTag.get(tag) ?? none;
  }

  move(id: string, from: readonly string[], to: readonly string[]) {
    for (const tag of from) if (!to.includes(tag)) this.idsByTag.get(tag)?.delete(id);
    for (const tag of to) if (!this.idsByTag.get(tag)?.add(id)) this.idsByTag.set(tag, new Set<string>().add(id));
  }
}
