import { getSiteActivityReport } from '@beatline/api-client';
import { FileText, MapPin } from 'lucide-react';
import Link from 'next/link';
import { type ReactNode, useState } from 'react';

import { DateRangeFilter } from '@/components/filters/date-range-filter';
import { Button } from '@/components/ui/button';
import { Dialog, DialogFooter } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { FormField } from '@/components/ui/form-field';
import { ListPlaceholder } from '@/components/ui/list-placeholder';
import { Select } from '@/components/ui/select';
import { DOWNLOAD_OPTIONS } from '@/lib/download';
import { useDownload } from '@/lib/hooks/use-download';
import { useSites, useZones } from '@/lib/query/configuration';
import { buildRecordOptions } from '@/lib/record-options';

import { useReportFilters } from './use-report-params';

function SiteActivityForm({ onClose }: { onClose: () => void }): ReactNode {
  const sites = useSites();
  const { from, to, siteId: filteredSiteId } = useReportFilters();
  const [siteId, setSiteId] = useState(
    (sites.find(site => site.id === filteredSiteId) ?? sites[0]).id,
  );
  const pdfDownload = useDownload('PDF', () =>
    getSiteActivityReport({ query: { from, to, siteId, format: 'pdf' }, ...DOWNLOAD_OPTIONS }),
  );
  const options = buildRecordOptions(sites);

  return (
    <div className="space-y-4">
      <FormField label="Site">
        {props => <Select {...props} options={options} value={siteId} onChange={setSiteId} />}
      </FormField>
      <div className="space-y-1.5">
        <p className="font-medium">Dates</p>
        <DateRangeFilter
          range={{ from, to }}
          className="w-full justify-start border-border-strong/60 px-3 font-normal"
        />
      </div>
      <DialogFooter>
        <Button variant="secondary" onClick={onClose}>
          Cancel
        </Button>
        <Button
          isLoading={pdfDownload.isPending}
          onClick={() => pdfDownload.mutate(undefined, { onSuccess: onClose })}
        >
          <FileText />
          Download PDF
        </Button>
      </DialogFooter>
    </div>
  );
}

function SitePlaceholder(): ReactNode {
  const { data, error, refetch } = useZones();
  if (!data) {
    return <ListPlaceholder error={error} onRetry={refetch} isCompact />;
  }
  return (
    <EmptyState
      icon={MapPin}
      title="No sites yet"
      description="This report covers one site. Draw your first one to start."
      className="py-4"
      action={
        <Button asChild>
          <Link href="/zones/">Go to Zones</Link>
        </Button>
      }
    />
  );
}

export function SiteActivityDialog({ onClose }: { onClose: () => void }): ReactNode {
  const hasSites = useSites().length > 0;
  return (
    <Dialog
      title="Site activity report"
      description="Proof of service for your client: rounds due, done and missed, each checkpoint's time, who was on duty, and the incidents."
      size="sm"
      onClose={onClose}
    >
      {hasSites ? <SiteActivityForm onClose={onClose} /> : <SitePlaceholder />}
    </Dialog>
  );
}
