'use client';

import { Plus, Upload } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { AddEmployeeDialog } from '@/components/employees/add-employee-dialog';
import { EmployeeFilters } from '@/components/employees/employee-filters';
import { EmployeeTable } from '@/components/employees/employee-table';
import { ImportDialog } from '@/components/employees/import/import-dialog';
import { Page } from '@/components/layout/page';
import { Button } from '@/components/ui/button';

export default function EmployeesPage(): ReactNode {
  const [openDialog, setOpenDialog] = useState<'add' | 'import' | null>(null);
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
      <EmployeeFilters />
      <EmployeeTable />
      {openDialog === 'add' && <AddEmployeeDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'import' && <ImportDialog onClose={() => setOpenDialog(null)} />}
    </Page>
  );
}
