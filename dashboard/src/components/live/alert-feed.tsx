import Link from 'next/link';
import { memo, type ReactNode } from 'react';

import { AlertList } from '@/components/alerts/alert-list';
import { useAlerts } from '@/lib/alerts/queries';

import { PanelSection } from './panel-section';

const ACKNOWLEDGED_ALERT_COUNT = 2;

/** The open alerts, then the latest acknowledged ones. */
export const AlertFeed = memo(function AlertFeed({
  siteId,
}: {
  siteId: string | undefined;
}): ReactNode {
  const { data: openAlerts, error, refetch } = useAlerts({ siteId, isAcknowledged: false });
  const acknowledgedAlerts =
    useAlerts({ siteId, isAcknowledged: true, limit: ACKNOWLEDGED_ALERT_COUNT }).data ?? [];
  // The two lists refresh separately, so an alert can briefly be in both.
  const acknowledgedIds = new Set(acknowledgedAlerts.map(alert => alert.id));
  const alerts = openAlerts
    ?.filter(alert => !acknowledgedIds.has(alert.id))
    .concat(acknowledgedAlerts);

  return (
    <PanelSection
      title="Alerts"
      aside={
        <Link href={{ pathname: '/alerts/', query: siteId && { siteId } }} className="link">
          See all
        </Link>
      }
    >
      <div aria-live="polite" className="min-h-0 overflow-y-auto border-t">
        <AlertList alerts={alerts} error={error} onRetry={refetch} />
      </div>
    </PanelSection>
  );
});
