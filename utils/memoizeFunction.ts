/**
 * Caches `compute` by its argument, keeping the `maxEntryCount` most recently used results.
 * A promise that rejects is evicted, so that the next call retries.
 */
export function memoizeFunction<Key, Value>(
  compute: (key: Key) => Value,
  maxEntryCount = Infinity,
): (key: Key) => Value {
  const entries = new Map<Key, { value: Value }>();
  return (key) => {
    let entry = entries.get(key);
    if (!entry) {
      entry = { value: compute(key) };
      if (entry.value instanceof Promise) entry.value.catch(() => entries.delete(key));
    }
    entries.delete(key);
    entries.set(key, entry);
    if (entries.size > maxEntryCount) {
      const [oldestKey] = entries.keys();
      entries.delete(oldestKey);
    }
    return entry.value;
  };
}
