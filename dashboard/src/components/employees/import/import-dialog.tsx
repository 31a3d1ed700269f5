import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { useUnloadWarning } from '@/lib/hooks/use-unload-warning';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { FileStep } from './file-step';
import { PasswordDownloadDialog } from './password-download-dialog';
import { PreviewStep } from './preview-step';
import { CreationProgress, ValidationProgress } from './progress-step';
import { useImportRequest } from './use-import-request';

export function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const invalidate = useInvalidateResources();
  const preview = useImportRequest({ isDryRun: true });
  const creation = useImportRequest({ isDryRun: false });
  useUnloadWarning(creation.isPending);

  if (creation.data?.errors.length === 0) {
    return <PasswordDownloadDialog rows={creation.data.rows} onClose={onClose} />;
  }

  function renderStep(): ReactNode {
    const result = creation.data ?? preview.data;
    if (preview.isPending) {
      return <ValidationProgress />;
    }
    if (!result) {
      return <FileStep error={preview.error} onSelect={preview.mutate} />;
    }
    if (creation.isPending) {
      return <CreationProgress rowCount={result.rows.length} />;
    }
    return (
      <PreviewStep
        result={result}
        error={creation.error}
        onBack={() => {
          preview.reset();
          creation.reset();
        }}
        onConfirm={() =>
          creation.mutate(result.file, {
            onSettled: () => void invalidate('users', 'assignments'),
          })
        }
      />
    );
  }

  return (
    <Dialog
      size={preview.data && !creation.isPending ? 'lg' : 'md'}
      title="Import employees"
      description={preview.data ? 'Step 2 of 3: check and import' : 'Step 1 of 3: choose a file'}
      // Closing during the request would discard the temporary passwords in its response.
      onClose={() => !creation.isPending && onClose()}
    >
      {renderStep()}
    </Dialog>
  );
}
