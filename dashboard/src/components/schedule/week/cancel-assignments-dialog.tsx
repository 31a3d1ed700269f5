import { cancelAssignment, type UserWeek } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { formatCount } from '@/lib/format';
import { useInvalidateResources } from '@/lib/query/invalidation';

export interface AssignmentActionProps {
  week: UserWeek;
  assignmentIds: string[];
  onClose: () => void;
}

export function CancelAssignmentsDialog({
  week,
  assignmentIds,
  onClose,
}: AssignmentActionProps): ReactNode {
  const invalidate = useInvalidateResources();
  const countText = formatCount(assignmentIds.length, 'round');

  async function cancelAssignments(): Promise<void> {
    for (const id of assignmentIds) {
      await cancelAssignment({ path: { id } });
    }
    await invalidate('assignments');
    toast.success(`${countText} cancelled`);
  }

  return (
    <ConfirmDialog
      title={`Cancel ${countText} for ${week.name}?`}
      description="A cancelled round leaves their phone when it next syncs, and doesn't count as missed. This can't be undone."
      confirmLabel={`Cancel ${countText}`}
      cancelLabel="Go back"
      onConfirm={cancelAssignments}
      onClose={onClose}
    />
  );
}
