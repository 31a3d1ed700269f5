import type { Role, UserStatus } from '@beatline/api-client';

import type { SelectOption } from '@/components/ui/select';

export const ROLE_LABELS: Record<Role, string> = { staff: 'Staff', admin: 'Admin' };

export const ROLE_OPTIONS: SelectOption<Role>[] = [
  { value: 'staff', label: ROLE_LABELS.staff },
  { value: 'admin', label: ROLE_LABELS.admin },
];

export const USER_STATUS_OPTIONS: SelectOption<UserStatus>[] = [
  { value: 'active', label: 'Active' },
  { value: 'inactive', label: 'Inactive' },
];
