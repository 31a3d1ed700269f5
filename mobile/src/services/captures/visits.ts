import type { VisitCreate, VisitMethod } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import type { DeviceFix } from '../../device/location';
import type { RouteCheckpoint } from '../duty/patrolCheckpoints';
import type { StoredPhoto } from '../photos/PhotoFiles';
import { findInvalidReason } from '../rules/visits';
import type { UserSession } from '../session/UserSession';
import { buildFixFields, clampCaptureTime } from './evidence';

/** The state at the moment of the scan, or of pressing Verify. */
export interface VisitAttempt {
  patrolId: string;
  checkpoint: RouteCheckpoint;
  at: string;
  method: VisitMethod;
  qrToken: string | null;
  fix: DeviceFix | null;
  snapshotAt: string;
}

/** Also records an invalid attempt, which admins see but which ticks no checkpoint. */
export async function recordVisit(
  session: UserSession,
  attempt: VisitAttempt,
  selfiePhoto: StoredPhoto | null,
): Promise<void> {
  const { checkpoint, fix, ...fields } = attempt;
  const payload: VisitCreate = {
    ...fields,
    ...(fix && buildFixFields(fix)),
    id: createUuid(),
    at: clampCaptureTime(attempt.at, [session.duty.state.patrol?.startedAt]),
    checkpointId: checkpoint.id,
    selfieUrl: selfiePhoto?.url ?? null,
  };
  const invalidReason = findInvalidReason(checkpoint, {
    ...attempt,
    hasSelfie: selfiePhoto !== null,
  });
  await session.outbox.enqueueCapture(
    { kind: 'visit', payload, checkpointName: checkpoint.name, invalidReason },
    { photos: selfiePhoto ? [selfiePhoto] : [], dependencyIds: session.duty.getDependencyIds() },
  );
  if (fix) {
    session.trail.addFix(attempt.patrolId, { ...fix, timestampMs: Date.parse(attempt.at) });
  }
}
