import { replaceEqualDeep } from '@tanstack/react-query';

import type { DeviceAdapters } from '../../device/adapters';
import type { LocalNotification, ScheduledNotification } from '../../device/notifications';
import type { Unsubscribe } from '../../device/system';
import { isShiftExpired } from '../duty/deriveDutyState';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { UserSession } from '../session/UserSession';
import { buildChangeNotifications, buildSchedule, buildShiftEndedNotification } from './messages';

/** Raises the session's local notifications until the result is called. */
export function startNotifications(
  { notifications, pushGateway }: DeviceAdapters,
  { duty, snapshot, user }: UserSession,
): Unsubscribe {
  let currentSchedule: ScheduledNotification[] | null = null;

  function showNotification(notification: LocalNotification): void {
    void ignoreFailure(notifications.showNotification(notification));
  }

  function updateSchedule(): void {
    const schedule = replaceEqualDeep(currentSchedule, buildSchedule(duty.state));
    if (schedule !== currentSchedule) {
      currentSchedule = schedule;
      void ignoreFailure(notifications.setScheduledNotifications(schedule));
    }
  }

  const subscriptions = [
    pushGateway.onMessage(showNotification),
    duty.store.subscribe((state, { shift: previousShift }) => {
      updateSchedule();
      // The update can cancel the scheduled copy before the system delivers it. Both have one id.
      if (previousShift && !state.shift && isShiftExpired(previousShift, Date.now())) {
        showNotification(buildShiftEndedNotification(previousShift));
      }
    }),
    snapshot.store.subscribe((state, previousState) => {
      if (state.snapshot && previousState.snapshot) {
        buildChangeNotifications(previousState.snapshot, state.snapshot).forEach(showNotification);
      }
    }),
  ];
  updateSchedule();
  // The gateway gets an address for messages. It must never get the session token.
  void ignoreFailure(pushGateway.register(user.id));

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
