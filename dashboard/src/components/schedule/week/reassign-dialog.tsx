import { reassignAssignment } from '@beatline/api-client';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'sonner';
import { v5 as deriveUuid } from 'uuid';
import * as yup from 'yup';

import { EmployeeField } from '@/components/filters/employee-field';
import { Dialog } from '@/components/ui/dialog';
import { FormFooter } from '@/components/ui/form-footer';
import { formatCount } from '@/lib/format';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { getAssignmentErrorMessage } from '../assignment-errors';
import type { AssignmentActionProps } from './cancel-assignments-dialog';

export function ReassignDialog({ week, assignmentIds, onClose }: AssignmentActionProps): ReactNode {
  const invalidate = useInvalidateResources();
  const countText = formatCount(assignmentIds.length, 'round');
  const userIdSchema = yup
    .string()
    .required('Choose an employee.')
    .notOneOf([week.userId], 'Choose someone else.');
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(yup.object({ userId: userIdSchema })),
    defaultValues: { userId: '' },
  });

  async function reassignAssignments({ userId }: { userId: string }): Promise<void> {
    try {
      for (const id of assignmentIds) {
        // With a derived id, a retry after a partial failure replays the requests that succeeded.
        await reassignAssignment({
          path: { id },
          body: { id: deriveUuid(`${id}/${userId}`, deriveUuid.URL), userId },
        });
      }
      await invalidate('assignments');
      toast.success(`${countText} reassigned`);
      onClose();
    } catch (error) {
      setError('root', { message: getAssignmentErrorMessage(error) });
    }
  }

  return (
    <Dialog
      size="sm"
      title={`Reassign ${countText}`}
      description={`Both phones show the change when they next sync. If ${week.name} might be offline, tell them yourself.`}
      onClose={onClose}
    >
      <form noValidate className="grid gap-4" onSubmit={handleSubmit(reassignAssignments)}>
        <EmployeeField
          control={control}
          name="userId"
          label="Reassign to"
          userFilter={{ status: 'active' }}
        />
        <FormFooter
          control={control}
          submitLabel={`Reassign ${countText}`}
          cancelLabel="Go back"
          onCancel={onClose}
        />
      </form>
    </Dialog>
  );
}
