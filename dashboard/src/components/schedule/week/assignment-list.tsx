import type { WeekAssignment } from '@beatline/api-client';
import Link from 'next/link';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Checkbox } from '@/components/ui/checkbox';
import { formatCount } from '@/lib/format';
import { getPatrolPath } from '@/lib/paths';
import { useTimeZone } from '@/lib/session';

import { formatWindows } from './assignment-groups';
import { getStatusLabel, STATUS_APPEARANCES } from './assignment-status';

export function isCancellable({ status }: WeekAssignment): boolean {
  return status === 'pending' || status === 'missed';
}

interface AssignmentRowProps {
  assignment: WeekAssignment;
  isSelected: boolean;
  onSelectedChange: (isSelected: boolean) => void;
}

function AssignmentRow({
  assignment,
  isSelected,
  onSelectedChange,
}: AssignmentRowProps): ReactNode {
  const timeSpan = formatWindows([assignment], useTimeZone());
  const { tone, icon } = STATUS_APPEARANCES[assignment.status];
  return (
    <li className="flex h-10 items-center gap-3 border-t px-4">
      {isCancellable(assignment) ? (
        <Checkbox
          label={timeSpan}
          checked={isSelected}
          onCheckedChange={onSelectedChange}
          className="h-full flex-1"
        />
      ) : (
        <span className="flex-1 pl-6.5">{timeSpan}</span>
      )}
      {assignment.patrolId && (
        <Link href={getPatrolPath(assignment.patrolId)} className="link text-xs">
          View patrol
        </Link>
      )}
      <Badge tone={tone} icon={icon}>
        {getStatusLabel(assignment)}
      </Badge>
    </li>
  );
}

interface AssignmentListProps {
  assignments: WeekAssignment[];
  selectedIds: string[];
  onSelectedIdsChange: (ids: string[]) => void;
}

export function AssignmentList({
  assignments,
  selectedIds,
  onSelectedIdsChange,
}: AssignmentListProps): ReactNode {
  const pendingIds = assignments.filter(({ status }) => status === 'pending').map(({ id }) => id);

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter(id => !ids.includes(id));
    onSelectedIdsChange(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  return (
    <div className="overflow-hidden rounded-card border">
      <div className="flex h-10 items-center justify-between bg-background px-4 text-xs font-medium text-muted">
        {pendingIds.length > 1 && (
          <Checkbox
            label="Select all upcoming"
            checked={pendingIds.every(id => selectedIds.includes(id))}
            onCheckedChange={isChecked => setSelected(pendingIds, isChecked)}
          />
        )}
        {formatCount(assignments.length, 'round')}
      </div>
      <ul aria-label="Rounds">
        {assignments.map(assignment => (
          <AssignmentRow
            key={assignment.id}
            assignment={assignment}
            isSelected={selectedIds.includes(assignment.id)}
            onSelectedChange={isSelected => setSelected([assignment.id], isSelected)}
          />
        ))}
      </ul>
    </div>
  );
}
