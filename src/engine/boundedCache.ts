/** Memoises `compute` by key value. The cache is emptied when it reaches `maxEntryCount`. */
export function memoizeByValue<Key, Value>(maxEntryCount: number, compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= maxEntryCount) cache.clear();
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Memoises `compute` by the identity of an immutable key. An entry lives as long as its key. */
export function memoizeByIdentity<Key extends object, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
