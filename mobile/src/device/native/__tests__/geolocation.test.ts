import type {
  GeolocationError,
  GeolocationOptions,
  GeolocationResponse,
} from '@react-native-community/geolocation';

import { buildGeolocationConfiguration } from '../location/geolocationOptions';
import { convertPosition } from '../location/geolocationResults';
import { RESTART_DELAY_MS, startPositionWatch } from '../location/positionWatch';

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

interface NativeWatch {
  onPosition(position: GeolocationResponse): void;
  onError?(error: GeolocationError): void;
  options?: GeolocationOptions;
}

function buildPosition(coords: Partial<GeolocationResponse['coords']> = {}): GeolocationResponse {
  return {
    coords: {
      latitude: 53.63,
      longitude: -0.18,
      accuracy: 8,
      speed: 1.4,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      ...coords,
    },
    timestamp: 1_800_000_000_000.4,
  };
}

class FakeGeolocation {
  watches = new Map<number, NativeWatch>();
  startCount = 0;

  watchPosition(
    onPosition: NativeWatch['onPosition'],
    onError?: NativeWatch['onError'],
    options?: GeolocationOptions,
  ) {
    this.startCount += 1;
    this.watches.set(this.startCount, { onPosition, onError, options });
    return this.startCount;
  }

  clearWatch(watchId: number) {
    this.watches.delete(watchId);
  }

  emitPosition(position: GeolocationResponse) {
    this.watches.forEach(watch => watch.onPosition(position));
  }

  emitError(code: number) {
    this.watches.forEach(watch => watch.onError?.({ ...ERROR_CODES, code, message: '' }));
  }
}

function startWatch({ isRestartRequired = false } = {}) {
  const options = {
    geolocation: new FakeGeolocation(),
    isRestartRequired: () => isRestartRequired,
    onFix: jest.fn(),
    onError: jest.fn(),
  };
  return { ...options, stopWatch: startPositionWatch(options) };
}

describe('buildGeolocationConfiguration', () => {
  test('lets the library request "always" on iOS, which enables background updates', () => {
    expect(buildGeolocationConfiguration('ios')).toEqual({
      skipPermissionRequests: false,
      authorizationLevel: 'always',
    });
  });

  test('selects Play services on Android', () => {
    expect(buildGeolocationConfiguration('android').locationProvider).toBe('playServices');
  });
});

describe('convertPosition', () => {
  test('converts a native position to a fix', () => {
    expect(convertPosition(buildPosition())).toEqual({
      lat: 53.63,
      lng: -0.18,
      accuracyM: 8,
      speed: 1.4,
      timestampMs: 1_800_000_000_000,
      mocked: false,
    });
  });

  test('keeps the mocked flag', () => {
    expect(convertPosition({ ...buildPosition(), mocked: true })?.mocked).toBe(true);
  });

  test.each([
    [-1, null],
    [null, null],
    [0, 0],
  ])('converts speed %p to %p', (speed, expected) => {
    expect(convertPosition(buildPosition({ speed }))?.speed).toBe(expected);
  });
});

describe('startPositionWatch', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('requests fresh, accurate fixes from a stationary phone', () => {
    const { geolocation } = startWatch();

    expect(geolocation.watches.get(1)?.options).toMatchObject({
      enableHighAccuracy: true,
      distanceFilter: 0,
      maximumAge: 0,
    });
  });

  test('drops a position with a negative accuracy', () => {
    const { geolocation, onFix } = startWatch();

    geolocation.emitPosition(buildPosition({ accuracy: -1 }));

    expect(onFix).not.toHaveBeenCalled();
  });

  test.each([
    ['PERMISSION_DENIED', 'permissionDenied'],
    ['POSITION_UNAVAILABLE', 'unavailable'],
    ['TIMEOUT', 'unavailable'],
  ] as const)('reports %s as %s', (nativeName, expectedCode) => {
    const { geolocation, onError } = startWatch();

    geolocation.emitError(ERROR_CODES[nativeName]);

    expect(onError).toHaveBeenCalledWith(expectedCode);
  });

  test('restarts a watch that cannot recover', () => {
    const { geolocation } = startWatch({ isRestartRequired: true });

    geolocation.emitError(ERROR_CODES.POSITION_UNAVAILABLE);
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    expect(geolocation.startCount).toBe(2);
  });

  test('delivers each fix once after a restart', () => {
    const { geolocation, onFix } = startWatch({ isRestartRequired: true });
    geolocation.emitError(ERROR_CODES.POSITION_UNAVAILABLE);
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    geolocation.emitPosition(buildPosition());

    expect(onFix).toHaveBeenCalledTimes(1);
  });

  test('does not interrupt a watch that can recover', () => {
    const { geolocation } = startWatch({ isRestartRequired: false });

    geolocation.emitError(ERROR_CODES.POSITION_UNAVAILABLE);
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    expect(geolocation.startCount).toBe(1);
  });

  test('stopping cancels a pending restart', () => {
    const { geolocation, stopWatch } = startWatch({ isRestartRequired: true });
    geolocation.emitError(ERROR_CODES.POSITION_UNAVAILABLE);

    stopWatch();
    jest.advanceTimersByTime(RESTART_DELAY_MS);

    expect(geolocation.watches.size).toBe(0);
  });
});
