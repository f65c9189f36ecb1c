/** Records and their parts are never changed in place, so what is worked out from one holds for as long as it lives. */
export function remembered<From extends object, T>(work: (from: From) => T): (from: From) => T {
  const known = new WeakMap<From, T>();
  return (from) => keptIn(known, from, work);
}

/** What a map holds under a key, which is worked out and put there the first time. */
export function keptIn<Key, T>(
  known: { get(key: Key): T | undefined; set(key: Key, value: T): unknown },
  key: Key,
  work: (key: Key) => T,
): T {
  let value = known.get(key);
  if (value === undefined) known.set(key, (value = work(key)));
  return value;
}

/** Does its work when it is first called, and gives that result ever after. */
export function once<T>(work: () => T): () => T {
  let result: T | undefined;
  return () => (result ??= work());
}
