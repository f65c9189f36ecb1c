/** What a map holds under a key, which is worked out and put there the first time. */
export function keptIn<Key, Value>(
  known: { get(key: Key): Value | undefined; set(key: Key, value: Value): unknown },
  key: Key,
  work: (key: Key) => Value,
): Value {
  let value = known.get(key);
  if (value === undefined) known.set(key, (value = work(key)));
  return value;
}

/** Keeps what a function gave for each argument. */
export function remembered<Key, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => keptIn(known, key, work);
}

/** Records and their parts are never changed in place, so what is worked out from one holds for as long as it lives. */
export function perObject<Key extends object, Value>(work: (key: Key) => Value): (key: Key) => Value {
  const known = new WeakMap<Key, Value>();
  return (key) => keptIn(known, key, work);
}

/** Does its work when it is first called, and gives that result ever after. */
export function once<Value>(work: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= work());
}
