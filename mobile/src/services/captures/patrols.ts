import type { PatrolEnd, PatrolStart } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import type { ActivePatrol, Assignment } from '../../stores/dutyStore';
import type { UserSession } from '../session/UserSession';
import { buildFixFields, clampCaptureTime, type SelfieEvidence } from './evidence';

/** A null `assignment` starts a patrol without a route. */
export async function recordPatrolStart(
  session: UserSession,
  assignment: Assignment | null,
  { selfie, fix, snapshot }: SelfieEvidence,
): Promise<void> {
  const patrol: ActivePatrol = {
    id: createUuid(),
    assignmentId: assignment?.id ?? null,
    routeName: assignment?.route.name ?? null,
    startedAt: clampCaptureTime(selfie.at, [session.duty.state.shift?.checkInAt]),
    expectedMinutes: assignment?.route.expectedMinutes ?? null,
    checkpointIds: assignment?.route.checkpointIds ?? [],
    validVisits: [],
  };
  const payload: PatrolStart = {
    id: patrol.id,
    assignmentId: patrol.assignmentId,
    startedAt: patrol.startedAt,
    startLoc: buildFixFields(fix),
    startSelfieUrl: selfie.photo.url,
    snapshotAt: snapshot.snapshotAt,
  };
  await session.outbox.enqueueCapture(
    { kind: 'patrolStart', payload, patrol },
    { photos: [selfie.photo], dependencyIds: session.duty.getDependencyIds() },
  );
  session.trail.addFix(patrol.id, { ...fix, timestampMs: Date.parse(selfie.at) });
}

export function recordPatrolEnd(
  session: UserSession,
  { patrol, reason }: { patrol: ActivePatrol; reason: string | null },
  { selfie, fix }: Omit<SelfieEvidence, 'snapshot'>,
): Promise<void> {
  const visitTimes = patrol.validVisits.map(visit => visit.at);
  const payload: PatrolEnd = {
    endedAt: clampCaptureTime(selfie.at, [patrol.startedAt, ...visitTimes]),
    endLoc: buildFixFields(fix),
    endSelfieUrl: selfie.photo.url,
    endReason: reason,
  };
  return session.outbox.enqueueCapture(
    { kind: 'patrolEnd', payload, patrol },
    { photos: [selfie.photo], dependencyIds: session.duty.getDependencyIds() },
  );
}
