import notifee from '@notifee/react-native';

/**
 * Registers the task of Android's foreground service. JavaScript timers run in the background only
 * while this task is pending, so it never settles: `hideTrackingNotification` stops the service.
 */
export function registerForegroundService(): void {
  notifee.registerForegroundService(() => new Promise(() => {}));
  // notifee logs a warning for each background event that has no handler. A press only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());
}
