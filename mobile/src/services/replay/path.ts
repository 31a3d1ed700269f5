import { listLocationPoints, type LocationPointCreate } from '@beatline/api-client';
import type { Client } from '@beatline/api-client/client';

import type { LocalPatrol } from '../records/localPatrols';
import { isAccurate, type Fix, type TimedFix } from '../rules/fixes';

const POINT_PAGE_SIZE = 5000;

function buildTimedFix({ lat, lng, accuracyM }: Fix, at: string): TimedFix {
  return { lat, lng, accuracyM, timestampMs: Date.parse(at) };
}

/** Downloads every page from `cursor` onwards. */
export async function fetchPatrolFixes(
  client: Client,
  patrolId: string,
  signal: AbortSignal,
  cursor?: string,
): Promise<TimedFix[]> {
  const query = { patrolId, limit: POINT_PAGE_SIZE, cursor };
  const { items, nextCursor } = (await listLocationPoints({ client, query, signal })).data;
  const fixes = items.map(point => buildTimedFix(point, point.at));
  return nextCursor === null
    ? fixes
    : fixes.concat(await fetchPatrolFixes(client, patrolId, signal, nextCursor));
}

/** Returns the fixes of `patrol` that are still in the outbox. */
export function listQueuedFixes(patrol: LocalPatrol, points: LocationPointCreate[]): TimedFix[] {
  const { start, end } = patrol;
  const startMs = Date.parse(patrol.startedAt);
  // An abandoned patrol has no end, and later points may belong to another shift.
  const lastVisitMs = Math.max(startMs, ...patrol.validVisits.map(visit => Date.parse(visit.at)));
  const openEndMs = patrol.isActive ? Infinity : lastVisitMs;
  const endMs = end ? Date.parse(end.endedAt) : openEndMs;
  return [
    ...(start ? [buildTimedFix(start.startLoc, start.startedAt)] : []),
    ...points.map(point => buildTimedFix(point, point.at)),
    ...(end ? [buildTimedFix(end.endLoc, end.endedAt)] : []),
  ].filter(fix => fix.timestampMs >= startMs && fix.timestampMs <= endMs);
}

/** Returns the accurate fixes in time order, one for each instant. */
export function buildPath(fixes: TimedFix[]): TimedFix[] {
  const fixesByTime = new Map(fixes.filter(isAccurate).map(fix => [fix.timestampMs, fix]));
  return [...fixesByTime.values()].sort((first, second) => first.timestampMs - second.timestampMs);
}
