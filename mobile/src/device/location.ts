import type { Unsubscribe } from './system';

export interface Position {
  lat: number;
  lng: number;
}

export interface DeviceFix extends Position {
  /** Time of the measurement, in milliseconds since the Unix epoch. */
  timestampMs: number;
  accuracyM: number;
  /** Metres per second, or null when unknown. */
  speed: number | null;
  mocked: boolean;
}

export type LocationErrorCode = 'permissionDenied' | 'unavailable';

export interface LocationAdapter {
  /** Starts the device's position watch. The app runs at most one watch at a time. */
  watchPosition(
    onFix: (fix: DeviceFix) => void,
    onError: (code: LocationErrorCode) => void,
  ): Unsubscribe;
}
