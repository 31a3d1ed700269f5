import type Geolocation from '@react-native-community/geolocation';
import type { GeolocationError, GeolocationResponse } from '@react-native-community/geolocation';

import type { DeviceFix, LocationErrorCode } from '../../location';
import type { Unsubscribe } from '../../system';
import { WATCH_OPTIONS } from './geolocationOptions';
import { convertPosition, getErrorCode } from './geolocationResults';

export const RESTART_DELAY_MS = 5000;

interface PositionWatchOptions {
  /** Excludes `getCurrentPosition`, which ends a running watch on iOS. */
  geolocation: Pick<typeof Geolocation, 'watchPosition' | 'clearWatch'>;
  /** Called after an error. True when the native watch will not recover by itself. */
  isRestartRequired(): boolean;
  onFix(fix: DeviceFix): void;
  onError(code: LocationErrorCode): void;
}

export function startPositionWatch({
  geolocation,
  isRestartRequired,
  onFix,
  onError,
}: PositionWatchOptions): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);

  function handlePosition(position: GeolocationResponse): void {
    const fix = convertPosition(position);
    if (fix) {
      onFix(fix);
    }
  }

  function handleError(error: GeolocationError): void {
    if (isRestartRequired()) {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(restartWatch, RESTART_DELAY_MS);
    }
    onError(getErrorCode(error));
  }

  function restartWatch(): void {
    geolocation.clearWatch(watchId);
    watchId = geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  return () => {
    clearTimeout(restartTimer);
    geolocation.clearWatch(watchId);
  };
}
