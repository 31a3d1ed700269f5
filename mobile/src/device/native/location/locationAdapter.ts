import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { isLocationEnabledSync } from 'react-native-device-info';

import type { LocationAdapter } from '../../location';
import { buildGeolocationConfiguration } from './geolocationOptions';
import { startPositionWatch } from './positionWatch';

/** On Android, a watch that starts while location services are off never delivers a fix. */
function isRestartRequired(): boolean {
  return Platform.OS === 'android' && !isLocationEnabledSync();
}

export const locationAdapter: LocationAdapter = {
  watchPosition(onFix, onError) {
    Geolocation.setRNConfiguration(buildGeolocationConfiguration(Platform.OS));
    return startPositionWatch({ geolocation: Geolocation, isRestartRequired, onFix, onError });
  },
};
