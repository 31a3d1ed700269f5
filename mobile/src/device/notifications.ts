import type { Unsubscribe } from './system';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
}

export interface ScheduledNotification extends LocalNotification {
  timestampMs: number;
}

export interface NotificationsAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the delivered notifications from the tray, except the tracking notice. */
  dismissAllNotifications(): Promise<void>;
  /** Replaces all scheduled notifications with `notifications`. */
  setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  /** Shows the persistent notice. On Android it also starts the location foreground service. */
  showTrackingNotification(notification: LocalNotification): Promise<void>;
  hideTrackingNotification(): Promise<void>;
}

export interface PushMessage extends LocalNotification {
  type: 'zoneEnter' | 'zoneExit';
}

export interface PushGateway {
  register(token: string): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}
