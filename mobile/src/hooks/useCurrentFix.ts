import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { DeviceFix } from '../device/location';
import { useServices } from './useServices';

/** Watches the position while the screen is focused. Null without a fix from the last 30 s. */
export function useCurrentFix(): DeviceFix | null {
  const { location } = useServices();
  useFocusEffect(
    useCallback(() => location.requestWatch({ continuesInBackground: false }), [location]),
  );
  return useStore(location.store, state => state.currentFix);
}
