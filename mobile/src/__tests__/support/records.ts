import type {
  Position,
  Snapshot,
  SnapshotAssignment,
  SnapshotCheckpoint,
  SnapshotRoute,
  UserResponse,
  ZoneResponse,
} from '@beatline/api-client';

import { METRES_PER_DEGREE } from '../../services/rules/positions';
import { hashQrToken } from '../../services/rules/visits';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** 19:00 in the local time zone, so that formatted times are the same on every machine. */
export const START_TIME_MS = new Date(2027, 0, 12, 19).getTime();
export const SITE_CENTER = { lat: 48.1, lng: 11.5 };
export const PASSWORD = 'correct-password';

export function formatInstant(offsetFromStartMs: number): string {
  return new Date(START_TIME_MS + offsetFromStartMs).toISOString();
}

export function offsetNorth(distanceM: number): Position {
  return { lat: SITE_CENTER.lat + distanceM / METRES_PER_DEGREE, lng: SITE_CENTER.lng };
}

function buildUser(employeeId: string, name: string): UserResponse {
  return {
    id: `user-${employeeId}`,
    companyId: 'company-1',
    employeeId,
    name,
    role: 'staff',
    jobTitle: 'Security officer',
    department: 'Security',
    phoneWork: null,
    email: null,
    status: 'active',
    mustChangePassword: false,
    createdAt: formatInstant(-24 * HOUR_MS),
  };
}

export const FIRST_USER = buildUser('G-1', 'Asha Rao');
export const SECOND_USER = buildUser('G-2', 'Tomas Novak');

export const SITE: ZoneResponse = {
  id: 'site-1',
  companyId: 'company-1',
  name: 'East Depot',
  kind: 'site',
  shape: 'circle',
  center: SITE_CENTER,
  radiusM: 600,
  polygon: null,
  alertOnEnter: false,
  alertOnExit: false,
  archivedAt: null,
};

export function getQrToken({ id }: { id: string }): string {
  return `token-of-${id}`;
}

function buildCheckpoint(
  id: string,
  fields: Pick<SnapshotCheckpoint, 'name' | 'lat' | 'lng'> & Partial<SnapshotCheckpoint>,
): SnapshotCheckpoint {
  return {
    id,
    zoneId: SITE.id,
    radiusM: 20,
    selfieRequired: false,
    verificationMode: 'qrOrGps',
    instructions: null,
    qrTokenHash: hashQrToken(getQrToken({ id })),
    ...fields,
  };
}

export const DEFAULT_CHECKPOINT = buildCheckpoint('checkpoint-1', {
  name: 'Main gate',
  instructions: 'Check the padlock.',
  ...offsetNorth(100),
});
export const SELFIE_CHECKPOINT = buildCheckpoint('checkpoint-2', {
  name: 'Fuel store',
  selfieRequired: true,
  ...offsetNorth(200),
});
export const QR_ONLY_CHECKPOINT = buildCheckpoint('checkpoint-3', {
  name: 'Basement',
  verificationMode: 'qrOnly',
  ...offsetNorth(300),
});
export const CHECKPOINTS = [DEFAULT_CHECKPOINT, SELFIE_CHECKPOINT, QR_ONLY_CHECKPOINT];

export const ROUTE: SnapshotRoute = {
  id: 'route-1',
  name: 'North fence',
  siteId: SITE.id,
  checkpointIds: CHECKPOINTS.map(checkpoint => checkpoint.id),
  expectedMinutes: 45,
};

/** Returns a pending assignment of `ROUTE` with a one-hour window. */
export function buildAssignment(id: string, startOffsetMs: number): SnapshotAssignment {
  return {
    id,
    routeId: ROUTE.id,
    startsAt: formatInstant(startOffsetMs),
    endsAt: formatInstant(startOffsetMs + HOUR_MS),
    status: 'pending',
    patrolId: null,
    visitedCount: null,
  };
}

export function buildSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    snapshotAt: formatInstant(0),
    user: FIRST_USER,
    settings: {
      companyName: 'Acme Security',
      timezone: 'UTC',
      maxShiftHours: 16,
      emergencyPhone: '+44 (0)1632 960 999',
    },
    zones: [SITE],
    sitePlans: [],
    assignments: [buildAssignment('assignment-1', 0)],
    routes: [ROUTE],
    checkpoints: CHECKPOINTS,
    openShift: null,
    expiredShift: null,
    activePatrol: null,
    assignedIssues: [],
    ...fields,
  };
}
