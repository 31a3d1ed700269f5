import type { Position } from '@beatline/api-client';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/dialog';
import { FileDropzone } from '@/components/ui/file-dropzone';
import { FormError } from '@/components/ui/form-field';
import { readZoneFile } from '@/lib/zones/zone-file';

import { PreviewStep } from './preview-step';

interface ZoneImportDialogProps {
  onImport: (positions: Position[]) => void;
  onClose: () => void;
}

export function ZoneImportDialog({ onImport, onClose }: ZoneImportDialogProps): ReactNode {
  const { data: preview, error, mutate, reset } = useMutation({ mutationFn: readZoneFile });

  return (
    <Dialog
      title="Import zones and checkpoints"
      description="Areas become zones and points become checkpoints. You check them before anything is saved."
      size={preview ? 'xl' : 'md'}
      onClose={onClose}
    >
      {preview ? (
        <PreviewStep preview={preview} onBack={reset} onImport={onImport} onDone={onClose} />
      ) : (
        <div className="grid gap-4">
          <FileDropzone
            label="Zone file"
            hint="KML, KMZ or GeoJSON, up to 5 MB"
            accept=".kml,.kmz,.geojson,.json"
            onSelect={mutate}
          />
          <FormError message={error?.message} />
        </div>
      )}
    </Dialog>
  );
}
