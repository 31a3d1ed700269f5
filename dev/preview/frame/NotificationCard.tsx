import type { LocalNotification } from '@beatline/mobile/src/device/notifications';
import type { ReactElement } from 'react';

import logoUrl from '../logo.svg';

export function NotificationCard({ title, body }: LocalNotification): ReactElement {
  return (
    <div className="notification">
      <img src={logoUrl} alt="" width={28} height={28} />
      <div>
        <strong>{title}</strong>
        <div>{body}</div>
      </div>
    </div>
  );
}
