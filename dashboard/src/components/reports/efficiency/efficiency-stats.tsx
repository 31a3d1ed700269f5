import type { EfficiencyFigures, EfficiencyReport } from '@beatline/api-client';
import { CalendarX, Footprints, type LucideIcon, MapPinCheck, Timer } from 'lucide-react';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { StatCard, StatGrid } from '@/components/ui/stat-card';
import type { Tone } from '@/components/ui/tones';
import { formatNumber } from '@/lib/format';
import { computeChange, formatChange, formatPercent } from '@/lib/reports/metrics';

interface Metric {
  field: keyof EfficiencyFigures;
  label: string;
  /** The caption when there is no previous value to compare with. */
  description: string;
  icon: LucideIcon;
  isPercent: boolean;
  isLowerBetter?: boolean;
}

const METRICS: Metric[] = [
  {
    field: 'patrolCount',
    label: 'Patrols',
    description: 'started in this period',
    icon: Footprints,
    isPercent: false,
  },
  {
    field: 'coveragePercent',
    label: 'Checkpoint coverage',
    description: 'of route checkpoints visited',
    icon: MapPinCheck,
    isPercent: true,
  },
  {
    field: 'onTimePercent',
    label: 'On time',
    description: 'of finished patrols with a route',
    icon: Timer,
    isPercent: true,
  },
  {
    field: 'missedCount',
    label: 'Missed',
    description: 'rounds not started in time',
    icon: CalendarX,
    isPercent: false,
    isLowerBetter: true,
  },
];

function getChangeTone(metric: Metric, change: number): Tone {
  if (change === 0) {
    return 'neutral';
  }
  const isImprovement = metric.isLowerBetter ? change < 0 : change > 0;
  return isImprovement ? 'success' : 'warning';
}

function getCaption(
  metric: Metric,
  value: number | null,
  change: number | null,
  dayCount: number,
): string {
  const period = dayCount === 1 ? 'the day before' : `the ${dayCount} days before`;
  if (value === null) {
    return 'no finished patrol with a route';
  }
  return change === null ? metric.description : `against ${period}`;
}

function MetricCard({ metric, report }: { metric: Metric; report: EfficiencyReport }): ReactNode {
  const value = report.totals[metric.field];
  const change = computeChange(value, report.previousTotals?.[metric.field]);
  return (
    <StatCard
      label={metric.label}
      icon={metric.icon}
      value={metric.isPercent || value === null ? formatPercent(value) : formatNumber(value)}
      badge={
        change !== null && (
          <Badge tone={getChangeTone(metric, change)}>
            {formatChange(change, metric.isPercent)}
          </Badge>
        )
      }
      caption={getCaption(metric, value, change, report.days.length)}
    />
  );
}

export function EfficiencyStats({ report }: { report: EfficiencyReport }): ReactNode {
  return (
    <StatGrid>
      {METRICS.map(metric => (
        <MetricCard key={metric.field} metric={metric} report={report} />
      ))}
    </StatGrid>
  );
}
