import { archiveSchedule, type ScheduleResponse } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

export function EndScheduleDialog({
  schedule,
  onClose,
}: {
  schedule: ScheduleResponse;
  onClose: () => void;
}): ReactNode {
  const invalidate = useInvalidateResources();

  async function endSchedule(): Promise<void> {
    await archiveSchedule({ path: { id: schedule.id } });
    await invalidate('schedules', 'assignments');
    toast.success('Schedule ended');
  }

  return (
    <ConfirmDialog
      title="End this schedule?"
      description={`Its upcoming rounds of ${schedule.routeName} for ${schedule.userName} will be cancelled. Past rounds and one that is due now are kept. This can't be undone.`}
      confirmLabel="End schedule"
      cancelLabel="Keep schedule"
      onConfirm={endSchedule}
      onClose={onClose}
    />
  );
}
