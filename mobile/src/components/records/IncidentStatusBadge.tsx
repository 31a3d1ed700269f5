import type { ReactElement } from 'react';

import { STATUS_APPEARANCES } from '../../formatting/incidents';
import type { IncidentRecord } from '../../services/records/incidents';
import { Badge } from '../common';
import { DeliveryBadge } from './DeliveryBadge';

export function IncidentStatusBadge({ incident }: { incident: IncidentRecord }): ReactElement {
  const { status, deliveryStatus } = incident;
  return deliveryStatus === 'acknowledged' ? (
    <Badge {...STATUS_APPEARANCES[status]} />
  ) : (
    <DeliveryBadge status={deliveryStatus} />
  );
}
