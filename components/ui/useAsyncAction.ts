import { useRef, useState } from 'react';

import { showErrorToast } from '@/utils/toast';

/** Runs `action` at most once at a time, and reports its failure in a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function awaitAction(args: Arguments) {
    isRunningRef.current = true;
    try {
      const result = action(...args);
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  function runAction(...args: Arguments) {
    if (!isRunningRef.current) void awaitAction(args);
  }

  return { runAction, isRunning };
}
