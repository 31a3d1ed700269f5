import { useEffect, useState } from 'react';

/** Measured from the start of the page load. */
const PREFETCH_DELAY_MS = 15_000;

/**
 * Prefetching lets every page open while the server is unreachable. It takes some 50 requests, so
 * it waits until the first page has had time to load.
 */
export function useIsPrefetchEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), PREFETCH_DELAY_MS - performance.now());
    return () => clearTimeout(timer);
  }, []);
  return isEnabled;
}
