import { BASE_PATH } from '../paths';
import type { AlertText } from './alert-text';

export function getNotificationPermission(): NotificationPermission {
  return 'Notification' in window ? Notification.permission : 'denied';
}

/** The browser shows one notification for a `tag`, however many tabs are open. */
export function showBrowserNotification({ title, detail }: AlertText, tag: string): void {
  if (getNotificationPermission() !== 'granted') {
    return;
  }
  try {
    const notification = new Notification(title, {
      body: detail,
      tag,
      icon: `${BASE_PATH}/icon.svg`,
    });
    notification.onclick = () => window.focus();
  } catch (error) {
    // Mobile browsers throw a TypeError, because they allow notifications only from a service worker.
    if (!(error instanceof TypeError)) {
      throw error;
    }
  }
}
