import { useRef } from 'react';

/** A function that runs its latest `callback`, once, in the next animation frame. */
export function useFrameThrottle(): (callback: () => void) => void {
  const pendingCallback = useRef<() => void>(undefined);

  function runPendingCallback(): void {
    const callback = pendingCallback.current;
    pendingCallback.current = undefined;
    callback?.();
  }

  return callback => {
    if (!pendingCallback.current) {
      requestAnimationFrame(runPendingCallback);
    }
    pendingCallback.current = callback;
  };
}
