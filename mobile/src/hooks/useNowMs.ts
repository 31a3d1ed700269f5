import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns the time, updated every `intervalMs` while the screen is visible. */
export function useNowMs(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isInForeground = useStore(useServices().device.store, state => state.isInForeground);
  useFocusEffect(
    useCallback(() => {
      if (!isInForeground) {
        return undefined;
      }
      setNowMs(Date.now());
      const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs, isInForeground]),
  );
  return nowMs;
}
