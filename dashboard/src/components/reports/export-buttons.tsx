import { getEfficiencyReport, getIncidentReport, getTimesheetReport } from '@beatline/api-client';
import type { AxiosResponse } from 'axios';
import { ClipboardCheck, Download, FileText } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { DOWNLOAD_OPTIONS } from '@/lib/download';
import { useDownload } from '@/lib/hooks/use-download';
import { useInvalidateResources } from '@/lib/query/invalidation';

import { SiteActivityDialog } from './site-activity-dialog';
import { useReportFilters, useReportName, useTimesheetFilters } from './use-report-params';

export function ExportButtons(): ReactNode {
  const reportName = useReportName();
  const filters = useReportFilters();
  const timesheetFilters = useTimesheetFilters();
  const invalidate = useInvalidateResources();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function requestFile(format: 'csv' | 'pdf'): Promise<AxiosResponse<unknown>> {
    // The file includes uploads that arrived after the screen loaded, so the screen must too.
    void invalidate('reports');
    switch (reportName) {
      case 'efficiency':
        return getEfficiencyReport({ query: { ...filters, format }, ...DOWNLOAD_OPTIONS });
      case 'incidents':
        return getIncidentReport({ query: { ...filters, format }, ...DOWNLOAD_OPTIONS });
      case 'timesheets':
        return getTimesheetReport({ query: { ...timesheetFilters, format }, ...DOWNLOAD_OPTIONS });
    }
  }

  const csvDownload = useDownload('CSV', () => requestFile('csv'));
  const pdfDownload = useDownload('PDF', () => requestFile('pdf'));
  return (
    <>
      <Button variant="secondary" onClick={() => setIsDialogOpen(true)}>
        <ClipboardCheck />
        Site activity
      </Button>
      <Button
        variant="secondary"
        isLoading={csvDownload.isPending}
        onClick={() => csvDownload.mutate()}
      >
        <Download />
        CSV
      </Button>
      <Button
        variant="secondary"
        isLoading={pdfDownload.isPending}
        onClick={() => pdfDownload.mutate()}
      >
        <FileText />
        PDF
      </Button>
      {isDialogOpen && <SiteActivityDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
