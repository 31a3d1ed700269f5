import type { AlertResponse, AlertType } from '@beatline/api-client';
import {
  CalendarX,
  LogIn,
  LogOut,
  type LucideIcon,
  Siren,
  Timer,
  TriangleAlert,
  WifiOff,
} from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/components/ui/tones';
import { getAlertPath, getAlertText } from '@/lib/alerts/alert-text';
import { useNow } from '@/lib/hooks/use-now';
import { useTimeZone } from '@/lib/session';

const ALERT_ICONS: Record<AlertType, LucideIcon> = {
  zoneEnter: LogIn,
  zoneExit: LogOut,
  sos: Siren,
  criticalIncident: TriangleAlert,
  missedPatrol: CalendarX,
  overduePatrol: Timer,
  signalLost: WifiOff,
};

function getAlertTone({ type, isRestrictedZone, acknowledgedAt }: AlertResponse): Tone {
  if (acknowledgedAt) {
    return 'neutral';
  }
  if (type === 'sos') {
    return 'critical';
  }
  return type === 'criticalIncident' || (type === 'zoneEnter' && isRestrictedZone)
    ? 'danger'
    : 'warning';
}

interface AlertSummaryProps {
  alert: AlertResponse;
  /** A third line. */
  note?: string | null;
  onNavigate?: () => void;
}

export function AlertSummary({ alert, note, onNavigate }: AlertSummaryProps): ReactNode {
  const timeZone = useTimeZone();
  const { title, detail } = getAlertText(alert, timeZone, useNow());
  return (
    <div className="flex min-w-0 flex-1 items-center gap-3">
      <IconTile icon={ALERT_ICONS[alert.type]} tone={getAlertTone(alert)} />
      <div className="min-w-0 wrap-anywhere">
        <Link
          href={getAlertPath(alert, timeZone)}
          prefetch={false}
          title={title}
          onClick={onNavigate}
          className="line-clamp-4 rounded font-medium hover:underline"
        >
          {title}
        </Link>
        <p className="line-clamp-2 text-xs text-muted">{detail}</p>
        {note && <p className="truncate text-xs text-muted">{note}</p>}
      </div>
    </div>
  );
}
