import type { AlertResponse } from '@beatline/api-client';
import { usePathname } from 'next/navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { toast } from 'sonner';

import { useLiveMessages } from '../live/live-provider';
import { usePreferences } from '../preferences';
import { useTimeZone } from '../session';
import { getAlertText } from './alert-text';
import { showBrowserNotification } from './browser-notifications';
import { NewAlertTracker } from './new-alert-tracker';
import { useAlerts } from './queries';
import { ALERT_SOUND, playSound } from './sounds';

const MIN_SOUND_INTERVAL_MS = 1000;
const PATHS_WITH_ALERT_FEED = ['/', '/alerts/'];

/** Announce each new alert once, with a sound, a browser notification and a toast. */
export function useAlertAnnouncements(): void {
  const timeZone = useTimeZone();
  const hasAlertFeed = PATHS_WITH_ALERT_FEED.includes(usePathname());
  const openAlerts = useAlerts({ isAcknowledged: false }).data;
  const [tracker] = useState(() => new NewAlertTracker());
  const lastSoundAtMs = useRef(0);

  function announceAlert(alert: AlertResponse): void {
    const { isSoundEnabled, areNotificationsEnabled } = usePreferences.getState();
    const nowMs = Date.now();
    const text = getAlertText(alert, timeZone, nowMs);
    if (areNotificationsEnabled) {
      showBrowserNotification(text, alert.id);
    }
    // An SOS has its own banner and sound.
    if (alert.type === 'sos') {
      return;
    }
    if (!hasAlertFeed) {
      toast.warning(text.title, { description: text.detail });
    }
    if (isSoundEnabled && nowMs - lastSoundAtMs.current >= MIN_SOUND_INTERVAL_MS) {
      lastSoundAtMs.current = nowMs;
      playSound(ALERT_SOUND);
    }
  }

  useLiveMessages(message => {
    if (message.type === 'alert') {
      tracker.trackMessage(message.alert).forEach(announceAlert);
    }
  });

  const handleList = useEffectEvent((alerts: AlertResponse[]) =>
    tracker.trackList(alerts).toReversed().forEach(announceAlert),
  );
  useEffect(() => {
    if (openAlerts) {
      handleList(openAlerts);
    }
  }, [openAlerts]);
}
