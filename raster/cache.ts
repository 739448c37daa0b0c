import { memoizeFunction } from '@/utils/memoizeFunction';

import type { RasterContext } from './rasterContext';

/** Like `memoizeFunction`, for a JSON argument that is compared by value. */
export function memoizeByValue<Key, Value>(
  compute: (key: Key) => Value,
  maxEntryCount: number,
): (key: Key) => Value {
  const computeFromJson = memoizeFunction(
    (json: string) => compute(JSON.parse(json) as Key),
    maxEntryCount,
  );
  return (key) => computeFromJson(JSON.stringify(key));
}

/** Like `memoizeByValue`, with entries for the most recent `context` only. */
export function memoizeByContext<Key, Value>(
  compute: (context: RasterContext, key: Key) => Value,
  maxEntryCount: number,
): (context: RasterContext, key: Key) => Value {
  const getCache = memoizeFunction(
    (context: RasterContext) => memoizeByValue((key: Key) => compute(context, key), maxEntryCount),
    1,
  );
  return (context, key) => getCache(context)(key);
}
