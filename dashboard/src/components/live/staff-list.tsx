import { useVirtualizer } from '@tanstack/react-virtual';
import { SearchX, Users } from 'lucide-react';
import { type ReactNode, useRef } from 'react';

import { Badge } from '@/components/ui/badge';
import { EmptyState } from '@/components/ui/empty-state';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { UserLabel } from '@/components/ui/user-label';
import { formatAge } from '@/lib/format';
import { describeActivity, STAFF_STATUSES, type StaffMember } from '@/lib/live/staff';
import type { LiveStaff } from '@/lib/live/use-live-staff';
import { useServerNow } from '@/lib/live/use-server-now';

import { PanelSection } from './panel-section';
import { STAFF_STYLES } from './staff-styles';

const ROW_HEIGHT_PX = 58;
/** A phone reports every 30 s. */
const STALE_FIX_AGE_MS = 3 * 60_000;

interface SelectionProps {
  selectedUserId: string | undefined;
  onSelect: (userId: string | undefined) => void;
}

function FixAge({ ageMs }: { ageMs: number }): ReactNode {
  return ageMs >= STALE_FIX_AGE_MS ? (
    <Badge tone="warning">{formatAge(ageMs)}</Badge>
  ) : (
    <span className="shrink-0 text-muted">{formatAge(ageMs)}</span>
  );
}

function StaffRows({
  staff,
  selectedUserId,
  onSelect,
}: SelectionProps & { staff: StaffMember[] }): ReactNode {
  const nowMs = useServerNow(1000);
  const scrollRef = useRef<HTMLDivElement>(null);
  const orderedStaff = STAFF_STATUSES.flatMap(status =>
    staff.filter(member => member.status === status),
  );
  // eslint-disable-next-line react-hooks/incompatible-library -- The build does not use React Compiler.
  const virtualizer = useVirtualizer({
    count: orderedStaff.length,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ROW_HEIGHT_PX,
    overscan: 5,
    // Renders new rows in a task of their own, instead of in the frame that handles the scroll.
    useFlushSync: false,
  });

  return (
    <div ref={scrollRef} className="min-h-0 grow basis-0 overflow-y-auto">
      <ul className="relative" style={{ height: virtualizer.getTotalSize() }}>
        {virtualizer.getVirtualItems().map(({ index, start, size }) => {
          const member = orderedStaff[index];
          const isSelected = member.userId === selectedUserId;
          return (
            <li
              key={member.userId}
              aria-posinset={index + 1}
              aria-setsize={orderedStaff.length}
              className="absolute inset-x-0"
              style={{ top: start, height: size }}
            >
              <button
                type="button"
                aria-pressed={isSelected}
                className="flex size-full items-center gap-2 px-4 -outline-offset-2 hover:bg-subtle/60 aria-pressed:bg-primary-tint/50"
                onClick={() => onSelect(isSelected ? undefined : member.userId)}
              >
                <UserLabel
                  name={member.name}
                  detail={describeActivity(member)}
                  tone={STAFF_STYLES[member.status].tone}
                  className="flex-1"
                />
                <FixAge ageMs={nowMs - Date.parse(member.at)} />
              </button>
            </li>
          );
        })}
      </ul>
    </div>
  );
}

export function StaffList({
  staff,
  error,
  onRetry,
  isSearching,
  ...selectionProps
}: LiveStaff & SelectionProps & { isSearching: boolean }): ReactNode {
  function renderContent(): ReactNode {
    if (!staff) {
      return <ListPlaceholder error={error} onRetry={onRetry} isCompact />;
    }
    if (staff.length > 0) {
      return <StaffRows staff={staff} {...selectionProps} />;
    }
    return isSearching ? (
      <EmptyState
        icon={SearchX}
        title="No guard on duty matches"
        description="Try another name or employee ID."
        className="py-6"
      />
    ) : (
      <EmptyState
        icon={Users}
        title="Nobody is on duty"
        description="Guards appear here when they check in."
        className="py-6"
      />
    );
  }

  return (
    <PanelSection title="On duty" aside={<span className="text-xs text-muted">Last fix</span>}>
      {renderContent()}
    </PanelSection>
  );
}
