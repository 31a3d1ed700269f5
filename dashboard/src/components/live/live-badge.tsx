import { Radio } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { useLiveStatus } from '@/lib/live/live-provider';

export function LiveBadge(): ReactNode {
  return (
    useLiveStatus() === 'connected' && (
      <Badge role="status" tone="success" icon={Radio}>
        Live
      </Badge>
    )
  );
}
