import { reactivateUser } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import type { EmployeeDialogProps } from './dialog-props';

export function ReactivateDialog({ user, onClose }: EmployeeDialogProps): ReactNode {
  const invalidate = useInvalidateResources();

  async function confirmReactivation(): Promise<void> {
    await reactivateUser({ path: { id: user.id } });
    await invalidate('users', 'assignments');
    toast.success(`${user.name} is active again`);
  }

  return (
    <ConfirmDialog
      title={`Reactivate ${user.name}?`}
      description="They will be able to sign in with their last password. Their old schedules don't come back, so give them new rounds on the Schedule page."
      confirmLabel="Reactivate"
      variant="primary"
      onConfirm={confirmReactivation}
      onClose={onClose}
    />
  );
}
