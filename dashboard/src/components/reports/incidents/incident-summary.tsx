import type { IncidentTotals } from '@beatline/api-client';
import { CircleDot, ClipboardList, Hourglass, Timer } from 'lucide-react';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/card';
import { StatCard, StatGrid } from '@/components/ui/stat-card';
import { formatNumber, formatOptionalDuration } from '@/lib/format';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  INCIDENT_STATUS_LABELS,
  INCIDENT_STATUSES,
  SEVERITIES,
  SEVERITY_LABELS,
} from '@/lib/incidents';

import { CountList } from '../count-list';

export function IncidentStats({ totals }: { totals: IncidentTotals }): ReactNode {
  const resolvedCount = totals.incidentCount - totals.unresolvedCount;
  const resolvedCaption =
    resolvedCount > 0
      ? `of ${formatNumber(resolvedCount)} resolved or closed`
      : 'none resolved yet';
  return (
    <StatGrid>
      <StatCard
        label="Incidents"
        icon={ClipboardList}
        value={formatNumber(totals.incidentCount)}
        caption="reported in this period"
      />
      <StatCard
        label="Unresolved"
        icon={CircleDot}
        value={formatNumber(totals.unresolvedCount)}
        caption="still open or assigned"
      />
      <StatCard
        label="Median time to resolve"
        icon={Timer}
        value={formatOptionalDuration(totals.medianResolutionMinutes)}
        caption={resolvedCaption}
      />
      <StatCard
        label="Longest time to resolve"
        icon={Hourglass}
        value={formatOptionalDuration(totals.maxResolutionMinutes)}
        caption={resolvedCaption}
      />
    </StatGrid>
  );
}

interface CountCardProps<Key extends string> {
  title: string;
  keys: Key[];
  labels: Record<Key, string>;
  counts: Record<Key, number>;
}

function CountCard<Key extends string>({
  title,
  keys,
  labels,
  counts,
}: CountCardProps<Key>): ReactNode {
  const items = keys.map(key => ({ id: key, label: labels[key], count: counts[key] }));
  return (
    <Card className="pb-2">
      <CardHeader title={title} className="mb-1" />
      <CountList label={title} items={items} />
    </Card>
  );
}

export function IncidentBreakdown({ totals }: { totals: IncidentTotals }): ReactNode {
  return (
    <div className="grid gap-4 md:grid-cols-3">
      <CountCard
        title="By severity"
        keys={SEVERITIES}
        labels={SEVERITY_LABELS}
        counts={totals.severityCounts}
      />
      <CountCard
        title="By category"
        keys={CATEGORIES}
        labels={CATEGORY_LABELS}
        counts={totals.categoryCounts}
      />
      <CountCard
        title="By status"
        keys={INCIDENT_STATUSES}
        labels={INCIDENT_STATUS_LABELS}
        counts={totals.statusCounts}
      />
    </div>
  );
}
