import { downloadImportTemplate } from '@beatline/api-client';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { FileDropzone } from '@/components/ui/file-dropzone';
import { FormError } from '@/components/ui/form-field';
import { DOWNLOAD_OPTIONS } from '@/lib/download';
import { useDownload } from '@/lib/hooks/use-download';

import { getImportErrorMessage } from './use-import-request';

interface FileStepProps {
  error: Error | null;
  onSelect: (file: File) => void;
}

export function FileStep({ error, onSelect }: FileStepProps): ReactNode {
  const templateDownload = useDownload('Excel file', () =>
    downloadImportTemplate(DOWNLOAD_OPTIONS),
  );
  return (
    <div className="grid gap-4">
      {error && <FormError message={getImportErrorMessage(error)} />}
      <FileDropzone
        label="Employee file"
        hint="Excel (.xlsx) or CSV, up to 5,000 rows and 5 MB"
        accept=".xlsx,.csv,.tsv,.txt"
        onSelect={onSelect}
      />
      <div className="flex items-center gap-4 rounded-card border bg-background p-4">
        <div className="flex-1">
          <p className="font-medium">Column headings, in any order</p>
          <p className="mt-0.5 text-xs text-muted">Employee ID, Name, Job title, Department</p>
          <p className="text-xs text-muted">Optional: Role (Staff or Admin), Work phone</p>
        </div>
        <Button
          variant="secondary"
          isLoading={templateDownload.isPending}
          onClick={() => templateDownload.mutate()}
        >
          <Download />
          Template
        </Button>
      </div>
    </div>
  );
}
