import type { UserResponse } from '@beatline/api-client';
import type { Client } from '@beatline/api-client/client';

import type { Unsubscribe } from '../../device/system';
import { createQueryClient, persistQueryCache } from '../api/queryCache';
import { DutyService } from '../duty/DutyService';
import { IncidentDraftService } from '../incidents/IncidentDraftService';
import { startNotifications } from '../notifications/startNotifications';
import type { Outbox } from '../outbox/Outbox';
import { ImageCache } from '../photos/ImageCache';
import type { PhotoFiles } from '../photos/PhotoFiles';
import { refetchAffectedQueries } from '../records/offlineQueries';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { ServiceContext } from '../ServiceContext';
import { RefreshScheduler } from '../snapshot/RefreshScheduler';
import { SnapshotService } from '../snapshot/SnapshotService';
import { SosService } from '../sos/SosService';
import type { JsonStorage } from '../storage/JsonStorage';
import type { SyncService } from '../sync/SyncService';
import { TrackingService } from '../tracking/TrackingService';
import { Trail } from '../tracking/Trail';
import type { Account } from './Account';

/** The services of the signed-in user. They run whether or not a screen is mounted. */
export class UserSession {
  readonly client: Client;
  readonly outbox: Outbox;
  readonly photos: PhotoFiles;
  readonly sync: SyncService;
  readonly drafts: JsonStorage;
  readonly incidentDraft: IncidentDraftService;
  readonly queryClient = createQueryClient();
  readonly snapshot: SnapshotService;
  readonly duty: DutyService;
  readonly trail: Trail;
  readonly images: ImageCache;
  readonly sos: SosService;

  private readonly cache: JsonStorage;
  private readonly tracking: TrackingService;
  private readonly refreshScheduler: RefreshScheduler;
  private readonly subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly context: ServiceContext,
    readonly account: Account,
    /** As of sign-in. The snapshot holds the current profile. */
    readonly user: UserResponse,
  ) {
    this.client = account.client;
    this.outbox = account.outbox;
    this.photos = account.photos;
    this.sync = account.sync;
    this.drafts = account.drafts;
    this.incidentDraft = new IncidentDraftService(this.drafts, this.photos, this.outbox);
    this.cache = account.cache;
    this.snapshot = new SnapshotService(this.client, this.cache);
    this.duty = new DutyService(this.snapshot, this.outbox);
    this.trail = new Trail(this.cache);
    this.images = new ImageCache(context.adapters.imageFiles, account);
    this.sos = new SosService(context, account, this.cache);
    this.tracking = new TrackingService(context, this.duty, this.outbox, this.trail);
    this.refreshScheduler = new RefreshScheduler(account, this.snapshot, items =>
      refetchAffectedQueries(this, items),
    );
  }

  /** Restores the cache and starts the services. `refreshData` downloads the first snapshot. */
  async start(): Promise<void> {
    // An unreadable cache must not stop the app, because its outbox may hold captures.
    await Promise.all(
      [this.snapshot.loadSnapshot(), this.trail.loadFixes(), this.sos.loadSos()].map(ignoreFailure),
    );
    await ignoreFailure(this.incidentDraft.loadDraft());
    this.sos.start();
    this.subscriptions.push(await persistQueryCache(this.queryClient, this.cache));
    await ignoreFailure(this.images.evictImages(this.listSitePlanUrls()));

    this.duty.start();
    this.tracking.start();
    this.subscriptions.push(
      startNotifications(this.context.adapters, this),
      this.snapshot.store.subscribe(({ error }) => error === null && this.cacheSitePlans()),
    );
    this.refreshScheduler.start(
      () => this.context.device.state.isInForeground || this.duty.state.shift !== null,
    );
  }

  /** Reloads the snapshot and the queries on screen. Never rejects. */
  async refreshData(): Promise<void> {
    this.duty.endExpiredShift();
    await Promise.all([this.refreshScheduler.refreshNow(), this.queryClient.invalidateQueries()]);
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    [this.refreshScheduler, this.tracking, this.duty, this.sos, this.snapshot].forEach(service =>
      service.stop(),
    );
    this.context.location.clearFixes();
    this.queryClient.clear();
  }

  /** Removes everything that the next user of the phone must not see. */
  async clearCache(): Promise<void> {
    await Promise.all([
      this.cache.removeAllValues(),
      this.images.deleteImages(),
      this.context.adapters.notifications.setScheduledNotifications([]),
      this.context.adapters.notifications.dismissAllNotifications(),
    ]);
  }

  private listSitePlanUrls(): string[] {
    return this.snapshot.current?.sitePlans.map(sitePlan => sitePlan.imageUrl) ?? [];
  }

  private cacheSitePlans(): void {
    this.listSitePlanUrls().forEach(url => ignoreFailure(this.images.getImageUri(url)));
  }
}
