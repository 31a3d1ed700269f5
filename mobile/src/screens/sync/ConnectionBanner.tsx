import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/common';
import { useSession } from '../../hooks/useServices';
import { useIsOnline } from '../../hooks/useStores';

export function ConnectionBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(useSession().sync.store, state => state.error !== null);
  if (isOnline && !hasSyncFailed) {
    return null;
  }
  const cause = isOnline ? "Can't reach the server." : "You're offline.";
  return (
    <Banner
      isFullWidth
      tone="warning"
      icon="cloud-off"
      message={`${cause} Your work is saved and will send by itself.`}
    />
  );
}
