import type { ImportRow } from '@beatline/api-client';
import { CircleCheck, Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Dialog, DialogFooter } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { saveFile } from '@/lib/download';
import { formatCount } from '@/lib/format';
import { useUnloadWarning } from '@/lib/hooks/use-unload-warning';
import { useCompany } from '@/lib/session';

import { buildPasswordCsv } from './password-csv';

interface PasswordDownloadDialogProps {
  rows: ImportRow[];
  onClose: () => void;
}

export function PasswordDownloadDialog({ rows, onClose }: PasswordDownloadDialogProps): ReactNode {
  const companyCode = useCompany().code;
  const [isDownloaded, setIsDownloaded] = useState(false);
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const requestClose = isDownloaded ? onClose : (): void => setIsConfirmingClose(true);
  useUnloadWarning(!isDownloaded);

  function downloadPasswords(): void {
    const content = new Blob([buildPasswordCsv(companyCode, rows)], { type: 'text/csv' });
    saveFile(content, 'temporary-passwords.csv');
    setIsDownloaded(true);
  }

  if (isConfirmingClose) {
    return (
      <ConfirmDialog
        title="Close without the passwords?"
        description="They can't be shown again. You would have to reset each new employee's password."
        confirmLabel="Close anyway"
        cancelLabel="Go back"
        onConfirm={async () => onClose()}
        onClose={() => setIsConfirmingClose(false)}
      />
    );
  }
  return (
    <Dialog
      title="Import employees"
      description="Step 3 of 3: hand out passwords"
      onClose={requestClose}
    >
      <EmptyState
        role="status"
        icon={CircleCheck}
        tone="success"
        title={`${formatCount(rows.length, 'employee')} added`}
        description="Download their temporary passwords now: they can't be shown again. Delete the file once you have handed them out."
        className="pt-4 pb-8"
      />
      <DialogFooter>
        <Button variant={isDownloaded ? 'secondary' : 'primary'} onClick={downloadPasswords}>
          <Download />
          Download passwords
        </Button>
        <Button variant={isDownloaded ? 'primary' : 'secondary'} onClick={requestClose}>
          Done
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
