import type { LivePosition } from '@beatline/api-client';
import { listLiveStaffOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useOpenSosAlerts } from '@/lib/alerts/queries';
import { useCompany } from '@/lib/session';

import { useLiveMessages } from './live-provider';
import { buildStaffMembers, type StaffMember } from './staff';
import { useServerNow } from './use-server-now';

const POSITION_BATCH_INTERVAL_MS = 250;
const STATUS_INTERVAL_MS = 5000;
/** A shift or patrol that ends by a deadline sends no live message. */
const REFETCH_INTERVAL_MS = 60_000;

export interface LiveStaff {
  /** Sorted by name. Undefined until loaded. */
  staff: StaffMember[] | undefined;
  error: unknown;
  onRetry: () => void;
}

/** Each user's last streamed position. Messages are batched, so their rate does not set the render rate. */
function useStreamedPositions(): ReadonlyMap<string, LivePosition> {
  const [positions, setPositions] = useState<ReadonlyMap<string, LivePosition>>(new Map());
  const latestPositions = useRef(new Map<string, LivePosition>());
  const flushTimerId = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLiveMessages(message => {
    if (message.type === 'position') {
      latestPositions.current.set(message.position.userId, message.position);
      flushTimerId.current ??= setTimeout(() => {
        flushTimerId.current = undefined;
        setPositions(new Map(latestPositions.current));
      }, POSITION_BATCH_INTERVAL_MS);
    }
  });
  useEffect(() => () => clearTimeout(flushTimerId.current), []);
  return positions;
}

export function useLiveStaff(siteId: string | undefined): LiveStaff {
  const { data, error, refetch } = useQuery({
    // XMLHttpRequest would decode the response and parse it in one task.
    ...listLiveStaffOptions({ query: { siteId }, adapter: 'fetch' }),
    refetchInterval: REFETCH_INTERVAL_MS,
    // Positions are streamed only while this hook is mounted, so a cached list is out of date.
    staleTime: 0,
    structuralSharing: false,
  });
  // `select` would sort in the task that parses the response. The numeric collation of
  // `sortByName` is several times slower than `localeCompare`, and people's names do not need it.
  const sortedStaff = useMemo(
    () => data?.items.toSorted((left, right) => left.name.localeCompare(right.name, 'en')),
    [data],
  );
  const positions = useStreamedPositions();
  const signalCutoffMs = useServerNow(STATUS_INTERVAL_MS) - useCompany().signalLostMinutes * 60_000;
  const sosAlerts = useOpenSosAlerts();
  const staff = useMemo(() => {
    const sosUserIds = sosAlerts?.map(alert => alert.userId);
    return sortedStaff && buildStaffMembers(sortedStaff, positions, signalCutoffMs, sosUserIds);
  }, [sortedStaff, positions, signalCutoffMs, sosAlerts]);
  return { staff, error, onRetry: refetch };
}
