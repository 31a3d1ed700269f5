import type { NetInfoState } from '@react-native-community/netinfo';

/** NetInfo also emits on a change of signal strength. The handler passes on real changes only. */
export function createConnectionChangeHandler(
  listener: (isConnected: boolean) => void,
): (state: Pick<NetInfoState, 'isConnected'>) => void {
  let wasConnected: boolean | undefined;

  return state => {
    // An unknown state counts as connected, so that it never prevents an upload attempt.
    const isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  };
}
