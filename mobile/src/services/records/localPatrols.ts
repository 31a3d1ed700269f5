import type { PatrolEnd, PatrolStart, SnapshotVisit } from '@beatline/api-client';

import type { ActivePatrol } from '../../stores/dutyStore';
import type { OutboxItem } from '../outbox/items';
import { mergeById, type DeliveryStatus } from './records';

export type ValidVisit = SnapshotVisit & { selfieUrl?: string | null };

/** What the outbox and the duty state hold of one patrol. */
export interface LocalPatrol extends ActivePatrol {
  validVisits: ValidVisit[];
  start: PatrolStart | null;
  end: PatrolEnd | null;
  isActive: boolean;
  deliveryStatus: DeliveryStatus;
}

function getPatrolId(item: OutboxItem): string | null {
  if (item.kind === 'patrolStart' || item.kind === 'patrolEnd') {
    return item.patrol.id;
  }
  return item.kind === 'visit' ? item.payload.patrolId : null;
}

function getWorstStatus(items: OutboxItem[]): DeliveryStatus {
  if (items.some(item => item.status === 'rejected')) {
    return 'rejected';
  }
  return items.some(item => item.status === 'pending') ? 'pending' : 'acknowledged';
}

function buildLocalPatrol(
  patrol: ActivePatrol,
  items: OutboxItem[],
  isActive: boolean,
): LocalPatrol {
  const patrolItems = items.filter(item => getPatrolId(item) === patrol.id);
  const queuedVisits = patrolItems
    .filter(item => item.kind === 'visit')
    .filter(item => item.invalidReason === null && item.status !== 'rejected')
    .map(item => item.payload);
  return {
    ...patrol,
    validVisits: mergeById<ValidVisit>(queuedVisits, patrol.validVisits),
    start: patrolItems.find(item => item.kind === 'patrolStart')?.payload ?? null,
    end: patrolItems.find(item => item.kind === 'patrolEnd')?.payload ?? null,
    isActive,
    deliveryStatus: getWorstStatus(patrolItems),
  };
}

export function listLocalPatrols(
  items: OutboxItem[],
  activePatrol: ActivePatrol | null,
): LocalPatrol[] {
  // A later copy of a patrol holds more visits, and replaces an earlier one.
  const patrolsById = new Map<string, ActivePatrol>();
  for (const item of items) {
    if (item.kind === 'patrolStart' || item.kind === 'patrolEnd') {
      patrolsById.set(item.patrol.id, item.patrol);
    }
  }
  if (activePatrol) {
    patrolsById.set(activePatrol.id, activePatrol);
  }
  return [...patrolsById.values()].map(patrol =>
    buildLocalPatrol(patrol, items, patrol === activePatrol),
  );
}
