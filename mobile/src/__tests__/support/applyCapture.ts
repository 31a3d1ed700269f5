import type { Snapshot } from '@beatline/api-client';
import { addHours } from 'date-fns/addHours';

import type { ApiRequest } from './FakeApi';
import { ROUTE, SITE } from './records';

function applyAttendance(snapshot: Snapshot, { id, type, at }: ApiRequest['body']): void {
  const autoEndAt = addHours(at, snapshot.settings.maxShiftHours).toISOString();
  snapshot.openShift =
    type === 'in' ? { id, siteId: SITE.id, siteName: SITE.name, checkInAt: at, autoEndAt } : null;
  snapshot.expiredShift = null;
  snapshot.activePatrol = null;
}

function applyPatrolStart(
  snapshot: Snapshot,
  { id, assignmentId, startedAt }: ApiRequest['body'],
): void {
  const route = assignmentId ? ROUTE : null;
  snapshot.activePatrol = {
    id,
    assignmentId,
    startedAt,
    siteId: SITE.id,
    status: 'active',
    routeId: route?.id ?? null,
    routeName: route?.name ?? null,
    expectedMinutes: route?.expectedMinutes ?? null,
    checkpointIds: route?.checkpointIds ?? [],
    checkpointCount: route?.checkpointIds.length ?? 0,
    visitedCount: 0,
    validVisits: [],
  };
}

/** Updates `snapshot` as the server does for an accepted capture. Treats every visit as valid. */
export function applyCapture(snapshot: Snapshot, { path, body }: ApiRequest): void {
  if (path === '/attendance') {
    applyAttendance(snapshot, body);
  } else if (path === '/patrols') {
    applyPatrolStart(snapshot, body);
  } else if (path === '/checkpoint-visits') {
    snapshot.activePatrol?.validVisits.push(body);
  }

  const patrol = snapshot.activePatrol;
  const isPatrolEnd = path === `/patrols/${patrol?.id}/end`;
  const assignment = snapshot.assignments.find(({ id }) => id === patrol?.assignmentId);
  if (patrol && assignment) {
    assignment.patrolId = patrol.id;
    assignment.visitedCount = patrol.validVisits.length;
    assignment.status = isPatrolEnd ? 'done' : 'inProgress';
  }
  if (isPatrolEnd) {
    snapshot.activePatrol = null;
  }
}
