import type { LocalNotification } from '@beatline/mobile/src/device/notifications';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeNotificationsAdapter } from '../../adapters/FakeNotificationsAdapter';
import { usePanelStore } from '../device/panelStore';
import { NotificationCard } from './NotificationCard';

const BANNER_DURATION_MS = 5000;

export function NotificationBanner({
  notifications,
}: {
  notifications: FakeNotificationsAdapter;
}): ReactElement {
  const latest = useStore(notifications.store, state => state.shown.at(-1));
  const isPermitted = usePanelStore(state => state.permissions.notifications === 'granted');
  const [expired, setExpired] = useState<LocalNotification>();

  useEffect(() => {
    const timer = setTimeout(() => setExpired(latest), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [latest]);

  return (
    <div className="notification-banner" role="log" aria-label="Notification banner">
      {isPermitted && latest && latest !== expired && (
        <NotificationCard key={latest.id} {...latest} />
      )}
    </div>
  );
}
