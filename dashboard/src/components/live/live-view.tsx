import dynamic from 'next/dynamic';
import { type ReactNode, useMemo } from 'react';

import { MapSkeleton } from '@/components/map/map-skeleton';
import { SetupChecklist } from '@/components/setup/setup-checklist';
import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';
import { searchStaff } from '@/lib/live/staff';
import { useLiveStaff } from '@/lib/live/use-live-staff';

import { AlertFeed } from './alert-feed';
import { LiveCounts } from './live-counts';
import { LivePanel } from './live-panel';
import { OffDutyCard, StaffCard } from './staff-card';
import { StaffList } from './staff-list';

const LiveMap = dynamic(async () => (await import('./live-map')).LiveMap, {
  ssr: false,
  loading: MapSkeleton,
});

function selectUser(userId?: string): void {
  setUrlParams({ userId });
}

export function LiveView(): ReactNode {
  const siteId = useUrlParam('siteId');
  const search = useUrlParam('search');
  const selectedUserId = useUrlParam('userId');
  const { staff, error, onRetry } = useLiveStaff(siteId);
  const matchingStaff = useMemo(() => staff && searchStaff(staff, search), [staff, search]);
  const selectedMember = staff?.find(member => member.userId === selectedUserId);

  return (
    <>
      <div className="@container relative min-h-0 min-w-0 flex-1 max-md:flex-3">
        <LiveMap
          siteId={siteId}
          staff={matchingStaff}
          selectedMember={selectedMember}
          onSelect={selectUser}
        />
        <SetupChecklist className="absolute inset-4 my-auto h-fit max-h-[calc(100%-2rem)] rounded-card border bg-surface shadow-floating">
          <LiveCounts siteId={siteId} staff={staff} />
        </SetupChecklist>
        {selectedMember && <StaffCard member={selectedMember} onClose={() => selectUser()} />}
        {staff && selectedUserId && !selectedMember && (
          <OffDutyCard
            userId={selectedUserId}
            isSiteFiltered={Boolean(siteId)}
            onClose={() => selectUser()}
          />
        )}
      </div>
      <LivePanel
        alertFeed={<AlertFeed siteId={siteId} />}
        staffList={
          <StaffList
            staff={matchingStaff}
            error={error}
            onRetry={onRetry}
            isSearching={Boolean(search)}
            selectedUserId={selectedUserId}
            onSelect={selectUser}
          />
        }
      />
    </>
  );
}
