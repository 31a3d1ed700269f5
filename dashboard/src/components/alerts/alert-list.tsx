import type { AlertResponse } from '@beatline/api-client';
import { BellOff, Check } from 'lucide-react';
import { memo, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { useAcknowledgeAlerts } from '@/lib/alerts/queries';

import { AlertSummary } from './alert-summary';

interface AlertListProps {
  alerts: AlertResponse[] | undefined;
  error: unknown;
  onRetry: () => void;
  onNavigate?: () => void;
}

const AlertRow = memo(function AlertRow({
  alert,
  onNavigate,
}: {
  alert: AlertResponse;
  onNavigate?: () => void;
}): ReactNode {
  const { mutate, isPending } = useAcknowledgeAlerts();
  return (
    <li className="flex min-h-15 items-center gap-2 px-4 py-2">
      <AlertSummary
        alert={alert}
        note={alert.acknowledgedByName && `Seen by ${alert.acknowledgedByName}`}
        onNavigate={onNavigate}
      />
      {!alert.acknowledgedAt && (
        <IconButton
          icon={Check}
          label="Acknowledge"
          size="iconSm"
          isLoading={isPending}
          onClick={() => mutate([alert])}
        />
      )}
    </li>
  );
});

export function AlertList({ alerts, error, onRetry, onNavigate }: AlertListProps): ReactNode {
  if (!alerts) {
    return <ListPlaceholder error={error} onRetry={onRetry} isCompact />;
  }
  if (alerts.length === 0) {
    return (
      <EmptyState
        icon={BellOff}
        tone="neutral"
        title="No open alerts"
        description="New ones appear here as they happen."
        className="py-6"
      />
    );
  }
  return (
    <ul className="divide-y">
      {alerts.map(alert => (
        <AlertRow key={alert.id} alert={alert} onNavigate={onNavigate} />
      ))}
    </ul>
  );
}
