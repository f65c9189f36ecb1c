/** The ids of the records that carry each tag. Most tags have one record, which an array holds far more cheaply than a set. */
export class TagIndex {
  private readonly idsByTag = new Map<string, string[]>();

  ids(tag: string): readonly string[] {
    return this.idsByTag.get(tag) ?? [];
  }

  move(id: string, from: readonly string[], to: readonly string[]) {
    for (const tag of from) {
      if (!to.includes(tag))
        this.idsByTag.set(
          tag,
          this.ids(tag).filter((other) => other !== id),
        );
    }
    for (const tag of to) {
      if (from.includes(tag)) continue;
      const ids = this.idsByTag.get(tag);
      if (!ids) this.idsByTag.set(tag, [id]);
      // A record may list a tag twice.
      else if (ids.at(-1) !== id) ids.push(id);
    }
  }
}
