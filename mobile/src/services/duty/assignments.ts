import type { ShiftSummary } from '@beatline/api-client';
import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { startOfDay } from 'date-fns/startOfDay';

import type { Assignment } from '../../stores/dutyStore';

/** In display order. */
const PHASES = ['inProgress', 'due', 'later', 'missed', 'done'] as const;
const EARLY_START_TOLERANCE_MS = 15 * 60_000;

export type AssignmentPhase = (typeof PHASES)[number];

/** Refines the status by the device's clock, because the snapshot may be hours old. */
export function getAssignmentPhase(
  { status, startsAt, endsAt }: Assignment,
  nowMs: number,
): AssignmentPhase {
  if (status === 'inProgress' || status === 'done') {
    return status;
  }
  if (status === 'missed' || isAfter(nowMs, endsAt)) {
    return 'missed';
  }
  return isBefore(nowMs, startsAt) ? 'later' : 'due';
}

export function isEarlyStart(assignment: Assignment, nowMs: number): boolean {
  return Date.parse(assignment.startsAt) - nowMs > EARLY_START_TOLERANCE_MS;
}

interface ShiftPeriod {
  shift: ShiftSummary | null;
  maxShiftHours: number;
  nowMs: number;
}

/**
 * Returns the assignments of today and of the whole shift, most urgent first. Off duty, the shift
 * is the longest one that could start now.
 */
export function selectShiftAssignments(
  assignments: Assignment[],
  { shift, maxShiftHours, nowMs }: ShiftPeriod,
): Assignment[] {
  const periodStart = min([startOfDay(nowMs), shift?.checkInAt ?? nowMs]);
  const periodEnd = max([endOfDay(nowMs), shift?.autoEndAt ?? addHours(nowMs, maxShiftHours)]);
  const getPhaseIndex = (assignment: Assignment): number =>
    PHASES.indexOf(getAssignmentPhase(assignment, nowMs));
  return assignments
    .filter(({ startsAt, endsAt }) => isAfter(endsAt, periodStart) && isBefore(startsAt, periodEnd))
    .sort((first, second) => getPhaseIndex(first) - getPhaseIndex(second));
}
