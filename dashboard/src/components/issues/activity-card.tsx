import type {
  CommentResponse,
  IncidentDetailResponse,
  IssueEventResponse,
  IssueEventType,
} from '@beatline/api-client';
import { compareAsc } from 'date-fns';
import { Archive, Check, type LucideIcon, RotateCcw, UserRound } from 'lucide-react';
import type { ReactNode } from 'react';

import { FlagBadges } from '@/components/flags/flag-badges';
import { Avatar } from '@/components/ui/avatar';
import { Card, CardHeader } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/components/ui/tones';
import { formatDateTime } from '@/lib/format';
import { useTimeZone } from '@/lib/session';

import { CommentForm } from './comment-form';

const EVENT_DISPLAYS: Record<IssueEventType, { icon: LucideIcon; tone: Tone; text: string }> = {
  assigneeChanged: { icon: UserRound, tone: 'neutral', text: 'removed the assignee' },
  resolved: { icon: Check, tone: 'success', text: 'marked this resolved' },
  closed: { icon: Archive, tone: 'neutral', text: 'closed this' },
  reopened: { icon: RotateCcw, tone: 'warning', text: 'reopened this' },
};

function EntryTime({ at }: { at: string }): ReactNode {
  return (
    <time dateTime={at} className="text-xs whitespace-nowrap text-muted">
      {formatDateTime(at, useTimeZone())}
    </time>
  );
}

function EventEntry({ event }: { event: IssueEventResponse }): ReactNode {
  const { icon, tone, text } = EVENT_DISPLAYS[event.type];
  return (
    <li className="flex items-center gap-3">
      <IconTile icon={icon} tone={tone} className="mx-0.75 size-7 rounded-full" />
      <div className="flex min-w-0 flex-wrap items-baseline gap-x-2">
        <p className="wrap-anywhere text-muted">
          <bdi className="font-medium text-foreground">{event.userName}</bdi>{' '}
          {event.assigneeName ? `assigned this to ${event.assigneeName}` : text}
        </p>
        <EntryTime at={event.at} />
      </div>
    </li>
  );
}

function CommentEntry({ comment }: { comment: CommentResponse }): ReactNode {
  return (
    <li className="flex gap-3">
      <Avatar name={comment.authorName} />
      <div className="min-w-0 flex-1 rounded-control border bg-background px-3 py-2 wrap-anywhere">
        <div className="flex flex-wrap items-baseline gap-x-2">
          <span className="font-medium">{comment.authorName}</span>
          <EntryTime at={comment.at} />
        </div>
        <p dir="auto" className="whitespace-pre-wrap not-last:mb-1">
          {comment.text}
        </p>
        <FlagBadges flags={comment.flags} />
      </div>
    </li>
  );
}

export function ActivityCard({ issue }: { issue: IncidentDetailResponse }): ReactNode {
  const entries = [...issue.events, ...issue.comments].sort((left, right) =>
    compareAsc(left.at, right.at),
  );
  return (
    <Card className="max-lg:order-last">
      <CardHeader title="Activity" />
      {entries.length > 0 ? (
        <ol aria-label="Activity" className="space-y-3">
          {entries.map(entry =>
            'text' in entry ? (
              <CommentEntry key={entry.id} comment={entry} />
            ) : (
              <EventEntry key={entry.id} event={entry} />
            ),
          )}
        </ol>
      ) : (
        <p className="text-muted">No comments or changes yet.</p>
      )}
      <CommentForm incidentId={issue.id} />
    </Card>
  );
}
