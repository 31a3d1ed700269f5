import type { WeekSummary } from '@beatline/api-client';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useSession } from '../hooks/useServices';
import { useDuty, useOutboxItems } from '../hooks/useStores';
import {
  listAccountRequestRecords,
  type AccountRequestRecord,
} from '../services/records/accountRequests';
import { listAttendanceRecords, type AttendanceRecord } from '../services/records/attendance';
import { listIncidentRecords, type IncidentRecord } from '../services/records/incidents';
import { listLocalPatrols, type LocalPatrol } from '../services/records/localPatrols';
import type { PagedList } from '../services/records/pagedLists';
import { listPatrolRecords, type PatrolRecord } from '../services/records/patrols';
import {
  buildAccountRequestsQuery,
  buildIncidentsQuery,
  buildPatrolsQuery,
  buildShiftsQuery,
  buildWeekSummaryQuery,
  type ListQuery,
} from '../services/records/queries';
import { compareNewestFirst, type TimedRecord } from '../services/records/records';
import { startRecordPrefetch } from '../services/records/startRecordPrefetch';

interface PagedListOptions<Stored, Local, Merged> {
  query: ListQuery<Stored>;
  /** Returns the instant by which the server orders the list. */
  getSortTime(storedItem: Stored): string;
  localItems: Local[];
  mergeItems(storedItems: Stored[], localItems: Local[]): Merged[];
}

function usePagedList<Stored, Local, Merged extends TimedRecord>({
  query,
  getSortTime,
  localItems,
  mergeItems,
}: PagedListOptions<Stored, Local, Merged>): PagedList<Merged> {
  const result = useInfiniteQuery({ ...query, subscribed: useIsFocused() });
  const pages = result.data?.pages;
  const records = useMemo(
    () => mergeItems(pages?.flatMap(page => page.items) ?? [], localItems).sort(compareNewestFirst),
    [mergeItems, pages, localItems],
  );
  const oldestItem = pages?.at(-1)?.items.at(-1);

  function fetchNextPage(): void {
    void result.fetchNextPage({ cancelRefetch: false });
  }

  return {
    records,
    boundaryMs: result.hasNextPage && oldestItem ? Date.parse(getSortTime(oldestItem)) : null,
    isLoading: result.isPending || result.isFetchingNextPage,
    error: result.isFetching ? null : result.error,
    fetchNextPage,
    retryRequest: result.isFetchNextPageError ? fetchNextPage : () => void result.refetch(),
  };
}

export function useAttendanceRecords(): PagedList<AttendanceRecord> {
  return usePagedList({
    query: buildShiftsQuery(useSession()),
    getSortTime: shift => shift.checkInAt,
    localItems: useOutboxItems(),
    mergeItems: listAttendanceRecords,
  });
}

export function useLocalPatrols(): LocalPatrol[] {
  const items = useOutboxItems();
  const { patrol } = useDuty();
  return useMemo(() => listLocalPatrols(items, patrol), [items, patrol]);
}

export function usePatrolRecords(): PagedList<PatrolRecord> {
  return usePagedList({
    query: buildPatrolsQuery(useSession()),
    getSortTime: patrol => patrol.startedAt,
    localItems: useLocalPatrols(),
    mergeItems: listPatrolRecords,
  });
}

export function useIncidentRecords(): PagedList<IncidentRecord> {
  return usePagedList({
    query: buildIncidentsQuery(useSession()),
    getSortTime: incident => incident.createdAt,
    localItems: useOutboxItems(),
    mergeItems: listIncidentRecords,
  });
}

export function useAccountRequestRecords(): PagedList<AccountRequestRecord> {
  return usePagedList({
    query: buildAccountRequestsQuery(useSession()),
    getSortTime: request => request.at,
    localItems: useOutboxItems(),
    mergeItems: listAccountRequestRecords,
  });
}

export function useWeekSummary(): UseQueryResult<WeekSummary> {
  return useQuery({ ...buildWeekSummaryQuery(useSession()), subscribed: useIsFocused() });
}

export function useRecordPrefetch(): void {
  const session = useSession();
  useEffect(() => startRecordPrefetch(session), [session]);
}
