import type { ImportRow, ImportRowError } from '@beatline/api-client';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ClientDataTable } from '@/components/ui/client-data-table';
import type { Column } from '@/components/ui/data-table';
import { DialogFooter } from '@/components/ui/dialog';
import { FormError } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { UserLabel } from '@/components/ui/user-label';
import { formatCount, NO_VALUE } from '@/lib/format';

import { ROLE_LABELS } from '../employee-options';
import { type FileImportResult, getImportErrorMessage } from './use-import-request';

const PAGE_SIZE = 6;

const ROW_COLUMNS: Column<ImportRow>[] = [
  {
    header: 'Employee',
    renderCell: row => <UserLabel name={row.name} detail={row.employeeId} />,
    className: 'max-w-52',
  },
  { header: 'Job title', renderCell: row => row.jobTitle, className: 'max-w-36 truncate' },
  { header: 'Department', renderCell: row => row.department, className: 'max-w-32 truncate' },
  { header: 'Role', renderCell: row => ROLE_LABELS[row.role] },
  {
    header: 'Work phone',
    renderCell: row => row.phoneWork ?? NO_VALUE,
    className: 'max-w-40 truncate',
  },
];

const ERROR_COLUMNS: Column<ImportRowError>[] = [
  { header: 'Row', renderCell: error => error.rowNumber, className: 'w-20 font-medium' },
  { header: 'Problem', renderCell: error => error.message, className: 'wrap-anywhere' },
];

function ErrorList({ result }: { result: FileImportResult }): ReactNode {
  return (
    <>
      <Notice tone="danger" role="alert">
        {result.file.name} has a problem in {formatCount(result.errors.length, 'row')}, so nobody
        was added. Correct the file, then choose it again.
      </Notice>
      <ClientDataTable
        label="Problems"
        columns={ERROR_COLUMNS}
        rows={result.errors}
        getRowKey={error => String(error.rowNumber)}
        pageSize={PAGE_SIZE}
        emptyState={null}
      />
    </>
  );
}

function RowList({ result }: { result: FileImportResult }): ReactNode {
  const adminCount = result.rows.filter(row => row.role === 'admin').length;
  return (
    <>
      <Notice tone="success" icon={CircleCheck} role="status">
        {result.file.name} is ready: {formatCount(result.rows.length, 'employee')}
        {adminCount > 0 && `, including ${formatCount(adminCount, 'admin')} with full access`}.
      </Notice>
      <ClientDataTable
        label="Employees to import"
        columns={ROW_COLUMNS}
        rows={result.rows}
        getRowKey={row => String(row.rowNumber)}
        pageSize={PAGE_SIZE}
        emptyState={null}
      />
    </>
  );
}

interface PreviewStepProps {
  result: FileImportResult;
  error: Error | null;
  onBack: () => void;
  onConfirm: () => void;
}

export function PreviewStep({ result, error, onBack, onConfirm }: PreviewStepProps): ReactNode {
  const isValid = result.errors.length === 0;
  return (
    <div className="grid gap-4">
      {isValid ? <RowList result={result} /> : <ErrorList result={result} />}
      {error && <FormError message={getImportErrorMessage(error)} />}
      <DialogFooter>
        <Button variant={isValid ? 'secondary' : 'primary'} onClick={onBack}>
          Choose another file
        </Button>
        {isValid && (
          <Button onClick={onConfirm}>Import {formatCount(result.rows.length, 'employee')}</Button>
        )}
      </DialogFooter>
    </div>
  );
}
