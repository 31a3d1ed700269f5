import { getIncidentOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSession } from '../hooks/useServices';
import { useOutboxItems, useSnapshot, useUser } from '../hooks/useStores';
import type { RequestState } from '../services/api/RequestState';
import {
  compareMostSevereFirst,
  deriveIssue,
  listLocalActivity,
  type Issue,
} from '../services/records/issues';
import { useIncidentRecords } from './records';

export interface IssueDetail extends RequestState {
  /** Lacks its activity while loading and after an error. */
  issue: Issue | null;
}

/** Includes the issues that were resolved or closed in the last 7 days. */
export function useAssignedIssues(): Issue[] {
  const incidents = useSnapshot()?.assignedIssues;
  const items = useOutboxItems();
  const user = useUser();
  return useMemo(
    () =>
      (incidents ?? [])
        .map(incident => deriveIssue(incident, items, user))
        .sort(compareMostSevereFirst),
    [incidents, items, user],
  );
}

/** Reads an assigned issue from the snapshot, and the user's own report from the server or outbox. */
export function useIssueDetail(issueId: string): IssueDetail {
  const { client } = useSession();
  const items = useOutboxItems();
  const user = useUser();
  const assignedIssue = useAssignedIssues().find(({ id }) => id === issueId);
  const report = useIncidentRecords().records.find(({ id }) => id === issueId);
  const isUnsent = report !== undefined && report.deliveryStatus !== 'acknowledged';
  const isQueryEnabled = !assignedIssue && !isUnsent;
  const { data, isLoading, error, refetch } = useQuery({
    ...getIncidentOptions({ client, path: { id: issueId } }),
    enabled: isQueryEnabled,
    staleTime: 0,
  });

  const downloadedIssue = data && deriveIssue(data, items, user);
  const listedIssue = report && {
    ...report,
    activity: listLocalActivity(issueId, items, user.name),
  };
  return {
    issue: assignedIssue ?? downloadedIssue ?? listedIssue ?? null,
    isLoading,
    error: isQueryEnabled && !data ? error : null,
    retryRequest: () => void refetch(),
  };
}
