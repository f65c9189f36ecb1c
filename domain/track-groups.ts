import { keptIn } from './remembered';

/**
 * Keeps a long list grouped while it changes. Only the items that differ from the last list's are looked at, and a
 * group that none of them touches stays the same array, so what was worked out from it can be remembered.
 */
export function trackGroups<T>(keysOf: (item: T) => readonly string[]) {
  const none = (): T[] => [];
  let seen: readonly T[] = [];
  let groups = new Map<string, readonly T[]>();

  return (items: readonly T[]): ReadonlyMap<string, readonly T[]> => {
    if (items === seen) return groups;
    const gone = new Set(seen.filter((item, index) => item !== items[index]));
    const arrivals = new Map<string, T[]>();
    items.forEach((item, index) => {
      // One that has only moved along the list is neither gone nor new.
      if (item === seen[index] || gone.delete(item)) return;
      for (const key of keysOf(item)) keptIn(arrivals, key, none).push(item);
    });
    for (const item of gone) for (const key of keysOf(item)) keptIn(arrivals, key, none);

    seen = items;
    if (arrivals.size) groups = new Map(groups);
    for (const [key, arrived] of arrivals)
      groups.set(key, (groups.get(key) ?? []).filter((item) => !gone.has(item)).concat(arrived));
    return groups;
  };
}
