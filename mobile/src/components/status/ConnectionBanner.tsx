import type { ReactElement } from 'react';

import { useHasSyncFailed, useIsOnline } from '../../hooks/useStores';
import { Banner } from '../common';

export function ConnectionBanner({ consequence }: { consequence: string }): ReactElement | null {
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasSyncFailed();
  if (isOnline && !hasSyncFailed) {
    return null;
  }
  const cause = isOnline ? "Can't reach the server." : "You're offline.";
  return <Banner isFullWidth tone="warning" icon="cloud-off" message={`${cause} ${consequence}`} />;
}
