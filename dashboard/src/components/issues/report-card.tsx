import type { IncidentResponse } from '@beatline/api-client';
import { CircleCheck, Siren } from 'lucide-react';
import type { ReactNode } from 'react';

import { FlagNotices } from '@/components/flags/flag-notices';
import { Card } from '@/components/ui/card';
import { ImageLightbox } from '@/components/ui/image-lightbox';
import { Notice } from '@/components/ui/notice';
import { formatDateTime } from '@/lib/format';
import { useTimeZone } from '@/lib/session';

import { IssueIcon } from './issue-badges';

function SosNotice({ acknowledgedAt }: { acknowledgedAt: string | null }): ReactNode {
  const timeZone = useTimeZone();
  return acknowledgedAt ? (
    <Notice tone="success" icon={CircleCheck}>
      An admin acknowledged this SOS on {formatDateTime(acknowledgedAt, timeZone)}.
    </Notice>
  ) : (
    <Notice tone="danger" icon={Siren}>
      No acknowledgement is on record for this SOS.
    </Notice>
  );
}

/** The issue's title, description, photos and evidence flags. */
export function ReportCard({ issue }: { issue: IncidentResponse }): ReactNode {
  const timeZone = useTimeZone();
  const verb = issue.isRaisedByAdmin ? 'Raised' : 'Reported';
  return (
    <Card className="space-y-4">
      <div className="flex gap-3">
        <IssueIcon issue={issue} className="size-10" />
        <div className="min-w-0 wrap-anywhere">
          <h2 className="text-base font-semibold">{issue.title}</h2>
          <p className="text-xs text-muted">
            {verb} by <bdi>{issue.reporterName}</bdi> · {formatDateTime(issue.createdAt, timeZone)}
          </p>
        </div>
      </div>
      {issue.isSos && <SosNotice acknowledgedAt={issue.sosAcknowledgedAt} />}
      {issue.description && (
        <p dir="auto" className="wrap-anywhere whitespace-pre-wrap">
          {issue.description}
        </p>
      )}
      {issue.photoUrls.length > 0 && (
        <div className="grid grid-cols-3 gap-2">
          {issue.photoUrls.map((url, index) => (
            <ImageLightbox
              key={url}
              url={url}
              label={`Photo ${index + 1} of ${issue.photoUrls.length}`}
              caption={issue.title}
              loading="eager"
              className="aspect-4/3 size-auto rounded-control"
            />
          ))}
        </div>
      )}
      <FlagNotices flags={issue.flags} />
    </Card>
  );
}
