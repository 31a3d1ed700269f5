import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { useLiveStatus } from '@/lib/live/live-provider';
import { useIsOffline } from '@/lib/live/use-is-offline';

export function ConnectionBanner(): ReactNode {
  const isOffline = useIsOffline();
  if (useLiveStatus() !== 'disconnected') {
    return null;
  }
  return (
    <Notice
      role="status"
      tone={isOffline ? 'danger' : 'warning'}
      icon={WifiOff}
      className="shrink-0 rounded-none px-4 py-2 md:px-6"
    >
      <strong className="font-semibold">{isOffline ? 'Offline' : 'Reconnecting'}.</strong>{' '}
      {isOffline
        ? "You won't see new alerts or changes. Beatline keeps trying."
        : 'Meanwhile, alerts and positions refresh every few seconds.'}
    </Notice>
  );
}
