import assert from 'node:assert';

import { v4 as createUuid } from 'uuid';

import { recordCheckIn, recordCheckOut } from '../../services/captures/attendance';
import type { SelfieEvidence } from '../../services/captures/evidence';
import { recordPatrolEnd, recordPatrolStart } from '../../services/captures/patrols';
import { recordVisit } from '../../services/captures/visits';
import { listRouteCheckpoints } from '../../services/duty/patrolCheckpoints';
import {
  CHECKPOINTS,
  DEFAULT_CHECKPOINT,
  getQrToken,
  SECOND_MS,
  SITE,
  SITE_CENTER,
} from './records';
import { advanceTime, runAction, type TestPhone } from './TestPhone';

/** First advances the clock by a second, so that no two captures have the same time. */
async function collectEvidence(
  { session }: TestPhone,
  { lat, lng } = SITE_CENTER,
): Promise<SelfieEvidence> {
  await advanceTime(SECOND_MS);
  const snapshot = session.snapshot.current;
  assert(snapshot);
  const fix = { lat, lng, accuracyM: 8, timestampMs: Date.now(), speed: null, mocked: false };
  const photo = await session.photos.saveSelfie('file:///temporary/front.jpg', new Date(), fix);
  return { snapshot, fix, selfie: { photo, at: new Date().toISOString() } };
}

export async function checkIn(phone: TestPhone): Promise<void> {
  const evidence = await collectEvidence(phone);
  await runAction(() => recordCheckIn(phone.session, SITE, evidence));
}

export async function checkOut(phone: TestPhone): Promise<void> {
  const shift = phone.session.duty.state.shift ?? phone.session.duty.state.expiredShift;
  assert(shift);
  const evidence = await collectEvidence(phone);
  await runAction(() => recordCheckOut(phone.session, shift, evidence));
}

/** Starts the first assignment. */
export async function startPatrol(phone: TestPhone): Promise<void> {
  const [assignment] = phone.session.duty.state.assignments;
  const evidence = await collectEvidence(phone);
  await runAction(() => recordPatrolStart(phone.session, assignment, evidence));
}

export async function endPatrol(phone: TestPhone): Promise<void> {
  const { patrol } = phone.session.duty.state;
  assert(patrol);
  const evidence = await collectEvidence(phone);
  await runAction(() => recordPatrolEnd(phone.session, { patrol, reason: null }, evidence));
}

export async function visitCheckpoint(
  phone: TestPhone,
  { id } = DEFAULT_CHECKPOINT,
): Promise<void> {
  const { patrol } = phone.session.duty.state;
  assert(patrol);
  const checkpoint = listRouteCheckpoints(patrol, CHECKPOINTS).find(other => other.id === id);
  assert(checkpoint);
  const { fix, selfie, snapshot } = await collectEvidence(phone, checkpoint);
  const attempt = {
    patrolId: patrol.id,
    checkpoint,
    at: selfie.at,
    method: 'qr',
    qrToken: getQrToken(checkpoint),
    fix,
    snapshotAt: snapshot.snapshotAt,
  } as const;
  await runAction(() => recordVisit(phone.session, attempt, selfie.photo));
}

/** Queues one incident without photos for each of `titles`. */
export function enqueueIncidents({ session }: TestPhone, titles: string[]): Promise<void> {
  return runAction(async () => {
    for (const title of titles) {
      await session.outbox.enqueueCapture({
        kind: 'incident',
        payload: {
          id: createUuid(),
          title,
          description: '',
          category: 'security',
          severity: 'low',
          createdAt: new Date().toISOString(),
          ...SITE_CENTER,
        },
      });
    }
  });
}

export function enqueuePoints({ session }: TestPhone, pointCount: number): Promise<void> {
  const idPrefix = createUuid();
  const point = { at: new Date().toISOString(), accuracyM: 8, ...SITE_CENTER };
  const dependencyIds = session.duty.getDependencyIds();
  const pointIds = Array.from({ length: pointCount }, (_, index) => `${idPrefix}-${index}`);
  return runAction(() =>
    Promise.all(pointIds.map(id => session.outbox.enqueuePoint({ ...point, id }, dependencyIds))),
  );
}

export function listIncidentTitles({ api }: TestPhone): string[] {
  return api.listRecords('/incidents').map(incident => incident.title);
}

export function listItemStatuses({ session }: TestPhone): string[] {
  return session.outbox.items.map(item => item.status);
}
