import type { AssignmentGroup } from '@beatline/api-client';
import type { ReactNode } from 'react';

import { TONE_CLASSES } from '@/components/ui/tones';
import { mergeClassNames } from '@/lib/class-names';
import { useTimeZone } from '@/lib/session';

import { formatWindows } from './assignment-groups';
import { STATUS_APPEARANCES, summarizeStatuses } from './assignment-status';
import { StatusBar } from './status-bar';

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
        'block w-full rounded-lg border bg-surface p-1.5 text-left text-xs whitespace-nowrap hover:border-border-strong',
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
