import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Unsubscribe } from '../../system';

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
