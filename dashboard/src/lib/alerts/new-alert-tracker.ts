import type { AlertResponse } from '@beatline/api-client';

/** Deduplicates alerts for announcement. One can arrive from the socket and in any number of lists. */
export class NewAlertTracker {
  private readonly seenIds = new Set<string>();
  /** Older alerts only move into the list as others are acknowledged. Null before the first list. */
  private minRaisedAtMs: number | null = null;

  trackMessage(alert: AlertResponse): AlertResponse[] {
    return this.markSeen([alert]);
  }

  /** `alerts` are the newest open alerts, newest first. Those of the first list are not new. */
  trackList(alerts: AlertResponse[]): AlertResponse[] {
    const unseenAlerts = this.markSeen(alerts);
    const { minRaisedAtMs } = this;
    if (minRaisedAtMs === null) {
      const oldestAlert = alerts.at(-1);
      this.minRaisedAtMs = oldestAlert ? Date.parse(oldestAlert.raisedAt) : 0;
      return [];
    }
    return unseenAlerts.filter(alert => Date.parse(alert.raisedAt) > minRaisedAtMs);
  }

  private markSeen(alerts: AlertResponse[]): AlertResponse[] {
    const unseenAlerts = alerts.filter(alert => !this.seenIds.has(alert.id));
    unseenAlerts.forEach(alert => this.seenIds.add(alert.id));
    return unseenAlerts;
  }
}
