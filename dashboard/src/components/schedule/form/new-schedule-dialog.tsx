import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { Dialog } from '@/components/ui/dialog';
import { useToday } from '@/lib/hooks/use-today';
import { useRoutes } from '@/lib/query/configuration';
import { useInvalidateResources } from '@/lib/query/invalidation';
import { getOnlyRecordId } from '@/lib/record-options';

import { WEEKDAYS } from '../recurrence';
import { ScheduleForm } from './schedule-form';
import type { ScheduleValues } from './schedule-schema';
import { useCreateSchedule } from './use-create-schedule';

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
  const createSchedule = useCreateSchedule();
  const activeRoutes = useRoutes().data?.filter(route => route.active) ?? [];
  const defaultValues: ScheduleValues = {
    isRecurring: !preset.date,
    userId: preset.userId ?? '',
    routeId: preset.routeId ?? getOnlyRecordId(activeRoutes),
    startDate: preset.date ?? today,
    endDate: '',
    weekdays: WEEKDAYS.map(weekday => weekday.number),
    windowStart: '',
    windowEnd: '',
    repeatIntervalMinutes: '',
  };

  async function submitValues(values: ScheduleValues): Promise<void> {
    await createSchedule(values);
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
