import type { PatrolResponse, PatrolStatus } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import type { SelectOption } from '@/components/ui/select';

export const PATROL_STATUS_OPTIONS: SelectOption<PatrolStatus>[] = [
  { value: 'active', label: 'Running' },
  { value: 'completed', label: 'Completed' },
  { value: 'abandoned', label: 'Abandoned' },
];

export function PatrolStatusBadge({ patrol }: { patrol: PatrolResponse }): ReactNode {
  switch (patrol.status) {
    case 'active':
      return <Badge tone="info">Running</Badge>;
    case 'abandoned':
      return <Badge tone="danger">Abandoned</Badge>;
    case 'completed':
      return patrol.isOnTime === false ? (
        <Badge tone="warning">Completed late</Badge>
      ) : (
        <Badge tone="success">Completed</Badge>
      );
  }
}
