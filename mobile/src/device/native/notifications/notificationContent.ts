import type { PlatformOSType } from 'react-native';

import type { LocalNotification } from '../../notifications';

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

/** notifee parses `title` and `body` as HTML on Android, and both can contain users' text. */
export function buildNotificationContent(
  { id, title, body }: LocalNotification,
  platform: PlatformOSType,
): LocalNotification {
  if (platform === 'android') {
    return { id, title: escapeHtml(title), body: escapeHtml(body) };
  }
  return { id, title, body };
}
