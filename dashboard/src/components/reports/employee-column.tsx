import Link from 'next/link';

import { Avatar } from '@/components/ui/avatar';
import type { Column } from '@/components/ui/data-table';

interface EmployeeRow {
  userId: string;
  name: string;
  employeeId: string;
}

export function buildEmployeeColumn(getPath: (userId: string) => string): Column<EmployeeRow> {
  return {
    header: 'Employee',
    className: 'max-lg:max-w-40',
    getSortValue: row => row.name,
    renderCell: ({ userId, name, employeeId }) => (
      <span className="flex items-center gap-3">
        <Avatar name={name} className="max-xl:hidden" />
        <span className="flex min-w-0 gap-x-3 max-xl:flex-col xl:items-baseline">
          <Link
            href={getPath(userId)}
            prefetch={false}
            title={name}
            className="truncate font-medium hover:underline"
          >
            {name}
          </Link>
          <span className="max-w-24 shrink-0 truncate text-xs text-muted">{employeeId}</span>
        </span>
      </span>
    ),
  };
}
