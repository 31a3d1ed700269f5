import { useStore } from 'zustand';

import { formatCount } from '../../formatting/quantities';
import { useNowMs } from '../../hooks/useNowMs';
import { useSession } from '../../hooks/useServices';
import {
  useHasSyncFailed,
  useIsOnline,
  useOutboxCount,
  useOutboxItems,
} from '../../hooks/useStores';
import { filterByStatus } from '../../services/outbox/items';
import type { Tone } from '../../theme';
import type { IconName } from '../common';

/** An upload that ends within this time shows no notice, which would shift the layout twice. */
const UPLOAD_GRACE_PERIOD_MS = 3000;

interface SyncNotice {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
}

/** Returns what the user should know about the outbox, most serious first. */
export function useSyncNotices(): SyncNotice[] {
  const { outbox } = useSession();
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasSyncFailed();
  const hasRejectedPoints = useStore(outbox.points.store, state => state.rejectedCount > 0);
  const rejectedCount = useOutboxCount('rejected');
  const pendingItems = filterByStatus(useOutboxItems(), 'pending');
  const nowMs = useNowMs(UPLOAD_GRACE_PERIOD_MS);
  const isWaiting = pendingItems.some(
    item =>
      !isOnline || hasSyncFailed || nowMs - Date.parse(item.createdAt) > UPLOAD_GRACE_PERIOD_MS,
  );

  const notices: SyncNotice[] = [];
  if (rejectedCount > 0 || hasRejectedPoints) {
    const subject = rejectedCount > 0 ? formatCount(rejectedCount, 'item') : 'Location points';
    notices.push({ tone: 'danger', icon: 'sync-problem', title: `${subject} failed to sync` });
  }
  if (isWaiting) {
    notices.push({
      tone: 'warning',
      icon: 'cloud-upload',
      title: `${formatCount(pendingItems.length, 'item')} waiting to sync`,
    });
  } else if (!isOnline) {
    notices.push({
      tone: 'neutral',
      icon: 'cloud-off',
      title: "You're offline",
      message: 'Your work is saved on this phone.',
    });
  }
  return notices;
}
