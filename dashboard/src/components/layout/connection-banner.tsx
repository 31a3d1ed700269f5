import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useLiveStatus } from '@/lib/live/live-provider';
import { useLiveSummary } from '@/lib/live/use-live-summary';

export function ConnectionBanner(): ReactNode {
  const isServerUnreachable = useLiveSummary().isError;
  if (useLiveStatus() !== 'disconnected') {
    return null;
  }
  return (
    <Notice
      role="status"
      tone={isServerUnreachable ? 'danger' : 'warning'}
      icon={WifiOff}
      className="shrink-0 rounded-none px-4 py-2 md:px-6"
    >
      <strong className="font-semibold">{isServerUnreachable ? 'Offline' : 'Reconnecting'}.</strong>{' '}
      {isServerUnreachable
        ? "You won't see new alerts or positions. Beatline keeps trying."
        : 'Meanwhile, alerts and positions refresh every few seconds.'}
    </Notice>
  );
}
