import { updateSchedule } from '@beatline/api-client';
import { getScheduleOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { Dialog } from '@/components/ui/dialog';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { Notice } from '@/components/ui/notice';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { ScheduleForm } from './schedule-form';
import { getScheduleFields, getScheduleValues, type ScheduleValues } from './schedule-schema';

interface EditScheduleDialogProps {
  scheduleId: string;
  onClose: () => void;
}

export function EditScheduleDialog({ scheduleId, onClose }: EditScheduleDialogProps): ReactNode {
  const invalidate = useInvalidateResources();
  const path = { id: scheduleId };
  // The form reads its defaults once, so it must not start from a cached response.
  const {
    data: schedule,
    error,
    refetch,
  } = useQuery({ ...getScheduleOptions({ path }), gcTime: 0 });

  async function submitValues(values: ScheduleValues): Promise<void> {
    await updateSchedule({ path, body: getScheduleFields(values) });
    await invalidate('schedules', 'assignments');
    toast.success('Schedule saved');
    onClose();
  }

  function renderContent(): ReactNode {
    if (!schedule) {
      return <ListPlaceholder error={error} onRetry={refetch} />;
    }
    if (schedule.archivedAt) {
      return <Notice>This schedule has been ended, so it can&apos;t be changed.</Notice>;
    }
    return (
      <ScheduleForm
        isNew={false}
        defaultValues={getScheduleValues(schedule)}
        onSubmit={submitValues}
        onCancel={onClose}
      />
    );
  }

  return (
    <Dialog
      title="Edit schedule"
      description="Only upcoming rounds change. Cancelled and reassigned ones don't come back."
      onClose={onClose}
    >
      {renderContent()}
    </Dialog>
  );
}
