import type { Unsubscribe } from '../../device/system';
import { createSyncStore } from '../../stores/outboxStores';
import type { DeliveryState } from '../outbox/items';
import type { Outbox, Upload } from '../outbox/Outbox';
import { RetryingTask } from '../scheduling/RetryingTask';
import { getRejectionCode, getRetryDelayMs, SOS_RETRY_DELAY_MS } from './retryPolicy';
import type { Uploader } from './Uploader';

/**
 * Empties one outbox, oldest first, whenever it changes. An SOS has a task of its own, so it waits
 * neither for an upload in progress nor for the queue's retry delay.
 */
export class SyncService {
  readonly store = createSyncStore();
  private readonly queueTask = new RetryingTask(() => this.flushQueue(), getRetryDelayMs);
  private readonly sosTask = new RetryingTask(
    () => this.flushSos(),
    () => SOS_RETRY_DELAY_MS,
  );
  private readonly subscriptions: Unsubscribe[];
  private abortController = new AbortController();
  private isStopped = false;

  /** `onQueueEmpty` runs when nothing is left to send. If it throws, it is retried like an upload. */
  constructor(
    private readonly outbox: Outbox,
    private readonly uploader: Uploader,
    private readonly onQueueEmpty: () => Promise<void>,
  ) {
    this.subscriptions = [outbox.store, outbox.points.store].map(store =>
      store.subscribe(() => this.syncIfDue()),
    );
  }

  /** Resets the retry delay. Resolves when the attempt has ended, whatever its result. */
  async syncNow(): Promise<void> {
    await this.sosTask.runNow();
    await this.queueTask.runNow();
  }

  /** A request that began on an earlier connection would otherwise last until its timeout. */
  abortRequests(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.sosTask.stop();
    this.queueTask.stop();
  }

  private syncIfDue(): void {
    void this.sosTask.runIfDue();
    void this.queueTask.runIfDue();
  }

  private async flushSos(): Promise<void> {
    const [sos] = this.outbox.listPendingSos();
    if (sos) {
      await this.deliverUpload(sos);
      void this.queueTask.runNow();
    }
  }

  private async flushQueue(): Promise<void> {
    while (!this.isStopped && this.outbox.listPendingSos().length === 0) {
      const upload = this.outbox.findNextUpload();
      if (upload === null) {
        await this.onQueueEmpty();
        return;
      }
      await this.deliverUpload(upload);
      this.queueTask.resetFailureCount();
    }
  }

  /** Throws unless the server acknowledged or rejected `upload`. */
  private async deliverUpload(upload: Upload): Promise<void> {
    let rejectionCode: string | null = null;
    try {
      await this.uploader.sendUpload(upload, this.abortController.signal);
    } catch (error) {
      rejectionCode = getRejectionCode(error);
      if (rejectionCode === null) {
        this.store.setState({ error });
        await this.recordAttempt(upload, 'pending', null);
        throw error;
      }
    }
    this.store.setState({ error: null });
    await this.recordAttempt(
      upload,
      rejectionCode === null ? 'acknowledged' : 'rejected',
      rejectionCode,
    );
  }

  private async recordAttempt(
    upload: Upload,
    status: DeliveryState['status'],
    rejectionCode: string | null,
  ): Promise<void> {
    if (upload.kind !== 'locationBatch') {
      await this.outbox.updateDeliveryState(upload.id, {
        status,
        rejectionCode,
        attempts: upload.attempts + 1,
      });
      return;
    }
    const pointIds = upload.points.map(point => point.id);
    if (status === 'acknowledged') {
      await this.outbox.points.removePoints(pointIds);
    } else if (status === 'rejected') {
      this.outbox.points.rejectPoints(pointIds);
    }
  }
}
