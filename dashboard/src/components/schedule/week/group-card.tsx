import type { AssignmentGroup, AssignmentStatus } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { TONE_CLASSES } from '@/components/ui/tones';
import { mergeClassNames } from '@/lib/class-names';
import { useTimeZone } from '@/lib/session';

import { formatWindows } from './assignment-groups';
import { STATUS_APPEARANCES, summarizeStatuses } from './assignment-status';

const MAX_SPACED_SEGMENT_COUNT = 16;

export function StatusSegment({ status }: { status: AssignmentStatus }): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'h-1.5 flex-1 rounded-xs',
        STATUS_APPEARANCES[status].segmentClasses,
      )}
    />
  );
}

function StatusBar({ group }: { group: AssignmentGroup }): ReactNode {
  return (
    <span
      className={mergeClassNames(
        'flex h-3.5 items-center',
        group.assignments.length <= MAX_SPACED_SEGMENT_COUNT && 'gap-0.5',
      )}
    >
      {group.assignments.map(assignment => (
        <StatusSegment key={assignment.id} status={assignment.status} />
      ))}
    </span>
  );
}

export function GroupCard({
  group,
  onClick,
}: {
  group: AssignmentGroup;
  onClick: () => void;
}): ReactNode {
  const timeZone = useTimeZone();
  const { status, text } = summarizeStatuses(group.assignments);
  const { icon: Icon, tone } = STATUS_APPEARANCES[status];
  const isCancelled = status === 'cancelled';
  return (
    <button
      type="button"
      className={mergeClassNames(
        'block w-full rounded-lg border bg-surface px-2 py-1.5 text-left text-xs whitespace-nowrap hover:border-border-strong',
        isCancelled ? 'border-dashed' : 'shadow-card',
        status === 'missed' && 'border-danger-text/30 bg-danger-tint/40',
      )}
      onClick={onClick}
    >
      <span
        className={mergeClassNames(
          'block truncate font-semibold',
          isCancelled && 'text-muted line-through',
        )}
      >
        {formatWindows(group.assignments, timeZone)}
      </span>
      <span className="block truncate text-muted" title={group.routeName}>
        {group.routeName}
      </span>
      {group.assignments.length > 1 && <StatusBar group={group} />}
      <span
        className={mergeClassNames(
          TONE_CLASSES[tone],
          'flex items-center gap-1 bg-transparent font-medium',
        )}
      >
        <Icon className="size-3 shrink-0" />
        <span className="truncate">{text}</span>
      </span>
    </button>
  );
}
