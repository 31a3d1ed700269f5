import type { IncidentDetailResponse, IncidentResponse } from '@beatline/api-client';
import { MapPinOff } from 'lucide-react';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card, CardHeader } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { formatCoordinates } from '@/lib/format';
import { getPosition } from '@/lib/map-geometry';
import { getLiveStaffPath } from '@/lib/paths';

import { ActivityCard } from './activity-card';
import { LazyIssueMap } from './lazy-issue-map';
import { PropertiesCard } from './properties-card';
import { ReportCard } from './report-card';

function LocationCard({ issue }: { issue: IncidentResponse }): ReactNode {
  const position = getPosition(issue);
  return (
    <Card>
      <CardHeader title="Location" description={position && formatCoordinates(position)} />
      {position ? (
        <div className="h-80 overflow-hidden rounded-control border">
          <LazyIssueMap position={position} />
        </div>
      ) : (
        <EmptyState
          icon={MapPinOff}
          tone="neutral"
          title="The phone had no position"
          description="If the guard is on duty, the live map shows where they were last seen."
          className="py-6"
          action={
            <Button asChild variant="secondary">
              <Link href={getLiveStaffPath(issue.reporterId)}>Open the live map</Link>
            </Button>
          }
        />
      )}
    </Card>
  );
}

export function IssueDetail({ issue }: { issue: IncidentDetailResponse }): ReactNode {
  return (
    <div className="grid items-start gap-4 lg:grid-cols-[3fr_2fr]">
      <div className="grid min-w-0 gap-4 max-lg:contents">
        <ReportCard issue={issue} />
        <ActivityCard issue={issue} />
      </div>
      <div className="grid min-w-0 gap-4">
        {issue.isSos && <LocationCard issue={issue} />}
        <PropertiesCard issue={issue} />
        {!issue.isSos && <LocationCard issue={issue} />}
      </div>
    </div>
  );
}
