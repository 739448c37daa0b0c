import { useCallback, useEffect, useState } from 'react';

type LoadValue<Value> = (signal: AbortSignal) => Promise<Value>;

interface Outcome<Value> {
  loadValue: LoadValue<Value>;
  reloadCount: number;
  value?: Value;
  error?: unknown;
}

/**
 * Calls `loadValue` on mount and whenever its identity changes, so wrap it in `useCallback`. A call
 * that is superseded is aborted and ignored. `value` keeps the previous result while loading.
 */
export function useAsyncValue<Value>(loadValue: LoadValue<Value>) {
  const [reloadCount, setReloadCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    const controller = new AbortController();
    function storeOutcome(result: { value: Value } | { error: unknown }) {
      if (!controller.signal.aborted) setOutcome({ loadValue, reloadCount, ...result });
    }
    loadValue(controller.signal).then(
      (value) => storeOutcome({ value }),
      (error: unknown) => storeOutcome({ error }),
    );
    return () => controller.abort();
  }, [loadValue, reloadCount]);

  const reloadValue = useCallback(() => setReloadCount((count) => count + 1), []);
  const isLoading = outcome?.loadValue !== loadValue || outcome.reloadCount !== reloadCount;

  return {
    value: outcome?.value,
    error: isLoading ? undefined : outcome.error,
    isLoading,
    reloadValue,
  };
}
