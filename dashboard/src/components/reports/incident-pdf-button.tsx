import { downloadIncidentPdf } from '@beatline/api-client';
import { FileText } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { DOWNLOAD_OPTIONS } from '@/lib/download';

import { useExport } from './use-export';

export function IncidentPdfButton({ incidentId }: { incidentId: string }): ReactNode {
  const pdfExport = useExport('PDF', () =>
    downloadIncidentPdf({ path: { id: incidentId }, ...DOWNLOAD_OPTIONS }),
  );
  return (
    <Button variant="secondary" isLoading={pdfExport.isPending} onClick={() => pdfExport.mutate()}>
      <FileText className="max-lg:hidden" />
      PDF
    </Button>
  );
}
