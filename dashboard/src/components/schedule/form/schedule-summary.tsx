import { CalendarClock } from 'lucide-react';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { formatDuration } from '@/lib/format';
import { useRoutes } from '@/lib/query/configuration';

import { describeOneOff, describeRecurrence } from '../recurrence';
import { useHasWindowEnded } from '../use-has-window-ended';
import { getScheduleFields, scheduleSchema, type ScheduleValues } from './schedule-schema';

const timingSchema = scheduleSchema.omit(['userId', 'routeId']);

function OneOffSummary({ values }: { values: ScheduleValues }): ReactNode {
  const hasEnded = useHasWindowEnded(values.startDate, values);
  return (
    <>
      <Notice icon={CalendarClock}>{describeOneOff(values.startDate, values)}</Notice>
      {hasEnded && (
        <Notice tone="warning">This time has passed, so the round will count as missed.</Notice>
      )}
    </>
  );
}

function RecurringSummary({ values }: { values: ScheduleValues }): ReactNode {
  const fields = getScheduleFields(values);
  const hasEnded = useHasWindowEnded(fields.endDate, fields);
  const route = useRoutes().data?.find(candidate => candidate.id === fields.routeId);
  return (
    <>
      <Notice icon={CalendarClock}>{describeRecurrence(fields)}</Notice>
      {hasEnded && (
        <Notice tone="warning">The last day has passed, so no rounds will be added.</Notice>
      )}
      {route && route.expectedMinutes > (fields.repeatIntervalMinutes ?? Infinity) && (
        <Notice tone="warning">
          {route.name} takes about {formatDuration(route.expectedMinutes)}, so one guard can&apos;t
          walk it this often.
        </Notice>
      )}
    </>
  );
}

export function ScheduleSummary({ control }: { control: Control<ScheduleValues> }): ReactNode {
  const values = useWatch({
    control,
    compute: (current: ScheduleValues) => (timingSchema.isValidSync(current) ? current : null),
  });
  return (
    <div role="status" className="grid gap-2">
      {!values && (
        <Notice tone="neutral" icon={CalendarClock}>
          Complete the days and times to see a summary.
        </Notice>
      )}
      {values &&
        (values.isRecurring ? (
          <RecurringSummary values={values} />
        ) : (
          <OneOffSummary values={values} />
        ))}
    </div>
  );
}
