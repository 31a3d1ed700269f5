import { deactivateUser } from '@beatline/api-client';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import type { AccountConfirmationProps, EmployeeDialogProps } from './dialog-props';

export function DeactivationConfirmation({
  userName,
  onConfirm,
  onClose,
}: AccountConfirmationProps): ReactNode {
  const invalidate = useInvalidateResources();

  async function confirmDeactivation(): Promise<void> {
    await onConfirm();
    await invalidate('users', 'assignments', 'schedules', 'account-requests');
    toast.success(`${userName} is deactivated`);
  }

  return (
    <ConfirmDialog
      title={`Deactivate ${userName}?`}
      description="They will be signed out and unable to sign in. Their open shift and recurring schedules will end, and their upcoming rounds will be cancelled. Their records are kept."
      confirmLabel="Deactivate"
      onConfirm={confirmDeactivation}
      onClose={onClose}
    />
  );
}

export function DeactivateDialog({ user, onClose }: EmployeeDialogProps): ReactNode {
  return (
    <DeactivationConfirmation
      userName={user.name}
      onConfirm={() => deactivateUser({ path: { id: user.id } })}
      onClose={onClose}
    />
  );
}
