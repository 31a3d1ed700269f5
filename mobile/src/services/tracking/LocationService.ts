import type { DeviceFix, LocationAdapter, LocationErrorCode } from '../../device/location';
import type { Unsubscribe } from '../../device/system';
import type { DeviceState } from '../../stores/deviceStore';
import { createLocationStore } from '../../stores/locationStore';
import type { DeviceService } from '../device/DeviceService';
import { isFresh, MAX_FIX_AGE_MS } from '../rules/fixes';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import { computeFixTimeMs, type FixDelivery } from './fixTimes';

interface WatchRequest {
  continuesInBackground: boolean;
}

export function isLocationPermitted({ permissions, isInForeground }: DeviceState): boolean {
  return (
    permissions.location === 'granted' &&
    (isInForeground || permissions.backgroundLocation === 'granted')
  );
}

/** Runs the device's only position watch while something requests it and the user permits it. */
export class LocationService {
  readonly store = createLocationStore();
  private readonly requests = new Set<WatchRequest>();
  private stopWatch: Unsubscribe | null = null;
  private lastDelivery: FixDelivery | null = null;
  private expiryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly adapter: LocationAdapter,
    private readonly device: DeviceService,
  ) {
    device.store.subscribe(() => {
      this.updateWatch();
      // `expiryTimer` does not fire while the app is suspended.
      const { currentFix } = this.store.getState();
      if (currentFix && !isFresh(currentFix, Date.now())) {
        this.store.setState({ currentFix: null });
      }
    });
  }

  requestWatch(request: WatchRequest): Unsubscribe {
    this.requests.add(request);
    this.updateWatch();
    return () => {
      this.requests.delete(request);
      this.updateWatch();
    };
  }

  clearFixes(): void {
    clearTimeout(this.expiryTimer);
    this.store.setState({ currentFix: null, lastFix: null });
  }

  private updateWatch(): void {
    const { state } = this.device;
    const isRequested = [...this.requests].some(
      request => state.isInForeground || request.continuesInBackground,
    );
    if (isRequested && isLocationPermitted(state)) {
      this.stopWatch ??= this.adapter.watchPosition(
        fix => this.handleFix(fix),
        code => this.handleError(code),
      );
    } else {
      this.stopWatch?.();
      this.stopWatch = null;
    }
  }

  private handleFix(deviceFix: DeviceFix): void {
    const nowMs = Date.now();
    const delivery = { measuredAtMs: deviceFix.timestampMs, receivedAtMs: nowMs };
    const fix = { ...deviceFix, timestampMs: computeFixTimeMs(this.lastDelivery, delivery) };
    this.lastDelivery = delivery;
    if (!isFresh(fix, nowMs)) {
      this.store.setState(({ lastFix }) => ({ lastFix: lastFix ?? fix }));
      return;
    }
    clearTimeout(this.expiryTimer);
    this.expiryTimer = setTimeout(
      () => this.store.setState({ currentFix: null }),
      fix.timestampMs + MAX_FIX_AGE_MS - nowMs,
    );
    this.store.setState({ currentFix: fix, lastFix: fix });
  }

  /** The adapter recovers from `unavailable` by itself. */
  private handleError(code: LocationErrorCode): void {
    if (code === 'permissionDenied') {
      void ignoreFailure(this.device.checkPermissions());
    }
  }
}
