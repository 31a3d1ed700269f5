import type {
  IncidentDetailResponse,
  IncidentSeverity,
  IssueEventType,
  UserResponse,
} from '@beatline/api-client';

import type { OutboxItem } from '../outbox/items';
import { convertIncident, type IncidentRecord } from './incidents';
import { compareNewestFirst, type TimedRecord } from './records';

export const SEVERITIES: IncidentSeverity[] = ['low', 'medium', 'high', 'critical'];

export type ActivityEntry = TimedRecord & { authorName: string } & (
    { type: 'comment'; text: string } | { type: IssueEventType; assigneeName: string | null }
  );

export interface Issue extends IncidentRecord {
  /** Comments and status changes, oldest first. */
  activity: ActivityEntry[];
}

function listServerActivity({ comments, events }: IncidentDetailResponse): ActivityEntry[] {
  const deliveryStatus = 'acknowledged';
  return [
    ...comments.map((comment): ActivityEntry => ({ ...comment, type: 'comment', deliveryStatus })),
    ...events.map((event): ActivityEntry => ({
      ...event,
      authorName: event.userName,
      deliveryStatus,
    })),
  ];
}

export function listLocalActivity(
  issueId: string,
  items: OutboxItem[],
  authorName: string,
): ActivityEntry[] {
  return items.flatMap((item): ActivityEntry[] => {
    const sharedFields = { authorName, deliveryStatus: item.status };
    if (item.kind === 'comment' && item.payload.incidentId === issueId) {
      return [{ ...item.payload, ...sharedFields, type: 'comment' }];
    }
    if (item.kind === 'issueResolution' && item.issueId === issueId) {
      return [{ ...item.payload, ...sharedFields, type: 'resolved', assigneeName: null }];
    }
    return [];
  });
}

/** Returns `incident` as it will be once the server has received `items`. */
export function deriveIssue(
  incident: IncidentDetailResponse,
  items: OutboxItem[],
  user: UserResponse,
): Issue {
  const serverActivity = listServerActivity(incident);
  const unsentItems = items.filter(item => !serverActivity.some(entry => entry.id === item.id));
  const activity = [...serverActivity, ...listLocalActivity(incident.id, unsentItems, user.name)];
  return {
    ...convertIncident(incident, unsentItems),
    activity: activity.sort((first, second) => Date.parse(first.at) - Date.parse(second.at)),
  };
}

export function compareMostSevereFirst(first: IncidentRecord, second: IncidentRecord): number {
  return (
    SEVERITIES.indexOf(second.severity) - SEVERITIES.indexOf(first.severity) ||
    compareNewestFirst(first, second)
  );
}
