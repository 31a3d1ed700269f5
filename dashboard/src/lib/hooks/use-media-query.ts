import { useSyncExternalStore } from 'react';

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** Whether the viewport matches a width or height `query`. */
export function useMediaQuery(query: string): boolean {
  return useSyncExternalStore(subscribeToResize, () => window.matchMedia(query).matches);
}
