import type { Position } from '@beatline/api-client';
import { useMutation } from '@tanstack/react-query';
import dynamic from 'next/dynamic';
import type { ReactNode } from 'react';
import { toast } from 'sonner';

import { MapSkeleton } from '@/components/map/map-skeleton';
import { Button } from '@/components/ui/button';
import { DialogFooter } from '@/components/ui/dialog';
import { FormError } from '@/components/ui/form-field';
import { getErrorMessage } from '@/lib/errors';
import { formatCount } from '@/lib/format';
import type { ImportPreview } from '@/lib/zones/import-candidates';

import { PreviewRow } from './preview-row';
import { type ImportRow, useImportRows } from './use-import-rows';

const PreviewMap = dynamic(async () => (await import('./preview-map')).PreviewMap, {
  ssr: false,
  loading: MapSkeleton,
});

function summarizeRows(rows: ImportRow[], skippedLineCount: number): string {
  const checkpointCount = rows.filter(row => row.kind === 'checkpoint').length;
  const zoneCount = rows.length - checkpointCount;
  const importedCount = rows.filter(row => row.isImported).length;
  const errorCount = rows.filter(row => row.errorMessage).length;
  return [
    zoneCount && formatCount(zoneCount, 'zone'),
    checkpointCount && formatCount(checkpointCount, 'checkpoint'),
    skippedLineCount && `${formatCount(skippedLineCount, 'line')} left out`,
    importedCount && `${importedCount} imported`,
    errorCount && `${errorCount} can't be imported`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface PreviewStepProps {
  preview: ImportPreview;
  onBack: () => void;
  /** Receives the positions of the stored rows, also when others were rejected. */
  onImport: (positions: Position[]) => void;
  onDone: () => void;
}

export function PreviewStep({ preview, onBack, onImport, onDone }: PreviewStepProps): ReactNode {
  const { rows, updateRow, importSelectedRows } = useImportRows(preview.candidates);
  const { mutate, error, isPending } = useMutation({
    mutationFn: importSelectedRows,
    onSuccess: ({ importedRows, isComplete }) => {
      onImport(importedRows.flatMap(row => row.positions));
      if (isComplete) {
        toast.success('Import finished');
        onDone();
      }
    },
  });
  const selectedRows = rows.filter(row => row.isSelected);
  const canImport = selectedRows.length > 0 && selectedRows.every(row => row.name.trim());

  return (
    <div className="grid gap-4">
      <div className="grid h-100 grid-cols-[2fr_3fr] overflow-hidden rounded-card border lg:grid-cols-2">
        <PreviewMap rows={rows.filter(row => row.isSelected || row.isImported)} />
        <ul aria-label="Found in the file" className="relative overflow-y-auto border-l">
          {rows.map(row => (
            <PreviewRow
              key={row.id}
              row={row}
              isLocked={isPending}
              onChange={changes => updateRow(row.id, changes)}
            />
          ))}
        </ul>
      </div>
      <FormError message={error ? getErrorMessage(error) : undefined} />
      <DialogFooter className="items-center">
        <p role="status" className="mr-auto text-muted">
          {summarizeRows(rows, preview.skippedLineCount)}
        </p>
        <Button variant="secondary" disabled={isPending} onClick={onBack}>
          Choose another file
        </Button>
        <Button disabled={!canImport} isLoading={isPending} onClick={() => mutate()}>
          Import {selectedRows.length} selected
        </Button>
      </DialogFooter>
    </div>
  );
}
