import type {
  PatrolCheckpoint,
  PatrolDetailResponse,
  PatrolResponse,
  PatrolStatus,
} from '@beatline/api-client';

import type { LocalPatrol, ValidVisit } from './localPatrols';
import { mergeById, type TimedRecord } from './records';

type PatrolContent = Pick<
  PatrolResponse,
  | 'routeName'
  | 'status'
  | 'endedAt'
  | 'endReason'
  | 'expectedMinutes'
  | 'checkpointCount'
  | 'visitedCount'
  | 'startSelfieUrl'
  | 'endSelfieUrl'
  | 'isOnTime'
>;

/** `at` is the start of the patrol. */
export interface PatrolRecord extends TimedRecord, PatrolContent {
  kind: 'patrol';
  /** Null while the server lacks a part of the patrol. */
  distanceM: number | null;
}

export interface CheckpointResult extends PatrolCheckpoint {
  /** One-based position on the route. */
  number: number;
  visit: ValidVisit | null;
}

function convertPatrol(patrol: PatrolResponse): PatrolRecord {
  return { ...patrol, kind: 'patrol', at: patrol.startedAt, deliveryStatus: 'acknowledged' };
}

function getLocalStatus({ end, isActive }: LocalPatrol): PatrolStatus {
  if (end) {
    return 'completed';
  }
  return isActive ? 'active' : 'abandoned';
}

/** `stored` is the server's copy, which may lack the visits and the end. */
function mergePatrol(local: LocalPatrol, stored: PatrolResponse | undefined): PatrolRecord {
  if (stored?.endedAt) {
    return { ...convertPatrol(stored), deliveryStatus: local.deliveryStatus };
  }
  const visitedIds = new Set(local.validVisits.map(visit => visit.checkpointId));
  return {
    kind: 'patrol',
    id: local.id,
    at: local.startedAt,
    deliveryStatus: local.deliveryStatus,
    routeName: local.routeName,
    status: getLocalStatus(local),
    expectedMinutes: local.expectedMinutes,
    checkpointCount: local.checkpointIds.length,
    visitedCount: Math.max(visitedIds.size, stored?.visitedCount ?? 0),
    startSelfieUrl: local.start?.startSelfieUrl ?? stored?.startSelfieUrl ?? null,
    endedAt: local.end?.endedAt ?? null,
    endReason: local.end?.endReason ?? null,
    endSelfieUrl: local.end?.endSelfieUrl ?? null,
    isOnTime: null,
    distanceM: null,
  };
}

export function listPatrolRecords(
  storedPatrols: PatrolResponse[],
  localPatrols: LocalPatrol[],
): PatrolRecord[] {
  const localRecords = localPatrols.map(local =>
    mergePatrol(
      local,
      storedPatrols.find(stored => stored.id === local.id),
    ),
  );
  return mergeById(localRecords, storedPatrols.map(convertPatrol));
}

/** `knownCheckpoints` supplies the names and positions when `stored` is not available. */
export function listCheckpointResults(
  stored: PatrolDetailResponse | undefined,
  local: LocalPatrol | undefined,
  knownCheckpoints: PatrolCheckpoint[],
): CheckpointResult[] {
  const checkpoints = stored?.checkpoints ?? knownCheckpoints;
  const checkpointIds = stored?.checkpoints.map(({ id }) => id) ?? local?.checkpointIds ?? [];
  const visits: ValidVisit[] = [
    ...(stored?.visits.filter(visit => visit.valid) ?? []),
    ...(local?.validVisits ?? []),
  ];
  return checkpointIds.flatMap((id, index) => {
    const checkpoint = checkpoints.find(candidate => candidate.id === id);
    const visit = visits.find(candidate => candidate.checkpointId === id) ?? null;
    return checkpoint ? [{ ...checkpoint, number: index + 1, visit }] : [];
  });
}
