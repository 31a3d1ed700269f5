import type { Unsubscribe } from '../../device/system';
import { filterByStatus, type OutboxItem } from '../outbox/items';
import { coalesceCalls } from '../scheduling/coalesceCalls';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { Account } from '../session/Account';
import type { SnapshotService } from './SnapshotService';

const REFRESH_INTERVAL_MS = 60_000;

/** Refreshes the snapshot, and removes the outbox items that it has made redundant. */
export class RefreshScheduler {
  private refreshTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(
    private readonly account: Account,
    private readonly snapshot: SnapshotService,
    /** Must reject unless the cached queries reflect the items, which then stay in the outbox. */
    private readonly refetchQueries: (acknowledgedItems: OutboxItem[]) => Promise<void>,
  ) {}

  /** Never rejects. The snapshot's store holds the failure. */
  readonly refreshNow = coalesceCalls(() => ignoreFailure(this.refreshSnapshot()));

  start(isRefreshNeeded: () => boolean): void {
    this.refreshTimer = setInterval(
      () => isRefreshNeeded() && this.refreshNow(),
      REFRESH_INTERVAL_MS,
    );
    // The end of an outage or a captive portal causes no connectivity event.
    this.unsubscribe = this.snapshot.store.subscribe((state, previousState) => {
      if (previousState.error !== null && state.error === null) {
        void this.account.sync.syncNow();
      }
    });
    this.account.onQueueEmpty = () => {
      if (filterByStatus(this.account.outbox.items, 'acknowledged').length > 0) {
        void this.refreshNow();
      }
    };
  }

  stop(): void {
    clearInterval(this.refreshTimer);
    this.unsubscribe?.();
    this.account.onQueueEmpty = null;
  }

  private async refreshSnapshot(): Promise<void> {
    const { outbox } = this.account;
    // Only an item that was acknowledged before the request is certain to be in the response.
    const acknowledgedItems = filterByStatus(outbox.items, 'acknowledged');
    await this.snapshot.refreshSnapshot();
    if (acknowledgedItems.length > 0) {
      await this.refetchQueries(acknowledgedItems);
      await outbox.removeItems(acknowledgedItems);
    }
  }
}
