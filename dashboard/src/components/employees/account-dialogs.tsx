import {
  deactivateUser,
  reactivateUser,
  resetPassword,
  type UserResponse,
  type UserWithPasswordResponse,
} from '@beatline/api-client';
import { type ReactNode, useState } from 'react';
import { toast } from 'sonner';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { TemporaryPasswordDialog } from './temporary-password-dialog';

export interface EmployeeDialogProps {
  user: UserResponse;
  onClose: () => void;
}

export interface AccountConfirmationProps {
  userName: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ResetPasswordDialog({ user, onClose }: EmployeeDialogProps): ReactNode {
  const invalidate = useInvalidateResources();
  const [userWithPassword, setUserWithPassword] = useState<UserWithPasswordResponse>();

  async function confirmReset(): Promise<void> {
    const { data } = await resetPassword({ path: { id: user.id } });
    setUserWithPassword(data);
    await invalidate('users');
  }

  if (userWithPassword) {
    return (
      <TemporaryPasswordDialog title="Password reset" user={userWithPassword} onClose={onClose} />
    );
  }
  return (
    <ConfirmDialog
      title={`Reset the password of ${user.name}?`}
      description="They are signed out everywhere, and you get a temporary password to give them. Anything waiting to sync stays on their phone until they sign in again."
      confirmLabel="Reset password"
      variant="primary"
      closesOnSuccess={false}
      onConfirm={confirmReset}
      onClose={onClose}
    />
  );
}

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
      description="They are signed out and can't sign in. Their open shift and recurring schedules end, and their upcoming rounds are cancelled. Their records are kept."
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
      description="They can sign in again with their last password. Their old schedules don't come back, so give them new rounds on the Schedule page."
      confirmLabel="Reactivate"
      variant="primary"
      onConfirm={confirmReactivation}
      onClose={onClose}
    />
  );
}
