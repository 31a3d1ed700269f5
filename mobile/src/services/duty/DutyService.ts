import { replaceEqualDeep } from '@tanstack/react-query';

import type { Unsubscribe } from '../../device/system';
import { createDutyStore, type DutyState } from '../../stores/dutyStore';
import type { Outbox } from '../outbox/Outbox';
import type { SnapshotService } from '../snapshot/SnapshotService';
import { deriveDutyState, isShiftExpired } from './deriveDutyState';

export const SHIFT_END_WARNING_MS = 30 * 60_000;
/** After this, a check-out is more likely to be a forgotten one than the end of overtime. */
export const LATE_CHECK_OUT_WINDOW_MS = 6 * 60 * 60_000;

/** Keeps the duty state current as the snapshot, the outbox and the time change. */
export class DutyService {
  readonly store = createDutyStore();
  private subscriptions: Unsubscribe[] = [];
  private shiftEndTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly snapshot: SnapshotService,
    private readonly outbox: Outbox,
  ) {}

  get state(): DutyState {
    return this.store.getState();
  }

  start(): void {
    this.subscriptions = [this.snapshot.store, this.outbox.store].map(store =>
      store.subscribe(() => this.updateState()),
    );
    this.updateState();
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(this.shiftEndTimer);
  }

  /** Returns the ids of the check-in and the patrol start that a capture made now depends on. */
  getDependencyIds(): string[] {
    return [this.state.shift?.id, this.state.patrol?.id].filter(id => id !== undefined);
  }

  /** Covers the time in which the system suspended `shiftEndTimer`. */
  endExpiredShift(): void {
    if (isShiftExpired(this.state.shift, Date.now())) {
      this.updateState();
    }
  }

  private updateState(): void {
    const snapshot = this.snapshot.current;
    if (snapshot === null) {
      return;
    }
    const nowMs = Date.now();
    const state = deriveDutyState(snapshot, this.outbox.items, nowMs);
    clearTimeout(this.shiftEndTimer);
    if (state.shift) {
      this.shiftEndTimer = setTimeout(
        () => this.updateState(),
        Date.parse(state.shift.autoEndAt) - nowMs,
      );
    }
    this.store.setState(replaceEqualDeep(this.state, state), true);
  }
}
