import type {
  ShiftSummary,
  SnapshotAssignment,
  SnapshotPatrol,
  SnapshotRoute,
} from '@beatline/api-client';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type ActivePatrol = Pick<
  SnapshotPatrol,
  | 'id'
  | 'assignmentId'
  | 'routeName'
  | 'startedAt'
  | 'expectedMinutes'
  | 'checkpointIds'
  | 'validVisits'
>;

export interface Assignment extends SnapshotAssignment {
  route: SnapshotRoute;
}

/** The last snapshot with the outbox applied to it. */
export interface DutyState {
  shift: ShiftSummary | null;
  /** The latest shift, if it reached its maximum length and has no check-out. */
  expiredShift: ShiftSummary | null;
  patrol: ActivePatrol | null;
  /** Ordered by `startsAt`. */
  assignments: Assignment[];
}

export function createDutyStore(): StoreApi<DutyState> {
  return createStore<DutyState>(() => ({
    shift: null,
    expiredShift: null,
    patrol: null,
    assignments: [],
  }));
}
