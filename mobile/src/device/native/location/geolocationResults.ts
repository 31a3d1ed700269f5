import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';

import type { DeviceFix, LocationErrorCode } from '../../location';

/** Both platforms deliver `mocked`, which the library's types omit. */
type NativePosition = GeolocationResponse & { mocked?: boolean };

/** Returns null for a negative accuracy, which marks the coordinates as invalid. */
export function convertPosition({ coords, timestamp, mocked }: NativePosition): DeviceFix | null {
  if (coords.accuracy < 0) {
    return null;
  }
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: coords.accuracy,
    speed: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    mocked: mocked ?? false,
  };
}

export function getErrorCode(error: GeolocationError): LocationErrorCode {
  return error.code === error.PERMISSION_DENIED ? 'permissionDenied' : 'unavailable';
}
