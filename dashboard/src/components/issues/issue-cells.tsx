import type { IncidentResponse } from '@beatline/api-client';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { formatCount, formatDateTime } from '@/lib/format';
import { CATEGORY_LABELS } from '@/lib/incidents';
import { getIssuePath } from '@/lib/paths';
import { useTimeZone } from '@/lib/session';

import { IssueIcon } from './issue-badges';

export function IssueTitleCell({ issue }: { issue: IncidentResponse }): ReactNode {
  const details = [
    issue.isSos ? 'Emergency' : CATEGORY_LABELS[issue.category],
    issue.siteName,
    issue.photoUrls.length > 0 && formatCount(issue.photoUrls.length, 'photo'),
  ];
  return (
    <div className="flex items-center gap-3">
      <IssueIcon issue={issue} className="max-lg:hidden" />
      <div className="min-w-0">
        <Link
          href={getIssuePath(issue.id)}
          title={issue.title}
          className="line-clamp-2 font-medium wrap-anywhere hover:underline"
        >
          {issue.title}
        </Link>
        <p className="truncate text-xs text-muted not-last:mb-1">
          {details.filter(Boolean).join(' · ')}
        </p>
        <FlagBadges flags={issue.flags} />
      </div>
    </div>
  );
}

export function IssueReporterCell({ issue }: { issue: IncidentResponse }): ReactNode {
  const timeZone = useTimeZone();
  return (
    <div className="w-36">
      <p className="whitespace-nowrap">{formatDateTime(issue.createdAt, timeZone)}</p>
      <p className="truncate text-xs text-muted">{issue.reporterName}</p>
    </div>
  );
}
