import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/common';
import { useSession } from '../../hooks/useServices';
import { useLoadedSnapshot } from '../../hooks/useStores';

export function AbandonedBanner({ patrolId }: { patrolId: string }): ReactElement | null {
  const { activePatrol } = useLoadedSnapshot();
  // A backlog of points can still close the gap. A single point is one that is being sent.
  const hasBacklog = useStore(useSession().outbox.points.store, state => state.waitingCount > 1);
  if (activePatrol?.id !== patrolId || activePatrol.status !== 'abandoned' || hasBacklog) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="timer-off"
      message="This patrol had no position for 2 hours, so it counts as abandoned. End it to start another."
    />
  );
}
