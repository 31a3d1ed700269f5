import { Bell } from 'lucide-react';
import Link from 'next/link';
import { type ReactNode, useCallback, useState } from 'react';

import { CountBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Popover } from '@/components/ui/popover';
import { useAlerts } from '@/lib/alerts/queries';
import { useLiveSummary } from '@/lib/live/use-live-summary';

import { AlertList } from './alert-list';
import { AlertPreferences } from './alert-preferences';

export function AlertMenu(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = useCallback(() => setIsOpen(false), []);
  const { data: alerts, error, refetch } = useAlerts({ isAcknowledged: false });
  const openCount = useLiveSummary().data?.openAlertCount ?? 0;

  const trigger = (
    <Button
      variant="secondary"
      size="icon"
      className="relative"
      aria-label={`Alerts, ${openCount} open`}
    >
      <Bell />
      <CountBadge count={openCount} tone="critical" isOverlay />
    </Button>
  );
  return (
    <Popover
      label="Open alerts"
      trigger={trigger}
      align="end"
      open={isOpen}
      onOpenChange={setIsOpen}
      className="flex w-96 flex-col p-0"
    >
      <div className="flex shrink-0 items-center justify-between border-b px-4 py-3">
        {/* Takes the initial focus, which would otherwise go to an Acknowledge button. */}
        <h2 tabIndex={0} className="text-base font-semibold outline-none">
          Open alerts
        </h2>
        <Link href="/alerts/" className="link" onClick={closeMenu}>
          See all
        </Link>
      </div>
      <div className="max-h-96 min-h-0 overflow-y-auto">
        <AlertList alerts={alerts} error={error} onRetry={refetch} onNavigate={closeMenu} />
      </div>
      <AlertPreferences />
    </Popover>
  );
}
