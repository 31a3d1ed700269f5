import { buildNotificationContent } from '../notifications/notificationContent';
import {
  MAX_SCHEDULED_COUNT,
  selectObsoleteIds,
  selectUpcomingNotifications,
} from '../notifications/notificationSchedule';

const NOW_MS = 1_800_000_000_000;

function buildNotification(offsetMinutes: number) {
  return {
    id: `assignment-${offsetMinutes}`,
    title: 'Round due',
    body: 'Fuel farm',
    timestampMs: NOW_MS + offsetMinutes * 60_000,
  };
}

describe('buildNotificationContent', () => {
  const notification = { id: 'issue', title: 'Gate <B>', body: 'Yard & quay' };

  test('escapes HTML on Android', () => {
    expect(buildNotificationContent(notification, 'android')).toEqual({
      id: 'issue',
      title: 'Gate &lt;B&gt;',
      body: 'Yard &amp; quay',
    });
  });

  test('leaves the text unchanged on iOS', () => {
    expect(buildNotificationContent(notification, 'ios')).toEqual(notification);
  });
});

describe('selectUpcomingNotifications', () => {
  test('omits notifications that are not in the future', () => {
    const notifications = [-1, 0, 1].map(buildNotification);

    expect(selectUpcomingNotifications(notifications, NOW_MS)).toEqual([buildNotification(1)]);
  });

  test('keeps the earliest notifications when there are too many', () => {
    const notifications = Array.from({ length: 200 }, (_, index) => buildNotification(index + 1));

    const upcoming = selectUpcomingNotifications(notifications.toReversed(), NOW_MS);

    expect(upcoming).toEqual(notifications.slice(0, MAX_SCHEDULED_COUNT));
  });
});

describe('selectObsoleteIds', () => {
  test('selects pending ids that the new schedule omits', () => {
    const obsoleteIds = selectObsoleteIds(['assignment-1', 'assignment-2'], [buildNotification(2)]);

    expect(obsoleteIds).toEqual(['assignment-1']);
  });

  test('keeps an overdue notification that is still in the schedule', () => {
    const overdue = buildNotification(-5);

    expect(selectObsoleteIds([overdue.id], [overdue])).toEqual([]);
  });
});
