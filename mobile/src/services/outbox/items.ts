import type {
  AccountRequestCreate,
  AttendanceCreate,
  CommentCreate,
  IncidentCreate,
  InvalidReason,
  IssueResolution,
  PatrolEnd,
  PatrolStart,
  ShiftSummary,
  VisitCreate,
} from '@beatline/api-client';

import type { ActivePatrol } from '../../stores/dutyStore';
import type { StoredPhoto } from '../photos/PhotoFiles';

/** `payload` is the request body. The other fields let screens show the capture before its upload. */
export type Capture =
  | { kind: 'checkIn'; payload: AttendanceCreate; shift: ShiftSummary }
  | { kind: 'checkOut'; payload: AttendanceCreate; shift: ShiftSummary }
  | { kind: 'patrolStart'; payload: PatrolStart; patrol: ActivePatrol }
  | { kind: 'patrolEnd'; payload: PatrolEnd; patrol: ActivePatrol }
  | {
      kind: 'visit';
      payload: VisitCreate;
      checkpointName: string;
      invalidReason: InvalidReason | null;
    }
  | { kind: 'incident'; payload: IncidentCreate }
  | { kind: 'sos'; payload: IncidentCreate }
  | { kind: 'comment'; payload: CommentCreate; issueTitle: string }
  | { kind: 'issueResolution'; payload: IssueResolution; issueId: string; issueTitle: string }
  | { kind: 'accountRequest'; payload: AccountRequestCreate };

export interface QueueEntry {
  /** Orders captures and location points. Unlike the device's clock, it never goes back. */
  sequence: number;
  /** The entry is held while the check-in or patrol start with one of these ids is rejected. */
  dependencyIds: string[];
}

export interface DeliveryState {
  /** An `acknowledged` item is on the server, and is kept only until the cache reflects it. */
  status: 'pending' | 'rejected' | 'acknowledged';
  attempts: number;
  /** The API's error code, while `status` is `rejected`. */
  rejectionCode: string | null;
}

export type OutboxItem = Capture &
  QueueEntry &
  DeliveryState & {
    /** Equals `payload.id` where the payload has one. */
    id: string;
    createdAt: string;
    photos: StoredPhoto[];
  };

export function filterByStatus(items: OutboxItem[], status: OutboxItem['status']): OutboxItem[] {
  return items.filter(item => item.status === status);
}

export function collectRejectedIds(items: OutboxItem[]): Set<string> {
  return new Set(filterByStatus(items, 'rejected').map(item => item.id));
}

export function isHeld(entry: QueueEntry, rejectedIds: Set<string>): boolean {
  return entry.dependencyIds.some(id => rejectedIds.has(id));
}

export function compareBySequence(first: QueueEntry, second: QueueEntry): number {
  return first.sequence - second.sequence;
}
