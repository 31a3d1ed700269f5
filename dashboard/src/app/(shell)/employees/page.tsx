'use client';

import { Plus, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { AddEmployeeDialog } from '@/components/employees/add-employee-dialog';
import { EmployeeFilters } from '@/components/employees/employee-filters';
import { EmployeeTable } from '@/components/employees/employee-table';
import { ImportDialog } from '@/components/employees/import/import-dialog';
import { RequestFilters } from '@/components/employees/requests/request-filters';
import { RequestTable } from '@/components/employees/requests/request-table';
import { Page } from '@/components/layout/page';
import { PageTabs } from '@/components/layout/page-tabs';
import { Button } from '@/components/ui/button';
import { usePendingRequestCount } from '@/lib/query/account-requests';

export default function EmployeesPage(): ReactNode {
  const [openDialog, setOpenDialog] = useState<'add' | 'import' | null>(null);
  const pendingRequestCount = usePendingRequestCount();
  const tabs = [
    {
      value: 'employees',
      label: 'Employees',
      filters: <EmployeeFilters />,
      content: <EmployeeTable />,
    },
    {
      value: 'requests',
      label: 'Requests',
      count: pendingRequestCount,
      filters: <RequestFilters />,
      content: <RequestTable />,
    },
  ];
  const actions = (
    <>
      <Button variant="secondary" onClick={() => setOpenDialog('import')}>
        <Upload />
        Import
      </Button>
      <Button onClick={() => setOpenDialog('add')}>
        <Plus />
        Add employee
      </Button>
    </>
  );
  return (
    <Page title="Employees" actions={actions}>
      <PageTabs tabs={tabs} />
      {openDialog === 'add' && <AddEmployeeDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'import' && <ImportDialog onClose={() => setOpenDialog(null)} />}
    </Page>
  );
}
