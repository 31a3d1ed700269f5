import type {
  GeolocationConfiguration,
  GeolocationOptions,
} from '@react-native-community/geolocation';
import type { PlatformOSType } from 'react-native';

/**
 * Requests every fresh fix. Android combines `interval` and `distanceFilter` with AND, so the
 * tracking service applies the "30 s or 20 m" rule itself.
 */
export const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 5000,
};

export function buildGeolocationConfiguration(platform: PlatformOSType): GeolocationConfiguration {
  if (platform === 'ios') {
    // The library enables background updates only as part of its own 'always' request.
    return { skipPermissionRequests: false, authorizationLevel: 'always' };
  }
  // Only this provider honours `interval`. Without Play services the library uses LocationManager.
  return { skipPermissionRequests: true, locationProvider: 'playServices' };
}
