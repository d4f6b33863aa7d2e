import { memoizeByIdentity } from '../boundedCache';

interface CacheEntry<Value> {
  dependencies: readonly unknown[];
  value: Value;
}

/** Returns the cached value of `owner` whose dependencies are identical to `dependencies`, or computes it. */
type DependencyCache<Owner, Value> = (owner: Owner, dependencies: readonly unknown[], compute: () => Value) => Value;

function areDependenciesEqual(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) if (first[index] !== second[index]) return false;
  return true;
}

/** Keeps the `maxEntryCount` latest values of each owner, for as long as that owner lives. */
export function createDependencyCache<Owner extends object, Value>(
  maxEntryCount: number,
): DependencyCache<Owner, Value> {
  const getEntries = memoizeByIdentity((_owner: Owner): CacheEntry<Value>[] => []);
  return (owner, dependencies, compute) => {
    const entries = getEntries(owner);
    for (const entry of entries) if (areDependenciesEqual(entry.dependencies, dependencies)) return entry.value;
    const value = compute();
    entries.unshift({ dependencies, value });
    if (entries.length > maxEntryCount) entries.pop();
    return value;
  };
}
