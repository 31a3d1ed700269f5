import type { TimesheetReport } from '@beatline/api-client';
import { CalendarCheck, Clock, PencilLine, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { StatCard, StatGrid } from '@/components/ui/stat-card';
import { formatCount, formatDuration, formatNumber } from '@/lib/format';

export function TimesheetStats({ report }: { report: TimesheetReport }): ReactNode {
  const { totals, employeeTotals } = report;
  return (
    <StatGrid>
      <StatCard
        label="Hours"
        icon={Clock}
        value={formatDuration(totals.durationMinutes)}
        caption="the sum of the rows below"
      />
      <StatCard
        label="Shifts"
        icon={CalendarCheck}
        value={formatNumber(totals.shiftCount)}
        caption={`by ${formatCount(employeeTotals.length, 'employee')}`}
      />
      <StatCard
        label="Need attention"
        icon={TriangleAlert}
        value={formatNumber(totals.attentionCount)}
        caption={totals.attentionCount > 0 ? 'review before payroll' : 'nothing to review'}
      />
      <StatCard
        label="Changed by an admin"
        icon={PencilLine}
        value={formatNumber(totals.correctionCount)}
        caption="corrected, added or excluded"
      />
    </StatGrid>
  );
}
