import type { ReactNode } from 'react';

import { DeactivateDialog } from './deactivate-dialog';
import { DeleteDataDialog } from './delete-data-dialog';
import type { EmployeeDialogProps } from './dialog-props';
import { EditEmployeeDialog } from './edit-employee-dialog';
import { ReactivateDialog } from './reactivate-dialog';
import { ResetPasswordDialog } from './reset-password-dialog';

const DIALOGS_BY_ACTION = {
  edit: EditEmployeeDialog,
  resetPassword: ResetPasswordDialog,
  deactivate: DeactivateDialog,
  reactivate: ReactivateDialog,
  deleteData: DeleteDataDialog,
};

export type EmployeeAction = keyof typeof DIALOGS_BY_ACTION;

export function EmployeeActionDialog({
  action,
  ...props
}: EmployeeDialogProps & { action: EmployeeAction }): ReactNode {
  const ActionDialog = DIALOGS_BY_ACTION[action];
  return <ActionDialog {...props} />;
}
