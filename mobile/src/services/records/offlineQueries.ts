import { getIncidentOptions, getPatrolOptions } from '@beatline/api-client/queries';

import type { OutboxItem } from '../outbox/items';
import type { UserSession } from '../session/UserSession';
import {
  buildAccountRequestsQuery,
  buildIncidentsQuery,
  buildPatrolsQuery,
  buildShiftsQuery,
  buildWeekSummaryQuery,
  type ListQuery,
} from './queries';

/** A query that is kept in the cache for offline use, whether or not a screen shows it. */
export interface OfflineQuery {
  queryKey: string[];
  /** The captures that change the query's result. */
  captureKinds: OutboxItem['kind'][];
  /** Sends no request while the cached data is fresh. */
  fetchData(): Promise<unknown>;
}

export function listOfflineQueries(session: UserSession): OfflineQuery[] {
  const { queryClient } = session;
  const weekSummaryQuery = buildWeekSummaryQuery(session);

  function buildFirstPageQuery<Item>(
    query: ListQuery<Item>,
    captureKinds: OutboxItem['kind'][],
  ): OfflineQuery {
    return {
      queryKey: query.queryKey,
      captureKinds,
      fetchData: () => queryClient.fetchInfiniteQuery({ ...query, pages: 1 }),
    };
  }

  return [
    buildFirstPageQuery(buildShiftsQuery(session), ['checkIn', 'checkOut']),
    buildFirstPageQuery(buildPatrolsQuery(session), ['patrolStart', 'patrolEnd', 'checkOut']),
    buildFirstPageQuery(buildIncidentsQuery(session), ['incident', 'sos', 'issueResolution']),
    buildFirstPageQuery(buildAccountRequestsQuery(session), ['accountRequest']),
    {
      queryKey: weekSummaryQuery.queryKey,
      captureKinds: ['patrolStart', 'patrolEnd', 'checkOut'],
      fetchData: () => queryClient.fetchQuery(weekSummaryQuery),
    },
  ];
}

/** Never rejects, because the user may have lost access to the record since the capture. */
async function prefetchDetail(
  { client, queryClient }: UserSession,
  item: OutboxItem,
): Promise<void> {
  if (item.kind === 'patrolEnd') {
    await queryClient.prefetchQuery(getPatrolOptions({ client, path: { id: item.patrol.id } }));
  } else if (item.kind === 'comment') {
    const path = { id: item.payload.incidentId };
    await queryClient.prefetchQuery(getIncidentOptions({ client, path }));
  }
}

/** Resolves once the queries on screen and the offline queries reflect `acknowledgedItems`. */
export async function refetchAffectedQueries(
  session: UserSession,
  acknowledgedItems: OutboxItem[],
): Promise<void> {
  const { queryClient } = session;
  const affectedQueries = listOfflineQueries(session).filter(query =>
    acknowledgedItems.some(item => query.captureKinds.includes(item.kind)),
  );
  // A request in flight may have been answered before the upload.
  await Promise.all(affectedQueries.map(({ queryKey }) => queryClient.cancelQueries({ queryKey })));
  await queryClient.invalidateQueries(
    { predicate: query => !query.meta?.isTransient },
    { throwOnError: true },
  );
  await Promise.all([
    ...affectedQueries.map(query => query.fetchData()),
    ...acknowledgedItems.map(item => prefetchDetail(session, item)),
  ]);
}
