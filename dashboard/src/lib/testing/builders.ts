// API records for unit tests. A test overrides the fields that it depends on.

import type {
  AlertResponse,
  LiveStaffResponse,
  LocationPointResponse,
  PatrolSummary,
} from '@beatline/api-client';

const DEFAULT_INSTANT = '2027-01-09T10:00:00Z';

export function buildAlert(overrides: Partial<AlertResponse>): AlertResponse {
  return {
    id: 'alert',
    type: 'zoneExit',
    userId: 'user',
    userName: 'Asha Nair',
    at: DEFAULT_INSTANT,
    raisedAt: DEFAULT_INSTANT,
    acknowledgedAt: null,
    acknowledgedByName: null,
    subjectName: null,
    isRestrictedZone: false,
    siteId: null,
    zoneId: null,
    assignmentId: null,
    patrolId: null,
    incidentId: null,
    ...overrides,
  };
}

export function buildLocationPoint(
  overrides: Partial<LocationPointResponse>,
): LocationPointResponse {
  return {
    id: 'point',
    userId: 'user',
    patrolId: null,
    at: DEFAULT_INSTANT,
    lat: 0,
    lng: 0,
    accuracyM: 5,
    speed: null,
    battery: null,
    mocked: false,
    syncedAt: DEFAULT_INSTANT,
    ...overrides,
  };
}

export function buildPatrolSummary(overrides: Partial<PatrolSummary>): PatrolSummary {
  return {
    id: 'patrol',
    assignmentId: null,
    routeId: null,
    routeName: null,
    siteId: 'site',
    status: 'active',
    startedAt: DEFAULT_INSTANT,
    expectedMinutes: null,
    checkpointCount: 0,
    visitedCount: 0,
    ...overrides,
  };
}

export function buildLiveStaff(overrides: Partial<LiveStaffResponse>): LiveStaffResponse {
  return {
    userId: 'user',
    name: 'Asha Nair',
    employeeId: 'G-1042',
    phoneWork: null,
    at: DEFAULT_INSTANT,
    lat: 0,
    lng: 0,
    accuracyM: 5,
    battery: null,
    shift: {
      id: 'shift',
      siteId: 'site',
      siteName: 'Terminal',
      checkInAt: '2027-01-09T07:00:00Z',
      autoEndAt: '2027-01-09T23:00:00Z',
    },
    patrolId: null,
    patrol: null,
    ...overrides,
  };
}
