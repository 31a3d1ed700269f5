import { useRef, useState } from 'react';

export interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. Does nothing while an earlier call is running. */
  run(...args: Args): Promise<void>;
  isRunning: boolean;
  /** The failure of the latest call, or null. */
  error: unknown;
}

/** Wraps a user's action so that it cannot be submitted twice and its failure can be shown. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  // A second tap can arrive before the render that disables its control.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, error };
}
