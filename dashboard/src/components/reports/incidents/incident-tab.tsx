import { getIncidentReportOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { ShieldCheck } from 'lucide-react';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { MapSkeleton } from '@/components/map/map-skeleton';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SEVERITIES, SEVERITY_LABELS } from '@/lib/incidents';

import { Legend } from '../legend';
import { REPORT_QUERY_OPTIONS, ReportBody } from '../report-body';
import { REPORT_FILTER_PARAMS, useReportFilters } from '../use-report-params';
import { IncidentBreakdown, IncidentStats } from './incident-summary';
import { IncidentTable } from './incident-table';
import { SEVERITY_MARKERS } from './severity-markers';

const IncidentMap = dynamic(async () => (await import('./incident-map')).IncidentMap, {
  ssr: false,
  loading: MapSkeleton,
});

const LEGEND_ENTRIES = SEVERITIES.map(severity => ({
  label: SEVERITY_LABELS[severity],
  color: SEVERITY_MARKERS[severity].color,
}));

export function IncidentTab(): ReactNode {
  const filters = useReportFilters();
  const query = useQuery({
    ...getIncidentReportOptions({ query: filters }),
    ...REPORT_QUERY_OPTIONS,
  });
  const emptyState = (
    <EmptyState
      icon={ShieldCheck}
      title="No incidents in this period"
      description="Nothing was reported. Try other dates."
      action={<ClearFiltersButton params={REPORT_FILTER_PARAMS} />}
    />
  );
  return (
    <ReportBody query={query} emptyState={emptyState}>
      {({ rows, totals }) => (
        <>
          <IncidentStats totals={totals} />
          <IncidentBreakdown totals={totals} />
          <Card>
            <CardHeader title="Where they happened" actions={<Legend entries={LEGEND_ENTRIES} />} />
            <div className="h-96 overflow-hidden rounded-control border">
              <IncidentMap incidents={rows} />
            </div>
          </Card>
          <IncidentTable rows={rows} />
        </>
      )}
    </ReportBody>
  );
}
