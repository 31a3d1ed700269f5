import { resetPassword, type UserWithPasswordResponse } from '@beatline/api-client';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import type { EmployeeDialogProps } from './dialog-props';
import { TemporaryPasswordDialog } from './temporary-password-dialog';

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
      description="They will be signed out everywhere, and you will get a temporary password to give them. Anything waiting to sync stays on their phone until they sign in again."
      confirmLabel="Reset password"
      variant="primary"
      closesOnSuccess={false}
      onConfirm={confirmReset}
      onClose={onClose}
    />
  );
}
