import type { Unsubscribe } from '../../device/system';
import { filterByStatus, type OutboxItem } from '../outbox/items';
import type { UserSession } from '../session/UserSession';
import {
  buildAccountRequestsQuery,
  buildIncidentsQuery,
  buildPatrolsQuery,
  buildShiftsQuery,
  buildWeekSummaryQuery,
  type ListQuery,
} from './queries';

interface PrefetchTarget {
  /** The captures that change the query's result. */
  captureKinds: OutboxItem['kind'][];
  fetchData(): Promise<unknown>;
}

function listTargets(session: UserSession): PrefetchTarget[] {
  function fetchFirstPage<Item>(query: ListQuery<Item>): Promise<unknown> {
    return session.queryClient.fetchInfiniteQuery({ ...query, pages: 1 });
  }

  return [
    {
      captureKinds: ['checkIn', 'checkOut'],
      fetchData: () => fetchFirstPage(buildShiftsQuery(session)),
    },
    {
      captureKinds: ['patrolStart', 'patrolEnd', 'checkOut'],
      fetchData: () => fetchFirstPage(buildPatrolsQuery(session)),
    },
    {
      captureKinds: ['incident', 'sos', 'issueResolution'],
      fetchData: () => fetchFirstPage(buildIncidentsQuery(session)),
    },
    {
      captureKinds: ['accountRequest'],
      fetchData: () => fetchFirstPage(buildAccountRequestsQuery(session)),
    },
    {
      captureKinds: ['patrolStart', 'patrolEnd', 'checkOut'],
      fetchData: () => session.queryClient.fetchQuery(buildWeekSummaryQuery(session)),
    },
  ];
}

/**
 * Downloads the user's latest records before a screen asks for them. Otherwise a capture that has
 * left the outbox would be missing from a history that is first opened offline.
 */
export function startRecordPrefetch(session: UserSession): Unsubscribe {
  const targets = listTargets(session);
  const failedTargets = new Set<PrefetchTarget>();

  function prefetchTarget(target: PrefetchTarget): void {
    failedTargets.delete(target);
    target.fetchData().catch(() => failedTargets.add(target));
  }

  const subscriptions = [
    session.outbox.store.subscribe((state, previousState) => {
      if (state.items.length >= previousState.items.length) {
        return;
      }
      const sentKinds = filterByStatus(previousState.items, 'acknowledged').map(item => item.kind);
      targets
        .filter(target => target.captureKinds.some(kind => sentKinds.includes(kind)))
        .forEach(prefetchTarget);
    }),
    session.snapshot.store.subscribe(({ error }) => {
      if (error === null) {
        [...failedTargets].forEach(prefetchTarget);
      }
    }),
  ];
  targets.forEach(prefetchTarget);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
