import type { ReactElement } from 'react';

import { Badge } from '../common';

export function DeliveryBadge({ status }: { status: 'pending' | 'rejected' }): ReactElement {
  return status === 'pending' ? (
    <Badge tone="warning" icon="cloud-upload" label="Waiting" />
  ) : (
    <Badge tone="danger" icon="sync-problem" label="Failed" />
  );
}
