import type { IncidentResponse } from '@beatline/api-client';
import { getUserOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Card, CardHeader } from '@/components/ui/card';
import { formatDateTime } from '@/lib/format';
import { CATEGORY_LABELS } from '@/lib/incidents';
import { getPatrolPath } from '@/lib/paths';
import { useTimeZone } from '@/lib/session';
import { isDelayedUpload } from '@/lib/upload-delay';

import { AssigneeField } from './assignee-field';
import { SeverityBadge } from './issue-badges';
import { useIssueUpdate } from './use-issue-update';

function Property({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div className="flex min-h-10 items-center justify-between gap-4 py-1.5">
      <dt className="shrink-0 text-muted">{label}</dt>
      <dd className="text-right wrap-anywhere">{children}</dd>
    </div>
  );
}

function AssigneeControl({ issue }: { issue: IncidentResponse }): ReactNode {
  const { mutate, isPending, variables } = useIssueUpdate(issue.id);
  const assigneeId = (isPending ? variables.assigneeId : issue.assigneeId) ?? '';
  const assignee = useQuery({
    ...getUserOptions({ path: { id: assigneeId } }),
    enabled: Boolean(assigneeId),
  }).data;
  const isAssigneeInactive = !issue.resolvedAt && assignee && assignee.status !== 'active';
  return (
    <AssigneeField
      value={assigneeId}
      onChange={userId => mutate({ assigneeId: userId || null })}
      error={isAssigneeInactive ? 'This employee is no longer active. Choose another.' : undefined}
    />
  );
}

export function PropertiesCard({ issue }: { issue: IncidentResponse }): ReactNode {
  const timeZone = useTimeZone();
  return (
    <Card className="pb-2">
      <CardHeader title="Details" />
      <AssigneeControl issue={issue} />
      <dl className="mt-2 divide-y">
        <Property label="Severity">
          <SeverityBadge severity={issue.severity} />
        </Property>
        <Property label="Category">{CATEGORY_LABELS[issue.category]}</Property>
        <Property label="Site">{issue.siteName ?? 'None'}</Property>
        {issue.patrolId && (
          <Property label="Patrol">
            <Link href={getPatrolPath(issue.patrolId)} className="link">
              Replay the patrol
            </Link>
          </Property>
        )}
        {isDelayedUpload(issue.createdAt, issue.syncedAt) && (
          <Property label="Received">{formatDateTime(issue.syncedAt, timeZone)}</Property>
        )}
        {issue.resolvedAt && (
          <Property label="Resolved">{formatDateTime(issue.resolvedAt, timeZone)}</Property>
        )}
      </dl>
    </Card>
  );
}
