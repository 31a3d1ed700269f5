import type { DailyPatrolCounts } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis } from 'recharts';

import { Card, CardHeader } from '@/components/ui/card';
import { formatLocalDate, formatNumber } from '@/lib/format';

import { Legend, type LegendEntry, LegendLabel } from '../legend';

interface Series extends LegendEntry {
  field: Exclude<keyof DailyPatrolCounts, 'date'>;
}

const RATED_SERIES: Series[] = [
  { field: 'onTimeCount', label: 'On time', color: 'var(--color-primary)' },
  { field: 'lateCount', label: 'Late', color: '#fdba74' },
  { field: 'missedCount', label: 'Missed', color: '#dc2626' },
];
const UNRATED_SERIES: Series = {
  field: 'unratedCount',
  label: 'Running or no route',
  color: 'var(--color-border-strong)',
};
const AXIS_PROPS = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-muted)', fontSize: 11 },
};
// Beyond this, a bar is too narrow for an outline and rounded corners.
const MAX_OUTLINED_DAY_COUNT = 45;

function DayTooltip({ day, series }: { day: DailyPatrolCounts; series: Series[] }): ReactNode {
  return (
    <div role="status" className="floating-panel space-y-1 px-3 py-2">
      <p className="font-medium">{formatLocalDate(day.date, 'EEE d MMM yyyy')}</p>
      {series.map(item => (
        <p key={item.field} className="flex justify-between gap-6">
          <LegendLabel {...item} />
          <span className="text-xs font-semibold">{formatNumber(day[item.field])}</span>
        </p>
      ))}
    </div>
  );
}

export function DailyChart({ days }: { days: DailyPatrolCounts[] }): ReactNode {
  const hasUnratedPatrols = days.some(day => day.unratedCount > 0);
  const series = hasUnratedPatrols ? [...RATED_SERIES, UNRATED_SERIES] : RATED_SERIES;
  const isOutlined = days.length <= MAX_OUTLINED_DAY_COUNT;
  return (
    <Card>
      <CardHeader title="Patrols by day" actions={<Legend entries={series} />} />
      <BarChart
        responsive
        width="100%"
        height={200}
        aria-label="Patrols by day. Use the arrow keys to read each day."
        data={days}
        margin={{ top: 10, right: 0, bottom: 0, left: 0 }}
        barCategoryGap="20%"
        maxBarSize={36}
      >
        <CartesianGrid vertical={false} stroke="var(--color-border)" />
        <XAxis
          {...AXIS_PROPS}
          dataKey="date"
          height={24}
          minTickGap={32}
          interval="equidistantPreserveStart"
          tickFormatter={date => formatLocalDate(date, 'd MMM')}
        />
        <YAxis
          {...AXIS_PROPS}
          width="auto"
          tickCount={4}
          allowDecimals={false}
          tickFormatter={count => formatNumber(count)}
        />
        <Tooltip
          isAnimationActive={false}
          cursor={{ fill: 'var(--color-subtle)' }}
          content={({ label }) => {
            const day = days.find(candidate => candidate.date === label);
            return day && <DayTooltip day={day} series={series} />;
          }}
        />
        {series.map(item => (
          <Bar
            key={item.field}
            dataKey={item.field}
            stackId="patrols"
            fill={item.color}
            stroke="var(--color-surface)"
            strokeWidth={isOutlined ? 1.5 : 0}
            radius={isOutlined ? 3 : 0}
            isAnimationActive={false}
          />
        ))}
      </BarChart>
    </Card>
  );
}
