import type {
  AttendanceCreate,
  AttendanceType,
  ShiftSummary,
  ZoneResponse,
} from '@beatline/api-client';
import { addHours } from 'date-fns/addHours';
import { v4 as createUuid } from 'uuid';

import type { UserSession } from '../session/UserSession';
import { buildFixFields, clampCaptureTime, type SelfieEvidence } from './evidence';

function buildAttendance(
  type: AttendanceType,
  { selfie, fix, snapshot }: SelfieEvidence,
): AttendanceCreate {
  return {
    id: createUuid(),
    type,
    at: selfie.at,
    selfieUrl: selfie.photo.url,
    snapshotAt: snapshot.snapshotAt,
    ...buildFixFields(fix),
  };
}

export function recordCheckIn(
  session: UserSession,
  site: ZoneResponse,
  evidence: SelfieEvidence,
): Promise<void> {
  const payload = buildAttendance('in', evidence);
  // The server gives a shift the id of its check-in.
  const shift: ShiftSummary = {
    id: payload.id,
    siteId: site.id,
    siteName: site.name,
    checkInAt: payload.at,
    autoEndAt: addHours(payload.at, evidence.snapshot.settings.maxShiftHours).toISOString(),
  };
  return session.outbox.enqueueCapture(
    { kind: 'checkIn', payload, shift },
    { photos: [evidence.selfie.photo] },
  );
}

export function recordCheckOut(
  session: UserSession,
  shift: ShiftSummary,
  evidence: SelfieEvidence,
): Promise<void> {
  const at = clampCaptureTime(evidence.selfie.at, [shift.checkInAt]);
  return session.outbox.enqueueCapture(
    { kind: 'checkOut', payload: { ...buildAttendance('out', evidence), at }, shift },
    { photos: [evidence.selfie.photo], dependencyIds: [shift.id] },
  );
}
