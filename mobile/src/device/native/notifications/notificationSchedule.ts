import type { ScheduledNotification } from '../../notifications';

/** Below the limit of 64 pending notifications on iOS. */
export const MAX_SCHEDULED_COUNT = 50;

/** notifee throws on a timestamp that has passed by the time it validates the trigger. */
const MIN_LEAD_TIME_MS = 1000;

export function selectUpcomingNotifications(
  notifications: ScheduledNotification[],
  nowMs: number,
): ScheduledNotification[] {
  return notifications
    .filter(({ timestampMs }) => timestampMs > nowMs + MIN_LEAD_TIME_MS)
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** An overdue notification is not obsolete, because Android may deliver an inexact alarm late. */
export function selectObsoleteIds(
  pendingIds: string[],
  notifications: ScheduledNotification[],
): string[] {
  const currentIds = new Set(notifications.map(({ id }) => id));
  return pendingIds.filter(id => !currentIds.has(id));
}
