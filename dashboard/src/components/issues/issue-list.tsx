import type { IncidentStatus } from '@beatline/api-client';
import { getIssueCountsOptions, listIssuesOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { ClipboardCheck, SearchX } from 'lucide-react';
import type { ReactNode } from 'react';

import { ClearFiltersButton } from '@/components/filters/clear-filters-button';
import { SearchFilter } from '@/components/filters/search-filter';
import { EmptyState } from '@/components/ui/empty-state';
import { Tabs, TabsContent, TabsList, TabsTrigger } from '@/components/ui/tabs';
import { formatNumber } from '@/lib/format';
import { setUrlParams, useUrlParam } from '@/lib/hooks/use-url-params';
import { INCIDENT_STATUSES, UNRESOLVED_STATUSES } from '@/lib/incidents';
import { usePagedQuery } from '@/lib/query/use-paged-query';

import { IssueFilters, useIssueFilters } from './issue-filters';
import { IssueTable } from './issue-table';

interface StatusTab {
  /** The value of the URL parameter `status`. */
  value: string;
  label: string;
  statuses: IncidentStatus[];
  emptyTitle: string;
}

const DEFAULT_TAB: StatusTab = {
  value: 'unresolved',
  label: 'Unresolved',
  statuses: UNRESOLVED_STATUSES,
  emptyTitle: 'No unresolved issues',
};

const STATUS_TABS: StatusTab[] = [
  DEFAULT_TAB,
  { value: 'open', label: 'Open', statuses: ['open'], emptyTitle: 'No issues to assign' },
  {
    value: 'assigned',
    label: 'Assigned',
    statuses: ['assigned'],
    emptyTitle: 'No assigned issues',
  },
  {
    value: 'resolved',
    label: 'Resolved',
    statuses: ['resolved'],
    emptyTitle: 'No issues to close',
  },
  { value: 'closed', label: 'Closed', statuses: ['closed'], emptyTitle: 'No closed issues' },
  {
    value: 'all',
    label: 'All',
    statuses: INCIDENT_STATUSES,
    emptyTitle: 'No issues yet',
  },
];

function StatusTabList({ hasCounts }: { hasCounts: boolean }): ReactNode {
  const counts = useQuery(getIssueCountsOptions()).data;
  return (
    <TabsList aria-label="Status" className="max-w-full overflow-x-auto">
      {STATUS_TABS.map(({ value, label, statuses }) => (
        <TabsTrigger key={value} value={value}>
          {label}
          {hasCounts && counts && (
            <span className="text-xs text-muted">
              {formatNumber(statuses.reduce((sum, status) => sum + counts[status], 0))}
            </span>
          )}
        </TabsTrigger>
      ))}
    </TabsList>
  );
}

export function IssueList({ emptyAction }: { emptyAction: ReactNode }): ReactNode {
  const tabValue = useUrlParam('status');
  const tab = STATUS_TABS.find(({ value }) => value === tabValue) ?? DEFAULT_TAB;
  const filters = useIssueFilters();
  const isFiltered = Object.values(filters).some(Boolean);
  const page = usePagedQuery(pageQuery =>
    listIssuesOptions({ query: { ...filters, ...pageQuery, status: tab.statuses } }),
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="No issues match"
      description="Try another status, or fewer filters."
      action={<ClearFiltersButton params={Object.keys(filters)} />}
    />
  ) : (
    <EmptyState
      icon={ClipboardCheck}
      title={tab.emptyTitle}
      description="Incidents that guards report appear here, with the issues that you raise."
      action={emptyAction}
    />
  );

  return (
    <Tabs
      value={tab.value}
      onValueChange={status => setUrlParams({ status })}
      className="space-y-3"
    >
      <div className="flex flex-wrap items-center justify-between gap-2">
        {/* The counts cover the whole company, so they would contradict a filtered list. */}
        <StatusTabList hasCounts={!isFiltered} />
        <SearchFilter label="Search issues" className="max-xl:grow" />
      </div>
      <IssueFilters filters={filters} />
      <TabsContent value={tab.value}>
        <IssueTable {...page} emptyState={emptyState} />
      </TabsContent>
    </Tabs>
  );
}
