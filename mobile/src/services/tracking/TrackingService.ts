import { v4 as createUuid } from 'uuid';

import type { DeviceFix } from '../../device/location';
import type { Unsubscribe } from '../../device/system';
import { buildFixFields } from '../captures/evidence';
import type { DutyService } from '../duty/DutyService';
import type { Outbox } from '../outbox/Outbox';
import { isSampleDue } from '../rules/fixes';
import { coalesceCalls } from '../scheduling/coalesceCalls';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { ServiceContext } from '../ServiceContext';
import { isLocationPermitted } from './LocationService';
import type { Trail } from './Trail';

const TRACKING_NOTIFICATION = {
  id: 'tracking',
  title: "You're on duty",
  body: 'Your location is shared with your company until you check out.',
};

/** Queues location points during a shift, and shows the persistent notification while it does. */
export class TrackingService {
  private subscriptions: Unsubscribe[] = [];
  private releaseWatch: Unsubscribe | null = null;
  private lastSample: DeviceFix | null = null;
  private isNotificationShown = false;
  private readonly updateNotification = coalesceCalls(() =>
    ignoreFailure(this.applyNotificationState()),
  );

  constructor(
    private readonly context: ServiceContext,
    private readonly duty: DutyService,
    private readonly outbox: Outbox,
    private readonly trail: Trail,
  ) {}

  start(): void {
    const { device, location } = this.context;
    this.subscriptions = [
      this.duty.store.subscribe(({ shift }) => this.setTracking(shift !== null)),
      device.store.subscribe(this.updateNotification),
      location.store.subscribe(({ currentFix }) => currentFix && this.recordFix(currentFix)),
    ];
    this.setTracking(this.duty.state.shift !== null);
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.setTracking(false);
  }

  private setTracking(isTracking: boolean): void {
    if (isTracking) {
      this.releaseWatch ??= this.context.location.requestWatch({ continuesInBackground: true });
    } else {
      this.releaseWatch?.();
      this.releaseWatch = null;
      this.lastSample = null;
    }
    void this.updateNotification();
  }

  private async applyNotificationState(): Promise<void> {
    const { adapters, device } = this.context;
    const isWatching = this.releaseWatch !== null && isLocationPermitted(device.state);
    // Android 14 refuses to start a location service from the background.
    if (isWatching && !this.isNotificationShown && device.state.isInForeground) {
      await adapters.notifications.showTrackingNotification(TRACKING_NOTIFICATION);
      this.isNotificationShown = true;
    } else if (!isWatching && this.isNotificationShown) {
      await adapters.notifications.hideTrackingNotification();
      this.isNotificationShown = false;
    }
  }

  private async recordFix(fix: DeviceFix): Promise<void> {
    this.duty.endExpiredShift();
    const { shift, patrol } = this.duty.state;
    if (
      !shift ||
      fix.timestampMs < Date.parse(shift.checkInAt) ||
      !isSampleDue(this.lastSample, fix)
    ) {
      return;
    }
    this.lastSample = fix;
    if (patrol) {
      this.trail.addFix(patrol.id, fix);
    }
    const dependencyIds = this.duty.getDependencyIds();
    const battery = await this.context.adapters.battery.getLevelPercent().catch(() => null);
    const at = new Date(fix.timestampMs).toISOString();
    await this.outbox.enqueuePoint(
      { id: createUuid(), at, ...buildFixFields(fix), speed: fix.speed, battery },
      dependencyIds,
    );
  }
}
