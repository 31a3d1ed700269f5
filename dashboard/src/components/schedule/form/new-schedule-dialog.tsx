import { createAssignment, createSchedule } from '@beatline/api-client';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner';
import { v4 as generateUuid } from 'uuid';

import { Dialog } from '@/components/ui/dialog';
import { useToday } from '@/lib/hooks/use-today';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { WEEKDAYS } from '../recurrence';
import { ScheduleForm } from './schedule-form';
import { getScheduleFields, type ScheduleValues } from './schedule-schema';

export interface SchedulePreset {
  userId?: string;
  routeId?: string;
  /** Opens the form for a one-off assignment on this date. */
  date?: string;
}

interface NewScheduleDialogProps {
  preset: SchedulePreset;
  onClose: () => void;
}

export function NewScheduleDialog({ preset, onClose }: NewScheduleDialogProps): ReactNode {
  const invalidate = useInvalidateResources();
  const today = useToday();
  const [id] = useState(() => generateUuid());
  const defaultValues: ScheduleValues = {
    isRecurring: !preset.date,
    userId: preset.userId ?? '',
    routeId: preset.routeId ?? '',
    startDate: preset.date ?? today,
    endDate: '',
    weekdays: WEEKDAYS.map(weekday => weekday.number),
    windowStart: '',
    windowEnd: '',
    repeatIntervalMinutes: '',
  };

  async function submitValues(values: ScheduleValues): Promise<void> {
    if (values.isRecurring) {
      await createSchedule({ body: { id, ...getScheduleFields(values) } });
    } else {
      const { userId, routeId, startDate: date, windowStart, windowEnd } = values;
      await createAssignment({ body: { id, userId, routeId, date, windowStart, windowEnd } });
    }
    await invalidate('schedules', 'assignments');
    toast.success(values.isRecurring ? 'Schedule saved' : 'Round saved');
    onClose();
  }

  return (
    <Dialog title="Schedule rounds" onClose={onClose}>
      <ScheduleForm
        isNew
        defaultValues={defaultValues}
        onSubmit={submitValues}
        onCancel={onClose}
      />
    </Dialog>
  );
}
