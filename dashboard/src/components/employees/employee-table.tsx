import type { UserResponse } from '@beatline/api-client';
import { listUsersOptions } from '@beatline/api-client/queries';
import { SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Badge } from '@/components/ui/badge';
import { type Column, DataTable } from '@/components/ui/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { UserLabel } from '@/components/ui/user-label';
import { NO_VALUE } from '@/lib/format';
import { useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';
import { usePagedQuery } from '@/lib/query/use-paged-query';

import { type EmployeeAction, EmployeeActionDialog } from './employee-action-dialog';
import { EmployeeMenu } from './employee-menu';
import { ROLE_LABELS, ROLE_OPTIONS, USER_STATUS_OPTIONS } from './employee-options';

function StatusBadge({ user }: { user: UserResponse }): ReactNode {
  if (user.status !== 'active') {
    return <Badge>Inactive</Badge>;
  }
  return user.mustChangePassword ? (
    <Badge tone="warning">Temporary password</Badge>
  ) : (
    <Badge tone="success">Active</Badge>
  );
}

const COLUMNS: Column<UserResponse>[] = [
  {
    header: 'Employee',
    renderCell: user => (
      <UserLabel
        name={user.name}
        detail={user.employeeId}
        tone={user.status === 'active' ? 'info' : 'neutral'}
      />
    ),
    className: 'max-xl:max-w-52',
  },
  {
    header: 'Job',
    renderCell: user => <TwoLineCell text={user.jobTitle || NO_VALUE} detail={user.department} />,
    className: 'max-xl:max-w-36',
  },
  { header: 'Role', renderCell: user => ROLE_LABELS[user.role] },
  {
    header: 'Contact',
    renderCell: user => (
      <TwoLineCell
        text={user.phoneWork ?? user.email ?? NO_VALUE}
        detail={user.phoneWork && user.email}
      />
    ),
    className: 'max-w-48 max-xl:hidden',
  },
  { header: 'Status', renderCell: user => <StatusBadge user={user} /> },
];

export function EmployeeTable(): ReactNode {
  // Held here, not in the row: an action can remove its row from the filtered list.
  const [selection, setSelection] = useState<{ user: UserResponse; action: EmployeeAction }>();
  const filters = {
    search: useUrlParam('search'),
    role: useUrlOption('role', ROLE_OPTIONS),
    status: useUrlOption('status', USER_STATUS_OPTIONS),
  };
  const users = usePagedQuery(page => listUsersOptions({ query: { ...filters, ...page } }));
  const menuColumn: Column<UserResponse> = {
    header: 'Actions',
    isHeaderHidden: true,
    renderCell: user => (
      <EmployeeMenu user={user} onSelect={action => setSelection({ user, action })} />
    ),
    className: 'w-0 pl-0',
  };

  return (
    <>
      <DataTable
        label="Employees"
        columns={[...COLUMNS, menuColumn]}
        getRowKey={user => user.id}
        onRowClick={user => setSelection({ user, action: 'edit' })}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No employee matches"
            description="Try another name, employee ID, job title or department, or clear the filters."
          />
        }
        {...users}
      />
      {selection && <EmployeeActionDialog {...selection} onClose={() => setSelection(undefined)} />}
    </>
  );
}
