import {
  type CheckpointResponse,
  listCheckpoints,
  listRoutes,
  listSitePlans,
  listZones,
  type RouteResponse,
  type SitePlanResponse,
  type ZoneResponse,
} from '@beatline/api-client';
import {
  listCheckpointsQueryKey,
  listRoutesQueryKey,
  listSitePlansQueryKey,
  listZonesQueryKey,
} from '@beatline/api-client/queries';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { sortByName } from '@/lib/sorting';

import { type PageFetcher, useAllPages } from './all-pages';

/** The server's order puts "Gate 10" before "Gate 2". */
function useNamedRecords<Item extends { name: string }>(
  queryKey: QueryKey,
  fetchPage: PageFetcher<Item>,
): UseQueryResult<Item[]> {
  return useAllPages(queryKey, fetchPage, { select: sortByName });
}

export function useZones(): UseQueryResult<ZoneResponse[]> {
  return useNamedRecords(listZonesQueryKey(), (query, signal) => listZones({ query, signal }));
}

/** The zones of kind `site`. Empty while the zones load. */
export function useSites(): ZoneResponse[] {
  const zones = useZones().data;
  return useMemo(() => zones?.filter(zone => zone.kind === 'site') ?? [], [zones]);
}

export function useSitePlans(): UseQueryResult<SitePlanResponse[]> {
  return useNamedRecords(listSitePlansQueryKey(), (query, signal) =>
    listSitePlans({ query, signal }),
  );
}

export function useCheckpoints(): UseQueryResult<CheckpointResponse[]> {
  return useNamedRecords(listCheckpointsQueryKey(), (query, signal) =>
    listCheckpoints({ query, signal }),
  );
}

export function useRoutes(): UseQueryResult<RouteResponse[]> {
  return useNamedRecords(listRoutesQueryKey(), (query, signal) => listRoutes({ query, signal }));
}
