import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../../system';
import { createConnectionChangeHandler } from './connectionChanges';

// By default NetInfo polls a Google URL on iOS. `isConnected` does not depend on that probe.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivityAdapter: ConnectivityAdapter = {
  subscribe: listener => NetInfo.addEventListener(createConnectionChangeHandler(listener)),
};
