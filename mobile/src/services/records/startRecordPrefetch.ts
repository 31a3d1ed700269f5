import type { Unsubscribe } from '../../device/system';
import { filterByStatus, type OutboxItem } from '../outbox/items';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { UserSession } from '../session/UserSession';
import { isUnresolved } from './incidents';
import {
  buildAccountRequestsQuery,
  buildIncidentsQuery,
  buildPatrolsQuery,
  buildShiftsQuery,
  buildWeekSummaryQuery,
  type ListQuery,
} from './queries';

/** Bounds the use of mobile data, since a photo can take 2 MB. */
const MAX_PREFETCHED_PHOTO_COUNT = 3;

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

function prefetchIssuePhotos({ snapshot, images }: UserSession): void {
  (snapshot.current?.assignedIssues ?? [])
    .filter(isUnresolved)
    .flatMap(issue => issue.photoUrls.slice(0, 1))
    .slice(0, MAX_PREFETCHED_PHOTO_COUNT)
    .forEach(url => ignoreFailure(images.getImageUri(url)));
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
        prefetchIssuePhotos(session);
      }
    }),
  ];
  targets.forEach(prefetchTarget);
  prefetchIssuePhotos(session);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
