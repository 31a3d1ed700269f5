import {
  createUser,
  resetPassword,
  updateUser,
  type UserWithPasswordResponse,
} from '@beatline/api-client';
import { type ReactNode, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { Dialog } from '@/components/ui/dialog';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { type EmployeeFields, EmployeeForm } from './employee-form';
import { TemporaryPasswordDialog } from './temporary-password-dialog';

async function createEmployee(
  id: string,
  fields: EmployeeFields,
): Promise<UserWithPasswordResponse> {
  const { data: user } = await createUser({ body: { id, ...fields } });
  if (user.temporaryPassword) {
    return user;
  }
  // A replay after a lost response stores no edits and returns no password.
  await updateUser({ path: { id }, body: fields });
  return (await resetPassword({ path: { id } })).data;
}

export function AddEmployeeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const invalidate = useInvalidateResources();
  const [userId] = useState(() => generateUuid());
  const [createdUser, setCreatedUser] = useState<UserWithPasswordResponse>();

  async function submitFields(fields: EmployeeFields): Promise<void> {
    setCreatedUser(await createEmployee(userId, fields));
    await invalidate('users', 'assignments');
  }

  if (createdUser) {
    return <TemporaryPasswordDialog title="Employee added" user={createdUser} onClose={onClose} />;
  }
  return (
    <Dialog
      title="Add employee"
      description="Next, you get a temporary password to give them."
      onClose={onClose}
    >
      <EmployeeForm submitLabel="Add employee" onSubmit={submitFields} onCancel={onClose} />
    </Dialog>
  );
}
