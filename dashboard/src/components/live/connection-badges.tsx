import { Radio, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Tooltip } from '@/components/ui/tooltip';
import { useLiveStatus } from '@/lib/live/live-provider';
import { useLiveSummary } from '@/lib/live/use-live-summary';

export function LiveBadge(): ReactNode {
  return (
    useLiveStatus() === 'connected' && (
      <Badge role="status" tone="success" icon={Radio}>
        Live
      </Badge>
    )
  );
}

export function DisconnectedBadge(): ReactNode {
  const isServerUnreachable = useLiveSummary().isError;
  if (useLiveStatus() !== 'disconnected') {
    return null;
  }
  const explanation = isServerUnreachable
    ? "The server can't be reached, so you won't see new alerts. Beatline keeps trying."
    : 'Live updates are interrupted. Positions and alerts refresh every few seconds until they are back.';
  return (
    <Tooltip content={explanation}>
      <Badge
        role="status"
        tabIndex={0}
        tone={isServerUnreachable ? 'danger' : 'warning'}
        icon={WifiOff}
      >
        <span className="md:max-[56rem]:sr-only">
          {isServerUnreachable ? 'Offline' : 'Reconnecting'}
        </span>
      </Badge>
    </Tooltip>
  );
}
