import { Bell, CalendarX, Footprints, Users } from 'lucide-react';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { formatNumber, NO_VALUE } from '@/lib/format';
import type { StaffMember } from '@/lib/live/staff';
import { useLiveSummary } from '@/lib/live/use-live-summary';

interface LiveCountsProps {
  siteId: string | undefined;
  staff: StaffMember[] | undefined;
}

export function LiveCounts({ siteId, staff }: LiveCountsProps): ReactNode {
  const summary = useLiveSummary(siteId).data;
  const counts = [
    { label: 'On duty', icon: Users, tone: 'success', value: staff?.length },
    {
      label: 'Patrols running',
      icon: Footprints,
      tone: 'info',
      value: staff?.filter(member => member.patrol).length,
    },
    { label: 'Missed today', icon: CalendarX, tone: 'warning', value: summary?.missedTodayCount },
    { label: 'Open alerts', icon: Bell, tone: 'danger', value: summary?.openAlertCount },
  ] as const;

  return (
    <div className="absolute inset-x-2 top-2 flex gap-1.5 @2xl:inset-x-4 @2xl:top-4 @2xl:gap-3">
      {counts.map(({ label, icon, tone, value }) => (
        <Card
          key={label}
          role="group"
          aria-label={label}
          className="flex flex-auto items-center gap-3 px-2 py-1.5 @2xl:flex-1 @2xl:px-3.5 @2xl:py-2"
        >
          <IconTile icon={icon} tone={tone} className="@max-3xl:hidden" />
          <div className="min-w-0">
            <p className="text-lg leading-7 font-semibold">
              {value === undefined ? NO_VALUE : formatNumber(value)}
            </p>
            <p className="truncate text-[11px] text-muted @md:text-xs">{label}</p>
          </div>
        </Card>
      ))}
    </div>
  );
}
