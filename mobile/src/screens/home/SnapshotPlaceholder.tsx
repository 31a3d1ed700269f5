import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card, ErrorState, ListSkeleton, Skeleton } from '../../components/common';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useServices';
import { sizes } from '../../theme';

/** Replaces Home's content until the first snapshot has been downloaded. */
export function SnapshotPlaceholder(): ReactElement {
  const session = useSession();
  const error = useStore(session.snapshot.store, state => state.error);
  const retry = useAsyncAction(() => session.refreshData());

  if (error !== null && !retry.isRunning) {
    return (
      <Card isRaised>
        <ErrorState title="Couldn't load your shift" error={error} onRetry={retry.run} />
      </Card>
    );
  }
  return (
    <>
      <Card isRaised>
        <Skeleton height={22} width={88} />
        <Skeleton height={32} width="60%" />
        <Skeleton height={sizes.control} />
      </Card>
      <ListSkeleton />
    </>
  );
}
