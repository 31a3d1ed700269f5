import type { Unsubscribe } from '../../device/system';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { UserSession } from '../session/UserSession';
import { isUnresolved } from './incidents';
import { listOfflineQueries } from './offlineQueries';

/** Bounds the use of mobile data, since a photo can take 2 MB. */
const MAX_PREFETCHED_PHOTO_COUNT = 3;

function prefetchIssuePhotos({ snapshot, images }: UserSession): void {
  (snapshot.current?.assignedIssues ?? [])
    .filter(isUnresolved)
    .flatMap(issue => issue.photoUrls.slice(0, 1))
    .slice(0, MAX_PREFETCHED_PHOTO_COUNT)
    .forEach(url => ignoreFailure(images.getImageUri(url)));
}

/**
 * Downloads the user's latest records, so that a screen that is first opened offline has them. A
 * failed download is repeated after the next snapshot.
 */
export function startRecordPrefetch(session: UserSession): Unsubscribe {
  const unfetchedQueries = listOfflineQueries(session);

  function prefetchRecords(): void {
    for (const query of unfetchedQueries.splice(0)) {
      query.fetchData().catch(() => unfetchedQueries.push(query));
    }
    prefetchIssuePhotos(session);
  }

  prefetchRecords();
  return session.snapshot.store.subscribe(({ error }) => error === null && prefetchRecords());
}
