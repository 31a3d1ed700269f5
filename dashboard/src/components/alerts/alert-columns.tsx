import type { AlertResponse } from '@beatline/api-client';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import type { Column } from '@/components/ui/data-table';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { useAcknowledgeAlerts } from '@/lib/alerts/queries';
import { formatDateTime, formatShortDateTime } from '@/lib/format';

import { AlertSummary } from './alert-summary';

function AcknowledgeButton({ alert }: { alert: AlertResponse }): ReactNode {
  const { mutate, isPending } = useAcknowledgeAlerts();
  return (
    <Button variant="secondary" size="sm" isLoading={isPending} onClick={() => mutate([alert])}>
      <Check />
      Acknowledge
    </Button>
  );
}

export function buildAlertColumns(timeZone: string): Column<AlertResponse>[] {
  return [
    {
      header: 'Alert',
      className: 'w-1/2 max-w-none',
      renderCell: alert => <AlertSummary alert={alert} />,
    },
    {
      header: 'Raised',
      className: 'whitespace-nowrap',
      renderCell: alert => formatDateTime(alert.raisedAt, timeZone),
    },
    {
      header: 'Seen by',
      className: 'max-xl:max-w-44',
      renderCell: alert =>
        alert.acknowledgedAt ? (
          <TwoLineCell
            text={alert.acknowledgedByName}
            detail={formatShortDateTime(alert.acknowledgedAt, timeZone, alert.raisedAt)}
          />
        ) : (
          <AcknowledgeButton alert={alert} />
        ),
    },
  ];
}
