import { randomUUID } from 'node:crypto';

import * as api from '@beatline/api-client';
import { SAMPLE_JPEG_BASE64 } from '@beatline/dev/adapters/FakeImageFilesAdapter';
import { POSITIONS, type Position } from '@beatline/dev/demo';

import type { TestUser } from './company';

export interface CaptureOptions {
  /** Defaults to the current time. */
  at?: Date;
  /** Defaults to the gate. */
  position?: Position;
  accuracyM?: number;
  mocked?: boolean;
}

function buildFix({
  position = POSITIONS.gate,
  accuracyM = 8,
  mocked = false,
}: CaptureOptions): api.FixFields {
  return { lat: position.lat, lng: position.lng, accuracyM, mocked };
}

function formatCaptureTime({ at = new Date() }: CaptureOptions): string {
  return at.toISOString();
}

/** Uploads a small JPEG and returns its URL. */
export async function uploadPhoto(
  { client }: TestUser,
  kind: 'selfie' | 'incidentPhoto' = 'selfie',
): Promise<string> {
  const file = new Blob([Buffer.from(SAMPLE_JPEG_BASE64, 'base64')], { type: 'image/jpeg' });
  const { data } = await api.uploadMedia({ client, body: { id: randomUUID(), kind, file } });
  return data.url;
}

export async function createAttendance(
  user: TestUser,
  type: 'in' | 'out',
  options: CaptureOptions = {},
): Promise<api.AttendanceResponse> {
  const body = {
    id: randomUUID(),
    type,
    at: formatCaptureTime(options),
    selfieUrl: await uploadPhoto(user),
    ...buildFix(options),
  };
  return (await api.createAttendance({ client: user.client, body })).data;
}

export async function startPatrol(
  user: TestUser,
  assignmentId: string | null,
  options: CaptureOptions = {},
): Promise<api.PatrolResponse> {
  const body = {
    id: randomUUID(),
    assignmentId,
    startedAt: formatCaptureTime(options),
    startLoc: buildFix(options),
    startSelfieUrl: await uploadPhoto(user),
  };
  return (await api.startPatrol({ client: user.client, body })).data;
}

export async function endPatrol(
  user: TestUser,
  patrolId: string,
  options: CaptureOptions = {},
): Promise<api.PatrolResponse> {
  const body = {
    endedAt: formatCaptureTime(options),
    endLoc: buildFix(options),
    endSelfieUrl: await uploadPhoto(user),
  };
  return (await api.endPatrol({ client: user.client, path: { id: patrolId }, body })).data;
}

/** Scans the QR code of `checkpoint`, by default from the checkpoint's own position. */
export async function visitCheckpoint(
  user: TestUser,
  patrolId: string,
  checkpoint: api.CheckpointResponse,
  options: CaptureOptions = {},
): Promise<api.VisitResponse> {
  const body: api.VisitCreate = {
    id: randomUUID(),
    patrolId,
    checkpointId: checkpoint.id,
    at: formatCaptureTime(options),
    method: 'qr',
    qrToken: checkpoint.qrToken,
    selfieUrl: checkpoint.selfieRequired ? await uploadPhoto(user) : null,
    ...buildFix({ position: checkpoint, ...options }),
  };
  return (await api.createCheckpointVisit({ client: user.client, body })).data;
}

export async function sendLocationPoints(
  { client }: TestUser,
  fixes: CaptureOptions[],
): Promise<void> {
  const nowMs = Date.now();
  const points = fixes.map((fix, index) => ({
    id: randomUUID(),
    // The server keeps one point an instant, so default times are 1 ms apart.
    at: formatCaptureTime({ at: new Date(nowMs + index), ...fix }),
    ...buildFix(fix),
  }));
  await api.createLocationPoints({ client, body: { points } });
}

/** Sends the two fixes that raise an exit alert for a user who is checked in. */
export async function leaveSite(user: TestUser): Promise<void> {
  const fix = { position: POSITIONS.outside300M };
  await sendLocationPoints(user, [fix, fix]);
}
