import { updateUser } from '@beatline/api-client';
import { getCurrentUserQueryKey } from '@beatline/api-client/queries';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { Dialog } from '@/components/ui/dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import type { EmployeeDialogProps } from './dialog-props';
import { type EmployeeFields, EmployeeForm } from './employee-form';

export function EditEmployeeDialog({ user, onClose }: EmployeeDialogProps): ReactNode {
  const queryClient = useQueryClient();
  const invalidate = useInvalidateResources();

  async function submitFields(fields: EmployeeFields): Promise<void> {
    await updateUser({ path: { id: user.id }, body: fields });
    await Promise.all([
      invalidate('users', 'assignments', 'schedules'),
      queryClient.invalidateQueries({ queryKey: getCurrentUserQueryKey() }),
    ]);
    toast.success('Changes saved');
    onClose();
  }

  return (
    <Dialog title="Edit employee" onClose={onClose}>
      <EmployeeForm
        user={user}
        submitLabel="Save changes"
        onSubmit={submitFields}
        onCancel={onClose}
      />
    </Dialog>
  );
}
