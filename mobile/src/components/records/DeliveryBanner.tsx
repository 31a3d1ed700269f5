import type { ReactElement } from 'react';

import { useRootNavigation } from '../../navigation/routes';
import type { DeliveryStatus } from '../../services/records/records';
import { Banner } from '../common';

const NOTICES = {
  pending: {
    tone: 'warning',
    icon: 'cloud-upload',
    message: 'Saved. It will send by itself.',
  },
  rejected: {
    tone: 'danger',
    icon: 'sync-problem',
    message: 'This failed to sync. See why, and retry.',
  },
} as const;

/** Links an unsent record to the sync queue. */
export function DeliveryBanner({ status }: { status: DeliveryStatus }): ReactElement | null {
  const navigation = useRootNavigation();
  return status === 'acknowledged' ? null : (
    <Banner {...NOTICES[status]} onPress={() => navigation.navigate('SyncQueue')} />
  );
}
