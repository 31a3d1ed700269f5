import type { AuditEntryResponse } from '@beatline/api-client';
import { listAuditEntriesOptions } from '@beatline/api-client/queries';
import { SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Column, DataTable } from '@/components/ui/data-table';
import { EmptyState } from '@/components/ui/empty-state';
import { TwoLineCell } from '@/components/ui/two-line-cell';
import { UserLabel } from '@/components/ui/user-label';
import { formatLongDate, formatTime } from '@/lib/format';
import { useOptionalUrlDateRange, useUrlOption, useUrlParam } from '@/lib/hooks/use-url-params';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useTimeZone } from '@/lib/session';

import { AUDITED_RESOURCES, describeChange } from './audit-labels';

function buildColumns(timeZone: string): Column<AuditEntryResponse>[] {
  return [
    {
      header: 'Time',
      renderCell: entry => formatTime(entry.at, timeZone),
      className: 'w-20 tabular-nums',
    },
    {
      header: 'Changed by',
      renderCell: ({ actorName }) => (
        <UserLabel name={actorName ?? 'Server operator'} tone={actorName ? 'info' : 'neutral'} />
      ),
      className: 'max-xl:max-w-48',
    },
    { header: 'Change', renderCell: describeChange, className: 'whitespace-normal' },
    {
      header: 'Record',
      renderCell: ({ recordName, userName }) => (
        <TwoLineCell text={recordName ?? userName} detail={recordName && userName} />
      ),
      className: 'max-xl:max-w-44',
    },
  ];
}

export function AuditTable(): ReactNode {
  const timeZone = useTimeZone();
  const filters = {
    ...useOptionalUrlDateRange(),
    userId: useUrlParam('userId'),
    resource: useUrlOption('resource', AUDITED_RESOURCES),
  };
  const entries = usePagedQuery(page => ({
    ...listAuditEntriesOptions({ query: { ...filters, ...page } }),
    // Every change on any page adds an entry, so a cached page is never current.
    staleTime: 0,
  }));

  return (
    <DataTable
      label="Audit log"
      columns={buildColumns(timeZone)}
      getRowKey={entry => entry.id}
      getGroupLabel={entry => formatLongDate(entry.at, timeZone)}
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No change matches"
          description="Try other dates, or clear the filters."
        />
      }
      {...entries}
    />
  );
}
