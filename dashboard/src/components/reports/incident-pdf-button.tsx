import { downloadIncidentPdf } from '@beatline/api-client';
import { FileText } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { DOWNLOAD_OPTIONS } from '@/lib/download';
import { useDownload } from '@/lib/hooks/use-download';

export function IncidentPdfButton({ incidentId }: { incidentId: string }): ReactNode {
  const pdfDownload = useDownload('PDF', () =>
    downloadIncidentPdf({ path: { id: incidentId }, ...DOWNLOAD_OPTIONS }),
  );
  return (
    <Button
      variant="secondary"
      isLoading={pdfDownload.isPending}
      onClick={() => pdfDownload.mutate()}
    >
      <FileText className="max-lg:hidden" />
      PDF
    </Button>
  );
}
