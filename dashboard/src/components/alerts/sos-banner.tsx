import type { AlertResponse } from '@beatline/api-client';
import { getUserOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { MapPin, Phone, Siren, VolumeOff } from 'lucide-react';
import Link from 'next/link';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { getAlertPath, getAlertText } from '@/lib/alerts/alert-text';
import { useAcknowledgeAlerts, useOpenSosAlerts } from '@/lib/alerts/queries';
import { playSound, SOS_SOUND, useAudioState } from '@/lib/alerts/sounds';
import { useNow } from '@/lib/hooks/use-now';
import { getPhoneUrl } from '@/lib/phone-url';
import { useTimeZone } from '@/lib/session';

const SOUND_INTERVAL_MS = 2500;
const LINK_CLASSES = 'border border-white/50 outline-white hover:bg-black/15';

function SosRow({ alert }: { alert: AlertResponse }): ReactNode {
  const timeZone = useTimeZone();
  const { title, detail } = getAlertText(alert, timeZone, useNow());
  const phoneNumber = useQuery(getUserOptions({ path: { id: alert.userId } })).data?.phoneWork;
  const { mutate, isPending } = useAcknowledgeAlerts();
  return (
    <div className="flex flex-wrap items-center gap-x-3 gap-y-2 border-white/25 px-4 py-2.5 not-first:border-t md:px-6">
      <Siren className="size-6 shrink-0 motion-safe:animate-pulse" />
      <div className="min-w-48 flex-1">
        <p className="truncate text-base font-semibold">{title}</p>
        <p className="text-xs">{phoneNumber ? `${detail} · ${phoneNumber}` : detail}</p>
      </div>
      <div className="flex gap-2">
        {phoneNumber && (
          <Button asChild variant="ghost" className={LINK_CLASSES}>
            <a href={getPhoneUrl(phoneNumber)}>
              <Phone />
              Call
            </a>
          </Button>
        )}
        <Button asChild variant="ghost" className={LINK_CLASSES}>
          <Link href={getAlertPath(alert, timeZone)}>
            <MapPin />
            Locate
          </Link>
        </Button>
        <Button
          className="bg-white text-danger outline-white hover:bg-red-50"
          isLoading={isPending}
          onClick={() => mutate([alert])}
        >
          Acknowledge
        </Button>
      </div>
    </div>
  );
}

/** Shows every unacknowledged SOS, and sounds for as long as there is one. */
export function SosBanner(): ReactNode {
  const alerts = useOpenSosAlerts() ?? [];
  const isSoundBlocked = useAudioState(state => state.isBlocked);
  const hasSos = alerts.length > 0;

  useEffect(() => {
    if (hasSos) {
      playSound(SOS_SOUND);
      const timerId = setInterval(() => playSound(SOS_SOUND), SOUND_INTERVAL_MS);
      return () => clearInterval(timerId);
    }
  }, [hasSos]);

  return (
    // An opening dialog hides everything but the existing aria-live regions from screen readers,
    // so this one is always mounted. Its z-index and pointer events keep it above the dialog.
    <div aria-live="assertive" className="pointer-events-auto z-60 shrink-0">
      {hasSos && (
        <div
          role="alert"
          aria-label="SOS"
          className="max-h-[35dvh] overflow-y-auto bg-danger text-white"
        >
          {alerts.map(alert => (
            <SosRow key={alert.id} alert={alert} />
          ))}
          {isSoundBlocked && (
            <p className="flex items-center gap-2 bg-black/25 px-4 py-1 text-xs md:px-6">
              <VolumeOff className="size-3.5 shrink-0" />
              Your browser is blocking the alarm. Click anywhere to hear it.
            </p>
          )}
        </div>
      )}
    </div>
  );
}
