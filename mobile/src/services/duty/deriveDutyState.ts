import type { ShiftSummary, Snapshot, VisitCreate } from '@beatline/api-client';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';

import type { ActivePatrol, Assignment, DutyState } from '../../stores/dutyStore';
import type { OutboxItem } from '../outbox/items';

/** The server holds another shift or patrol for that time, which replaces the rejected one. */
const CONFLICT_CODES = ['already_checked_in', 'patrol_active'];

export function isShiftExpired(shift: ShiftSummary | null, nowMs: number): boolean {
  return shift !== null && nowMs >= Date.parse(shift.autoEndAt);
}

function linkAssignment(assignments: Assignment[], patrol: ActivePatrol): Assignment[] {
  return assignments.map(assignment =>
    assignment.id === patrol.assignmentId
      ? {
          ...assignment,
          patrolId: patrol.id,
          status: isAfter(patrol.startedAt, assignment.endsAt) ? 'missed' : 'inProgress',
          visitedCount: Math.max(assignment.visitedCount ?? 0, patrol.validVisits.length),
        }
      : assignment,
  );
}

function endShift(state: DutyState): DutyState {
  return { ...state, shift: null, patrol: null };
}

function applyCheckIn(state: DutyState, shift: ShiftSummary, isRejected: boolean): DutyState {
  const isSuperseded =
    state.shift &&
    !isAfter(shift.checkInAt, isRejected ? state.shift.autoEndAt : state.shift.checkInAt);
  return isSuperseded ? state : { ...state, shift, patrol: null };
}

function applyCheckOut(state: DutyState, at: string): DutyState {
  return state.shift && isBefore(at, state.shift.checkInAt) ? state : endShift(state);
}

function applyPatrolStart(state: DutyState, patrol: ActivePatrol, isRejected: boolean): DutyState {
  const isInShift = state.shift && !isBefore(patrol.startedAt, state.shift.checkInAt);
  const isSuperseded =
    state.patrol && (isRejected || !isAfter(patrol.startedAt, state.patrol.startedAt));
  return {
    ...state,
    patrol: isInShift && !isSuperseded ? patrol : state.patrol,
    assignments: linkAssignment(state.assignments, patrol),
  };
}

function applyVisit(
  state: DutyState,
  { id, patrolId, checkpointId, at, method }: VisitCreate,
): DutyState {
  if (
    state.patrol?.id !== patrolId ||
    state.patrol.validVisits.some(visit => visit.checkpointId === checkpointId)
  ) {
    return state;
  }
  const patrol = {
    ...state.patrol,
    validVisits: [...state.patrol.validVisits, { id, checkpointId, at, method }],
  };
  return { ...state, patrol, assignments: linkAssignment(state.assignments, patrol) };
}

/**
 * Idempotent, because the snapshot may already reflect `item`. A rejected start or end counts until
 * it is discarded, so that work continues and a successful retry loses nothing.
 */
function applyItem(state: DutyState, item: OutboxItem): DutyState {
  if (item.rejectionCode !== null && CONFLICT_CODES.includes(item.rejectionCode)) {
    return state;
  }
  const isRejected = item.status === 'rejected';
  switch (item.kind) {
    case 'checkIn':
      return applyCheckIn(state, item.shift, isRejected);
    case 'checkOut':
      return applyCheckOut(state, item.payload.at);
    case 'patrolStart':
      return applyPatrolStart(state, item.patrol, isRejected);
    case 'patrolEnd':
      return state.patrol?.id === item.patrol.id ? { ...state, patrol: null } : state;
    case 'visit':
      return isRejected || item.invalidReason ? state : applyVisit(state, item.payload);
    default:
      return state;
  }
}

function readSnapshotState(snapshot: Snapshot): DutyState {
  const { openShift, expiredShift, activePatrol, assignments, routes } = snapshot;
  const routesById = new Map(routes.map(route => [route.id, route]));
  return {
    // The device's clock decides when the shift expires, as it does offline.
    shift: openShift ?? expiredShift,
    expiredShift: null,
    patrol: activePatrol,
    assignments: assignments.flatMap(assignment => {
      const route = routesById.get(assignment.routeId);
      return route ? [{ ...assignment, route }] : [];
    }),
  };
}

/** Returns the state that the server will hold once it has received `items`. */
export function deriveDutyState(snapshot: Snapshot, items: OutboxItem[], nowMs: number): DutyState {
  const appliedState = items.reduce(applyItem, readSnapshotState(snapshot));
  const state = isShiftExpired(appliedState.shift, nowMs)
    ? { ...endShift(appliedState), expiredShift: appliedState.shift }
    : appliedState;
  return {
    ...state,
    assignments: state.assignments.map(assignment =>
      assignment.status === 'inProgress' && assignment.patrolId !== state.patrol?.id
        ? { ...assignment, status: 'done' }
        : assignment,
    ),
  };
}
