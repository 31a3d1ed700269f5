import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '../../formatting/quantities';
import { useNowMs } from '../../hooks/useNowMs';
import { useSession } from '../../hooks/useServices';
import { useIsOnline, useOutboxCount, useOutboxItems } from '../../hooks/useStores';
import { useRootNavigation } from '../../navigation/routes';
import { filterByStatus } from '../../services/outbox/items';
import { Banner } from '../common';

/** An upload that ends within this time shows no banner, which would shift the layout twice. */
const UPLOAD_GRACE_PERIOD_MS = 3000;

export function SyncBanners(): ReactElement {
  const { outbox, sync } = useSession();
  const navigation = useRootNavigation();
  const isOnline = useIsOnline();
  const hasSyncFailed = useStore(sync.store, state => state.error !== null);
  const hasRejectedPoints = useStore(outbox.points.store, state => state.rejectedCount > 0);
  const rejectedCount = useOutboxCount('rejected');
  const pendingItems = filterByStatus(useOutboxItems(), 'pending');
  const nowMs = useNowMs(UPLOAD_GRACE_PERIOD_MS);

  const isWaiting = pendingItems.some(
    item =>
      !isOnline || hasSyncFailed || nowMs - Date.parse(item.createdAt) > UPLOAD_GRACE_PERIOD_MS,
  );
  const rejectedSubject =
    rejectedCount > 0 ? formatCount(rejectedCount, 'item') : 'Location points';
  const openQueue = (): void => navigation.navigate('SyncQueue');

  return (
    <>
      {(rejectedCount > 0 || hasRejectedPoints) && (
        <Banner
          tone="danger"
          icon="sync-problem"
          title={`${rejectedSubject} failed to sync`}
          onPress={openQueue}
        />
      )}
      {isWaiting && (
        <Banner
          tone="warning"
          icon="cloud-upload"
          title={`${formatCount(pendingItems.length, 'item')} waiting to sync`}
          onPress={openQueue}
        />
      )}
      {!isWaiting && !isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off"
          message="You're offline. Your work is saved on this phone."
          onPress={openQueue}
        />
      )}
    </>
  );
}
