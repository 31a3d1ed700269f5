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
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAllPages } from './all-pages';

export function useZones(): UseQueryResult<ZoneResponse[]> {
  return useAllPages(listZonesQueryKey(), (query, signal) => listZones({ query, signal }));
}

/** The zones of kind `site`. Empty while the zones load. */
export function useSites(): ZoneResponse[] {
  const zones = useZones().data;
  return useMemo(() => zones?.filter(zone => zone.kind === 'site') ?? [], [zones]);
}

export function useSitePlans(): UseQueryResult<SitePlanResponse[]> {
  return useAllPages(listSitePlansQueryKey(), (query, signal) => listSitePlans({ query, signal }));
}

export function useCheckpoints(): UseQueryResult<CheckpointResponse[]> {
  return useAllPages(listCheckpointsQueryKey(), (query, signal) =>
    listCheckpoints({ query, signal }),
  );
}

export function useRoutes(): UseQueryResult<RouteResponse[]> {
  return useAllPages(listRoutesQueryKey(), (query, signal) => listRoutes({ query, signal }));
}
