import type {
  DeviceFix,
  LocationAdapter,
  LocationErrorCode,
  Position,
} from '@beatline/mobile/src/device/location';
import type { Unsubscribe } from '@beatline/mobile/src/device/system';

interface PositionWatch {
  onFix(fix: DeviceFix): void;
  onError(code: LocationErrorCode): void;
}

/** Delivers only the fixes passed to `emitFix`, and only to the watches running at that time. */
export class FakeLocationAdapter implements LocationAdapter {
  /** Called after each watch starts, so that the owner can emit a first fix. */
  onWatchStart: (() => void) | null = null;
  private readonly watches = new Set<PositionWatch>();

  get watchCount(): number {
    return this.watches.size;
  }

  watchPosition(onFix: PositionWatch['onFix'], onError: PositionWatch['onError']): Unsubscribe {
    const watch = { onFix, onError };
    this.watches.add(watch);
    void Promise.resolve().then(() => this.onWatchStart?.());
    return () => this.watches.delete(watch);
  }

  emitFix(fields: Position & Partial<DeviceFix>): void {
    const fix = { timestampMs: Date.now(), accuracyM: 8, speed: null, mocked: false, ...fields };
    this.watches.forEach(watch => watch.onFix(fix));
  }

  emitError(code: LocationErrorCode): void {
    this.watches.forEach(watch => watch.onError(code));
  }
}
