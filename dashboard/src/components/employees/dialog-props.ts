import type { UserResponse } from '@beatline/api-client';

export interface EmployeeDialogProps {
  user: UserResponse;
  onClose: () => void;
}

export interface AccountConfirmationProps {
  userName: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}
