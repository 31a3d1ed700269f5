import { getIncident } from '@beatline/api-client';

import type { Unsubscribe } from '../../device/system';
import { createSosStore, type Sos, type SosStage } from '../../stores/sosStore';
import type { OutboxItem } from '../outbox/items';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { ServiceContext } from '../ServiceContext';
import type { Account } from '../session/Account';
import type { JsonStorage } from '../storage/JsonStorage';
import { buildSosIncident } from './buildSosIncident';

const STORAGE_KEY = 'sos';
const REPEAT_INTERVAL_MS = 60_000;
const FAST_POLL_DURATION_MS = 10 * 60_000;
const FAST_POLL_INTERVAL_MS = 2000;
const SLOW_POLL_INTERVAL_MS = 30_000;

const STAGES_BY_STATUS: Record<OutboxItem['status'], SosStage> = {
  pending: 'sending',
  rejected: 'rejected',
  acknowledged: 'delivered',
};

/** Follows the latest SOS from the outbox to an admin's acknowledgement. */
export class SosService {
  readonly store = createSosStore();
  private unsubscribe: Unsubscribe | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: ServiceContext,
    private readonly account: Account,
    private readonly cache: JsonStorage,
  ) {}

  get current(): Sos | null {
    return this.store.getState().sos;
  }

  async loadSos(): Promise<void> {
    this.store.setState({ sos: await this.cache.readValue<Sos>(STORAGE_KEY) });
  }

  start(): void {
    this.unsubscribe = this.account.outbox.store.subscribe(() => this.applyOutboxState());
    this.applyOutboxState();
    this.schedulePoll();
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    clearTimeout(this.pollTimer);
  }

  /** Retries a recent unsent SOS instead of creating another. An older one has a stale position. */
  async sendSos(): Promise<void> {
    const { outbox, sync } = this.account;
    const isRepeat = outbox
      .listPendingSos()
      .some(item => Math.abs(Date.now() - Date.parse(item.createdAt)) < REPEAT_INTERVAL_MS);
    if (isRepeat) {
      void sync.syncNow();
      return;
    }
    const { lastFix } = this.context.location.store.getState();
    await outbox.enqueueCapture({ kind: 'sos', payload: buildSosIncident(lastFix, Date.now()) });
  }

  dismissSos(): void {
    this.setSos(null);
  }

  private applyOutboxState(): void {
    const { outbox } = this.account;
    const sos = this.current;
    const item =
      outbox.listPendingSos().at(-1) ?? outbox.items.find(({ id }) => id === sos?.incidentId);
    if (item?.kind !== 'sos') {
      // An SOS that left the outbox undelivered was discarded, or was never stored.
      if (sos?.stage === 'sending' || sos?.stage === 'rejected') {
        this.setSos(null);
      }
      return;
    }
    const stage = STAGES_BY_STATUS[item.status];
    const isUpToDate =
      item.id === sos?.incidentId && (sos.stage === stage || sos.stage === 'acknowledged');
    if (!isUpToDate) {
      const { createdAt, lat } = item.payload;
      this.setSos({
        incidentId: item.id,
        createdAt,
        hasPosition: lat !== null,
        stage,
        acknowledgedAt: null,
      });
    }
  }

  private setSos(sos: Sos | null): void {
    this.store.setState({ sos });
    void ignoreFailure(this.cache.writeValue(STORAGE_KEY, sos));
    this.schedulePoll();
  }

  private schedulePoll(): void {
    clearTimeout(this.pollTimer);
    const sos = this.current;
    if (sos?.stage === 'delivered') {
      const isRecent = Date.now() - Date.parse(sos.createdAt) < FAST_POLL_DURATION_MS;
      this.pollTimer = setTimeout(
        () => this.pollAcknowledgement(sos),
        isRecent ? FAST_POLL_INTERVAL_MS : SLOW_POLL_INTERVAL_MS,
      );
    }
  }

  private async pollAcknowledgement(sos: Sos): Promise<void> {
    const response = await getIncident({
      client: this.account.client,
      path: { id: sos.incidentId },
    }).catch(() => null);
    if (this.unsubscribe === null || this.current !== sos) {
      return;
    }
    const acknowledgedAt = response?.data.sosAcknowledgedAt;
    if (!acknowledgedAt) {
      this.schedulePoll();
      return;
    }
    this.setSos({ ...sos, stage: 'acknowledged', acknowledgedAt });
    const notification = {
      id: `sos-${sos.incidentId}`,
      title: 'SOS acknowledged',
      body: 'An admin has seen your SOS.',
    };
    await ignoreFailure(this.context.adapters.notifications.showNotification(notification));
  }
}
