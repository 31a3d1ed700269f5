import { Bell } from 'lucide-react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { FakeNotificationsAdapter } from '../../adapters/FakeNotificationsAdapter';
import type { FakePushGateway } from '../../FakePushGateway';
import { NotificationCard } from '../frame/NotificationCard';
import { Section } from './controls';

const MAX_LISTED_COUNT = 2;

interface NotificationsSectionProps {
  notifications: FakeNotificationsAdapter;
  pushGateway: FakePushGateway;
}

export function NotificationsSection({
  notifications,
  pushGateway,
}: NotificationsSectionProps): ReactElement {
  const { shown, tracking } = useStore(notifications.store);
  return (
    <Section icon={Bell} title="Notification shade">
      {tracking && (
        <div role="note" aria-label="Tracking notice">
          <NotificationCard {...tracking} />
        </div>
      )}
      {shown
        .slice(-MAX_LISTED_COUNT)
        .reverse()
        .map(notification => (
          <NotificationCard key={notification.id} {...notification} />
        ))}
      {!tracking && shown.length === 0 && (
        <p>Empty. The tracking notice stays here during a shift.</p>
      )}
      <div className="buttons">
        <button onClick={() => pushGateway.emitZoneAlert('zoneEnter', 'Fuel farm')}>
          Push zone entry
        </button>
        <button onClick={() => pushGateway.emitZoneAlert('zoneExit', 'Northgate Terminal')}>
          Push zone exit
        </button>
      </div>
    </Section>
  );
}
