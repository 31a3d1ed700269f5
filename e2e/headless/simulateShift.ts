import assert from 'node:assert';

import { SAMPLE_JPEG_BASE64 } from '@beatline/dev/adapters/FakeImageFilesAdapter';
import { recordCheckIn, recordCheckOut } from '@beatline/mobile/src/services/captures/attendance';
import { recordPatrolEnd, recordPatrolStart } from '@beatline/mobile/src/services/captures/patrols';
import { recordVisit } from '@beatline/mobile/src/services/captures/visits';
import { listRouteCheckpoints } from '@beatline/mobile/src/services/duty/patrolCheckpoints';
import { vi } from 'vitest';

import { offsetNorth, POSITIONS } from '../support/positions';
import type { TestSite } from '../support/site';
import type { HeadlessPhone } from './HeadlessPhone';

const SELFIE_SIZE_BYTES = 150_000;
const WALKING_FIXES_PER_MINUTE = 4;
const STATIONARY_FIXES_PER_MINUTE = 2;
const STEP_LENGTH_M = 21;

export interface ShiftPlan {
  site: TestSite;
  startsAt: Date;
  patrolCount: number;
  minutesPerCheckpoint: number;
  /** After each patrol. */
  restMinutes: number;
}

interface ShiftSimulation extends ShiftPlan {
  phone: HeadlessPhone;
  /** Online, each upload and the minute's snapshot refresh finish before the clock advances. */
  isOnline: boolean;
}

async function advanceMinutes(
  { phone, isOnline }: ShiftSimulation,
  minuteCount: number,
  fixesPerMinute: number,
): Promise<void> {
  for (let minute = 0; minute < minuteCount; minute += 1) {
    for (let index = 0; index < fixesPerMinute; index += 1) {
      vi.setSystemTime(Date.now() + 60_000 / fixesPerMinute);
      phone.adapters.location.emitFix(offsetNorth(POSITIONS.gate, -STEP_LENGTH_M * index));
      await new Promise(setImmediate);
      if (isOnline) {
        await phone.session.sync.syncNow();
      }
    }
    if (isOnline) {
      await phone.session.refreshData();
    }
  }
}

async function simulatePatrol(simulation: ShiftSimulation): Promise<void> {
  const { phone, site } = simulation;
  const { session } = phone;
  const evidence = await phone.takeSelfie(POSITIONS.gate);
  const assignment = session.duty.state.assignments.find(({ patrolId }) => patrolId === null);
  assert(assignment, 'The snapshot has no unused assignment');
  await recordPatrolStart(session, assignment, evidence);
  const { patrol } = session.duty.state;
  assert(patrol, 'The patrol did not start');

  for (const checkpoint of listRouteCheckpoints(patrol, evidence.snapshot.checkpoints)) {
    await advanceMinutes(simulation, simulation.minutesPerCheckpoint, WALKING_FIXES_PER_MINUTE);
    const attempt = {
      patrolId: patrol.id,
      checkpoint,
      at: new Date().toISOString(),
      method: 'qr',
      qrToken: site.checkpoints.find(({ id }) => id === checkpoint.id)?.qrToken ?? null,
      fix: { ...evidence.fix, lat: checkpoint.lat, lng: checkpoint.lng },
      snapshotAt: evidence.snapshot.snapshotAt,
    } as const;
    await recordVisit(session, attempt, null);
  }
  await recordPatrolEnd(session, { patrol, reason: null }, await phone.takeSelfie(POSITIONS.gate));
}

/** Works from check-in to check-out on a simulated clock. */
export async function simulateShift(simulation: ShiftSimulation): Promise<void> {
  const { phone, site, startsAt, patrolCount, restMinutes } = simulation;
  phone.adapters.imageFiles.encodedJpegBase64 = btoa(
    atob(SAMPLE_JPEG_BASE64).padEnd(SELFIE_SIZE_BYTES, '\0'),
  );
  vi.useFakeTimers({ toFake: ['Date'], now: startsAt });
  try {
    await recordCheckIn(phone.session, site.zone, await phone.takeSelfie(POSITIONS.gate));
    for (let index = 0; index < patrolCount; index += 1) {
      await simulatePatrol(simulation);
      await advanceMinutes(simulation, restMinutes, STATIONARY_FIXES_PER_MINUTE);
    }
    const { shift } = phone.session.duty.state;
    assert(shift, 'The shift ended before the check-out');
    await recordCheckOut(phone.session, shift, await phone.takeSelfie(POSITIONS.gate));
    await phone.session.sync.syncNow();
  } finally {
    vi.useRealTimers();
  }
}
