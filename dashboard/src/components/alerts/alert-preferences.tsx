import { type ReactNode, useState } from 'react';

import { Switch } from '@/components/ui/switch';
import { getNotificationPermission } from '@/lib/alerts/browser-notifications';
import { ALERT_SOUND, playSound } from '@/lib/alerts/sounds';
import { usePreferences } from '@/lib/preferences';

function setSoundEnabled(isSoundEnabled: boolean): void {
  usePreferences.setState({ isSoundEnabled });
  if (isSoundEnabled) {
    playSound(ALERT_SOUND);
  }
}

export function AlertPreferences(): ReactNode {
  const { isSoundEnabled, areNotificationsEnabled } = usePreferences();
  const [permission, setPermission] = useState(getNotificationPermission);

  async function setNotificationsEnabled(isEnabled: boolean): Promise<void> {
    usePreferences.setState({ areNotificationsEnabled: isEnabled });
    if (isEnabled && permission === 'default') {
      setPermission(await Notification.requestPermission());
    }
  }

  return (
    <div className="space-y-3 border-t bg-background px-4 py-3">
      <Switch
        label="Sound"
        hint="An SOS always sounds."
        checked={isSoundEnabled}
        onCheckedChange={setSoundEnabled}
      />
      <Switch
        label="Browser notifications"
        hint={
          permission === 'denied'
            ? "Blocked. Allow them in your browser's site settings."
            : 'Shown while Beatline is open in a tab.'
        }
        checked={areNotificationsEnabled && permission === 'granted'}
        disabled={permission === 'denied'}
        onCheckedChange={setNotificationsEnabled}
      />
    </div>
  );
}
