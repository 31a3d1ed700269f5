import type {
  LocalNotification,
  NotificationsAdapter,
  ScheduledNotification,
} from '@beatline/mobile/src/device/notifications';
import { createStore } from 'zustand/vanilla';

export interface NotificationsState {
  /** Oldest first. */
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
  tracking: LocalNotification | null;
}

export class FakeNotificationsAdapter implements NotificationsAdapter {
  readonly store = createStore<NotificationsState>(() => ({
    shown: [],
    scheduled: [],
    tracking: null,
  }));

  async showNotification(notification: LocalNotification): Promise<void> {
    this.dismissNotification(notification.id);
    this.store.setState(({ shown }) => ({ shown: [...shown, notification] }));
  }

  async dismissAllNotifications(): Promise<void> {
    this.store.setState({ shown: [] });
  }

  /** Drops the notifications whose time has passed, as the native adapter does. */
  async setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.store.setState({ scheduled: notifications.filter(item => item.timestampMs > Date.now()) });
  }

  async showTrackingNotification(notification: LocalNotification): Promise<void> {
    this.store.setState({ tracking: notification });
  }

  async hideTrackingNotification(): Promise<void> {
    this.store.setState({ tracking: null });
  }

  getState(): NotificationsState {
    return this.store.getState();
  }

  dismissNotification(id: string): void {
    this.store.setState(({ shown }) => ({ shown: shown.filter(item => item.id !== id) }));
  }

  /** Shows the scheduled notifications whose `timestampMs` is not after `nowMs`. */
  deliverDueNotifications(nowMs: number): void {
    const { scheduled } = this.store.getState();
    const dueNotifications = scheduled.filter(item => item.timestampMs <= nowMs);
    if (dueNotifications.length > 0) {
      this.store.setState({ scheduled: scheduled.filter(item => item.timestampMs > nowMs) });
      dueNotifications.forEach(notification => this.showNotification(notification));
    }
  }
}
