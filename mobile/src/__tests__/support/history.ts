import type {
  AttendanceResponse,
  IncidentDetailResponse,
  PatrolDetailResponse,
  ShiftResponse,
} from '@beatline/api-client';

import {
  CHECKPOINTS,
  FIRST_USER,
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  ROUTE,
  SITE,
  SITE_CENTER,
} from './records';
import { TestPhone } from './TestPhone';

const OWNER_FIELDS = { userId: FIRST_USER.id, userName: FIRST_USER.name, flags: [] };
const SITE_FIELDS = { siteId: SITE.id, siteName: SITE.name };

function buildAttendance(shiftId: string, type: 'in' | 'out', at: string): AttendanceResponse {
  return {
    ...OWNER_FIELDS,
    ...SITE_CENTER,
    id: type === 'in' ? shiftId : `${shiftId}-out`,
    shiftId,
    type,
    at,
    syncedAt: at,
    zoneId: SITE.id,
    zoneName: SITE.name,
    accuracyM: 8,
    selfieUrl: null,
    insideZone: true,
  };
}

/** Returns a closed shift of 8 hours. */
export function buildShift(id: string, startOffsetMs: number): ShiftResponse {
  const checkIn = buildAttendance(id, 'in', formatInstant(startOffsetMs));
  const checkOut = buildAttendance(id, 'out', formatInstant(startOffsetMs + 8 * HOUR_MS));
  return {
    ...OWNER_FIELDS,
    ...SITE_FIELDS,
    id,
    status: 'closed',
    checkIn,
    checkOut,
    checkInAt: checkIn.at,
    checkOutAt: checkOut.at,
    autoEndAt: formatInstant(startOffsetMs + 16 * HOUR_MS),
  };
}

/** Returns a completed patrol of `ROUTE` that took 30 minutes and has no visits. */
export function buildPatrol(id: string, startOffsetMs: number): PatrolDetailResponse {
  const startedAt = formatInstant(startOffsetMs);
  const endedAt = formatInstant(startOffsetMs + 30 * MINUTE_MS);
  return {
    ...OWNER_FIELDS,
    ...SITE_FIELDS,
    id,
    startedAt,
    endedAt,
    syncedAt: startedAt,
    endSyncedAt: endedAt,
    status: 'completed',
    assignmentId: null,
    routeId: ROUTE.id,
    routeName: ROUTE.name,
    expectedMinutes: ROUTE.expectedMinutes,
    checkpoints: CHECKPOINTS,
    checkpointCount: CHECKPOINTS.length,
    visits: [],
    visitFlags: [],
    visitedCount: 0,
    startLoc: SITE_CENTER,
    endLoc: SITE_CENTER,
    startSelfieUrl: null,
    endSelfieUrl: null,
    endReason: null,
    isOnTime: true,
    distanceM: 1200,
  };
}

/** Returns an issue that is assigned to `FIRST_USER`. */
export function buildIssue(fields: Partial<IncidentDetailResponse> = {}): IncidentDetailResponse {
  return {
    ...SITE_FIELDS,
    ...SITE_CENTER,
    id: 'issue-1',
    companyId: FIRST_USER.companyId,
    category: 'equipment',
    severity: 'medium',
    title: 'Floodlight out',
    description: '',
    photoUrls: [],
    createdAt: formatInstant(-HOUR_MS),
    syncedAt: formatInstant(-HOUR_MS),
    isRaisedByAdmin: true,
    isSos: false,
    sosAcknowledgedAt: null,
    status: 'assigned',
    resolvedAt: null,
    reporterId: 'admin-1',
    reporterName: 'Maria Lopez',
    assigneeId: FIRST_USER.id,
    assigneeName: FIRST_USER.name,
    patrolId: null,
    flags: [],
    comments: [],
    events: [],
    ...fields,
  };
}

function buildPage(items: unknown[], query: URLSearchParams): object {
  const startIndex = Number(query.get('cursor'));
  const endIndex = startIndex + Number(query.get('limit'));
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

/** Signs in to an API that answers `GET path` with `bodiesByPath[path]`. An array is paged. */
export async function createPhoneWithRecords(
  bodiesByPath: Record<string, object>,
): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.api.onRequest = ({ method, path, query }) => {
    const body = method === 'GET' ? bodiesByPath[path] : undefined;
    return body && { status: 200, data: Array.isArray(body) ? buildPage(body, query) : body };
  };
  await phone.signIn();
  return phone;
}
