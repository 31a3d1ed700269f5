import type { AlertResponse } from '@beatline/api-client';
import { CheckCheck } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAcknowledgeAlerts } from '@/lib/alerts/queries';

export function AcknowledgePageButton({ alerts }: { alerts: AlertResponse[] }): ReactNode {
  const { mutateAsync } = useAcknowledgeAlerts();
  // Fixed when the dialog opens, so that an alert that arrives meanwhile stays open.
  const [selectedAlerts, setSelectedAlerts] = useState<AlertResponse[]>();
  // The sender's phone shows an SOS acknowledgement, so it is never sent in bulk.
  const openAlerts = alerts.filter(alert => !alert.acknowledgedAt && alert.type !== 'sos');

  return (
    <>
      {openAlerts.length > 1 && (
        <Button variant="secondary" onClick={() => setSelectedAlerts(openAlerts)}>
          <CheckCheck />
          Acknowledge {openAlerts.length} alerts
        </Button>
      )}
      {selectedAlerts && (
        <ConfirmDialog
          title={`Acknowledge ${selectedAlerts.length} alerts?`}
          description="The open alerts on this page will be marked as seen by you, for every admin. An SOS stays open until you acknowledge it separately."
          confirmLabel="Acknowledge"
          variant="primary"
          onConfirm={() => mutateAsync(selectedAlerts)}
          onClose={() => setSelectedAlerts(undefined)}
        />
      )}
    </>
  );
}
