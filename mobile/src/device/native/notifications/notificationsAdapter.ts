import notifee, {
  AlarmType,
  type AndroidChannel,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidNotificationSetting,
  type Notification,
  type NotificationAndroid,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationsAdapter,
  ScheduledNotification,
} from '../../notifications';
import { buildNotificationContent } from './notificationContent';
import { selectObsoleteIds, selectUpcomingNotifications } from './notificationSchedule';

const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: 'Rounds and alerts',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const TRACKING_CHANNEL: AndroidChannel = {
  id: 'tracking',
  name: 'Location sharing on duty',
  importance: AndroidImportance.LOW,
  vibration: false,
  badge: false,
};

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: { id: 'default' },
};

let lastScheduleUpdate = Promise.resolve();

function buildAlert(notification: LocalNotification): Notification {
  return {
    ...buildNotificationContent(notification, Platform.OS),
    android: { ...ANDROID_DEFAULTS, channelId: ALERT_CHANNEL.id },
    ios: { sound: 'default' },
  };
}

/** Android 14 allows exact alarms only after the user permits them or lifts battery limits. */
async function getAlarmType(): Promise<AlarmType> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm === AndroidNotificationSetting.DISABLED
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.createChannel(ALERT_CHANNEL);
  const alarmType = await getAlarmType();
  const pendingIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(selectObsoleteIds(pendingIds, notifications));
  await Promise.all(
    selectUpcomingNotifications(notifications, Date.now()).map(notification =>
      notifee.createTriggerNotification(buildAlert(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestampMs,
        alarmManager: { type: alarmType },
      }),
    ),
  );
}

export const notificationsAdapter: NotificationsAdapter = {
  async showNotification(notification) {
    await notifee.createChannel(ALERT_CHANNEL);
    await notifee.displayNotification(buildAlert(notification));
  },

  dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),

  setScheduledNotifications(notifications) {
    // Updates run in sequence, so an earlier one cannot recreate what a later one cancelled.
    const runUpdate = (): Promise<void> => replaceSchedule(notifications);
    lastScheduleUpdate = lastScheduleUpdate.then(runUpdate, runUpdate);
    return lastScheduleUpdate;
  },

  async showTrackingNotification(notification) {
    // iOS has no persistent notification. It shows the system's location indicator instead.
    if (Platform.OS === 'ios') {
      return;
    }
    await notifee.createChannel(TRACKING_CHANNEL);
    await notifee.displayNotification({
      ...buildNotificationContent(notification, Platform.OS),
      android: {
        ...ANDROID_DEFAULTS,
        channelId: TRACKING_CHANNEL.id,
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
        autoCancel: false,
        ongoing: true,
      },
    });
  },

  hideTrackingNotification: () => notifee.stopForegroundService(),
};
