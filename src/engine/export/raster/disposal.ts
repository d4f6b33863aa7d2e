import { memoizeByIdentity } from '../../boundedCache';
import type { SkiaApi } from './skiaApi';

/** Holds memory outside the JavaScript heap, which the garbage collector frees late or never. */
interface SkiaObject {
  dispose(): void;
}

/** Passes `object` to `callback` and disposes it afterwards, also when `callback` throws. */
export function withDisposal<Value extends SkiaObject, Result>(
  object: Value,
  callback: (object: Value) => Result,
): Result {
  try {
    return callback(object);
  } finally {
    object.dispose();
  }
}

interface SkiaCacheOptions<Key, Value> {
  create(skia: SkiaApi, key: Key): Value;
  getCost(key: Key): number;
  maxTotalCost: number;
}

/**
 * Memoises Skia objects by the identity of an immutable key. Every entry is disposed when a new one would exceed
 * `maxTotalCost`, so a result is valid only until the next call and the caller never disposes it.
 */
export function memoizeSkiaObjects<Key extends object, Value extends SkiaObject | null>({
  create,
  getCost,
  maxTotalCost,
}: SkiaCacheOptions<Key, Value>): (skia: SkiaApi, key: Key) => Value {
  const getCache = memoizeByIdentity((_skia: SkiaApi) => ({ entries: new Map<Key, Value>(), totalCost: 0 }));
  return (skia, key) => {
    const cache = getCache(skia);
    const cachedValue = cache.entries.get(key);
    if (cachedValue !== undefined) return cachedValue;

    const cost = getCost(key);
    if (cache.totalCost + cost > maxTotalCost) {
      cache.entries.forEach((entry) => entry?.dispose());
      cache.entries.clear();
      cache.totalCost = 0;
    }
    const value = create(skia, key);
    cache.entries.set(key, value);
    cache.totalCost += cost;
    return value;
  };
}
