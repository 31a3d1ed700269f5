import type { MissedCheckpoint } from '@beatline/api-client';
import { getEfficiencyReportOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { Footprints, MapPinCheck } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { SetupChecklist } from '@/components/setup/setup-checklist';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';

import { CountList } from '../count-list';
import { REPORT_QUERY_OPTIONS, ReportBody } from '../report-body';
import { REPORT_FILTER_PARAMS, useReportFilters } from '../use-report-params';
import { EfficiencyStats } from './efficiency-stats';
import { EfficiencyTable } from './efficiency-table';

// The sidebar prefetches this page everywhere, and evaluating recharts would stall the live map.
const DailyChart = dynamic(async () => (await import('./daily-chart')).DailyChart, {
  ssr: false,
  loading: () => <Skeleton className="min-h-67 rounded-card" />,
});

function MissedCheckpointsCard({ checkpoints }: { checkpoints: MissedCheckpoint[] }): ReactNode {
  const items = checkpoints.map(checkpoint => ({
    id: checkpoint.checkpointId,
    label: checkpoint.name,
    count: checkpoint.missedCount,
  }));
  return (
    <Card>
      <CardHeader title="Most missed checkpoints" />
      {items.length > 0 ? (
        <CountList label="Most missed checkpoints" items={items} isWarning />
      ) : (
        <EmptyState icon={MapPinCheck} tone="success" title="No patrol skipped a checkpoint" />
      )}
    </Card>
  );
}

export function EfficiencyTab(): ReactNode {
  const filters = useReportFilters();
  const query = useQuery({
    ...getEfficiencyReportOptions({ query: filters }),
    ...REPORT_QUERY_OPTIONS,
  });
  const emptyState = (
    <SetupChecklist>
      <EmptyState
        icon={Footprints}
        title="No patrols in this period"
        description="Figures appear once a guard patrols or misses a round. Try other dates."
        action={<ClearFiltersButton params={REPORT_FILTER_PARAMS} />}
      />
    </SetupChecklist>
  );
  return (
    <ReportBody query={query} emptyState={emptyState}>
      {report => (
        <>
          <EfficiencyStats report={report} />
          <div className="grid gap-4 lg:grid-cols-[3fr_2fr] xl:grid-cols-[2fr_1fr]">
            <DailyChart days={report.days} />
            <MissedCheckpointsCard checkpoints={report.mostMissedCheckpoints} />
          </div>
          <EfficiencyTable rows={report.rows} />
        </>
      )}
    </ReportBody>
  );
}
