'use client';

import { getIssueOptions } from '@beatline/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { IssueStatusBadge } from '@/components/issues/issue-badges';
import { IssueDetail } from '@/components/issues/issue-detail';
import { StatusActions } from '@/components/issues/status-actions';
import { Page } from '@/components/layout/page';
import { IncidentPdfButton } from '@/components/reports/incident-pdf-button';
import { RecordPlaceholder } from '@/components/ui/record-placeholder';
import { useMediaQuery } from '@/lib/hooks/use-media-query';
import { useUrlParam } from '@/lib/hooks/use-url-params';

const PARENT = { label: 'Issues', href: '/issues/' };

export default function IssueDetailPage(): ReactNode {
  const id = useUrlParam('id') ?? '';
  const issueQuery = useQuery({ ...getIssueOptions({ path: { id } }), enabled: Boolean(id) });
  const issue = issueQuery.data;
  // The actions leave no room for the title in a narrow header. The first card repeats it.
  const isNarrow = useMediaQuery('(width < 64rem)');

  if (!issue) {
    return (
      <Page title="Issue" parent={PARENT}>
        <RecordPlaceholder
          recordLabel="Issue"
          list={PARENT}
          hasId={Boolean(id)}
          error={issueQuery.error}
          onRetry={() => void issueQuery.refetch()}
        />
      </Page>
    );
  }
  return (
    <Page
      title={isNarrow ? 'Issue' : issue.title}
      parent={PARENT}
      badge={<IssueStatusBadge status={issue.status} />}
      actions={
        <>
          <IncidentPdfButton incidentId={issue.id} />
          <StatusActions issue={issue} />
        </>
      }
    >
      <IssueDetail key={issue.id} issue={issue} />
    </Page>
  );
}
